export { TrialBalanceScreen as default } from '@/features/books/book-report-screens';
