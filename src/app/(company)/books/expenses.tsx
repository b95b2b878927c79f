export { ExpenseReportScreen as default } from '@/features/books/book-report-screens';
