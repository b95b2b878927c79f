import { Big } from 'big.js';
import type { DatasetFieldRead, DatasetRead, RelativePeriod, ReportGroup } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatDate, formatMonth } from '@/lib/dates';
import { formatCompactMoney, formatDecimal, formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { getFieldLabel, getValueLabels } from '../datasets/labels';
import { findField, parseFilter, type Measure, type ReportPeriod } from './definition';
import type { ReportSpec } from './queries';

export function getValueField({ definition, dataset }: ReportSpec): DatasetFieldRead | undefined {
  return definition.aggregate === 'count' ? undefined : findField(dataset, definition.valueField);
}

export function getGroupField({ definition, dataset }: ReportSpec): DatasetFieldRead | undefined {
  return findField(dataset, definition.groupBy);
}

export function formatValue(spec: ReportSpec, value: string | null): string {
  if (value === null) return '—';
  const type = getValueField(spec)?.type;
  if (type === 'rate') return `${formatDecimal(new Big(value).round(1))}%`;
  return type === 'money' ? formatMoney(value) : formatDecimal(value);
}

/** For a chart, whose table has the exact figure. */
export function formatCompactValue(spec: ReportSpec, value: string | null): string {
  const isMoney = value !== null && getValueField(spec)?.type === 'money';
  return isMoney ? formatCompactMoney(new Big(value).round()) : formatValue(spec, value);
}

export function formatGroup(
  field: DatasetFieldRead | undefined,
  { key, label }: Pick<ReportGroup, 'key' | 'label'>,
): string {
  if (key === '') return i18n.t(field?.type === 'member' ? 'leads.unassigned' : 'customReports.notSet');
  if (field?.type === 'date') return formatMonth(`${key}-01`);
  // The key of a member or customer is an id, which means nothing to a reader.
  if (field?.type === 'member' || field?.type === 'customer') return label ?? '…';
  return new Map(Object.entries(getValueLabels(field?.vocabulary ?? null))).get(key) ?? label ?? key;
}

export function formatGrouping(field: DatasetFieldRead | undefined): string {
  if (!field) return i18n.t('customReports.unavailableField');
  const label = getFieldLabel(field);
  if (field.type !== 'date') return label;
  return field.key === 'date' ? i18n.t('customReports.month') : i18n.t('customReports.monthOf', { field: label });
}

export function formatMeasure(dataset: DatasetRead, { aggregate, valueField }: Measure): string {
  if (aggregate === 'count') return i18n.t('customReports.aggregates.count');
  const field = findField(dataset, valueField);
  if (!field) return i18n.t('customReports.unavailableField');
  const label = getFieldLabel(field);
  return field.type === 'rate' ? label : i18n.t(`customReports.aggregates.${aggregate}`, { field: label });
}

export function formatRelativePeriod(period: RelativePeriod): string {
  return period === 'last12Months' ? i18n.t('customReports.last12Months') : i18n.t(`common.ranges.${period}`);
}

export function formatPeriod({ period, startDate, endDate }: ReportPeriod): string {
  if (period) return formatRelativePeriod(period);
  if (!startDate && !endDate) return i18n.t('customReports.allTime');
  return [startDate, endDate].map((date) => (date ? formatDate(date) : '…')).join(' – ');
}

/** Names the records that the report covers. */
export function describeScope({ definition }: ReportSpec): string {
  const count = new Set(definition.filters?.map((filter) => parseFilter(filter).fieldKey)).size;
  return joinDetails(
    i18n.t(`datasets.names.${definition.dataset}`),
    formatPeriod(definition),
    count > 0 && i18n.t('customReports.filterCount', { count }),
  );
}
