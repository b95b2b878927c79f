import { useTranslation } from 'react-i18next';
import type { ImportRead } from '@/api/generated';
import { Notice } from '@/ui/notice';
import { getColumnLabel } from '../formatting';
import { joinDateFieldLabels, needsDefault } from './defaults-schema';

/** Points out the readings of the sheet that the user may not expect. */
export function PreviewNotices({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const { entity, columns, mapping, options } = record;
  const monthFirstNames = joinDateFieldLabels(record, 'month_first');
  const ambiguousNames = joinDateFieldLabels(record, 'ambiguous');
  const chosenOrder = options.readsMonthFirst ? 'monthFirst' : 'dayFirst';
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
      {monthFirstNames ? (
        <Notice tone="warning" text={t('imports.preview.monthFirst', { names: monthFirstNames })} />
      ) : null}
      {ambiguousNames ? (
        <Notice tone="warning" text={t(`imports.preview.ambiguousDates.${chosenOrder}`, { names: ambiguousNames })} />
      ) : null}
      {unmappedNames.length > 0 && <Notice text={t('imports.preview.leftOut', { names: unmappedNames.join(', ') })} />}
    </>
  );
}
