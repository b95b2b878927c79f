import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { InvoiceRead } from '@/api/generated';
import { formatShortDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useToday } from '@/stores/membership';
import { Avatar, Icon } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { InvoiceStatusBadge, isUnpaid, useDueStatus } from './invoice-status';

export function InvoiceCard({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  const today = useToday();
  const due = useDueStatus(invoice.dueDate);
  return (
    <ListCard
      leading={<Avatar name={invoice.customerName} />}
      title={invoice.customerName}
      subtitle={joinDetails(invoice.number, formatShortDate(invoice.date, today))}
      amount={formatMoney(invoice.total)}
      trailing={<InvoiceStatusBadge invoice={invoice} />}
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    >
      {isUnpaid(invoice) && (
        <Inset>
          <Icon name="time-outline" color={due.tone} size={15} />
          <Text grow size={13} weight="medium" color={due.tone}>
            {due.text}
          </Text>
          <Text size={13} color="muted">
            {t('billing.amountToCollect', { amount: formatMoney(invoice.amountDue) })}
          </Text>
        </Inset>
      )}
    </ListCard>
  );
}
