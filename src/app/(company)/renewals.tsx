export { RenewalsScreen as default } from '@/features/insurance/renewals/renewals-screen';
