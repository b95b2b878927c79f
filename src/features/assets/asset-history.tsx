import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listAssetRentalsInfiniteOptions, type AssetRental } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatShortDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { usePagedList } from '@/offline/read-state';
import { useIsLocalOnly } from '@/offline/use-record';
import { useCompanyPath, useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { Avatar } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { AssetStatusBadge } from './asset-card';

export function formatRentalPeriod(
  { startDate, endDate }: Pick<AssetRental, 'startDate' | 'endDate'>,
  today: string,
): string {
  const date = formatShortDate(startDate, today);
  return endDate ? `${date} – ${formatShortDate(endDate, today)}` : i18n.t('assets.since', { date });
}

/** A rental that ended without a reason belongs to a cancelled challan. */
export function RentalStatusBadge({ endDate, endReason }: Pick<AssetRental, 'endDate' | 'endReason'>) {
  const { t } = useTranslation();
  if (!endDate) return <AssetStatusBadge status="rented" />;
  return <Badge label={t(endReason ? `challans.outcomes.${endReason}` : 'challans.statuses.cancelled')} tone="muted" />;
}

export function AssetHistory({ assetId }: { assetId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const isLocalOnly = useIsLocalOnly(assetId);
  const rentals = usePagedList({
    ...listAssetRentalsInfiniteOptions({ path: { ...useCompanyPath(), id: assetId } }),
    enabled: !isLocalOnly,
  });
  const emptyState = <EmptyState icon="time" tone="muted" message={t('assets.neverRented')} />;
  if (isLocalOnly) return emptyState;
  return (
    <InlineList list={rentals} emptyState={emptyState}>
      {(items) =>
        items.map((rental) => (
          <ListCard
            key={rental.id}
            leading={<Avatar name={rental.customerName} />}
            title={rental.customerName}
            subtitle={`${rental.challanNumber}\n${formatRentalPeriod(rental, today)}`}
            amount={formatMoney(rental.billedAmount)}
            trailing={<RentalStatusBadge {...rental} />}
            onPress={() => router.push(`/challans/${rental.challanId}`)}
          />
        ))
      }
    </InlineList>
  );
}
