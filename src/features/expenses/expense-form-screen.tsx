import { Big } from 'big.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PaymentMode, type ExpenseRead } from '@/api/generated';
import { formatDecimal, formatMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useSave } from '@/offline/use-save';
import { useCompany, useToday } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { DateField } from '@/ui/form/date-fields';
import {
  moneyOrZero,
  optionalGstin,
  optionalLongText,
  optionalText,
  positiveMoney,
  requiredText,
} from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card, Row } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { listPaymentModeOptions } from '../billing/payments/payment-modes';
import { getCategoryLabel, listCategoryOptions } from './categories';
import { useExpense } from './queries';

const expenseSchema = z
  .object({
    amount: positiveMoney,
    category: z.string().min(1, 'choice_required'),
    date: requiredText,
    mode: z.enum(PaymentMode),
    note: optionalLongText,
    gstAmount: moneyOrZero,
    supplierName: optionalText,
    supplierGstin: optionalGstin,
    billNo: optionalText,
    claimsInputCredit: z.boolean(),
  })
  .refine(({ amount, gstAmount }) => new Big(gstAmount).lt(amount), {
    path: ['gstAmount'],
    message: 'gst_amount_too_large',
  });

export function ExpenseFormScreen({ expense }: { expense?: ExpenseRead }) {
  const { t } = useTranslation();
  const company = useCompany();
  const today = useToday();
  const save = useSave();
  const recordId = useRecordId(expense?.id);
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(expenseSchema, {
    amount: expense ? formatDecimal(expense.amount) : '',
    category: expense?.category ?? '',
    date: expense?.date ?? today,
    mode: expense?.mode ?? 'cash',
    note: expense?.note ?? '',
    gstAmount: expense && !isZero(expense.gstAmount) ? formatDecimal(expense.gstAmount) : '',
    supplierName: expense?.supplierName ?? '',
    supplierGstin: expense?.supplierGstin ?? '',
    billNo: expense?.billNo ?? '',
    claimsInputCredit: expense?.claimsInputCredit ?? true,
  });

  const saveExpense = createSubmitHandler(async (payload) => {
    const options = {
      title: joinDetails(getCategoryLabel(payload.category), formatMoney(payload.amount)),
      isFullEdit: true,
    };
    if (expense) await save({ type: 'expense.update', recordId, payload: pickChangedFields(payload) }, options);
    else await save({ type: 'expense.create', recordId, payload }, options);
    goBack();
  });

  return (
    <FormScreen
      control={control}
      title={t(expense ? 'expenses.edit' : 'expenses.new')}
      submitLabel={t('expenses.save')}
      onSubmit={saveExpense}
    >
      <Card gap={14}>
        <Row align="flex-start">
          <TextField grow control={control} name="amount" label={t('expenses.amountPaid')} kind="money" />
          <DateField grow control={control} name="date" label={t('fields.date')} />
        </Row>
        <ChipField
          control={control}
          name="category"
          label={t('fields.category')}
          options={listCategoryOptions(expense?.category)}
        />
        <ChipField control={control} name="mode" label={t('fields.mode')} options={listPaymentModeOptions()} />
        <TextField control={control} name="note" label={t('fields.note')} />
      </Card>
      <CollapsibleCard
        control={control}
        title={t('expenses.billDetails')}
        fieldNames={['gstAmount', 'supplierName', 'supplierGstin', 'billNo']}
        isInitiallyOpen={Boolean(expense?.supplierGstin)}
      >
        <TextField
          control={control}
          name="gstAmount"
          label={t('fields.gstAmount')}
          hint={t('expenses.gstHint')}
          kind="money"
        />
        <TextField control={control} name="supplierName" label={t('fields.supplierName')} kind="name" />
        <TextField control={control} name="supplierGstin" label={t('fields.supplierGstin')} kind="code" />
        <TextField control={control} name="billNo" label={t('fields.billNo')} kind="code" />
        {company.gstin ? (
          <SwitchField
            control={control}
            name="claimsInputCredit"
            label={t('fields.claimsInputCredit')}
            hint={t('expenses.inputCreditHint')}
          />
        ) : null}
      </CollapsibleCard>
    </FormScreen>
  );
}

export function EditExpenseScreen() {
  const { t } = useTranslation();
  const expense = useExpense(useRouteId());
  return expense.data ? (
    <ExpenseFormScreen expense={expense.data} />
  ) : (
    <FallbackScreen title={t('expenses.edit')} state={expense} />
  );
}
