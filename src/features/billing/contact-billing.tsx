/** What billing adds to the screens of leads and customers. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { usePermission } from '@/stores/membership';
import type { ActionList } from '@/ui/action-grid';
import { LinkButton } from '@/ui/button';
import { DividedList, ListRow } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { ListSkeleton } from '@/ui/states/skeleton';
import { InvoiceStatusBadge } from './invoice-status';
import { useInvoiceList } from './queries';

export function useCustomerBillingActions(customerId: string): ActionList {
  const { t } = useTranslation();
  return [
    usePermission('invoice_write') && {
      label: t('billing.kinds.quote.new'),
      icon: 'document-text',
      onPress: () => router.push(`/invoices/new?kind=quote&customerId=${customerId}`),
    },
    usePermission('payment_create') && {
      label: t('billing.advances.new'),
      icon: 'cash',
      tone: 'success',
      onPress: () => router.push(`/advances/new?customerId=${customerId}`),
    },
    {
      label: t('reports.names.statement'),
      icon: 'reader',
      tone: 'insurance',
      onPress: () => router.push(`/customers/${customerId}/statement`),
    },
  ];
}

export function LeadQuotesCard({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const quotes = useInvoiceList({ kind: 'quote', leadId });
  const addButton = (
    <LinkButton
      label={t('billing.kinds.quote.new')}
      onPress={() => router.push(`/invoices/new?kind=quote&leadId=${leadId}`)}
    />
  );
  return (
    <TitledCard title={t('billing.kinds.quote.title')} action={addButton}>
      <InlineList list={quotes} emptyState={null} skeleton={<ListSkeleton rowCount={1} />}>
        {(items) => (
          <DividedList>
            {items.map((quote) => (
              <ListRow
                key={quote.id}
                title={quote.number ?? t('billing.kinds.quote.draft')}
                subtitle={formatDate(quote.date)}
                amount={formatMoney(quote.total)}
                trailing={<InvoiceStatusBadge invoice={quote} />}
                onPress={() => router.push(`/invoices/${quote.id}`)}
              />
            ))}
          </DividedList>
        )}
      </InlineList>
    </TitledCard>
  );
}
