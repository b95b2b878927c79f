import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { InvoiceRead, LeadRead } from '@/api/generated';
import { formatMoney } from '@/lib/money';
import { openDialer } from '@/services/external-apps';
import { useToday } from '@/stores/membership';
import { IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { useDueStatus } from '../billing/invoice-status';
import { useInvoiceList } from '../billing/queries';
import { useFollowUpStatus } from '../leads/follow-up';
import { useLeadList } from '../leads/queries';

const ROWS_PER_KIND = 2;

function FollowUpRow({ lead }: { lead: LeadRead }) {
  const { t } = useTranslation();
  const { text, tone } = useFollowUpStatus(lead.nextFollowUp);
  const { phone } = lead;
  return (
    <Row>
      <Column grow>
        <ListRow
          leading={<IconTile icon="alarm" tone={tone} />}
          title={lead.name}
          subtitle={text}
          subtitleColor={tone}
          onPress={() => router.push(`/leads/${lead.id}`)}
        />
      </Column>
      {phone ? (
        <IconButton
          isOutlined
          label={t('common.callName', { name: lead.name })}
          icon="call-outline"
          color="info"
          onPress={() => openDialer(phone)}
        />
      ) : null}
    </Row>
  );
}

function DueInvoiceRow({ invoice }: { invoice: InvoiceRead }) {
  const { text, tone } = useDueStatus(invoice.dueDate);
  return (
    <ListRow
      leading={<IconTile icon="receipt" tone="warning" />}
      title={invoice.customerName}
      subtitle={text}
      subtitleColor={tone}
      amount={formatMoney(invoice.amountDue)}
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
}

/** The most overdue follow-ups and invoices. */
export function TodayCard() {
  const { t } = useTranslation();
  const leads = useLeadList({ followUpDue: true, sort: 'follow_up', limit: ROWS_PER_KIND }).data ?? [];
  const invoices = useInvoiceList({ dueBy: useToday(), sort: 'due_date', limit: ROWS_PER_KIND }).data ?? [];
  if (leads.length + invoices.length === 0) return null;
  return (
    <TitledCard title={t('common.today')}>
      <DividedList>
        {leads.map((lead) => (
          <FollowUpRow key={lead.id} lead={lead} />
        ))}
        {invoices.map((invoice) => (
          <DueInvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </DividedList>
    </TitledCard>
  );
}
