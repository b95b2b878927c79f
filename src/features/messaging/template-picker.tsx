import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceStatus, type Channel, type TemplatePurpose, type TemplateRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { IconTile } from '@/ui/icon';
import { DividedList, ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { ReadFallback } from '@/ui/states/read-fallback';
import { InvoiceStatusBadge } from '../billing/invoice-status';
import { UNPAID_STATUSES, useInvoiceList } from '../billing/queries';
import type { RecordReference } from '../records/record-types';
import { useTemplates, type Recipient } from './queries';
import { SendTemplateSheet } from './send-template-sheet';
import { CONTACT_PURPOSES, labelVariables, PURPOSE_STYLES } from './template-text';

const INVOICE_PURPOSES: TemplatePurpose[] = ['invoice', 'payment_reminder'];

interface InvoiceChoiceProps {
  customerId: string;
  template: TemplateRead;
  onPick: (invoiceId: string) => void;
  onClose: () => void;
}

function InvoiceChoiceSheet({ customerId, template, onPick, onClose }: InvoiceChoiceProps) {
  const { t } = useTranslation();
  const status: InvoiceStatus[] = template.purpose === 'invoice' ? [...UNPAID_STATUSES, 'paid'] : UNPAID_STATUSES;
  return (
    <Sheet title={t('messaging.chooseInvoice')} subtitle={template.name} icon="receipt-outline" onClose={onClose}>
      <InlineList
        list={useInvoiceList({ customerId, status })}
        emptyState={<EmptyState icon="receipt" tone="muted" message={t('messaging.noInvoiceToSend')} />}
      >
        {(invoices) => (
          <DividedList>
            {invoices.map((invoice) => (
              <ListRow
                key={invoice.id}
                title={invoice.number ?? ''}
                subtitle={formatDate(invoice.date)}
                amount={formatMoney(invoice.total)}
                trailing={<InvoiceStatusBadge invoice={invoice} />}
                onPress={() => onPick(invoice.id)}
              />
            ))}
          </DividedList>
        )}
      </InlineList>
    </Sheet>
  );
}

/** Steps from a template, through its invoice if it needs one, to the preview. */
export function TemplatePicker({
  recipient,
  channel,
  onClose,
}: {
  recipient: Recipient;
  channel: Channel;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const templates = useTemplates();
  const [template, setTemplate] = useState<TemplateRead | null>(null);
  const [record, setRecord] = useState<RecordReference>();
  const purposes = recipient.type === 'customer' ? [...CONTACT_PURPOSES, ...INVOICE_PURPOSES] : CONTACT_PURPOSES;

  if (template && INVOICE_PURPOSES.includes(template.purpose) && !record) {
    return (
      <InvoiceChoiceSheet
        customerId={recipient.id}
        template={template}
        onPick={(recordId) => setRecord({ recordType: 'invoice', recordId })}
        onClose={onClose}
      />
    );
  }
  if (template)
    return (
      <SendTemplateSheet
        recipient={recipient}
        template={template}
        record={record}
        initialChannel={channel}
        onClose={onClose}
      />
    );
  return (
    <Sheet title={t('messaging.templates')} icon="flash-outline" onClose={onClose}>
      {!templates.data && <ReadFallback state={templates} />}
      <DividedList>
        {templates.data
          ?.filter(({ purpose }) => purposes.includes(purpose))
          .map((option) => (
            <ListRow
              key={option.id}
              hasChevron
              leading={<IconTile {...PURPOSE_STYLES[option.purpose]} />}
              title={option.name}
              subtitle={labelVariables(option.body)}
              onPress={() => setTemplate(option)}
            />
          ))}
      </DividedList>
    </Sheet>
  );
}
