export { ChallanFormScreen as default } from '@/features/challans/form/challan-form-screen';
