import { useTranslation } from 'react-i18next';
import { Channel, TemplatePurpose, type InvoiceRead } from '@/api/generated';
import { useCompany } from '@/stores/membership';
import { Sheet } from '@/ui/sheets/sheet';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { useCustomer } from '../../customers/queries';
import { useLead } from '../../leads/queries';
import { useTemplates } from '../../messaging/queries';
import { SendTemplateSheet } from '../../messaging/send-template-sheet';
import type { DocumentReference } from './pdf-action';

export type Buyer = Pick<InvoiceRead, 'customerId' | 'leadId'>;

interface SendDocumentSheetProps {
  /** Left out for a template that needs only the buyer, such as a birthday wish. */
  record?: DocumentReference;
  buyer: Buyer;
  purpose: TemplatePurpose;
  initialChannel?: Channel;
  onClose: () => void;
}

/** Loads the buyer and the company's built-in template for `purpose`, then shows the message to send. */
export function SendDocumentSheet({ buyer, purpose, ...sheet }: SendDocumentSheetProps) {
  const { t } = useTranslation();
  const { messageLanguage } = useCompany();
  const type = buyer.customerId ? 'customer' : 'lead';
  const customer = useCustomer(buyer.customerId ?? '');
  const lead = useLead(type === 'lead' ? (buyer.leadId ?? '') : '');
  const contact = type === 'lead' ? lead : customer;
  const templates = useTemplates();
  const template = templates.data?.find(
    (option) => option.isBuiltIn && option.purpose === purpose && option.language === messageLanguage,
  );

  if (contact.data && template)
    return <SendTemplateSheet {...sheet} recipient={{ ...contact.data, type }} template={template} />;
  return (
    <Sheet title={t(`records.types.${sheet.record?.recordType ?? type}`)} icon="flash-outline" onClose={sheet.onClose}>
      <ReadFallback state={contact.data ? templates : contact} skeleton={<ListSkeleton rowCount={2} />} />
    </Sheet>
  );
}
