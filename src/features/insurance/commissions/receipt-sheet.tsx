import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { recordCommissionReceipt, type CommissionRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { formatDecimal, formatMoney, parseDecimal, sumAmounts } from '@/lib/money';
import { showToast } from '@/lib/toast';
import { useCompanyPath, useToday } from '@/stores/membership';
import { DateField } from '@/ui/form/date-fields';
import { money, moneyOrZero, requiredText } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { useTdsDeduction } from '../../billing/payments/use-tds-deduction';

const receiptSchema = z.object({ amount: money, tdsAmount: moneyOrZero, date: requiredText, isInvoiced: z.boolean() });

interface ReceiptSheetProps {
  commissions: CommissionRead[];
  onRecorded: () => void;
  onClose: () => void;
}

/** Records one payment from an insurer against one commission or several. */
export function ReceiptSheet({ commissions, onRecorded, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const previouslyReceived = sumAmounts(
    commissions.flatMap(({ receivedAmount, tdsAmount }) => [receivedAmount, tdsAmount]),
  );
  const balance = sumAmounts(commissions.map((commission) => commission.amount)).minus(previouslyReceived);
  const { control, createSubmitHandler, setValue } = useAppForm(receiptSchema, {
    amount: formatDecimal(balance),
    tdsAmount: '',
    date: useToday(),
    isInvoiced: commissions.every((commission) => commission.isInvoiced),
  });
  const tdsDeduction = useTdsDeduction(balance, (text) => setValue('amount', text));
  const typedAmounts = useWatch({ control, name: ['amount', 'tdsAmount'] });
  const shortfall = balance.minus(sumAmounts(typedAmounts.map((text) => parseDecimal(text, 2) ?? 0)));

  const saveReceipt = createSubmitHandler(async (values) => {
    await recordCommissionReceipt({
      path,
      body: {
        ...values,
        commissionIds: commissions.map((commission) => commission.id),
        previouslyReceived: previouslyReceived.toFixed(2),
      },
    });
    void invalidateServerData();
    showToast('success', t('commissions.receiptRecorded'));
    onRecorded();
  });

  return (
    <FormSheet
      needsConnection
      control={control}
      title={t('commissions.recordReceipt')}
      subtitle={t('commissions.receiptSummary', { count: commissions.length, amount: formatMoney(balance) })}
      icon="ribbon-outline"
      tone="success"
      submitLabel={t('commissions.saveReceipt')}
      onSubmit={saveReceipt}
      onClose={onClose}
    >
      <Row align="flex-start">
        <TextField
          grow
          control={control}
          name="amount"
          label={t('commissions.receivedInBank')}
          kind="money"
          onChangeText={tdsDeduction.onAmountChange}
        />
        <TextField
          grow
          control={control}
          name="tdsAmount"
          label={t('fields.tdsAmount')}
          kind="money"
          onChangeText={tdsDeduction.onTdsChange}
        />
      </Row>
      {!shortfall.eq(0) && (
        <Notice
          tone="warning"
          text={t(shortfall.gt(0) ? 'commissions.lessThanOwed' : 'commissions.moreThanOwed', {
            amount: formatMoney(shortfall.abs()),
          })}
        />
      )}
      <DateField control={control} name="date" label={t('commissions.receivedOn')} />
      <SwitchField
        control={control}
        name="isInvoiced"
        label={t('commissions.invoiced')}
        hint={t('commissions.invoicedHint')}
      />
    </FormSheet>
  );
}
