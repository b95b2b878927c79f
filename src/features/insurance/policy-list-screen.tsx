import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PolicySort } from '@/api/generated';
import { isSameJson } from '@/lib/collections';
import { usePermission } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { SortSheet } from '@/ui/sheets/option-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { useCustomFilterQuery } from '../custom-fields/values';
import { useDashboard } from '../dashboard/queries';
import { ListExportButton } from '../exports/list-export-button';
import { useImportAction } from '../help/import-action';
import { countRenewalsDue } from './home-cards';
import { PolicyCard } from './policy-card';
import { NO_POLICY_FILTERS, PolicyFilterSheet, toFilterQuery } from './policy-filters';
import { CURRENT_STATUSES, usePolicyList } from './queries';

const VIEWS = ['current', 'due', 'expired', 'lapsed', 'renewed'] as const;

export function PolicyListScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const importAction = useImportAction('policies');
  const canWrite = usePermission('policy_write');
  const summary = useDashboard().data?.insurance;
  const [view, setView] = useState<(typeof VIEWS)[number]>('current');
  const [sort, setSort] = useState<PolicySort>('end_date');
  const [filters, setFilters] = useState(NO_POLICY_FILTERS);
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
  // A search of the current policies also finds renewed and lapsed ones.
  const currentStatuses = search.query ? undefined : CURRENT_STATUSES;
  const query = {
    ...toFilterQuery(filters),
    q: search.query,
    custom: useCustomFilterQuery('policy', filters.custom),
    status: view === 'current' ? currentStatuses : [view],
    sort,
  };
  const policies = usePolicyList(query);
  const isFiltered = !isSameJson(filters, NO_POLICY_FILTERS);
  const scanAction = { label: t('insurance.scan'), onPress: () => router.push('/policies/scan') };
  const closeSheet = () => setOpenSheet(null);

  function clearFilters() {
    search.setText('');
    setView('current');
    setFilters(NO_POLICY_FILTERS);
  }

  return (
    <ListScreen
      title={t('insurance.policies')}
      subtitle={
        summary
          ? t('insurance.summary', { liveCount: summary.livePolicyCount, dueCount: countRenewalsDue(summary) })
          : undefined
      }
      actions={
        <>
          <ListExportButton kind="policies" query={query} />
          {canWrite && (
            <>
              <HeaderButton icon="scan" {...scanAction} />
              <HeaderButton
                isPrimary
                icon="add"
                label={t('insurance.add')}
                onPress={() => router.push('/policies/new')}
              />
            </>
          )}
        </>
      }
      headerContent={
        <>
          <SearchBar
            search={search}
            placeholder={t('insurance.searchPlaceholder')}
            isFiltered={isFiltered}
            onSort={() => setOpenSheet('sort')}
            onFilter={() => setOpenSheet('filter')}
          />
          <HeaderPills
            options={VIEWS.map((value) => ({ value, label: t(`insurance.statuses.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={policies}
      renderItem={(policy) => <PolicyCard policy={policy} />}
      emptyState={
        <EmptyState
          icon="shield-checkmark"
          tone="insurance"
          message={t('insurance.empty')}
          action={canWrite && scanAction}
          secondaryAction={importAction}
        />
      }
      onClearFilters={(isFiltered || view !== 'current' || Boolean(search.query)) && clearFilters}
    >
      {openSheet === 'sort' && (
        <SortSheet
          options={Object.values(PolicySort).map((value) => ({ value, label: t(`insurance.sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && (
        <PolicyFilterSheet hasCustomFields filters={filters} onApply={setFilters} onClose={closeSheet} />
      )}
    </ListScreen>
  );
}
