import { Big } from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { applyAdvance, PaymentMode, refundAdvance, type AdvanceRead, type InvoiceRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { formatDate } from '@/lib/dates';
import { formatDecimal, formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, useToday } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { positiveMoney, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { DividedList, ListRow } from '@/ui/list-row';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { listPaymentModeOptions } from '../payments/payment-modes';
import { UNPAID_STATUSES, useInvoiceList } from '../queries';

interface AllocationSheetProps {
  advance: AdvanceRead;
  onClose: () => void;
}

const applicationSchema = z.object({ amount: positiveMoney });
const refundSchema = z.object({ amount: positiveMoney, mode: z.enum(PaymentMode), date: requiredText });

export function ApplySheet({ advance, invoice, onClose }: AllocationSheetProps & { invoice: InvoiceRead }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: advance.id };
  const id = useRecordId();
  const maxAmount = new Big(advance.balance).lt(invoice.amountDue) ? advance.balance : invoice.amountDue;
  const { control, createSubmitHandler } = useAppForm(applicationSchema, { amount: formatDecimal(maxAmount) });
  const submitApplication = createSubmitHandler(async ({ amount }) => {
    await applyAdvance({ path, body: { id, invoiceId: invoice.id, amount } });
    void invalidateServerData();
    onClose();
  });
  const hint = joinDetails(
    t('billing.advances.amountHeld', { amount: formatMoney(advance.balance) }),
    t('billing.amountToCollect', { amount: formatMoney(invoice.amountDue) }),
  );
  return (
    <FormSheet
      control={control}
      title={t('billing.advances.applyToInvoice')}
      subtitle={joinDetails(invoice.number, invoice.customerName)}
      icon="cash-outline"
      tone="success"
      needsConnection
      submitLabel={t('billing.advances.apply')}
      onSubmit={submitApplication}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="amount"
        label={t('fields.amount')}
        hint={hint}
        kind="money"
        selectTextOnFocus
      />
    </FormSheet>
  );
}

/** Asks for one of the customer's unpaid invoices, then for the amount. */
export function ApplyToInvoiceSheet({ advance, onClose }: AllocationSheetProps) {
  const { t } = useTranslation();
  const invoices = useInvoiceList({ customerId: advance.customerId, status: UNPAID_STATUSES, sort: 'due_date' });
  const [invoice, setInvoice] = useState<InvoiceRead>();
  if (invoice) return <ApplySheet advance={advance} invoice={invoice} onClose={onClose} />;
  return (
    <Sheet
      title={t('messaging.chooseInvoice')}
      subtitle={advance.customerName}
      icon="receipt-outline"
      onClose={onClose}
    >
      <InlineList
        list={invoices}
        emptyState={<EmptyState icon="receipt" tone="muted" message={t('billing.advances.noUnpaidInvoice')} />}
      >
        {(items) => (
          <DividedList>
            {items.map((item) => (
              <ListRow
                key={item.id}
                hasChevron
                title={item.number ?? ''}
                subtitle={formatDate(item.date)}
                amount={formatMoney(item.amountDue)}
                onPress={() => setInvoice(item)}
              />
            ))}
          </DividedList>
        )}
      </InlineList>
    </Sheet>
  );
}

export function RefundSheet({ advance, onClose }: AllocationSheetProps) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: advance.id };
  const id = useRecordId();
  const { control, createSubmitHandler } = useAppForm(refundSchema, {
    amount: formatDecimal(advance.balance),
    mode: advance.mode ?? 'upi',
    date: useToday(),
  });
  const submitRefund = createSubmitHandler(async (values) => {
    await refundAdvance({ path, body: { ...values, id } });
    void invalidateServerData();
    onClose();
  });
  return (
    <FormSheet
      control={control}
      title={t('billing.advances.refund')}
      subtitle={advance.customerName}
      icon="return-up-back"
      tone="warning"
      needsConnection
      submitLabel={t('billing.advances.saveRefund')}
      onSubmit={submitRefund}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="amount"
        label={t('fields.amount')}
        hint={t('billing.advances.amountHeld', { amount: formatMoney(advance.balance) })}
        kind="money"
        selectTextOnFocus
      />
      <ChipField control={control} name="mode" label={t('fields.mode')} options={listPaymentModeOptions()} />
      <DateField control={control} name="date" label={t('fields.date')} />
    </FormSheet>
  );
}
