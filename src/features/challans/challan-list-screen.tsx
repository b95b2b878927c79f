import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { ListExportButton } from '../exports/list-export-button';
import { useImportAction } from '../help/import-action';
import { ChallanCard } from './challan-card';
import { OPEN_CHALLANS_QUERY, useChallanList, type ChallanQuery } from './queries';

const VIEWS = ['open', 'ending', 'closed', 'all'] as const;

const VIEW_QUERIES: Record<(typeof VIEWS)[number], ChallanQuery> = {
  open: OPEN_CHALLANS_QUERY,
  ending: { isEnding: true },
  closed: { status: ['closed', 'cancelled'] },
  all: {},
};

export function ChallanListScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ view?: string }>();
  const search = useSearch();
  const importAction = useImportAction('rentals');
  const [view, setView] = useState(VIEWS.find((name) => name === params.view) ?? 'open');
  const query = { ...VIEW_QUERIES[view], q: search.query };
  const challans = useChallanList(query);
  const addAction = usePermission('rental_write') && {
    label: t('challans.new'),
    onPress: () => router.push('/challans/new'),
  };

  function clearFilters() {
    search.setText('');
    setView('all');
  }

  return (
    <ListScreen
      title={t('challans.title')}
      actions={
        <>
          <ListExportButton kind="challans" query={query} />
          {addAction && <HeaderButton isPrimary icon="add" {...addAction} />}
        </>
      }
      headerContent={
        <>
          <SearchBar search={search} placeholder={t('challans.searchPlaceholder')} />
          <HeaderPills
            options={VIEWS.map((value) => ({ value, label: t(`challans.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={challans}
      renderItem={(challan) => <ChallanCard challan={challan} />}
      emptyState={
        <EmptyState
          icon="document-text"
          tone="rental"
          message={t('challans.empty')}
          action={addAction}
          secondaryAction={importAction}
        />
      }
      onClearFilters={(view === 'ending' || view === 'closed' || Boolean(search.query)) && clearFilters}
    />
  );
}
