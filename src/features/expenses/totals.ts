import type { ExpenseRead, ExpenseTotals } from '@/api/generated';
import { groupItems } from '@/lib/collections';
import type { DateRange } from '@/lib/date-ranges';
import { sumAmounts } from '@/lib/money';

export interface ExpenseFilters {
  range: DateRange;
  categories: string[];
}

/**
 * Sums a fully loaded list, so that the totals include expenses that have not synced yet.
 * Those are listed whatever the filters, so the filters are checked here.
 */
export function sumListedExpenses(
  expenses: ExpenseRead[],
  { range, categories }: ExpenseFilters,
): Omit<ExpenseTotals, 'gstAmount'> {
  const countedExpenses = expenses.filter(
    ({ date, category }) =>
      date >= range.startDate &&
      date <= range.endDate &&
      (categories.length === 0 || categories.includes(category.toLowerCase())),
  );
  const sumExpenses = (group: ExpenseRead[]) => sumAmounts(group.map((expense) => expense.amount)).toFixed(2);
  const days = [...groupItems(countedExpenses, (expense) => expense.date)].map(([date, group]) => ({
    date,
    amount: sumExpenses(group),
  }));
  return { amount: sumExpenses(countedExpenses), days };
}
