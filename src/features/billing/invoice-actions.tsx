import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertQuote, type InvoiceRead } from '@/api/generated';
import type { Synced } from '@/offline/entity';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useCommand } from '@/ui/use-command';
import { isIssued, isUnpaid } from './invoice-status';
import { issueDraft } from './issue-draft';
import { SendDocumentSheet } from './sharing/send-document-sheet';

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
        label={t(isWaitingForSync ? 'billing.issueAfterSync' : `billing.kinds.${draft.kind}.issue`)}
        isDisabled={isWaitingForSync}
        isLoading={issue.isRunning}
        onPress={issue.run}
      />
    </Row>
  );
}

function ConversionButton({ quote }: { quote: InvoiceRead }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: quote.id };
  const conversion = useCommand(async () => router.push(`/invoices/${(await convertQuote({ path })).data.id}`));
  return (
    <Button
      needsConnection
      icon="receipt-outline"
      label={t('billing.convertToInvoice')}
      isLoading={conversion.isRunning}
      onPress={conversion.run}
    />
  );
}

function CollectionButtons({ invoice }: { invoice: InvoiceRead }) {
  const { t } = useTranslation();
  const [isReminding, setIsReminding] = useState(false);
  return (
    <Row align="stretch">
      <Button
        variant="outline"
        icon="notifications-outline"
        label={t('billing.reminders.remind')}
        onPress={() => setIsReminding(true)}
      />
      <Button
        grow
        label={t('billing.recordPayment')}
        onPress={() => router.push(`/payments/new?invoiceId=${invoice.id}`)}
      />
      {isReminding && (
        <SendDocumentSheet
          record={{ recordType: 'invoice', recordId: invoice.id }}
          buyer={invoice}
          purpose="payment_reminder"
          onClose={() => setIsReminding(false)}
        />
      )}
    </Row>
  );
}

/** The invoice's next step, or null if it has none for this role. */
export function useInvoiceFooter(invoice: Synced<InvoiceRead>): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('invoice_write');
  const canRecordPayment = usePermission('payment_create');
  if (invoice.status === 'draft' && canWrite) return <DraftButtons draft={invoice} />;
  if (invoice.convertedInvoiceId)
    return (
      <Button
        variant="outline"
        label={t('billing.openInvoice')}
        onPress={() => router.push(`/invoices/${invoice.convertedInvoiceId}`)}
      />
    );
  if (invoice.kind === 'quote' && isIssued(invoice) && canWrite) return <ConversionButton quote={invoice} />;
  return isUnpaid(invoice) && canRecordPayment ? <CollectionButtons invoice={invoice} /> : null;
}
