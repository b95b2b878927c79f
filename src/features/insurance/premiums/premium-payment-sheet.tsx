import { Big } from 'big.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PaymentMode, type PolicyRead } from '@/api/generated';
import { countDaysBetween, formatDate } from '@/lib/dates';
import { formatDecimal, formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useSave } from '@/offline/use-save';
import { useToday } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { optionalText, positiveMoney, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Row } from '@/ui/layout';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { listPaymentModeOptions } from '../../billing/payments/payment-modes';

const FIRST_PREMIUM_DAY_COUNT = 15;

function createPaymentSchema(policy: PolicyRead) {
  return z.object({
    dueDate: optionalText,
    amount: positiveMoney.refine(
      (amount) => !policy.premiumFrequency || new Big(amount).gte(policy.premium),
      'below_instalment',
    ),
    date: requiredText,
    mode: z.enum(PaymentMode),
    ref: optionalText,
  });
}

/** A payment in a policy's first weeks is its first premium. A later one is the next instalment. */
function getDefaultDueDate({ startDate, nextPremiumDate }: PolicyRead, today: string): string {
  if (!nextPremiumDate) return '';
  return countDaysBetween(startDate, today) < FIRST_PREMIUM_DAY_COUNT ? startDate : nextPremiumDate;
}

export function PremiumPaymentSheet({ policy, onClose }: { policy: PolicyRead; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const recordId = useRecordId();
  const { control, createSubmitHandler } = useAppForm(createPaymentSchema(policy), {
    dueDate: getDefaultDueDate(policy, today),
    amount: formatDecimal(policy.totalPremium),
    date: today,
    mode: 'upi',
    ref: '',
  });

  const savePayment = createSubmitHandler(async (values) => {
    await save(
      { type: 'premium_payment.create', recordId, payload: { ...values, policyId: policy.id } },
      { title: joinDetails(policy.customerName, formatMoney(values.amount)) },
    );
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t('insurance.recordPremium')}
      subtitle={joinDetails(policy.customerName, policy.policyNo)}
      icon="wallet-outline"
      tone="success"
      submitLabel={t('insurance.savePayment')}
      onSubmit={savePayment}
      onClose={onClose}
    >
      {policy.nextPremiumDate ? (
        <ChipField
          control={control}
          name="dueDate"
          label={t('insurance.paymentFor')}
          options={[
            {
              value: policy.nextPremiumDate,
              label: t('insurance.dueOn', { date: formatDate(policy.nextPremiumDate) }),
            },
            { value: policy.startDate, label: t('insurance.firstPremium') },
          ]}
        />
      ) : null}
      <Row align="flex-start">
        <TextField grow control={control} name="amount" label={t('fields.amount')} kind="money" />
        <DateField grow control={control} name="date" label={t('fields.date')} />
      </Row>
      <ChipField control={control} name="mode" label={t('fields.mode')} options={listPaymentModeOptions()} />
      <TextField control={control} name="ref" label={t('fields.ref')} kind="code" />
    </FormSheet>
  );
}
