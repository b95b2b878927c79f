import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeError } from '@/api/errors';
import type { InvoiceRead } from '@/api/generated';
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
import { useLead } from '../../leads/queries';
import { DEFAULT_PAYMENT_TERM_DAYS } from '../entities';
import { issueDraft } from '../issue-draft';
import { useInvoice } from '../queries';
import { LinesCard } from './lines-card';
import { PartyCard } from './party-card';
import { PreviewButton } from './preview-button';
import { convertStoredLine, invoiceSchema } from './schema';
import { TotalsCard } from './totals-card';

interface InvoiceFormProps {
  /** The draft to edit. Without it the form creates a document, dated today. */
  draft?: InvoiceRead;
  /** The buyer and the content to start from. */
  source: Partial<InvoiceRead> & Pick<InvoiceRead, 'kind'>;
}

function InvoiceFormScreen({ draft, source }: InvoiceFormProps) {
  const { kind } = source;
  const { t } = useTranslation();
  const company = useCompany();
  const today = useToday();
  const save = useSave();
  const findCustomerName = useFindCustomerName();
  const recordId = useRecordId(draft?.id);
  const form = useAppForm(invoiceSchema, {
    customerId: source.customerId ?? '',
    leadId: source.leadId ?? '',
    date: draft?.date ?? today,
    dueDate: draft?.dueDate ?? addDaysToDate(today, DEFAULT_PAYMENT_TERM_DAYS),
    placeOfSupply: source.placeOfSupply ?? company.stateCode,
    lines: source.lines?.map(convertStoredLine) ?? [],
    notes: source.notes ?? '',
    terms: (source.id ? source.terms : company.defaultTerms) ?? '',
  });

  function saveDraft(payload: z.output<typeof invoiceSchema>): Promise<SaveResult> {
    const title = payload.customerId ? findCustomerName(payload.customerId) : (source.customerName ?? '');
    const options = { title, isFullEdit: true };
    if (draft) return save({ type: 'invoice.update', recordId, payload: form.pickChangedFields(payload) }, options);
    return save({ type: 'invoice.create', recordId, payload: { ...payload, kind } }, options);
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
      title={t(draft ? 'billing.editDraft' : `billing.kinds.${kind}.new`)}
      subtitle={t('billing.numberedAtIssue')}
      actions={<PreviewButton form={form} kind={kind} />}
      submitLabel={t(`billing.kinds.${kind}.issue`)}
      onSubmit={submitInvoice}
      secondaryButton={<Button variant="outline" label={t('billing.saveDraft')} onPress={submitDraft} />}
    >
      <PartyCard form={form} kind={kind} />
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
  const {
    customerId = '',
    leadId = '',
    ...params
  } = useLocalSearchParams<{ customerId?: string; leadId?: string; kind?: string }>();
  const kind = params.kind === 'quote' ? 'quote' : 'invoice';
  const title = t(`billing.kinds.${kind}.new`);
  const customer = useCustomer(customerId);
  const lead = useLead(leadId);
  const leadCustomer = useCustomer(lead.data?.customerId ?? '');
  if (customerId && !customer.data) return <FallbackScreen title={title} state={customer} />;
  if (leadId && !lead.data) return <FallbackScreen title={title} state={lead} />;
  if (lead.data?.customerId && !leadCustomer.data) return <FallbackScreen title={title} state={leadCustomer} />;
  const placeOfSupply = (customer.data ?? leadCustomer.data)?.stateCode;
  return <InvoiceFormScreen source={{ kind, customerId, leadId, placeOfSupply, customerName: lead.data?.name }} />;
}

export function DuplicateInvoiceScreen() {
  const { t } = useTranslation();
  const original = useInvoice(useRouteId());
  return original.data ? (
    <InvoiceFormScreen source={original.data} />
  ) : (
    <FallbackScreen title={t('billing.duplicate')} state={original} />
  );
}

export function EditInvoiceScreen() {
  const { t } = useTranslation();
  const invoice = useInvoice(useRouteId());
  return invoice.data ? (
    <InvoiceFormScreen draft={invoice.data} source={invoice.data} />
  ) : (
    <FallbackScreen title={t('billing.editDraft')} state={invoice} />
  );
}
