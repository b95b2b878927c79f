export { PendingBillingScreen as default } from '@/features/rental-billing/pending-billing-screen';
