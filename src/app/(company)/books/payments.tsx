export { PaymentReportScreen as default } from '@/features/books/book-report-screens';
