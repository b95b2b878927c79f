import { useTranslation } from 'react-i18next';
import type { AdvanceRead, AllocationRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatCompactMoney, formatMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { Badge } from '@/ui/badge';
import { IconTile } from '@/ui/icon';
import { ListRow, type ListRowProps } from '@/ui/list-row';

export function AdvanceBadge({ advance }: { advance: AdvanceRead }) {
  const { t } = useTranslation();
  if (advance.reversedAt) return <Badge label={t('billing.reversed')} tone="danger" />;
  if (isZero(advance.balance)) return <Badge label={t('billing.advances.settled')} tone="muted" />;
  return (
    <Badge label={t('billing.advances.amountHeld', { amount: formatCompactMoney(advance.balance) })} tone="success" />
  );
}

export function AllocationRow({
  allocation,
  ...row
}: { allocation: AllocationRead } & Pick<ListRowProps, 'title' | 'onPress'>) {
  const { t } = useTranslation();
  const { amount, date, mode, reversedAt } = allocation;
  return (
    <ListRow
      {...row}
      leading={<IconTile icon={mode ? 'return-up-back' : 'cash'} tone={reversedAt ? 'muted' : 'success'} />}
      subtitle={joinDetails(formatDate(date), mode && t(`billing.modes.${mode}`))}
      amount={formatMoney(amount)}
      trailing={reversedAt && <Badge label={t('billing.reversed')} tone="danger" />}
    />
  );
}
