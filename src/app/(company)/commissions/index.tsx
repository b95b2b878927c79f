export { CommissionsScreen as default } from '@/features/insurance/commissions/commissions-screen';
