import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createCreditNote,
  listUncreditedLinesOptions,
  type CreditNoteLineRead,
  type InvoiceRead,
} from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import {
  formatDecimal,
  formatExactMoney,
  formatMoney,
  isZero,
  parseDecimal,
  roundMoney,
  sumAmounts,
} from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, useToday } from '@/stores/membership';
import { LinkButton } from '@/ui/button';
import { DateField } from '@/ui/form/date-fields';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen, ScrollScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { EmptyState } from '@/ui/states/empty-state';
import { Text } from '@/ui/text';
import { calculateTotals } from '../gst';
import { useInvoice } from '../queries';
import { TaxRows } from '../tax-rows';
import { createCreditNoteSchema, type CreditNoteForm } from './schema';

function CreditedLineCard({
  form: { control, setValue },
  line,
  index,
}: {
  form: CreditNoteForm;
  line: CreditNoteLineRead;
  index: number;
}) {
  const { t } = useTranslation();
  const setField = (name: 'amount' | 'qty', value: string) =>
    setValue(`credits.${index}.${name}`, value, { shouldDirty: true, shouldValidate: true });

  function prorateAmount(quantityText: string) {
    const quantity = parseDecimal(quantityText, 3);
    if (quantity) setField('amount', formatDecimal(roundMoney(quantity.times(line.amount).div(line.qty))));
  }

  function creditInFull() {
    setField('qty', isZero(line.qty) ? '' : formatDecimal(line.qty));
    setField('amount', formatDecimal(line.amount));
  }

  return (
    <Card>
      <ListRow
        title={line.desc}
        subtitle={t('billing.creditNotes.available', { amount: formatMoney(line.amount) })}
        trailing={<LinkButton label={t('billing.creditNotes.creditAll')} onPress={creditInFull} />}
      />
      <Row align="flex-start">
        {!isZero(line.qty) && (
          <TextField
            grow
            control={control}
            name={`credits.${index}.qty`}
            label={t('billing.creditNotes.quantity')}
            kind="decimal"
            onChangeText={prorateAmount}
          />
        )}
        <TextField
          grow
          control={control}
          name={`credits.${index}.amount`}
          label={t('billing.creditNotes.amount')}
          kind="money"
        />
      </Row>
    </Card>
  );
}

interface CreditNoteFormProps {
  invoice: InvoiceRead;
  lines: CreditNoteLineRead[];
}

function CreditTotalsCard({ form: { control }, invoice, lines }: CreditNoteFormProps & { form: CreditNoteForm }) {
  const { t } = useTranslation();
  const credits = useWatch({ control, name: 'credits' });
  const creditedLines = lines.map(({ gstPct }, index) => ({
    gstPct,
    qty: 1,
    rate: parseDecimal(credits[index]?.amount ?? '', 2)?.toFixed() ?? 0,
  }));
  const creditsWholeInvoice = sumAmounts(creditedLines.map(({ rate }) => rate)).eq(invoice.taxable);
  const totals = calculateTotals(creditedLines, {
    isIntraState: invoice.placeOfSupply === invoice.seller?.stateCode,
    roundsTotal: creditsWholeInvoice && !isZero(invoice.roundOff),
  });
  return (
    <Card gap={9}>
      <TaxRows totals={totals} placeOfSupply={invoice.placeOfSupply} />
      <ValueRow isTotal label={t('billing.total')} value={formatExactMoney(totals.total)} />
      <Text size={13} color="muted">
        {t('billing.creditNotes.excessHint', { amount: formatMoney(invoice.amountDue) })}
      </Text>
    </Card>
  );
}

function CreditNoteFormScreen({ invoice, lines: initialLines }: CreditNoteFormProps) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const id = useRecordId();
  // A refetch must not shift the lines under the values that were typed for them.
  const [lines] = useState(initialLines);
  const form = useAppForm(createCreditNoteSchema(lines), {
    date: useToday(),
    reason: '',
    credits: lines.map(({ lineIndex }) => ({ lineIndex, amount: '', qty: '' })),
  });
  const submitNote = form.createSubmitHandler(async ({ credits, ...values }) => {
    await createCreditNote({ path, body: { ...values, id, invoiceId: invoice.id, lines: credits } });
    router.replace(`/credit-notes/${id}`);
    void invalidateServerData();
  });
  return (
    <FormScreen
      needsConnection
      control={form.control}
      title={t('billing.creditNotes.new')}
      subtitle={joinDetails(invoice.number, invoice.customerName)}
      submitLabel={t('billing.creditNotes.issue')}
      onSubmit={submitNote}
    >
      {lines.map((line, index) => (
        <CreditedLineCard key={line.lineIndex} form={form} line={line} index={index} />
      ))}
      <CreditTotalsCard form={form} invoice={invoice} lines={lines} />
      <Card gap={14}>
        <TextField control={form.control} name="reason" label={t('billing.creditNotes.reason')} />
        <DateField control={form.control} name="date" label={t('fields.date')} />
      </Card>
    </FormScreen>
  );
}

export function NewCreditNoteScreen() {
  const { t } = useTranslation();
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const invoice = useInvoice(invoiceId);
  const uncredited = useRead({
    ...listUncreditedLinesOptions({ path: { ...useCompanyPath(), id: invoiceId } }),
    gcTime: 0,
  });
  const lines = uncredited.data?.items.filter((line) => !isZero(line.amount));
  const title = t('billing.creditNotes.new');
  if (!invoice.data || !lines) return <FallbackScreen title={title} state={lines ? invoice : uncredited} />;
  if (lines.length > 0) return <CreditNoteFormScreen invoice={invoice.data} lines={lines} />;
  return (
    <ScrollScreen title={title}>
      <EmptyState icon="checkmark-done" tone="muted" message={t('billing.creditNotes.fullyCredited')} />
    </ScrollScreen>
  );
}
