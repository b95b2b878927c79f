export { CorrectPaymentScreen as default } from '@/features/billing/payments/payment-form-screen';
