import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ExportRead } from '@/api/generated';
import { formatTimeOrDate } from '@/lib/dates';
import { formatByteCount, joinDetails } from '@/lib/text';
import { useCompany, useToday } from '@/stores/membership';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { useTheme } from '@/ui/theme';

export function ExportRow({ dataExport }: { dataExport: ExportRead }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, status, rowCount, byteCount, createdAt } = dataExport;
  const time = formatTimeOrDate(createdAt, useCompany().timeZone, useToday());
  const details = joinDetails(
    t('dataExports.rowCount', { count: rowCount ?? 0 }),
    formatByteCount(byteCount ?? 0),
    time,
  );
  return (
    <ListRow
      leading={
        <IconTile icon={kind === 'company' ? 'archive' : 'grid'} tone={status === 'failed' ? 'danger' : 'success'} />
      }
      title={dataExport.fileName}
      subtitle={status === 'ready' ? details : t(`dataExports.statuses.${status}`)}
      subtitleColor={status === 'failed' ? 'danger' : 'muted'}
      trailing={status === 'pending' && <ActivityIndicator aria-hidden color={colors.info} />}
    />
  );
}
