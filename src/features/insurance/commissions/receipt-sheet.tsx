import type { Big } from 'big.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { recordCommissionReceipt, recordOpeningReceipt, type CommissionRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { formatDecimal, formatMoney, parseDecimal, sumAmounts } from '@/lib/money';
import { showToast } from '@/lib/toast';
import { useCompanyPath, useToday } from '@/stores/membership';
import { DateField } from '@/ui/form/date-fields';
import { money, moneyOrZero, requiredText } from '@/ui/form/schemas';
import { SwitchField, SwitchRow } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, type AppForm } from '@/ui/form/use-app-form';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { useTdsDeduction } from '../../billing/payments/use-tds-deduction';

const receiptSchema = z.object({ amount: money, tdsAmount: moneyOrZero, date: requiredText, isInvoiced: z.boolean() });

type ReceiptForm = AppForm<z.input<typeof receiptSchema>, z.output<typeof receiptSchema>>;

function ReceiptFields({ form: { control, setValue }, balance }: { form: ReceiptForm; balance: Big }) {
  const { t } = useTranslation();
  const tdsDeduction = useTdsDeduction(balance, (text) => setValue('amount', text));
  const typedAmounts = useWatch({ control, name: ['amount', 'tdsAmount'] });
  const shortfall = balance.minus(sumAmounts(typedAmounts.map((text) => parseDecimal(text, 2) ?? 0)));
  return (
    <>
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
    </>
  );
}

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
  const [isOpening, setIsOpening] = useState(false);
  const form = useAppForm(receiptSchema, {
    amount: formatDecimal(balance),
    tdsAmount: '',
    date: useToday(),
    isInvoiced: commissions.every((commission) => commission.isInvoiced),
  });

  function changeIsOpening(value: boolean) {
    // An invalid amount in a hidden field would block saving.
    form.reset();
    setIsOpening(value);
  }

  const saveReceipt = form.createSubmitHandler(async (values) => {
    const commissionIds = commissions.map((commission) => commission.id);
    const body = { ...values, commissionIds, previouslyReceived: previouslyReceived.toFixed(2) };
    if (isOpening) await recordOpeningReceipt({ path, body: { commissionIds } });
    else await recordCommissionReceipt({ path, body });
    void invalidateServerData();
    showToast('success', t('commissions.receiptRecorded'));
    onRecorded();
  });

  return (
    <FormSheet
      needsConnection
      control={form.control}
      title={t('commissions.recordReceipt')}
      subtitle={t('commissions.receiptSummary', { count: commissions.length, amount: formatMoney(balance) })}
      icon="ribbon-outline"
      tone="success"
      submitLabel={t('commissions.saveReceipt')}
      onSubmit={saveReceipt}
      onClose={onClose}
    >
      {!isOpening && <ReceiptFields form={form} balance={balance} />}
      {commissions.every((commission) => !commission.received) && (
        <SwitchRow
          label={t('commissions.opening')}
          hint={t('commissions.openingHint')}
          value={isOpening}
          onChange={changeIsOpening}
        />
      )}
    </FormSheet>
  );
}
