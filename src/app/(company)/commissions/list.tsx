export { CommissionListScreen as default } from '@/features/insurance/commissions/commission-list-screen';
