export { PaymentListScreen as default } from '@/features/billing/payments/payment-list-screen';
