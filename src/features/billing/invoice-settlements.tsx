/** The cards that show how an invoice was, or can be, settled. */
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { ListState } from '@/offline/read-state';
import { usePermission } from '@/stores/membership';
import { LinkButton } from '@/ui/button';
import { DividedList } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { TitledCard } from '@/ui/sections';
import { InlineList } from '@/ui/states/inline-list';
import { AllocationRow } from './advances/advance-parts';
import { ApplySheet } from './advances/allocation-sheets';
import { useAdvanceList } from './advances/queries';
import { CreditNoteRow } from './credit-notes/credit-note-row';
import { useCreditNoteList } from './credit-notes/queries';
import { PaymentRow } from './payments/payment-row';
import { usePaymentList } from './queries';

function SettlementCard<Item>({
  title,
  list,
  renderItem,
}: {
  title: string;
  list: ListState<Item>;
  renderItem: (item: Item) => ReactNode;
}) {
  if (!list.data?.length) return null;
  return (
    <TitledCard title={title}>
      <InlineList list={list} emptyState={null}>
        {(items) => <DividedList>{items.map(renderItem)}</DividedList>}
      </InlineList>
    </TitledCard>
  );
}

export function InvoiceSettlements({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <SettlementCard
        title={t('billing.payments')}
        list={usePaymentList({ invoiceId })}
        renderItem={(payment) => <PaymentRow key={payment.id} payment={payment} title={formatDate(payment.date)} />}
      />
      <SettlementCard
        title={t('billing.advances.applied')}
        list={useAdvanceList({ invoiceId })}
        renderItem={({ id, kind, allocations }) =>
          allocations
            .filter((allocation) => allocation.invoiceId === invoiceId)
            .map((allocation) => (
              <AllocationRow
                key={allocation.id}
                allocation={allocation}
                title={t(`billing.advances.kinds.${kind}`)}
                onPress={() => router.push(`/advances/${id}`)}
              />
            ))
        }
      />
      <SettlementCard
        title={t('billing.creditNotes.title')}
        list={useCreditNoteList({ invoiceId })}
        renderItem={(note) => <CreditNoteRow key={note.id} note={note} title={formatDate(note.date)} />}
      />
    </>
  );
}

/** Offers the customer's oldest advance. A security deposit is applied only from its own screen. */
export function HeldAdvanceNotice({ invoice }: { invoice: InvoiceRead }) {
  const { t } = useTranslation();
  const advance = useAdvanceList({ customerId: invoice.customerId, isHeld: true }).data?.findLast(
    ({ kind }) => kind === 'advance',
  );
  const canApply = usePermission('payment_create');
  const [isApplying, setIsApplying] = useState(false);
  if (!advance) return null;
  return (
    <Notice text={t('billing.advances.heldForCustomer', { amount: formatMoney(advance.balance) })}>
      {canApply && <LinkButton label={t('billing.advances.apply')} onPress={() => setIsApplying(true)} />}
      {isApplying && <ApplySheet advance={advance} invoice={invoice} onClose={() => setIsApplying(false)} />}
    </Notice>
  );
}
