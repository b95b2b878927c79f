import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { CustomerRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { usePermission } from '@/stores/membership';
import { formatState } from '@/ui/form/state-field';
import { Card } from '@/ui/layout';
import { ValueRow } from '@/ui/sections';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { AttachmentsCard } from '../attachments/attachments-card';
import { InvoiceCard } from '../billing/invoice-card';
import { useInvoiceList } from '../billing/queries';
import { CustomValueRows } from '../custom-fields/custom-inputs';
import { describeConsent } from '../customers/contact';
import { LeadCard } from '../leads/lead-card';
import { useLeadList } from '../leads/queries';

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
