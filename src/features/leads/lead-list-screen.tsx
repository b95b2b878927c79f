import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadSort, LeadStage, type LeadRead } from '@/api/generated';
import { isSameJson } from '@/lib/collections';
import { formatCompactMoney } from '@/lib/money';
import { getFirstName } from '@/lib/text';
import { usePermission } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { StageArrows } from '@/ui/header/stage-arrows';
import { SelectableCard, SelectionButton, useRowSelection } from '@/ui/row-selection';
import { ListScreen } from '@/ui/screens/list-screen';
import { SortSheet } from '@/ui/sheets/option-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { useDashboard } from '../dashboard/queries';
import { ListExportButton } from '../exports/list-export-button';
import { useImportAction } from '../help/import-action';
import { AssignBar } from './assign-bar';
import { LeadCard } from './lead-card';
import { LeadFilterSheet, NO_LEAD_FILTERS, useLeadQuery, type LeadFilters } from './lead-filters';
import { describeLead } from './options';
import { useLeadList } from './queries';

export function LeadListScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ stage?: LeadStage; sort?: LeadSort }>();
  const search = useSearch();
  const importAction = useImportAction('leads');
  const [sort, setSort] = useState(params.sort ?? 'newest');
  const [filters, setFilters] = useState<LeadFilters>({ ...NO_LEAD_FILTERS, stage: params.stage });
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
  const query = { ...useLeadQuery(filters, search.query), sort };
  const leads = useLeadList(query);
  const selection = useRowSelection(leads.data ?? []);
  const canAssign = usePermission('lead_access_all');
  const pipeline = useDashboard().data?.pipeline;
  const isFiltered = !isSameJson(filters, NO_LEAD_FILTERS);
  const addAction = { label: t('leads.add'), onPress: () => router.push('/leads/new') };
  const closeSheet = () => setOpenSheet(null);

  const stages = Object.values(LeadStage).map((stage) => ({
    value: stage,
    label: t(`leads.stages.${stage}`),
    count: pipeline?.stages.find((total) => total.stage === stage)?.count,
  }));

  function toggleStage(stage: LeadStage) {
    setFilters({ ...filters, stage: stage === filters.stage ? undefined : stage });
  }

  function renderLead(lead: LeadRead) {
    if (!selection.isActive) return <LeadCard lead={lead} />;
    const assigneeBadge = (
      <Badge tone="muted" label={lead.assigneeName ? getFirstName(lead.assigneeName) : t('leads.unassigned')} />
    );
    return (
      <SelectableCard
        selection={selection}
        item={lead}
        title={lead.name}
        subtitle={describeLead(lead)}
        trailing={assigneeBadge}
      />
    );
  }

  function clearFilters() {
    search.setText('');
    setFilters(NO_LEAD_FILTERS);
  }

  return (
    <ListScreen
      title={t('leads.title')}
      subtitle={
        pipeline && t('leads.summary', { openCount: pipeline.openCount, value: formatCompactMoney(pipeline.openValue) })
      }
      actions={
        <>
          <ListExportButton kind="leads" query={query} />
          {canAssign && <SelectionButton selection={selection} />}
          <HeaderButton isPrimary icon="add" {...addAction} />
        </>
      }
      headerContent={
        <>
          <SearchBar
            search={search}
            placeholder={t('customers.searchPlaceholder')}
            isFiltered={isFiltered}
            onSort={() => setOpenSheet('sort')}
            onFilter={() => setOpenSheet('filter')}
          />
          <StageArrows stages={stages} value={filters.stage} onSelect={toggleStage} />
        </>
      }
      list={leads}
      renderItem={renderLead}
      footer={selection.isActive && <AssignBar selection={selection} />}
      emptyState={
        <EmptyState
          icon="funnel"
          message={t('leads.empty')}
          action={{ ...addAction, label: t('leads.new') }}
          secondaryAction={importAction}
        />
      }
      onClearFilters={(isFiltered || Boolean(search.query)) && clearFilters}
    >
      {openSheet === 'sort' && (
        <SortSheet
          options={Object.values(LeadSort).map((value) => ({ value, label: t(`common.sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && <LeadFilterSheet filters={filters} onApply={setFilters} onClose={closeSheet} />}
    </ListScreen>
  );
}
