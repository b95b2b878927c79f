import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getExportOptions, type ExportRead } from '@/api/generated';
import { useSyncCount } from '@/offline/queue-store';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { ExportRow } from './export-row';
import { POLL_INTERVAL_MS, requestListExport, useShareExport, type ExportedList } from './queries';

function ExportRequest({ list, onCreate }: { list: ExportedList; onCreate: (dataExport: ExportRead) => void }) {
  const { t } = useTranslation();
  const { companyId } = useCompanyPath();
  const creation = useCommand(async () => onCreate(await requestListExport(companyId, list)));
  return (
    <>
      <Text>{t('dataExports.listMessage')}</Text>
      {useSyncCount('pending') > 0 && <Notice tone="warning" text={t('dataExports.unsynced')} />}
      <Button
        needsConnection
        icon="download-outline"
        label={t('dataExports.createFile')}
        isLoading={creation.isRunning}
        onPress={creation.run}
      />
    </>
  );
}

/** Opens the share sheet once the file is ready. */
function ExportProgress({ createdExport, onRetry }: { createdExport: ExportRead; onRetry: () => void }) {
  const { t } = useTranslation();
  const { data: dataExport = createdExport } = useRead({
    ...getExportOptions({ path: { ...useCompanyPath(), id: createdExport.id } }),
    refetchInterval: ({ state }) => (state.data ?? createdExport).status === 'pending' && POLL_INTERVAL_MS,
  });
  const { status } = dataExport;
  const sharing = useShareExport(dataExport);
  const shareFile = useEffectEvent(() => sharing.run());
  useEffect(() => {
    if (status === 'ready') shareFile();
  }, [status]);
  return (
    <>
      <ExportRow dataExport={dataExport} />
      {status === 'pending' && <Notice text={t('dataExports.continuesLater')} />}
      {status === 'failed' && <Button label={t('common.retry')} onPress={onRetry} />}
      {status === 'ready' && (
        <Button
          needsConnection
          icon="share-outline"
          label={t('dataExports.share')}
          isLoading={sharing.isRunning}
          onPress={sharing.run}
        />
      )}
    </>
  );
}

function ListExportSheet({ list, onClose }: { list: ExportedList; onClose: () => void }) {
  const { t } = useTranslation();
  const [createdExport, setCreatedExport] = useState<ExportRead>();
  return (
    <Sheet title={t('dataExports.exportList')} icon="grid-outline" tone="success" onClose={onClose}>
      {createdExport ? (
        <ExportProgress createdExport={createdExport} onRetry={() => setCreatedExport(undefined)} />
      ) : (
        <ExportRequest list={list} onCreate={setCreatedExport} />
      )}
    </Sheet>
  );
}

/** The header button of an exportable list. It renders nothing for a role that cannot export. */
export function ListExportButton(list: ExportedList) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!usePermission('bulk_export')) return null;
  return (
    <>
      <HeaderButton label={t('dataExports.exportList')} icon="download-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <ListExportSheet list={list} onClose={() => setIsOpen(false)} />}
    </>
  );
}
