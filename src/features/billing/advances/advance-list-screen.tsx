import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { usePermission, useToday } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { Avatar } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { AdvanceBadge } from './advance-parts';
import { useAdvanceList } from './queries';

export function AdvanceListScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const search = useSearch();
  const [view, setView] = useState('all');
  const advances = useAdvanceList({ q: search.query, isHeld: view === 'held' });
  const addAction = usePermission('payment_create') && {
    label: t('billing.advances.new'),
    onPress: () => router.push('/advances/new'),
  };
  const views = [
    { value: 'all', label: t('billing.views.all') },
    { value: 'held', label: t('billing.advances.held') },
  ];

  function clearFilters() {
    search.setText('');
    setView('all');
  }

  return (
    <ListScreen
      title={t('billing.advances.title')}
      subtitle={t('billing.advances.subtitle')}
      actions={addAction && <HeaderButton isPrimary icon="add" {...addAction} />}
      headerContent={
        <>
          <SearchBar search={search} placeholder={t('customers.searchPlaceholder')} />
          <HeaderPills options={views} value={view} onChange={setView} />
        </>
      }
      list={advances}
      renderItem={(advance) => (
        <ListCard
          leading={<Avatar name={advance.customerName} />}
          title={advance.customerName}
          subtitle={joinDetails(t(`billing.advances.kinds.${advance.kind}`), formatShortDate(advance.date, today))}
          amount={formatMoney(advance.amount)}
          trailing={<AdvanceBadge advance={advance} />}
          onPress={() => router.push(`/advances/${advance.id}`)}
        />
      )}
      emptyState={<EmptyState icon="cash" tone="success" message={t('billing.advances.empty')} action={addAction} />}
      onClearFilters={(view !== 'all' || Boolean(search.query)) && clearFilters}
    />
  );
}
