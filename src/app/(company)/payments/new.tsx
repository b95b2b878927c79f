export { NewPaymentScreen as default } from '@/features/billing/payments/payment-form-screen';
