import { useTranslation } from 'react-i18next';
import type { ImportRead } from '@/api/generated';
import { Notice } from '@/ui/notice';
import { getColumnLabel, getFieldLabel } from '../formatting';
import { findColumn, needsDefault } from './defaults-schema';

/** Points out the readings of the sheet that the user may not expect. */
export function PreviewNotices({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const { entity, fields, columns, mapping, options } = record;
  const monthFirstNames = fields
    .filter(({ key, kind }) => kind === 'date' && findColumn(record, key)?.dateOrder === 'month_first')
    .map(({ key }) => getFieldLabel(record, key));
  const unmappedNames = columns.flatMap(({ samples, isRowCounter }, index) =>
    samples.length > 0 && !isRowCounter && !Object.values(mapping).includes(index)
      ? [getColumnLabel(record, index)]
      : [],
  );
  return (
    <>
      {entity === 'rentals' && needsDefault(record, 'billedUpTo') && !options.billedUpTo && (
        <Notice tone="warning" text={t('imports.preview.neverBilled')} />
      )}
      {monthFirstNames.length > 0 && (
        <Notice tone="warning" text={t('imports.preview.monthFirst', { names: monthFirstNames.join(', ') })} />
      )}
      {unmappedNames.length > 0 && <Notice text={t('imports.preview.leftOut', { names: unmappedNames.join(', ') })} />}
    </>
  );
}
