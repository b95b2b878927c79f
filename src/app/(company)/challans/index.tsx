export { ChallanListScreen as default } from '@/features/challans/challan-list-screen';
