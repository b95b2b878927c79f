import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { CustomerRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { formatState } from '@/ui/form/state-field';
import { Card } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { ValueRow } from '@/ui/sections';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { AttachmentsCard } from '../attachments/attachments-card';
import { InvoiceCard } from '../billing/invoice-card';
import { PaymentRow } from '../billing/payments/payment-row';
import { useInvoiceList, usePaymentList } from '../billing/queries';
import { CustomValueRows } from '../custom-fields/custom-inputs';
import { describeConsent } from '../customers/contact';
import { FollowUpCard } from '../leads/follow-up-card';
import { LeadCard } from '../leads/lead-card';
import { useLeadList } from '../leads/queries';
import { RelatedTasks } from '../tasks/related-tasks';
import { useTicketList } from '../tickets/queries';
import { TicketCard } from '../tickets/ticket-card';

export function CustomerInvoices({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const addAction = usePermission('invoice_write') && {
    label: t('billing.createInvoice'),
    onPress: () => router.push(`/invoices/new?customerId=${customerId}`),
  };
  return (
    <InlineList
      list={useInvoiceList({ customerId })}
      emptyState={<EmptyState icon="receipt" tone="success" message={t('customers.noInvoices')} action={addAction} />}
    >
      {(invoices) => invoices.map((invoice) => <InvoiceCard key={invoice.id} invoice={invoice} />)}
    </InlineList>
  );
}

export function CustomerLeads({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  return (
    <InlineList
      list={useLeadList({ customerId })}
      emptyState={<EmptyState icon="funnel" message={t('customers.noLeads')} />}
    >
      {(leads) => leads.map((lead) => <LeadCard key={lead.id} lead={lead} />)}
    </InlineList>
  );
}

export function CustomerPayments({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  return (
    <InlineList
      list={usePaymentList({ customerId })}
      emptyState={<EmptyState icon="wallet" tone="success" message={t('customers.noPayments')} />}
    >
      {(payments) => (
        <Card>
          <DividedList>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} title={formatDate(payment.date)} />
            ))}
          </DividedList>
        </Card>
      )}
    </InlineList>
  );
}

export function CustomerTickets({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const addAction = { label: t('tickets.add'), onPress: () => router.push(`/tickets/new?customerId=${customerId}`) };
  return (
    <InlineList
      list={useTicketList({ customerId })}
      emptyState={<EmptyState icon="help-buoy" message={t('customers.noTickets')} action={addAction} />}
    >
      {(tickets) => (
        <>
          {tickets.map((ticket) => (
            <TicketCard key={ticket.id} ticket={ticket} />
          ))}
          <Button variant="tinted" icon="add" {...addAction} />
        </>
      )}
    </InlineList>
  );
}

/** The follow-ups that are still owed on the customer's leads, then the tasks. */
export function CustomerTasks({ customerId }: { customerId: string }) {
  const followedLeads = useLeadList({ customerId }).data?.filter((lead) => lead.nextFollowUp);
  return (
    <>
      {followedLeads?.map((lead) => (
        <FollowUpCard key={lead.id} lead={lead} />
      ))}
      <RelatedTasks query={{ customerId }} parent={{ recordType: 'customer', recordId: customerId }} />
    </>
  );
}

export function CustomerFacts({ customer }: { customer: CustomerRead }) {
  const { t } = useTranslation();
  return (
    <>
      <Card gap={10}>
        <ValueRow label={t('fields.phone')} value={customer.phone && formatPhone(customer.phone)} />
        <ValueRow label={t('fields.email')} value={customer.email} />
        <ValueRow label={t('fields.gstin')} value={customer.gstin} />
        <ValueRow label={t('fields.address')} value={customer.address} />
        <ValueRow label={t('fields.city')} value={customer.city} />
        <ValueRow label={t('fields.stateCode')} value={formatState(customer.stateCode)} />
        <ValueRow label={t('fields.dob')} value={customer.dob && formatDate(customer.dob)} />
        <ValueRow label={t('fields.tags')} value={customer.tags.join(', ')} />
        <ValueRow label={t('fields.consentChannels')} value={describeConsent(customer)} />
        <ValueRow label={t('fields.note')} value={customer.note} />
        <CustomValueRows entity="customer" values={customer.custom} />
      </Card>
      <AttachmentsCard recordType="customer" recordId={customer.id} />
    </>
  );
}
