export { QuoteListScreen as default } from '@/features/billing/invoice-list-screen';
