import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { commitImport, RowOutcome, type ImportRead } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { formatCount } from '@/lib/text';
import { Button } from '@/ui/button';
import { HeaderAmount, HeaderFigures } from '@/ui/header/header-parts';
import { IconTile } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { ScrollScreen } from '@/ui/screens/screen';
import { EmptyState } from '@/ui/states/empty-state';
import { useCommand } from '@/ui/use-command';
import { ENTITY_DETAILS } from '../entities';
import { buildCountValues, countProcessedRows, formatSource } from '../formatting';
import { OtherSheetsNotice } from '../other-sheets-notice';
import { cacheImport, useImportPath } from '../queries';
import { RefusedRowsCard } from './refused-rows-card';
import { RemindersCard } from './reminders-card';

function Progress({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const processedCount = countProcessedRows(record);
  return (
    <>
      {record.status !== 'done' && (
        <>
          <HeaderAmount
            label={t('imports.result.progress', {
              processed: formatCount(processedCount),
              total: formatCount(record.rowCount),
            })}
            amount={`${Math.floor((processedCount * 100) / record.rowCount)}%`}
          />
          <ProgressBar fraction={processedCount / record.rowCount} trackColor="headerFill" />
        </>
      )}
      <HeaderFigures
        figures={Object.values(RowOutcome).map((outcome) => ({
          label: t(`imports.outcomes.${outcome}`),
          value: formatCount(record[`${outcome}Count`]),
        }))}
      />
    </>
  );
}

function Outcome({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const { entity, createdCount, newCustomerCount, skippedCount, refusedCount, isPurged } = record;
  const { icon, tone, listPath } = ENTITY_DETAILS[entity];
  return (
    <>
      {record.failureCode && (
        <Notice tone="danger" text={`${t(`errors.${record.failureCode}`)} ${t('imports.result.failedHint')}`} />
      )}
      {createdCount > 0 && (
        <ListCard
          hasChevron
          leading={<IconTile icon={icon} tone={tone} size={44} />}
          title={t(`imports.entities.${entity}.added`, buildCountValues(createdCount))}
          subtitle={
            entity !== 'customers' && newCustomerCount > 0
              ? t('imports.result.newCustomers', buildCountValues(newCustomerCount))
              : null
          }
          onPress={() => router.navigate(listPath)}
        />
      )}
      {record.reminderStatus === 'held' && <RemindersCard />}
      {record.reminderStatus === 'started' && <Notice tone="success" text={t('imports.reminders.started')} />}
      {refusedCount > 0 && !isPurged && <RefusedRowsCard record={record} />}
      {skippedCount > 0 && !isPurged && (
        <ListCard
          hasChevron
          leading={<IconTile icon="copy" tone="muted" size={44} />}
          title={t('imports.result.skippedTitle', buildCountValues(skippedCount))}
          subtitle={t('imports.result.skippedHint')}
          onPress={() => router.push(`/imports/${record.id}/rows?outcome=skipped`)}
        />
      )}
      {isPurged && refusedCount + skippedCount > 0 && <Notice text={t('imports.result.purged')} />}
      <OtherSheetsNotice record={record} />
    </>
  );
}

function ResultButton({ record: { status, isPurged, reminderStatus } }: { record: ImportRead }) {
  const { t } = useTranslation();
  const path = useImportPath();
  const resumeImport = useCommand(async () => cacheImport(path, (await commitImport({ path, body: {} })).data));
  if (status === 'failed' && !isPurged)
    return (
      <Button
        needsConnection
        label={t('imports.result.resume')}
        isLoading={resumeImport.isRunning}
        onPress={resumeImport.run}
      />
    );
  if (status === 'running') return <Button variant="outline" label={t('imports.result.leave')} onPress={goBack} />;
  return (
    <Button variant={reminderStatus === 'held' ? 'outline' : 'primary'} label={t('common.done')} onPress={goBack} />
  );
}

export function ResultScreen({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const isRunning = record.status === 'running';
  const { icon, tone } = ENTITY_DETAILS[record.entity];

  // When the import ends or the user leaves it, the offline working set is stale too.
  useEffect(() => {
    if (isRunning) return () => void queryClient.invalidateQueries();
  }, [isRunning]);

  return (
    <ScrollScreen
      title={t(`imports.result.titles.${record.status}`)}
      subtitle={formatSource(record)}
      headerContent={<Progress record={record} />}
      footer={<ResultButton record={record} />}
    >
      {isRunning ? (
        <EmptyState icon={icon} tone={tone} message={t('imports.result.runningHint')} />
      ) : (
        <Outcome record={record} />
      )}
    </ScrollScreen>
  );
}
