import { useTranslation } from 'react-i18next';
import { createExport, listExportsOptions, type ExportRead } from '@/api/generated';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screens/screen';
import { SectionLabel } from '@/ui/sections';
import { EmptyState } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { ExportRow } from './export-row';
import { POLL_INTERVAL_MS, useShareExport } from './queries';

function isPending({ status }: ExportRead): boolean {
  return status === 'pending';
}

function CompanyExportCard({ isRunning }: { isRunning: boolean }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const creation = useCommand(() => createExport({ path, body: { kind: 'company' } }));
  return (
    <Card>
      <Row>
        <IconTile icon="archive" />
        <Text grow role="heading" size={16} weight="bold">
          {t('dataExports.companyTitle')}
        </Text>
      </Row>
      <Text size={14} color="muted">
        {t('dataExports.companyMessage')}
      </Text>
      <Button
        needsConnection
        icon="download-outline"
        label={t('dataExports.exportCompany')}
        isLoading={isRunning || creation.isRunning}
        onPress={creation.run}
      />
    </Card>
  );
}

function ExportCard({ dataExport }: { dataExport: ExportRead }) {
  const { t } = useTranslation();
  const sharing = useShareExport(dataExport);
  return (
    <Card>
      <ExportRow dataExport={dataExport} />
      {dataExport.status === 'ready' && (
        <Button
          needsConnection
          variant="tinted"
          icon="share-outline"
          label={t('dataExports.share')}
          isLoading={sharing.isRunning}
          onPress={sharing.run}
        />
      )}
    </Card>
  );
}

export function ExportListScreen() {
  const { t } = useTranslation();
  const state = useRead({
    ...listExportsOptions({ path: useCompanyPath() }),
    refetchInterval: (query) => (query.state.data?.items.some(isPending) ? POLL_INTERVAL_MS : false),
  });
  const dataExports = state.data?.items ?? [];
  return (
    <ScrollScreen title={t('dataExports.title')} subtitle={t('dataExports.subtitle')}>
      {usePermission('company_manage') && (
        <CompanyExportCard isRunning={dataExports.some((item) => item.kind === 'company' && isPending(item))} />
      )}
      <SectionLabel title={t('dataExports.recent')} detail={t('dataExports.retention')} />
      {!state.data && <ReadFallback state={state} />}
      {state.data && dataExports.length === 0 && (
        <EmptyState icon="download" tone="success" message={t('dataExports.empty')} />
      )}
      {dataExports.map((dataExport) => (
        <ExportCard key={dataExport.id} dataExport={dataExport} />
      ))}
    </ScrollScreen>
  );
}
