import { useTranslation } from 'react-i18next';
import { getCreditNoteDocument, getInvoiceDocument, getPaymentDocument } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { useServices } from '@/services/device-services';
import { useCompanyPath } from '@/stores/membership';
import type { ActionList } from '@/ui/action-grid';
import { useCommand } from '@/ui/use-command';

const HTML_LOADERS = {
  invoice: getInvoiceDocument,
  quote: getInvoiceDocument,
  credit_note: getCreditNoteDocument,
  payment: getPaymentDocument,
};

export interface DocumentReference {
  recordType: keyof typeof HTML_LOADERS;
  recordId: string;
}

export function usePdfAction(
  { recordType, recordId }: DocumentReference,
  number: string | null | undefined,
): ActionList[number] {
  const { t } = useTranslation();
  const { sharePdf } = useServices();
  const path = { ...useCompanyPath(), id: recordId };
  const printing = useCommand(async () => {
    const { data: html } = await HTML_LOADERS[recordType]({ path });
    await sharePdf({ baseName: removeFalsy([t(`records.types.${recordType}`), number]).join(' '), html });
  });
  return printing.isRunning
    ? { label: t('billing.sharing.preparing'), icon: 'hourglass', tone: 'muted', onPress: () => {} }
    : { label: t('billing.sharing.pdf'), icon: 'document-text', tone: 'insurance', onPress: printing.run };
}
