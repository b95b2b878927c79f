export { ExpenseListScreen as default } from '@/features/expenses/expense-list-screen';
