import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createOpeningInvoice } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useCompanyPath } from '@/stores/membership';
import { DateField } from '@/ui/form/date-fields';
import { createRequiredText, optionalText, positiveMoney, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { FormScreen } from '@/ui/screens/form-screen';
import { CustomerField } from './customer-field';

const openingInvoiceSchema = z
  .object({
    customerId: z.string().min(1, 'customer_required'),
    number: createRequiredText(60),
    amount: positiveMoney,
    date: requiredText,
    dueDate: optionalText,
  })
  .refine(({ date, dueDate }) => !dueDate || dueDate >= date, { path: ['dueDate'], message: 'due_date_too_early' });

export function OpeningInvoiceScreen() {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const id = useRecordId();
  const { control, createSubmitHandler } = useAppForm(openingInvoiceSchema, {
    customerId: '',
    number: '',
    amount: '',
    date: '',
    dueDate: '',
  });
  const saveInvoice = createSubmitHandler(async (values) => {
    await createOpeningInvoice({ path, body: { ...values, id } });
    void invalidateServerData();
    router.replace(`/invoices/${id}`);
  });
  return (
    <FormScreen
      needsConnection
      control={control}
      title={t('billing.opening.title')}
      submitLabel={t('common.save')}
      onSubmit={saveInvoice}
    >
      <Notice text={t('billing.opening.hint')} />
      <Card gap={14}>
        <CustomerField control={control} name="customerId" label={t('fields.customerName')} />
        <TextField control={control} name="number" label={t('billing.opening.number')} kind="code" />
        <TextField control={control} name="amount" label={t('billing.opening.amount')} kind="money" />
        <DateField control={control} name="date" label={t('fields.date')} />
        <DateField isClearable control={control} name="dueDate" label={t('fields.dueDate')} />
      </Card>
    </FormScreen>
  );
}
