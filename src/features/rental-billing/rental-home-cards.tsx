import { Big } from 'big.js';
import { useTranslation } from 'react-i18next';
import type { RentalSummary } from '@/api/generated';
import { formatFigureMoney } from '@/lib/money';
import { usePermission } from '@/stores/membership';
import { Column } from '@/ui/layout';
import { ReadFallback } from '@/ui/states/read-fallback';
import { FigureCard, FigureCardSkeleton } from '../dashboard/figure-card';
import { useRentalSummary } from './queries';

function SummaryCards({ summary }: { summary: RentalSummary }) {
  const { t } = useTranslation();
  const canWrite = usePermission('rental_write');
  const { available, rented, repair, retired } = summary.assets;
  const fleetSize = available + rented + repair;
  const assetPrompt = canWrite && fleetSize + retired === 0 && { label: t('assets.addFirst'), path: '/equipment/new' };
  const challanPrompt = canWrite && !summary.hasChallans && { label: t('challans.addFirst'), path: '/challans/new' };
  return (
    <>
      <FigureCard
        label={t('rentalBilling.title')}
        icon="receipt"
        tone="warning"
        figure={formatFigureMoney(new Big(summary.pendingAmount).round())}
        footnote={t('rentalBilling.home.customers', { count: summary.pendingCustomerCount })}
        path="/pending-billing"
        prompt={challanPrompt}
      />
      <FigureCard
        label={t('rentalBilling.home.onRent')}
        icon="laptop"
        tone="rental"
        figure={String(rented)}
        footnote={t('rentalBilling.home.available', { total: available })}
        path="/equipment?status=rented"
        prompt={assetPrompt}
      />
      <FigureCard
        label={t('rentalBilling.home.utilization')}
        icon="speedometer"
        tone="success"
        figure={`${fleetSize && Math.floor((rented * 100) / fleetSize)}%`}
        footnote={t('rentalBilling.home.inUse', { rented, total: fleetSize })}
        path="/equipment"
        prompt={assetPrompt}
      />
      <FigureCard
        label={t('rentalBilling.home.contractsEnding')}
        icon="alarm"
        tone="danger"
        figure={String(summary.endingContractCount)}
        footnote={t('rentalBilling.home.endingHint')}
        path="/challans?view=ending"
        prompt={challanPrompt}
      />
    </>
  );
}

/** Cells for Home's grid. They load by themselves, so that pending billing never delays the other figures. */
export function RentalHomeCards() {
  const summary = useRentalSummary();
  if (summary.data) return <SummaryCards summary={summary.data} />;
  if (summary.status === 'loading') return Array.from({ length: 4 }, (_, index) => <FigureCardSkeleton key={index} />);
  return (
    <Column style={{ width: '100%' }}>
      <ReadFallback state={summary} />
    </Column>
  );
}
