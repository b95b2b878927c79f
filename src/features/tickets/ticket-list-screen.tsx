import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketSort, type TicketStatus } from '@/api/generated';
import { isSameJson } from '@/lib/collections';
import { useMember } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { SortSheet } from '@/ui/sheets/option-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { useDashboard } from '../dashboard/queries';
import { ListExportButton } from '../exports/list-export-button';
import { useTicketList } from './queries';
import { UNRESOLVED_STATUSES } from './status';
import { TicketCard } from './ticket-card';
import { NO_TICKET_FILTERS, TicketFilterSheet, useTicketQuery } from './ticket-filters';

const VIEWS = ['open', 'mine', 'resolved', 'all'] as const;

type TicketView = (typeof VIEWS)[number];

const VIEW_STATUSES: Record<TicketView, TicketStatus[] | undefined> = {
  open: UNRESOLVED_STATUSES,
  mine: UNRESOLVED_STATUSES,
  resolved: ['resolved', 'closed'],
  all: undefined,
};

export function TicketListScreen() {
  const { t } = useTranslation();
  const { userId } = useMember();
  const search = useSearch();
  const [view, setView] = useState<TicketView>('open');
  const [sort, setSort] = useState<TicketSort>('newest');
  const [filters, setFilters] = useState(NO_TICKET_FILTERS);
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
  const query = {
    ...useTicketQuery(filters),
    q: search.query,
    sort,
    status: VIEW_STATUSES[view],
    assigneeId: view === 'mine' ? userId : undefined,
  };
  const tickets = useTicketList(query);
  const openCount = useDashboard().data?.tickets.openCount;
  const isFiltered = !isSameJson(filters, NO_TICKET_FILTERS);
  const addAction = { label: t('tickets.add'), onPress: () => router.push('/tickets/new') };
  const closeSheet = () => setOpenSheet(null);

  function clearFilters() {
    search.setText('');
    setFilters(NO_TICKET_FILTERS);
  }

  return (
    <ListScreen
      title={t('tickets.title')}
      subtitle={openCount ? t('tickets.openCount', { count: openCount }) : undefined}
      actions={
        <>
          <ListExportButton kind="tickets" query={query} />
          <HeaderButton isPrimary icon="add" {...addAction} />
        </>
      }
      headerContent={
        <>
          <SearchBar
            search={search}
            placeholder={t('tickets.searchPlaceholder')}
            isFiltered={isFiltered}
            onSort={() => setOpenSheet('sort')}
            onFilter={() => setOpenSheet('filter')}
          />
          <HeaderPills
            options={VIEWS.map((value) => ({ value, label: t(`tickets.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={tickets}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      emptyState={
        <EmptyState icon="help-buoy" message={t('tickets.empty')} action={{ ...addAction, label: t('tickets.new') }} />
      }
      onClearFilters={(isFiltered || Boolean(search.query)) && clearFilters}
    >
      {openSheet === 'sort' && (
        <SortSheet
          options={Object.values(TicketSort).map((value) => ({ value, label: t(`common.sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && <TicketFilterSheet filters={filters} onApply={setFilters} onClose={closeSheet} />}
    </ListScreen>
  );
}
