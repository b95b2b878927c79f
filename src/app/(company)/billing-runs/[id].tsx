export { BillingRunScreen as default } from '@/features/rental-billing/billing-run-screen';
