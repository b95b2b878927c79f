export { ChallanDetailScreen as default } from '@/features/challans/detail/challan-detail-screen';
