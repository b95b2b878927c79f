import { useTranslation } from 'react-i18next';
import type { LeadSource, LeadStage } from '@/api/generated';
import { usePermission } from '@/stores/membership';
import { ChipGroup, MultiChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { FilterSheet, type FilterProps } from '@/ui/sheets/filter-sheet';
import { CustomInputs } from '../custom-fields/custom-inputs';
import { useCustomFilterQuery, type CustomValues } from '../custom-fields/values';
import { listSourceOptions, useAssigneeOptions } from './options';
import type { LeadQuery } from './queries';
import { OPEN_STAGES } from './stages';

const UNASSIGNED = 'unassigned';

export interface LeadFilters {
  stage: LeadStage | undefined;
  sources: LeadSource[];
  /** A user id, `UNASSIGNED`, or empty for any assignee. */
  assigneeId: string;
  custom: CustomValues;
}

export const NO_LEAD_FILTERS: LeadFilters = { stage: undefined, sources: [], assigneeId: '', custom: {} };

/** With no stage chosen the list has the open leads, but a search also finds won and lost ones. */
export function useLeadQuery(
  { stage, sources, assigneeId, custom }: LeadFilters,
  searchText: string | undefined,
): LeadQuery {
  const defaultStages = searchText ? undefined : OPEN_STAGES;
  return {
    q: searchText,
    custom: useCustomFilterQuery('lead', custom),
    stage: stage ? [stage] : defaultStages,
    source: sources.length > 0 ? sources : undefined,
    ...(assigneeId === UNASSIGNED ? { unassigned: true } : { assigneeId: assigneeId || undefined }),
  };
}

export function LeadFilterSheet(props: FilterProps<LeadFilters>) {
  const { t } = useTranslation();
  const canSeeAllLeads = usePermission('lead_access_all');
  const assigneeOptions = [
    ...useAssigneeOptions(t('common.anyone')),
    { value: UNASSIGNED, label: t('leads.unassigned') },
  ];
  return (
    <FilterSheet {...props} defaultFilters={NO_LEAD_FILTERS}>
      {(draft, updateDraft) => (
        <>
          <Field label={t('fields.source')}>
            <MultiChipGroup
              options={listSourceOptions()}
              values={draft.sources}
              onChange={(sources) => updateDraft({ sources })}
            />
          </Field>
          {canSeeAllLeads && (
            <Field label={t('fields.assigneeId')}>
              <ChipGroup
                options={assigneeOptions}
                value={draft.assigneeId}
                onChange={(assigneeId) => updateDraft({ assigneeId })}
              />
            </Field>
          )}
          <CustomInputs entity="lead" values={draft.custom} onChange={(custom) => updateDraft({ custom })} />
        </>
      )}
    </FilterSheet>
  );
}
