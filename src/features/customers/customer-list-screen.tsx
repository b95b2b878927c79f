import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSort, type CustomerRead } from '@/api/generated';
import { isSameJson } from '@/lib/collections';
import { formatContactAddress } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { Badge, SyncBadge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { Avatar } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { SortSheet } from '@/ui/sheets/option-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { SwipeActions } from '@/ui/swipe-actions';
import { useDashboard } from '../dashboard/queries';
import { ListExportButton } from '../exports/list-export-button';
import { useImportAction } from '../help/import-action';
import { listContactActions } from './contact';
import { CustomerFilterSheet, NO_CUSTOMER_FILTERS, useCustomerQuery } from './customer-filters';
import { useCustomerList } from './queries';

function CustomerCard({ customer }: { customer: Synced<CustomerRead> }) {
  const { t } = useTranslation();
  const gstBadge = customer.gstin ? <Badge label={t('customers.gstBadge')} tone="rental" /> : null;
  return (
    <SwipeActions key={customer.id} actions={listContactActions('customer', customer)}>
      <ListCard
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={joinDetails(formatContactAddress(customer), customer.city)}
        trailing={customer.syncStatus ? <SyncBadge status={customer.syncStatus} /> : gstBadge}
        onPress={() => router.push(`/customers/${customer.id}`)}
      />
    </SwipeActions>
  );
}

export function CustomerListScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const importAction = useImportAction('customers');
  const [sort, setSort] = useState<CustomerSort>('name');
  const [filters, setFilters] = useState(NO_CUSTOMER_FILTERS);
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
  const query = { q: search.query, sort, ...useCustomerQuery(filters) };
  const customers = useCustomerList(query);
  const customerCount = useDashboard().data?.customerCount;
  const isFiltered = !isSameJson(filters, NO_CUSTOMER_FILTERS);
  const addAction = { label: t('customers.add'), onPress: () => router.push('/customers/new') };
  const closeSheet = () => setOpenSheet(null);

  function clearFilters() {
    search.setText('');
    setFilters(NO_CUSTOMER_FILTERS);
  }

  return (
    <ListScreen
      title={t('customers.title')}
      subtitle={customerCount ? t('customers.count', { count: customerCount }) : undefined}
      actions={
        <>
          <ListExportButton kind="customers" query={query} />
          <HeaderButton isPrimary icon="add" {...addAction} />
        </>
      }
      headerContent={
        <SearchBar
          search={search}
          placeholder={t('customers.searchPlaceholder')}
          isFiltered={isFiltered}
          onSort={() => setOpenSheet('sort')}
          onFilter={() => setOpenSheet('filter')}
        />
      }
      list={customers}
      renderItem={(customer) => <CustomerCard customer={customer} />}
      emptyState={
        <EmptyState
          icon="people"
          tone="rental"
          message={t('customers.empty')}
          action={{ ...addAction, label: t('customers.addFirst') }}
          secondaryAction={importAction}
        />
      }
      onClearFilters={(isFiltered || Boolean(search.query)) && clearFilters}
    >
      {openSheet === 'sort' && (
        <SortSheet
          options={Object.values(CustomerSort).map((value) => ({ value, label: t(`common.sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && <CustomerFilterSheet filters={filters} onApply={setFilters} onClose={closeSheet} />}
    </ListScreen>
  );
}
