import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '@/lib/collections';
import { formatDate } from '@/lib/dates';
import { formatMoney, sumAmounts } from '@/lib/money';
import type { Identified } from '@/offline/entity';
import { usePermission, useToday } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderAmount } from '@/ui/header/header-parts';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { BillingRunButton, PendingExportButton } from './billing-sheets';
import { PendingCustomerCard } from './pending-customer-card';
import { getMonthEnd, PeriodEndButton } from './period-end-button';
import { usePendingBilling } from './queries';

export function PendingBillingScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const [periodEnd, setPeriodEnd] = useState(getMonthEnd(today));
  // Undefined bills every customer, including those on pages that have not loaded.
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const { totals, customers } = usePendingBilling({ periodEnd, customerId });
  const customerCount = totals?.customerCount ?? 0;
  const canExport = usePermission('books_manage') && customerCount > 0;
  const canBillMany = usePermission('invoice_write') && customerCount > 1;
  const activeIds = canBillMany ? selectedIds : undefined;
  const selectedCustomers = activeIds && customers.data?.filter((customer) => activeIds.includes(customer.id));

  function getSelection({ id }: Identified) {
    return activeIds && { isChecked: activeIds.includes(id), onPress: () => setSelectedIds(toggleItem(activeIds, id)) };
  }

  const footer = canBillMany && totals && (
    <BillingRunButton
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
          {canBillMany && (
            <HeaderButton
              isPrimary={Boolean(activeIds)}
              label={t(activeIds ? 'assets.clearSelection' : 'rentalBilling.select')}
              icon="checkbox-outline"
              onPress={() => setSelectedIds(activeIds ? undefined : [])}
            />
          )}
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
        <PendingCustomerCard customer={customer} periodEnd={periodEnd} selection={getSelection(customer)} />
      )}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          message={t('rentalBilling.empty', { date: formatDate(periodEnd) })}
          action={{ label: t('rentalBilling.viewChallans'), onPress: () => router.push('/challans') }}
        />
      }
      footer={footer}
    />
  );
}
