import { useTranslation } from 'react-i18next';
import type { CommissionRead } from '@/api/generated';
import { formatMoney, isZero } from '@/lib/money';
import { Badge } from '@/ui/badge';

export function CommissionBadge({ commission }: { commission: CommissionRead }) {
  const { t } = useTranslation();
  if (!commission.received)
    return isZero(commission.amount) ? null : <Badge label={t('commissions.views.outstanding')} tone="warning" />;
  if (isZero(commission.shortfall)) return <Badge label={t('commissions.views.received')} tone="success" />;
  return <Badge label={t('commissions.short', { amount: formatMoney(commission.shortfall) })} tone="danger" />;
}
