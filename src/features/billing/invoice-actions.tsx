import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelInvoice, type InvoiceRead } from '@/api/generated';
import type { Synced } from '@/offline/entity';
import { useCompanyPath, useMember, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { HeaderMenu } from '@/ui/header/header-menu';
import { Row } from '@/ui/layout';
import { ConfirmSheet } from '@/ui/sheets/confirm-sheet';
import { useCommand } from '@/ui/use-command';
import { useDeleteAction } from '../trash/deletion';
import { isUnpaid } from './invoice-status';
import { issueDraft } from './issue-draft';

export function InvoiceMenu({ invoice }: { invoice: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: invoice.id };
  const canCancel = usePermission('books_manage') && invoice.status !== 'draft' && invoice.status !== 'cancelled';
  const deleteAction = useDeleteAction('invoices', invoice, {
    title: t('billing.draftInvoice'),
    isOwn: invoice.createdById === useMember().userId,
  });
  const [isCancelling, setIsCancelling] = useState(false);
  const cancellation = useCommand(() => cancelInvoice({ path }).finally(() => setIsCancelling(false)));
  return (
    <>
      <HeaderMenu
        title={invoice.number ?? t('billing.draftInvoice')}
        icon="receipt-outline"
        actions={[
          {
            label: t('records.types.customer'),
            icon: 'person',
            tone: 'rental',
            onPress: () => router.push(`/customers/${invoice.customerId}`),
          },
          invoice.status === 'draft' && deleteAction,
          canCancel && {
            label: t('billing.cancelInvoice'),
            icon: 'close-circle',
            tone: 'danger',
            onPress: () => setIsCancelling(true),
          },
        ]}
      />
      {isCancelling && (
        <ConfirmSheet
          title={t('billing.cancelTitle', { number: invoice.number })}
          message={t('billing.cancelMessage')}
          confirmLabel={t('billing.cancelInvoice')}
          isLoading={cancellation.isRunning}
          onConfirm={cancellation.run}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

function DraftButtons({ draft }: { draft: Synced<InvoiceRead> }) {
  const { t } = useTranslation();
  const { companyId } = useCompanyPath();
  const issue = useCommand(() => issueDraft(companyId, draft.id));
  // Issuing before the queued edits arrive would freeze an older version of the draft.
  const isWaitingForSync = draft.syncStatus !== undefined;
  return (
    <Row align="stretch">
      <Button
        variant="outline"
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/invoices/${draft.id}/edit`)}
      />
      <Button
        grow
        needsConnection={!isWaitingForSync}
        label={t(isWaitingForSync ? 'billing.issueAfterSync' : 'billing.issue')}
        isDisabled={isWaitingForSync}
        isLoading={issue.isRunning}
        onPress={issue.run}
      />
    </Row>
  );
}

/** The invoice's next step, or null if it has none for this role. */
export function useInvoiceFooter(invoice: Synced<InvoiceRead>): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('invoice_write');
  const canRecordPayment = usePermission('payment_create');
  if (invoice.status === 'draft' && canWrite) return <DraftButtons draft={invoice} />;
  if (!isUnpaid(invoice) || !canRecordPayment) return null;
  return (
    <Button label={t('billing.recordPayment')} onPress={() => router.push(`/payments/new?invoiceId=${invoice.id}`)} />
  );
}
