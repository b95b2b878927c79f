import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DatasetFieldRead, DatasetName } from '@/api/generated';
import { parseDecimal } from '@/lib/money';
import { createTextMatcher } from '@/lib/text';
import { Button } from '@/ui/button';
import { MultiChipGroup } from '@/ui/chips';
import { SearchInput } from '@/ui/form/input';
import { allowBlank, createTextSchema } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Row } from '@/ui/layout';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Sheet } from '@/ui/sheets/sheet';
import { NoResults } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import { getFieldLabel } from '../../datasets/labels';
import type { RecordFilter } from '../definition';
import { formatGroup } from '../formatting';
import { useReportResult } from '../queries';

const MAX_CHIP_COUNT = 16;
const BOUND_OPERATORS = ['min', 'max'] as const;

const bound = allowBlank(
  createTextSchema((text) => parseDecimal(text, 4)?.toFixed() ?? null, 'number_invalid'),
  null,
);
const rangeSchema = z
  .object({ min: bound, max: bound })
  .refine(({ min, max }) => min === null || max === null || Number(min) <= Number(max), {
    path: ['max'],
    message: 'below_minimum',
  });

interface FieldFilterProps {
  field: DatasetFieldRead;
  filters: RecordFilter[];
  onApply: (filters: RecordFilter[]) => void;
  onClose: () => void;
}

export function RangeFilterSheet({ field, filters, onApply, onClose }: FieldFilterProps) {
  const { t } = useTranslation();
  const getBound = (operator: string) => filters.find((filter) => filter.operator === operator)?.value ?? '';
  const { control, createSubmitHandler } = useAppForm(rangeSchema, { min: getBound('min'), max: getBound('max') });
  const applyRange = createSubmitHandler((range) =>
    onApply(
      BOUND_OPERATORS.flatMap((operator) =>
        range[operator] === null ? [] : [{ fieldKey: field.key, operator, value: range[operator] }],
      ),
    ),
  );
  return (
    <FormSheet
      title={getFieldLabel(field)}
      icon="funnel-outline"
      control={control}
      submitLabel={t('common.apply')}
      onSubmit={applyRange}
      onClose={onClose}
    >
      <Row align="flex-start">
        {BOUND_OPERATORS.map((operator) => (
          <TextField
            key={operator}
            grow
            control={control}
            name={operator}
            label={t(`customReports.bounds.${operator}`)}
            kind={field.type === 'money' ? 'money' : 'decimal'}
          />
        ))}
      </Row>
    </FormSheet>
  );
}

/** Offers the values that the member's visible records have, most used first. */
export function ValueFilterSheet({
  dataset,
  field,
  filters,
  onApply,
  onClose,
}: FieldFilterProps & { dataset: DatasetName }) {
  const { t } = useTranslation();
  const initialKeys = filters.map(({ value }) => value);
  const [selectedKeys, setSelectedKeys] = useState(initialKeys);
  const [searchText, setSearchText] = useState('');
  const result = useReportResult({ dataset, groupBy: field.key, aggregate: 'count' });
  const labelsByKey = new Map(result.data?.groups.map(({ key, label }) => [key, label]));
  const options = [...new Set([...initialKeys, ...labelsByKey.keys()])].map((key) => ({
    value: key,
    label: formatGroup(field, { key, label: labelsByKey.get(key) ?? null }),
  }));
  const matchesText = createTextMatcher(searchText);
  const matchingOptions = options.filter(({ label }) => matchesText(label.toLowerCase()));

  function renderOptions() {
    if (!result.data) return <ReadFallback state={result} skeleton={<ListSkeleton rowCount={1} />} />;
    if (matchingOptions.length === 0) return <NoResults />;
    return (
      <MultiChipGroup
        options={matchingOptions.slice(0, MAX_CHIP_COUNT)}
        values={selectedKeys}
        onChange={setSelectedKeys}
      />
    );
  }

  const footer = (
    <Button
      label={t('common.apply')}
      onPress={() => onApply(selectedKeys.map((value) => ({ fieldKey: field.key, operator: 'is', value })))}
    />
  );
  return (
    <Sheet
      title={getFieldLabel(field)}
      icon="funnel-outline"
      isFullHeight={options.length > MAX_CHIP_COUNT}
      footer={footer}
      onClose={onClose}
    >
      {options.length > MAX_CHIP_COUNT && <SearchInput label={t('common.search')} onChangeText={setSearchText} />}
      {renderOptions()}
      {matchingOptions.length > MAX_CHIP_COUNT && (
        <Text size={13} color="muted">
          {t('common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
