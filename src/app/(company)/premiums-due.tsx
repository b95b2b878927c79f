export { PremiumsDueScreen as default } from '@/features/insurance/renewals/premiums-due-screen';
