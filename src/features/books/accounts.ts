import type { Option } from '@/ui/chips';
import { listCategoryOptions } from '../expenses/categories';
import { EXPENSE_ACCOUNT_PREFIX, translateTerm } from '../reports/terms';

/** Only invoices, payments and advances post to these. */
const CUSTOMER_ACCOUNTS = ['receivables', 'customer_advances', 'deposits'];

// prettier-ignore
const JOURNAL_ACCOUNTS = [
  'cash', 'bank', 'fixed_assets', 'tds_receivable', 'payables', 'loans', 'capital', 'drawings', 'opening_equity',
  'input_cgst', 'input_sgst', 'input_igst', 'output_cgst', 'output_sgst', 'output_igst',
  'sales', 'rental_income', 'commission_income', 'other_income', 'round_off', 'depreciation',
];

function buildAccountOption(account: string): Option<string> {
  return { value: account, label: translateTerm(account) };
}

export function listJournalAccountOptions(): Option<string>[] {
  const expenseAccounts = listCategoryOptions().map(({ value }) => EXPENSE_ACCOUNT_PREFIX + value);
  return [...JOURNAL_ACCOUNTS, ...expenseAccounts].map(buildAccountOption);
}

export function listAccountOptions(): Option<string>[] {
  return [...CUSTOMER_ACCOUNTS.map(buildAccountOption), ...listJournalAccountOptions()];
}
