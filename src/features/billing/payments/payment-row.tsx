import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { PaymentRead } from '@/api/generated';
import { formatMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { Badge, SyncBadge } from '@/ui/badge';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

export function PaymentBadge({ payment }: { payment: Synced<PaymentRead> }) {
  const { t } = useTranslation();
  return payment.reversedAt ? (
    <Badge label={t('billing.reversed')} tone="danger" />
  ) : (
    <SyncBadge status={payment.syncStatus} />
  );
}

export function PaymentRow({ payment, title }: { payment: Synced<PaymentRead>; title: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="wallet" tone={payment.reversedAt ? 'muted' : 'success'} />}
      title={title}
      subtitle={joinDetails(
        t(`billing.modes.${payment.mode}`),
        !isZero(payment.tdsAmount) && t('billing.plusTds', { amount: formatMoney(payment.tdsAmount) }),
        payment.ref ?? payment.invoiceNumber,
      )}
      amount={formatMoney(payment.amount)}
      trailing={<PaymentBadge payment={payment} />}
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}
