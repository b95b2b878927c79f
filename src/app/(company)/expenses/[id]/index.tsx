export { ExpenseDetailScreen as default } from '@/features/expenses/expense-detail-screen';
