import {
  getExpenseOptions,
  listExpensesInfiniteOptions,
  sumExpensesOptions,
  type ExpenseRead,
  type ExpenseTotals,
  type ExpenseUpdate,
  type ListExpensesData,
  type SumExpensesData,
} from '@/api/generated';
import { getPresetRange } from '@/lib/date-ranges';
import { getZonedDate } from '@/lib/dates';
import type { Entity, Synced } from '@/offline/entity';
import { useRead, type ListState, type ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { useRecordList } from '@/offline/use-record-list';
import { prefetchFirstPage } from '@/offline/working-set';
import { useCompanyPath, type Member } from '@/stores/membership';
import { getCategoryLabel } from './categories';

function applyFields(expense: ExpenseRead, fields: ExpenseUpdate): ExpenseRead {
  return {
    ...expense,
    ...fields,
    amount: String(fields.amount ?? expense.amount),
    gstAmount: String(fields.gstAmount ?? expense.gstAmount),
  };
}

const expenseEntity: Entity<ExpenseRead> = {
  name: 'expense',
  operationIds: ['listExpenses', 'getExpense'],
  listSearchValues: (expense) => [
    getCategoryLabel(expense.category),
    expense.note,
    expense.supplierName,
    expense.billNo,
  ],
  applyMutation(expense, { mutation, queuedAt }, member) {
    if (mutation.type === 'expense.create') {
      const { amount, gstAmount = 0 } = mutation.payload;
      return {
        mode: 'cash',
        claimsInputCredit: true,
        ...mutation.payload,
        id: mutation.recordId,
        createdAt: queuedAt,
        createdById: member.userId,
        amount: String(amount),
        gstAmount: String(gstAmount),
        inputCredit: '0',
      };
    }
    return expense && mutation.type === 'expense.update' ? applyFields(expense, mutation.payload) : expense;
  },
};

export function useExpense(id: string): ReadState<Synced<ExpenseRead>> {
  return useRecord(expenseEntity, id, getExpenseOptions({ path: { ...useCompanyPath(), id } }));
}

export function useExpenseList(query: NonNullable<ListExpensesData['query']>): ListState<Synced<ExpenseRead>> {
  return useRecordList(expenseEntity, listExpensesInfiniteOptions({ path: useCompanyPath(), query }), {
    isUnfiltered: !query.category,
  });
}

export function useExpenseTotals(query: SumExpensesData['query']): ReadState<ExpenseTotals> {
  return useRead(sumExpensesOptions({ path: useCompanyPath(), query }));
}

export async function prefetchMonthExpenses({ companyId, company }: Member): Promise<void> {
  const range = getPresetRange('thisMonth', getZonedDate(new Date(), company.timeZone));
  await prefetchFirstPage(listExpensesInfiniteOptions({ path: { companyId }, query: { ...range, sort: 'newest' } }));
}
