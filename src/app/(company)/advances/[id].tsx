export { AdvanceDetailScreen as default } from '@/features/billing/advances/advance-detail-screen';
