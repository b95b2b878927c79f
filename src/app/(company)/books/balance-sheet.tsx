export { BalanceSheetScreen as default } from '@/features/books/book-report-screens';
