import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { commitImport, RowOutcome, type Channel, type ImportPreview, type ImportRead } from '@/api/generated';
import { formatCount } from '@/lib/text';
import { Button } from '@/ui/button';
import { HeaderFigures } from '@/ui/header/header-parts';
import { DividedList } from '@/ui/list-row';
import { FallbackScreen, ScrollScreen } from '@/ui/screens/screen';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { buildCountValues } from '../formatting';
import { ProblemRow } from '../problem-row';
import { cacheImport, useImport, useImportPath, useImportPreview } from '../queries';
import { ConsentSheet } from './consent-sheet';
import { PreviewNotices } from './preview-notices';
import { RecordPreview } from './record-preview';

interface PreviewProps {
  record: ImportRead;
  preview: ImportPreview;
}

function ProblemSamples({ record, preview, outcome }: PreviewProps & { outcome: 'refused' | 'skipped' }) {
  const { t } = useTranslation();
  const rows = preview.rows.filter((row) => row.outcome === outcome);
  if (rows.length === 0) return null;
  return (
    <TitledCard title={t(`imports.preview.${outcome}Title`, buildCountValues(preview[`${outcome}Count`]))}>
      <DividedList>
        {rows.map((row) => (
          <ProblemRow key={row.rowNumber} record={record} row={row} />
        ))}
        {outcome === 'refused' && <Text size={13}>{t('imports.preview.refusedHint')}</Text>}
      </DividedList>
    </TitledCard>
  );
}

function Preview({ record, preview }: PreviewProps) {
  const { t } = useTranslation();
  const path = useImportPath();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const createdRows = preview.rows.filter((row) => row.outcome === 'created');
  const startImport = useCommand(async (consentChannels: Channel[]) => {
    cacheImport(path, (await commitImport({ path, body: { options: { consentChannels } } })).data);
  });

  return (
    <ScrollScreen
      title={t('imports.preview.title')}
      subtitle={t('imports.step', { number: 3 })}
      headerContent={
        <>
          <HeaderFigures
            figures={Object.values(RowOutcome).map((outcome) => ({
              label: t(`imports.preview.outcomes.${outcome}`),
              value: formatCount(preview[`${outcome}Count`]),
            }))}
          />
          {preview.checkedCount < record.rowCount && (
            <Text size={13} color="headerMuted">
              {t('imports.preview.partial', {
                checked: formatCount(preview.checkedCount),
                total: formatCount(record.rowCount),
              })}
            </Text>
          )}
        </>
      }
      footer={
        <Button
          needsConnection
          label={t('imports.preview.start')}
          isLoading={startImport.isRunning}
          onPress={() => (record.entity === 'assets' ? startImport.run([]) : setIsAskingConsent(true))}
        />
      }
    >
      <PreviewNotices record={record} />
      {createdRows.length > 0 && <RecordPreview record={record} rows={createdRows} />}
      <ProblemSamples record={record} preview={preview} outcome="refused" />
      <ProblemSamples record={record} preview={preview} outcome="skipped" />
      {isAskingConsent && <ConsentSheet startImport={startImport} onClose={() => setIsAskingConsent(false)} />}
    </ScrollScreen>
  );
}

export function PreviewScreen() {
  const { t } = useTranslation();
  const { id } = useImportPath();
  const record = useImport();
  const isStarted = record.data !== undefined && record.data.status !== 'preview';
  const preview = useImportPreview(!isStarted);

  // This also covers a commit whose response was lost.
  useEffect(() => {
    if (isStarted) router.dismissTo(`/imports/${id}`);
  }, [isStarted, id]);

  if (!record.data) return <FallbackScreen title={t('imports.preview.title')} state={record} />;
  if (!preview.data) return <FallbackScreen title={t('imports.preview.title')} state={preview} />;
  return <Preview record={record.data} preview={preview.data} />;
}
