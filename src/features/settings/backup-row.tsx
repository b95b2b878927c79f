import { useTranslation } from 'react-i18next';
import { getBackupStatusOptions } from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import { useRead } from '@/offline/read-state';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

export function BackupRow() {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const status = useRead(getBackupStatusOptions({ path: useCompanyPath() })).data;
  const isMissing = status?.lastBackupAt === null;
  const backupTime = status?.lastBackupAt ? formatInstant(status.lastBackupAt, timeZone, today) : '—';
  return (
    <ListRow
      leading={<IconTile icon="cloud-done" tone={isMissing ? 'warning' : 'success'} />}
      title={t('settings.lastBackup')}
      subtitle={isMissing ? t('settings.noBackup') : backupTime}
    />
  );
}
