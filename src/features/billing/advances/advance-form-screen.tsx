import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AdvanceKind, createAdvance, PaymentMode } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useCompanyPath, useToday } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { optionalText, positiveMoney, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { FormScreen } from '@/ui/screens/form-screen';
import { CustomerField } from '../customer-field';
import { listPaymentModeOptions } from '../payments/payment-modes';

const advanceSchema = z.object({
  customerId: z.string().min(1, 'customer_required'),
  kind: z.enum(AdvanceKind),
  amount: positiveMoney,
  mode: z.enum(PaymentMode),
  date: requiredText,
  ref: optionalText,
});

export function NewAdvanceScreen() {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const id = useRecordId();
  const { customerId = '' } = useLocalSearchParams<{ customerId?: string }>();
  const { control, createSubmitHandler } = useAppForm(advanceSchema, {
    customerId,
    kind: 'advance',
    amount: '',
    mode: 'upi',
    date: useToday(),
    ref: '',
  });
  const kindOptions = Object.values(AdvanceKind).map((value) => ({
    value,
    label: t(`billing.advances.kinds.${value}`),
  }));
  const saveAdvance = createSubmitHandler(async (values) => {
    await createAdvance({ path, body: { ...values, id } });
    void invalidateServerData();
    router.replace(`/advances/${id}`);
  });
  return (
    <FormScreen
      needsConnection
      control={control}
      title={t('billing.advances.new')}
      submitLabel={t('common.save')}
      onSubmit={saveAdvance}
    >
      <Card gap={14}>
        <CustomerField control={control} name="customerId" label={t('fields.customerName')} />
        <ChipField control={control} name="kind" label={t('fields.type')} options={kindOptions} />
        <TextField control={control} name="amount" label={t('billing.amountReceived')} kind="money" />
        <ChipField control={control} name="mode" label={t('fields.mode')} options={listPaymentModeOptions()} />
        <DateField control={control} name="date" label={t('fields.date')} />
        <TextField control={control} name="ref" label={t('fields.ref')} hint={t('billing.refHint')} kind="verbatim" />
      </Card>
    </FormScreen>
  );
}
