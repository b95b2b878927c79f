import { useTranslation } from 'react-i18next';
import { SectionLabel } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { ChallanCard } from './challan-card';
import { useChallanList } from './queries';

const PAGE_SIZE = 3;

/** The challans that an invoice bills. Most invoices have none, so nothing is shown until one has loaded. */
export function InvoiceChallans({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const challans = useChallanList({ invoiceId, limit: PAGE_SIZE });
  if (!challans.data?.length) return null;
  return (
    <>
      <SectionLabel title={t('challans.title')} />
      <InlineList list={challans} emptyState={null}>
        {(items) => items.map((challan) => <ChallanCard key={challan.id} isCustomerHidden challan={challan} />)}
      </InlineList>
    </>
  );
}
