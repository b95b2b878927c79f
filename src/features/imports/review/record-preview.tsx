import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportFieldRead, ImportRead, PreviewRow } from '@/api/generated';
import { getAssetCategoryLabel } from '@/features/assets/categories';
import { useMemberOptions } from '@/features/team/queries';
import { i18n } from '@/i18n';
import { formatDate } from '@/lib/dates';
import { formatDecimal, formatMoney } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import { ChipGroup, type Option } from '@/ui/chips';
import { getStateName } from '@/ui/form/state-field';
import { Column } from '@/ui/layout';
import { TitledCard, ValueRow } from '@/ui/sections';
import { getFieldLabel } from '../formatting';

const CHOICE_CATALOGS: Record<string, string> = {
  type: 'insurance.types',
  premiumFrequency: 'insurance.frequencies',
  source: 'leads.sources',
  stage: 'leads.stages',
  status: 'assets.statuses',
  basis: 'challans.bases',
};

function formatValue({ key, kind }: ImportFieldRead, value: string, members: Option<string>[]): string | undefined {
  const choiceKey = `${CHOICE_CATALOGS[key]}.${value}`;
  if (i18n.exists(choiceKey)) return i18n.t(choiceKey as ParseKeys);
  if (key === 'category') return getAssetCategoryLabel(value);
  switch (kind) {
    case 'date':
      return formatDate(value.slice(0, 10));
    case 'money':
      return formatMoney(value);
    case 'percentage':
      return `${formatDecimal(value)}%`;
    case 'phone':
      return formatPhone(value);
    case 'state':
      return getStateName(value);
    case 'member':
      return members.find((member) => member.value === value)?.label;
    default:
      return value;
  }
}

/** Shows one of `rows` at a time, with the values that would be stored. */
export function RecordPreview({ record, rows }: { record: ImportRead; rows: PreviewRow[] }) {
  const { t } = useTranslation();
  const members = useMemberOptions();
  const [rowIndex, setRowIndex] = useState('0');
  const values = rows[Number(rowIndex)]?.values ?? {};
  return (
    <TitledCard title={t('imports.preview.recordTitle')}>
      <ChipGroup
        options={rows.map((row, index) => ({
          value: String(index),
          label: t('imports.rowNumber', { number: row.rowNumber }),
        }))}
        value={rowIndex}
        onChange={setRowIndex}
      />
      <Column gap={8}>
        {record.fields.map((field) => {
          const value = values[field.key];
          const label = field.key === 'premium' ? t('fields.premium') : getFieldLabel(record, field.key);
          return <ValueRow key={field.key} label={label} value={value && formatValue(field, value, members)} />;
        })}
      </Column>
    </TitledCard>
  );
}
