export { InvoiceListScreen as default } from '@/features/billing/invoice-list-screen';
