import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ImportRead } from '@/api/generated';
import { Button, LinkButton } from '@/ui/button';
import { DividedList } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { buildCountValues } from '../formatting';
import { ProblemRow } from '../problem-row';
import { useShareRows } from './unimported-workbook';

const SHOWN_ROW_COUNT = 3;

export function RefusedRowsCard({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const shareRows = useShareRows(record, 'refused');
  return (
    <TitledCard
      title={t('imports.result.refusedTitle', buildCountValues(record.refusedCount))}
      action={
        record.refusedCount > SHOWN_ROW_COUNT && (
          <LinkButton label={t('imports.result.seeAll')} onPress={() => router.push(`/imports/${record.id}/rows`)} />
        )
      }
    >
      <DividedList>
        {record.errors.slice(0, SHOWN_ROW_COUNT).map((row) => (
          <ProblemRow key={row.rowNumber} record={record} row={row} />
        ))}
        <Text size={13}>{t('imports.result.refusedHint')}</Text>
      </DividedList>
      <Button
        needsConnection
        variant="tinted"
        icon="download-outline"
        label={t('imports.result.getRows')}
        isLoading={shareRows.isRunning}
        onPress={shareRows.run}
      />
    </TitledCard>
  );
}
