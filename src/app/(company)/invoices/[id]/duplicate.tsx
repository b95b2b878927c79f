export { DuplicateInvoiceScreen as default } from '@/features/billing/invoice-form/invoice-form-screen';
