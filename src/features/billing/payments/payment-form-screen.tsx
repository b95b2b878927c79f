import { Big } from 'big.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PaymentMode, type InvoiceRead, type PaymentRead } from '@/api/generated';
import { formatDecimal, formatExactMoney, isZero, sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useSave } from '@/offline/use-save';
import { useToday } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { DateField } from '@/ui/form/date-fields';
import { money, moneyOrZero, optionalText, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { useInvoice, usePayment, usePaymentList } from '../queries';
import { listPaymentModeOptions } from './payment-modes';
import { useTdsDeduction } from './use-tds-deduction';

function createPaymentSchema(amountDue: string) {
  return z
    .object({ amount: money, tdsAmount: moneyOrZero, date: requiredText, mode: z.enum(PaymentMode), ref: optionalText })
    .superRefine(({ amount, tdsAmount }, context) => {
      const settledAmount = sumAmounts([amount, tdsAmount]);
      if (settledAmount.eq(0)) context.addIssue({ code: 'custom', path: ['amount'], message: 'amount_invalid' });
      if (settledAmount.gt(amountDue))
        context.addIssue({ code: 'custom', path: ['amount'], message: 'exceeds_amount_due' });
    });
}

/** The invoice's payments that are still queued on this phone, which its `amountDue` does not count yet. */
function useQueuedAmount(invoiceId: string, exceptId: string): Big {
  const queuedPayments = usePaymentList({ invoiceId }).data?.filter(
    ({ id, syncStatus }) => syncStatus === 'pending' && id !== exceptId,
  );
  return sumAmounts(queuedPayments?.flatMap((payment) => [payment.amount, payment.tdsAmount]) ?? []);
}

function PaymentForm({ invoice, payment }: { invoice: InvoiceRead; payment?: PaymentRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const save = useSave();
  const recordId = useRecordId(payment?.id);
  const queuedAmount = useQueuedAmount(invoice.id, recordId);
  const suggestedAmount = payment ? new Big(payment.amount) : new Big(invoice.amountDue).minus(queuedAmount);
  const { control, setValue, createSubmitHandler } = useAppForm(createPaymentSchema(invoice.amountDue), {
    amount: suggestedAmount.gt(0) ? formatDecimal(suggestedAmount) : '',
    tdsAmount: payment && !isZero(payment.tdsAmount) ? formatDecimal(payment.tdsAmount) : '',
    date: payment?.date ?? today,
    mode: payment?.mode ?? 'upi',
    ref: payment?.ref ?? '',
  });
  const tdsDeduction = useTdsDeduction(suggestedAmount.plus(payment?.tdsAmount ?? 0), (text) =>
    setValue('amount', text, { shouldValidate: true }),
  );

  const savePayment = createSubmitHandler(async (values) => {
    const title = joinDetails(formatExactMoney(values.amount), invoice.customerName);
    await save(
      { type: 'payment.create', recordId, payload: { ...values, invoiceId: invoice.id } },
      { title, isFullEdit: true },
    );
    goBack();
  });

  return (
    <FormScreen
      control={control}
      title={t('billing.recordPayment')}
      subtitle={joinDetails(invoice.number, invoice.customerName)}
      submitLabel={t('billing.savePayment')}
      onSubmit={savePayment}
    >
      {queuedAmount.gt(0) && (
        <Notice tone="warning" text={t('billing.queuedPayments', { amount: formatExactMoney(queuedAmount) })} />
      )}
      <Card gap={14}>
        <TextField
          control={control}
          name="amount"
          label={t('billing.amountReceived')}
          hint={t('billing.amountToCollect', { amount: formatExactMoney(invoice.amountDue) })}
          kind="money"
          selectTextOnFocus
          onChangeText={tdsDeduction.onAmountChange}
        />
        <ChipField control={control} name="mode" label={t('fields.mode')} options={listPaymentModeOptions()} />
        <DateField control={control} name="date" label={t('fields.date')} />
        <TextField control={control} name="ref" label={t('fields.ref')} hint={t('billing.refHint')} kind="verbatim" />
      </Card>
      <CollapsibleCard control={control} title={t('billing.tdsQuestion')} fieldNames={['tdsAmount']}>
        <TextField
          control={control}
          name="tdsAmount"
          label={t('fields.tdsAmount')}
          hint={t('billing.tdsHint')}
          kind="money"
          onChangeText={tdsDeduction.onTdsChange}
        />
      </CollapsibleCard>
    </FormScreen>
  );
}

export function NewPaymentScreen() {
  const { t } = useTranslation();
  const invoice = useInvoice(useLocalSearchParams<{ invoiceId: string }>().invoiceId);
  return invoice.data ? (
    <PaymentForm invoice={invoice.data} />
  ) : (
    <FallbackScreen title={t('billing.recordPayment')} state={invoice} />
  );
}

/** Corrects a payment that the server refused. One that it accepted can only be reversed. */
export function CorrectPaymentScreen() {
  const { t } = useTranslation();
  const payment = usePayment(useRouteId());
  const invoice = useInvoice(payment.data?.invoiceId ?? '');
  if (payment.data && invoice.data) return <PaymentForm invoice={invoice.data} payment={payment.data} />;
  return <FallbackScreen title={t('billing.recordPayment')} state={payment.data ? invoice : payment} />;
}
