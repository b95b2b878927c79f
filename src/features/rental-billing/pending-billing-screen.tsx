import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/lib/dates';
import { formatMoney, sumAmounts } from '@/lib/money';
import { usePermission, useToday } from '@/stores/membership';
import { HeaderAmount } from '@/ui/header/header-parts';
import { SelectionBar, SelectionButton, useRowSelection } from '@/ui/row-selection';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { BillingRunButton } from './billing-run-button';
import { PendingCustomerCard } from './pending-customer-card';
import { PendingExportButton } from './pending-export-button';
import { getMonthEnd, PeriodEndButton } from './period-end-button';
import { usePendingBilling } from './queries';

export function PendingBillingScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const [periodEnd, setPeriodEnd] = useState(getMonthEnd(today));
  const { totals, customers } = usePendingBilling({ periodEnd, customerId });
  const customerCount = totals?.customerCount ?? 0;
  const canExport = usePermission('books_manage') && customerCount > 0;
  const canBillMany = usePermission('invoice_write') && customerCount > 1;
  const selection = useRowSelection(customers.data ?? []);
  const isSelecting = canBillMany && selection.isActive;
  // Undefined bills every customer, including those on pages that have not loaded.
  const selectedCustomers = isSelecting ? selection.items : undefined;

  const runButton = canBillMany && totals && (
    <BillingRunButton
      grow={isSelecting}
      request={{ periodEnd, customerIds: selectedCustomers?.map((customer) => customer.id) }}
      customerCount={selectedCustomers?.length ?? customerCount}
      amount={
        selectedCustomers ? sumAmounts(selectedCustomers.map((customer) => customer.amount)).toFixed(2) : totals.amount
      }
    />
  );

  return (
    <ListScreen
      title={t('rentalBilling.title')}
      subtitle={totals && t('rentalBilling.subtitle', { count: customerCount })}
      actions={
        <>
          {canBillMany && <SelectionButton selection={selection} />}
          {canExport && <PendingExportButton periodEnd={periodEnd} customerId={customerId} />}
        </>
      }
      headerContent={
        <HeaderAmount label={t('reports.terms.not_billed_yet')} amount={totals ? formatMoney(totals.amount) : '—'}>
          <PeriodEndButton value={periodEnd} onChange={setPeriodEnd} />
        </HeaderAmount>
      }
      list={customers}
      renderItem={(customer) => (
        <PendingCustomerCard
          customer={customer}
          periodEnd={periodEnd}
          selection={isSelecting ? selection : undefined}
        />
      )}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          message={t(customerId ? 'rentalBilling.emptyForCustomer' : 'rentalBilling.empty', {
            date: formatDate(periodEnd),
          })}
          action={{ label: t('rentalBilling.viewChallans'), onPress: () => router.push('/challans') }}
        />
      }
      footer={isSelecting ? <SelectionBar selection={selection}>{runButton}</SelectionBar> : runButton}
    />
  );
}
