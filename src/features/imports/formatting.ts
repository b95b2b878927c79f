import type { ParseKeys } from 'i18next';
import type { ImportRead, ImportRowRead, ImportSummary, RowProblem } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatCount, joinDetails } from '@/lib/text';

const LETTER_COUNT = 26;

/** The variables of a plural text that shows its number with Indian grouping. */
export function buildCountValues(count: number): { count: number; total: string } {
  return { count, total: formatCount(count) };
}

export function formatSource({ fileName, sheetName, otherSheetNames }: ImportSummary): string {
  return joinDetails(fileName, otherSheetNames.length > 0 && sheetName);
}

export function countProcessedRows({ createdCount, skippedCount, refusedCount }: ImportSummary): number {
  return createdCount + skippedCount + refusedCount;
}

function formatColumnLetters(index: number): string {
  const prefix = index < LETTER_COUNT ? '' : formatColumnLetters(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
}

export function getColumnLabel({ columns }: ImportRead, index: number): string {
  return columns[index]?.header || i18n.t('imports.unnamedColumn', { letters: formatColumnLetters(index) });
}

export function getFieldLabel({ fields }: ImportRead, key: string): string {
  const customLabel = fields.find((field) => field.key === key)?.label;
  return customLabel ?? i18n.t([`imports.fields.${key}`, `fields.${key}`, 'imports.removedField'] as ParseKeys[]);
}

/** Returns `Phone “98765”: This is not a valid phone number.` */
export function describeProblem(record: ImportRead, { cells }: ImportRowRead, { field, code }: RowProblem): string {
  const choiceNames = record.fields.find(({ key }) => key === field)?.choiceNames ?? [];
  const reason =
    code === 'choice_unknown'
      ? i18n.t('imports.reasons.choice_unknown', { choices: choiceNames.join(', ').replaceAll('_', ' ') })
      : i18n.t([`imports.reasons.${code}`, `fieldErrors.${code}`, 'fieldErrors.invalid'] as ParseKeys[]);
  if (!field) return reason;
  const cell = cells[record.mapping[field] ?? -1];
  return `${getFieldLabel(record, field)}${cell ? ` “${cell.slice(0, 60)}”` : ''}: ${reason}`;
}
