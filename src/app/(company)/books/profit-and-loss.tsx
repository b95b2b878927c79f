export { ProfitAndLossScreen as default } from '@/features/books/book-report-screens';
