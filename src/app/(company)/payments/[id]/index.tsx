export { PaymentDetailScreen as default } from '@/features/billing/payments/payment-detail-screen';
