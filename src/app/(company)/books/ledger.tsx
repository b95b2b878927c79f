export { LedgerScreen as default } from '@/features/books/book-report-screens';
