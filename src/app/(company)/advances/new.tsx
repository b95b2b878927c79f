export { NewAdvanceScreen as default } from '@/features/billing/advances/advance-form-screen';
