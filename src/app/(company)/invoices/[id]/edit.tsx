export { EditInvoiceScreen as default } from '@/features/billing/invoice-form/invoice-form-screen';
