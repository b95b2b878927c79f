import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportRead } from '@/api/generated';
import { formatCount } from '@/lib/text';
import { Button } from '@/ui/button';
import { HeaderPills } from '@/ui/header/header-pills';
import { Card } from '@/ui/layout';
import { ListScreen } from '@/ui/screens/list-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { EmptyState } from '@/ui/states/empty-state';
import { formatSource } from '../formatting';
import { ProblemRow } from '../problem-row';
import { useImport, useUnimportedRows } from '../queries';
import { useShareRows, type UnimportedOutcome } from './unimported-workbook';

const OUTCOMES: UnimportedOutcome[] = ['refused', 'skipped'];

function RowList({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ outcome?: string }>();
  const [outcome, setOutcome] = useState(OUTCOMES.find((value) => value === params.outcome) ?? 'refused');
  const rows = useUnimportedRows(outcome);
  const shareRows = useShareRows(record, outcome);
  const options = OUTCOMES.map((value) => ({
    value,
    label: t(`imports.counts.${value}`, { total: formatCount(record[`${value}Count`]) }),
  }));
  return (
    <ListScreen
      title={t('imports.result.rowsTitle')}
      subtitle={formatSource(record)}
      headerContent={<HeaderPills options={options} value={outcome} onChange={setOutcome} />}
      list={rows}
      renderItem={(row) => (
        <Card>
          <ProblemRow record={record} row={row} />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          message={t(record.isPurged ? 'imports.result.purged' : `imports.result.none.${outcome}`)}
        />
      }
      footer={
        Boolean(rows.data?.length) && (
          <Button
            needsConnection
            icon="download-outline"
            label={t('imports.result.getRows')}
            isLoading={shareRows.isRunning}
            onPress={shareRows.run}
          />
        )
      }
    />
  );
}

export function RowListScreen() {
  const { t } = useTranslation();
  const state = useImport();
  return state.data ? (
    <RowList record={state.data} />
  ) : (
    <FallbackScreen title={t('imports.result.rowsTitle')} state={state} />
  );
}
