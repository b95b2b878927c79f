import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatasetFieldRead } from '@/api/generated';
import { IconButton, LinkButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { TitledCard } from '@/ui/sections';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { getFieldLabel } from '../../datasets/labels';
import { findField, isSummable, listFieldFilters, replaceFieldFilters, type RecordFilter } from '../definition';
import { FilterRow, listFilteredFields } from '../filter-row';
import type { ReportSpec } from '../queries';
import { RangeFilterSheet, ValueFilterSheet } from './filter-sheets';

export function FiltersCard({ spec, onChange }: { spec: ReportSpec; onChange: (filters: string[]) => void }) {
  const { t } = useTranslation();
  const [isChoosingField, setIsChoosingField] = useState(false);
  const [editedField, setEditedField] = useState<DatasetFieldRead>();
  const { dataset } = spec;
  const { filters = [] } = spec.definition;
  const EditorSheet = editedField && isSummable(editedField) ? RangeFilterSheet : ValueFilterSheet;

  function applyFilters(field: DatasetFieldRead, fieldFilters: RecordFilter[]) {
    onChange(replaceFieldFilters(filters, field.key, fieldFilters));
    setEditedField(undefined);
  }

  return (
    <TitledCard
      title={t('common.filters')}
      action={<LinkButton label={t('customReports.addFilter')} onPress={() => setIsChoosingField(true)} />}
    >
      {listFilteredFields(spec).map((field) => (
        <Row key={field.key} gap={4}>
          <Column grow>
            <FilterRow spec={spec} field={field} onPress={() => setEditedField(field)} />
          </Column>
          <IconButton
            icon="close"
            label={t('common.clearField', { label: getFieldLabel(field) })}
            onPress={() => applyFilters(field, [])}
          />
        </Row>
      ))}
      {isChoosingField && (
        <OptionSheet
          title={t('customReports.filterBy')}
          icon="funnel-outline"
          options={dataset.fields
            .filter((field) => field.isGroupable || isSummable(field))
            .map((field) => ({ value: field.key, label: getFieldLabel(field) }))}
          value={undefined}
          onChange={(key) => setEditedField(findField(dataset, key))}
          onClose={() => setIsChoosingField(false)}
        />
      )}
      {editedField && (
        <EditorSheet
          dataset={dataset.name}
          field={editedField}
          filters={listFieldFilters(filters, editedField.key)}
          onApply={(fieldFilters) => applyFilters(editedField, fieldFilters)}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </TitledCard>
  );
}
