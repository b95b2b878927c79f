import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listChallanInvoicesInfiniteOptions, type ChallanRead } from '@/api/generated';
import { usePagedList } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { InvoiceCard } from '../../billing/invoice-card';

export function ChallanInvoices({ challan }: { challan: ChallanRead }) {
  const { t } = useTranslation();
  const invoices = usePagedList(listChallanInvoicesInfiniteOptions({ path: { ...useCompanyPath(), id: challan.id } }));
  const billingAction = challan.status !== 'cancelled' && {
    label: t('rentalBilling.title'),
    onPress: () => router.push(`/pending-billing?customerId=${challan.customerId}`),
  };
  return (
    <InlineList
      list={invoices}
      emptyState={<EmptyState icon="receipt" tone="rental" message={t('challans.noInvoices')} action={billingAction} />}
    >
      {(items) => items.map((invoice) => <InvoiceCard key={invoice.id} invoice={invoice} />)}
    </InlineList>
  );
}
