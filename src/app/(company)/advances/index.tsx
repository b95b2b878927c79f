export { AdvanceListScreen as default } from '@/features/billing/advances/advance-list-screen';
