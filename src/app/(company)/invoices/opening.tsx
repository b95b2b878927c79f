export { OpeningInvoiceScreen as default } from '@/features/billing/opening-invoice-screen';
