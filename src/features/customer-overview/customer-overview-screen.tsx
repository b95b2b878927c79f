import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomerOverviewOptions, type CustomerRead } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import type { Synced } from '@/offline/entity';
import { useRead } from '@/offline/read-state';
import { useIsLocalOnly } from '@/offline/use-record';
import { useCompany, useCompanyPath, usePermission } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { UnderlineTabs } from '@/ui/underline-tabs';
import { ActivityTimeline } from '../activity/activity-timeline';
import { useCustomerBillingActions } from '../billing/contact-billing';
import { CustomerRentalsTab } from '../challans/customer-rentals-tab';
import { useCustomer } from '../customers/queries';
import { CustomerPolicies } from '../insurance/customer-policies';
import { RecentMessages } from '../messaging/recent-messages';
import { NoteSheet } from '../notes/note-sheet';
import { NotesCard } from '../notes/notes-card';
import { useDeleteAction } from '../trash/deletion';
import { AddSheet } from './add-sheet';
import { CustomerSummary } from './customer-summary';
import {
  CustomerFacts,
  CustomerInvoices,
  CustomerLeads,
  CustomerPayments,
  CustomerTasks,
  CustomerTickets,
} from './customer-tabs';

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}

function CustomerDetail({ customer }: { customer: Synced<CustomerRead> }) {
  const { t } = useTranslation();
  const { id } = customer;
  const overview = useRead({
    ...getCustomerOverviewOptions({ path: { ...useCompanyPath(), id } }),
    enabled: !useIsLocalOnly(id),
  }).data;
  const [selectedTab, setSelectedTab] = useState('activity');
  const [openSheet, setOpenSheet] = useState<'add' | 'note' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const noteTarget = { recordType: 'customer', recordId: id, recordTitle: customer.name } as const;
  const deleteAction = useDeleteAction('customers', customer, { title: customer.name });
  const billingActions = useCustomerBillingActions(id);
  const tabs = removeFalsy([
    {
      value: 'activity',
      label: t('activity.title'),
      content: <ActivityTimeline recordType="customer" recordId={id} />,
    },
    useCompany().modes.includes('insurance') && {
      value: 'policies',
      label: appendCount(t('insurance.policies'), overview?.policies.count),
      content: <CustomerPolicies customerId={id} />,
    },
    useCompany().modes.includes('rental') && {
      value: 'rentals',
      label: t('challans.rentals'),
      content: <CustomerRentalsTab customerId={id} />,
    },
    {
      value: 'invoices',
      label: appendCount(t('billing.invoices'), overview?.invoiceCount),
      content: <CustomerInvoices customerId={id} />,
    },
    { value: 'payments', label: t('billing.payments'), content: <CustomerPayments customerId={id} /> },
    usePermission('lead_access') && {
      value: 'leads',
      label: appendCount(t('leads.title'), overview?.leadCount),
      content: <CustomerLeads customerId={id} />,
    },
    {
      value: 'tickets',
      label: appendCount(t('tickets.title'), overview?.openTicketCount),
      content: <CustomerTickets customerId={id} />,
    },
    {
      value: 'chats',
      label: t('messaging.title'),
      content: <RecentMessages recipient={{ ...customer, type: 'customer' }} />,
    },
    {
      value: 'tasks',
      label: appendCount(t('tasks.title'), overview?.openTaskCount),
      content: <CustomerTasks customerId={id} />,
    },
    { value: 'notes', label: t('notes.note.title'), content: <NotesCard {...noteTarget} /> },
    { value: 'details', label: t('common.details'), content: <CustomerFacts customer={customer} /> },
  ]);
  return (
    <DetailScreen
      isTitleInSummary
      title={customer.name}
      actions={
        <>
          <HeaderButton
            label={t('customers.edit')}
            icon="create-outline"
            onPress={() => router.push(`/customers/${id}/edit`)}
          />
          <HeaderMenu title={customer.name} icon="person-outline" actions={[...billingActions, deleteAction]} />
        </>
      }
      summary={<CustomerSummary customer={customer} overview={overview} onAdd={() => setOpenSheet('add')} />}
      tabs={<UnderlineTabs options={tabs} value={selectedTab} onChange={setSelectedTab} />}
    >
      {tabs.find((tab) => tab.value === selectedTab)?.content}
      {openSheet === 'add' && (
        <AddSheet customer={customer} onAddNote={() => setOpenSheet('note')} onClose={closeSheet} />
      )}
      {openSheet === 'note' && <NoteSheet {...noteTarget} onClose={closeSheet} />}
    </DetailScreen>
  );
}

export function CustomerOverviewScreen() {
  const { t } = useTranslation();
  const customer = useCustomer(useRouteId());
  return customer.data ? (
    <CustomerDetail customer={customer.data} />
  ) : (
    <FallbackScreen title={t('records.types.customer')} state={customer} />
  );
}
