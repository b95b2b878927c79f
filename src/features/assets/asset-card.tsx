import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { AssetStatus, AssetRead } from '@/api/generated';
import { formatShortDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useToday } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import { Icon, IconTile } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { getAssetIcon } from './categories';

const STATUS_TONES: Record<AssetStatus, Tone> = {
  available: 'success',
  rented: 'info',
  repair: 'warning',
  retired: 'muted',
};

export function AssetStatusBadge({ status }: { status: AssetStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`assets.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function AssetTile({ category }: { category: string }) {
  return <IconTile icon={getAssetIcon(category)} tone="rental" size={44} />;
}

export function AssetCard({ asset }: { asset: Synced<AssetRead> }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListCard
      leading={<AssetTile category={asset.category} />}
      title={asset.model}
      subtitle={joinDetails(asset.serial, t('assets.perMonth', { amount: formatMoney(asset.monthlyRate) }))}
      trailing={asset.syncStatus ? <SyncBadge status={asset.syncStatus} /> : <AssetStatusBadge status={asset.status} />}
      onPress={() => router.push(`/equipment/${asset.id}`)}
    >
      {asset.rental && (
        <Inset>
          <Icon name="business-outline" size={15} />
          <Text grow size={13} weight="medium" numberOfLines={1}>
            {asset.rental.customerName}
          </Text>
          <Text size={13} color="muted">
            {t('assets.since', { date: formatShortDate(asset.rental.startDate, today) })}
          </Text>
        </Inset>
      )}
    </ListCard>
  );
}
