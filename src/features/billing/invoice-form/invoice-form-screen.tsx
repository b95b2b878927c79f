import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeError } from '@/api/errors';
import type { CustomerRead, InvoiceRead } from '@/api/generated';
import { addDaysToDate } from '@/lib/dates';
import { showToast } from '@/lib/toast';
import { useSave, type SaveResult } from '@/offline/use-save';
import { useCompany, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { useCustomer, useFindCustomerName } from '../../customers/queries';
import { DEFAULT_PAYMENT_TERM_DAYS } from '../entities';
import { issueDraft } from '../issue-draft';
import { useInvoice } from '../queries';
import { LinesCard } from './lines-card';
import { PartyCard } from './party-card';
import { convertStoredLine, invoiceSchema } from './schema';
import { TotalsCard } from './totals-card';

function InvoiceFormScreen({ draft, customer }: { draft?: InvoiceRead; customer?: CustomerRead }) {
  const { t } = useTranslation();
  const company = useCompany();
  const today = useToday();
  const save = useSave();
  const findCustomerName = useFindCustomerName();
  const recordId = useRecordId(draft?.id);
  const form = useAppForm(invoiceSchema, {
    customerId: draft?.customerId ?? customer?.id ?? '',
    date: draft?.date ?? today,
    dueDate: draft?.dueDate ?? addDaysToDate(today, DEFAULT_PAYMENT_TERM_DAYS),
    placeOfSupply: draft?.placeOfSupply ?? customer?.stateCode ?? company.stateCode,
    lines: draft?.lines.map(convertStoredLine) ?? [],
    notes: draft?.notes ?? '',
    terms: (draft ? draft.terms : company.defaultTerms) ?? '',
  });

  function saveDraft(payload: z.output<typeof invoiceSchema>): Promise<SaveResult> {
    const options = { title: findCustomerName(payload.customerId), isFullEdit: true };
    if (draft) return save({ type: 'invoice.update', recordId, payload: form.pickChangedFields(payload) }, options);
    return save({ type: 'invoice.create', recordId, payload }, options);
  }

  function showInvoice() {
    if (draft) goBack();
    else router.replace(`/invoices/${recordId}`);
  }

  const submitDraft = form.createSubmitHandler(async (payload) => {
    await saveDraft(payload);
    showInvoice();
  });

  const submitInvoice = form.createSubmitHandler(async (payload) => {
    if ((await saveDraft(payload)) === 'applied') {
      // The draft is saved, so after a failure the user retries from its screen.
      await issueDraft(company.id, recordId).catch((error) => showToast('error', describeError(error)));
    } else {
      showToast('info', t('billing.savedButNotIssued'));
    }
    showInvoice();
  });

  return (
    <FormScreen
      needsConnection
      control={form.control}
      title={t(draft ? 'billing.editDraft' : 'billing.newInvoice')}
      subtitle={t('billing.numberedAtIssue')}
      submitLabel={t('billing.issue')}
      onSubmit={submitInvoice}
      secondaryButton={<Button variant="outline" label={t('billing.saveDraft')} onPress={submitDraft} />}
    >
      <PartyCard form={form} />
      <LinesCard form={form} />
      <TotalsCard form={form} />
      <CollapsibleCard control={form.control} title={t('billing.notesAndTerms')} fieldNames={['notes', 'terms']}>
        <TextField control={form.control} name="notes" label={t('fields.notes')} kind="multiline" />
        <TextField control={form.control} name="terms" label={t('fields.terms')} kind="multiline" />
      </CollapsibleCard>
    </FormScreen>
  );
}

export function NewInvoiceScreen() {
  const { t } = useTranslation();
  const { customerId = '' } = useLocalSearchParams<{ customerId?: string }>();
  const customer = useCustomer(customerId);
  if (customerId && !customer.data) return <FallbackScreen title={t('billing.newInvoice')} state={customer} />;
  return <InvoiceFormScreen customer={customer.data} />;
}

export function EditInvoiceScreen() {
  const { t } = useTranslation();
  const invoice = useInvoice(useRouteId());
  return invoice.data ? (
    <InvoiceFormScreen draft={invoice.data} />
  ) : (
    <FallbackScreen title={t('billing.editDraft')} state={invoice} />
  );
}
