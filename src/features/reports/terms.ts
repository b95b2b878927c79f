import { i18n } from '@/i18n';
import catalog from '@/i18n/en/reports.json';
import { listPaymentModeOptions } from '../billing/payments/payment-modes';
import { getCategoryLabel } from '../expenses/categories';
import { isRecordType } from '../records/record-types';

export const EXPENSE_ACCOUNT_PREFIX = 'expense:';

function isReportTerm(term: string): term is keyof typeof catalog.terms {
  return Object.hasOwn(catalog.terms, term);
}

/** Translates an identifier from a report: a column, a figure, an account, a record type or a payment mode. */
export function translateTerm(term: string): string {
  if (term.startsWith(EXPENSE_ACCOUNT_PREFIX)) return getCategoryLabel(term.slice(EXPENSE_ACCOUNT_PREFIX.length));
  if (isReportTerm(term)) return i18n.t(`reports.terms.${term}`);
  if (isRecordType(term)) return i18n.t(`records.types.${term}`);
  return listPaymentModeOptions().find(({ value }) => value === term)?.label ?? term;
}
