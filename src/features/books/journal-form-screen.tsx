import { router, useLocalSearchParams } from 'expo-router';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createJournal, JournalKind } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { formatExactMoney, parseDecimal, sumAmounts } from '@/lib/money';
import { useCompanyPath, useToday } from '@/stores/membership';
import { Button, LinkButton } from '@/ui/button';
import { ChipField, SelectField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { optionalText, positiveMoney, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { FormScreen } from '@/ui/screens/form-screen';
import { ValueRow } from '@/ui/sections';
import { translateTerm } from '../reports/terms';
import { listJournalAccountOptions } from './accounts';

const SIDES = ['debit', 'credit'] as const;
const MIN_LINE_COUNTS: Record<JournalKind, number> = { manual: 2, opening: 1 };
const MAX_LINE_COUNT = 100;

const journalSchema = z.object({
  date: requiredText,
  note: optionalText,
  // Not named `lines`, so that the server's refusal of an unbalanced entry shows above the Save button.
  postings: z.array(z.object({ account: requiredText, side: z.enum(SIDES), amount: positiveMoney })),
});

type JournalValues = z.input<typeof journalSchema>;
type JournalControl = Control<JournalValues, unknown, z.output<typeof journalSchema>>;

const INITIAL_POSTINGS: Record<JournalKind, JournalValues['postings']> = {
  manual: SIDES.map((side) => ({ account: '', side, amount: '' })),
  opening: ['bank', 'cash'].map((account) => ({ account, side: 'debit', amount: '' })),
};

function PostingCards({ control, kind }: { control: JournalControl; kind: JournalKind }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'postings' });
  const sideOptions = SIDES.map((value) => ({ value, label: translateTerm(value) }));
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <SelectField
            control={control}
            name={`postings.${index}.account`}
            label={t('reports.terms.account')}
            options={listJournalAccountOptions()}
          />
          <Row align="flex-start">
            <TextField
              grow
              control={control}
              name={`postings.${index}.amount`}
              label={t('fields.amount')}
              kind="money"
            />
            <ChipField
              grow
              control={control}
              name={`postings.${index}.side`}
              label={t('fields.type')}
              options={sideOptions}
            />
          </Row>
          {fields.length > MIN_LINE_COUNTS[kind] && (
            <Row justify="flex-end">
              <LinkButton label={t('common.remove')} onPress={() => remove(index)} />
            </Row>
          )}
        </Card>
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <Button
          variant="tinted"
          icon="add"
          label={t('books.addAccount')}
          onPress={() => append({ account: '', side: 'debit', amount: '' })}
        />
      )}
    </>
  );
}

function JournalTotals({ control, kind }: { control: JournalControl; kind: JournalKind }) {
  const { t } = useTranslation();
  const postings = useWatch({ control, name: 'postings' });
  const sumSide = (side: string) =>
    sumAmounts(postings.filter((posting) => posting.side === side).map(({ amount }) => parseDecimal(amount, 2) ?? 0));
  const difference = sumSide('debit').minus(sumSide('credit'));
  return (
    <Card gap={9}>
      {SIDES.map((side) => (
        <ValueRow key={side} label={t(`reports.terms.total_${side}`)} value={formatExactMoney(sumSide(side))} />
      ))}
      <ValueRow
        isTotal
        label={t(kind === 'opening' ? 'reports.terms.opening_equity' : 'books.difference')}
        value={formatExactMoney(difference)}
      />
    </Card>
  );
}

export function NewJournalScreen() {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const id = useRecordId();
  const kind = useLocalSearchParams().kind === 'opening' ? 'opening' : 'manual';
  const { control, createSubmitHandler } = useAppForm(journalSchema, {
    date: useToday(),
    note: '',
    postings: INITIAL_POSTINGS[kind],
  });
  const saveJournal = createSubmitHandler(async ({ postings, ...values }) => {
    const lines = postings.map(({ account, side, amount }) => ({ account, [side]: amount }));
    await createJournal({ path, body: { ...values, id, kind, lines } });
    void invalidateServerData();
    router.replace(`/journals/${id}`);
  });
  return (
    <FormScreen
      needsConnection
      control={control}
      title={t(`books.kinds.${kind}`)}
      submitLabel={t('common.save')}
      onSubmit={saveJournal}
    >
      {kind === 'opening' && <Notice text={t('books.openingExplanation')} />}
      <Card gap={14}>
        <DateField control={control} name="date" label={t('fields.date')} />
        {kind === 'manual' && <TextField control={control} name="note" label={t('fields.note')} />}
      </Card>
      <PostingCards control={control} kind={kind} />
      <JournalTotals control={control} kind={kind} />
    </FormScreen>
  );
}
