import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getErrorBody } from '@/api/errors';
import { cancelInvoice, type InvoiceRead } from '@/api/generated';
import { isZero } from '@/lib/money';
import { showToast, type ToastAction } from '@/lib/toast';
import type { Synced } from '@/offline/entity';
import { useCompanyPath, useMember, usePermission } from '@/stores/membership';
import { useConfirmation } from '@/ui/sheets/use-confirmation';
import { useCustomerCallAction } from '../calls/use-customer-call-action';
import { useDeleteAction } from '../trash/deletion';
import { isIssued } from './invoice-status';
import { DocumentMenu } from './sharing/document-menu';
import { usePdfAction } from './sharing/pdf-action';

function useCreditNoteAction(invoiceId: string): ToastAction {
  const { t } = useTranslation();
  return {
    label: t('records.types.credit_note'),
    onPress: () => router.push(`/credit-notes/new?invoiceId=${invoiceId}`),
  };
}

function useCancellation({ id, kind, number }: InvoiceRead) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id };
  const creditNoteAction = useCreditNoteAction(id);
  const text = {
    title: t('billing.cancelTitle', { number }),
    message: t(`billing.kinds.${kind}.cancelMessage`),
    confirmLabel: t(`billing.kinds.${kind}.cancel`),
  };
  return useConfirmation(text, () =>
    cancelInvoice({ path }).catch((error) => {
      if (getErrorBody(error)?.code !== 'books_locked') throw error;
      showToast('error', t('billing.creditNotes.lockedHint'), creditNoteAction);
    }),
  );
}

export function InvoiceMenu({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  const { id, kind, customerId, leadId } = invoice;
  const isDraft = invoice.status === 'draft';
  const title = invoice.number ?? t(`billing.kinds.${kind}.draft`);
  const canCorrect = usePermission('books_manage') && !isDraft && invoice.status !== 'cancelled';
  const canCredit = canCorrect && kind === 'invoice' && invoice.credited !== invoice.total;
  const canCancel = canCorrect && isZero(invoice.paid) && isZero(invoice.credited);
  const canDuplicate = usePermission('invoice_write') && !invoice.isOpening;
  const deleteAction = useDeleteAction('invoices', invoice, {
    title,
    isOwn: invoice.createdById === useMember().userId,
  });
  const pdfAction = usePdfAction({ recordType: kind, recordId: id }, invoice.number);
  const creditNoteAction = useCreditNoteAction(id);
  const cancellation = useCancellation(invoice);
  const callAction = useCustomerCallAction(customerId ?? '', { recordType: kind, recordId: id });

  return (
    <>
      <DocumentMenu
        title={title}
        recordId={id}
        hasLink={!isDraft}
        actions={[
          !isIssued(invoice) && !invoice.syncStatus && pdfAction,
          {
            label: t(customerId ? 'records.types.customer' : 'records.types.lead'),
            icon: 'person',
            tone: 'rental',
            onPress: () => router.push(customerId ? `/customers/${customerId}` : `/leads/${leadId}`),
          },
          kind === 'invoice' && !isDraft && callAction,
          canDuplicate && {
            label: t('billing.duplicate'),
            icon: 'copy',
            tone: 'insurance',
            onPress: () => router.push(`/invoices/${id}/duplicate`),
          },
          canCredit && { ...creditNoteAction, icon: 'return-down-back', tone: 'warning' },
          isDraft && deleteAction,
          canCancel && {
            label: t(`billing.kinds.${kind}.cancel`),
            icon: 'close-circle',
            tone: 'danger',
            onPress: cancellation.openSheet,
          },
        ]}
      />
      {cancellation.sheet}
    </>
  );
}
