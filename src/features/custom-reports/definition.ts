import type { Aggregate, DatasetFieldRead, DatasetRead, ReportDefinition } from '@/api/generated';

export interface RecordFilter {
  fieldKey: string;
  operator: 'is' | 'min' | 'max';
  value: string;
}

export type Measure = Pick<ReportDefinition, 'aggregate' | 'valueField'>;
export type ReportPeriod = Pick<ReportDefinition, 'period' | 'startDate' | 'endDate'>;

export const ALL_TIME: ReportPeriod = { period: null, startDate: null, endDate: null };

export function parseFilter(text: string): RecordFilter {
  const [fieldKey = '', operator, ...valueParts] = text.split(':');
  return { fieldKey, operator: operator as RecordFilter['operator'], value: valueParts.join(':') };
}

export function serializeFilter({ fieldKey, operator, value }: RecordFilter): string {
  return `${fieldKey}:${operator}:${value}`;
}

export function listFieldFilters(filters: string[], fieldKey: string): RecordFilter[] {
  return filters.map(parseFilter).filter((filter) => filter.fieldKey === fieldKey);
}

export function replaceFieldFilters(filters: string[], fieldKey: string, newFilters: RecordFilter[]): string[] {
  return [...filters.filter((filter) => parseFilter(filter).fieldKey !== fieldKey), ...newFilters.map(serializeFilter)];
}

/** The group's filter replaces the `is` filters on its field, which would otherwise be alternatives to it. */
export function narrowToGroup({ filters = [], groupBy }: ReportDefinition, groupKey: string): string[] {
  const prefix = serializeFilter({ fieldKey: groupBy, operator: 'is', value: '' });
  return [...filters.filter((filter) => !filter.startsWith(prefix)), prefix + groupKey];
}

export function findField(dataset: DatasetRead, key: string | null | undefined): DatasetFieldRead | undefined {
  return dataset.fields.find((field) => field.key === key);
}

export function isSummable({ type }: DatasetFieldRead): boolean {
  return type === 'money' || type === 'number';
}

export function listDateFields(dataset: DatasetRead): DatasetFieldRead[] {
  return dataset.fields.filter((field) => field.type === 'date' && field.isGroupable);
}

function listAggregates(field: DatasetFieldRead): Aggregate[] {
  if (isSummable(field)) return ['sum', 'average'];
  return field.type === 'rate' ? ['average'] : [];
}

export function listMeasures(dataset: DatasetRead): Measure[] {
  const fieldMeasures = dataset.fields.flatMap((field) =>
    listAggregates(field).map((aggregate) => ({ aggregate, valueField: field.key })),
  );
  return [{ aggregate: 'count', valueField: null }, ...fieldMeasures];
}

export function createDefinition(dataset: DatasetRead): ReportDefinition {
  const groupBy = dataset.fields.find((field) => field.isGroupable)?.key ?? '';
  return {
    dataset: dataset.name,
    groupBy,
    aggregate: 'count',
    valueField: null,
    filters: [],
    dateField: null,
    ...ALL_TIME,
  };
}

/** Replaces each part that refers to a custom field that has since been removed. */
export function repairDefinition(definition: ReportDefinition, dataset: DatasetRead): ReportDefinition {
  const { groupBy, aggregate, valueField, dateField } = createDefinition(dataset);
  return {
    ...definition,
    ...(!findField(dataset, definition.groupBy) && { groupBy }),
    ...(!findField(dataset, definition.valueField) && { aggregate, valueField }),
    ...(!findField(dataset, definition.dateField) && { dateField }),
    filters: definition.filters?.filter((filter) => findField(dataset, parseFilter(filter).fieldKey)),
  };
}
