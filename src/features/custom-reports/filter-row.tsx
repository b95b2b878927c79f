import { useTranslation } from 'react-i18next';
import { computeReportOptions, type DatasetFieldRead } from '@/api/generated';
import { formatMoney } from '@/lib/money';
import { useRead } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { getFieldLabel } from '../datasets/labels';
import { listFieldFilters, serializeFilter, type RecordFilter } from './definition';
import { formatGroup } from './formatting';
import type { ReportSpec } from './queries';

export function listFilteredFields({ definition: { filters = [] }, dataset }: ReportSpec): DatasetFieldRead[] {
  return dataset.fields.filter(({ key }) => listFieldFilters(filters, key).length > 0);
}

interface FilterRowProps {
  spec: ReportSpec;
  field: DatasetFieldRead;
  onPress?: () => void;
}

/** A filter stores group keys, such as a member's id, so their labels come from a report grouped by the field. */
export function FilterRow({ spec: { definition }, field, onPress }: FilterRowProps) {
  const { t } = useTranslation();
  const filters = listFieldFilters(definition.filters ?? [], field.key);
  const options = computeReportOptions({
    path: useCompanyPath(),
    query: {
      dataset: definition.dataset,
      groupBy: field.key,
      aggregate: 'count',
      filters: filters.map(serializeFilter),
    },
  });
  const groups = useRead({ ...options, enabled: field.isGroupable && !field.vocabulary }).data?.groups;

  function describeFilter({ operator, value }: RecordFilter) {
    if (operator === 'is')
      return formatGroup(field, groups?.find(({ key }) => key === value) ?? { key: value, label: null });
    return `${t(`customReports.bounds.${operator}`)} ${field.type === 'money' ? formatMoney(value) : value}`;
  }

  return (
    <ListRow
      leading={<IconTile icon="funnel" size={32} />}
      title={getFieldLabel(field)}
      subtitle={filters.map(describeFilter).join(', ')}
      onPress={onPress}
    />
  );
}
