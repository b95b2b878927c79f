export { InvoiceDetailScreen as default } from '@/features/billing/invoice-detail-screen';
