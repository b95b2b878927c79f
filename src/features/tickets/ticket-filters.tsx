import { useTranslation } from 'react-i18next';
import type { Priority } from '@/api/generated';
import { MultiChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { FilterSheet, type FilterProps } from '@/ui/sheets/filter-sheet';
import { CustomInputs } from '../custom-fields/custom-inputs';
import { useCustomFilterQuery, type CustomValues } from '../custom-fields/values';
import { listPriorityOptions } from '../tasks/priority';
import type { TicketQuery } from './queries';

interface TicketFilters {
  priorities: Priority[];
  custom: CustomValues;
}

export const NO_TICKET_FILTERS: TicketFilters = { priorities: [], custom: {} };

export function useTicketQuery({ priorities, custom }: TicketFilters): TicketQuery {
  return { priority: priorities.length > 0 ? priorities : undefined, custom: useCustomFilterQuery('ticket', custom) };
}

export function TicketFilterSheet(props: FilterProps<TicketFilters>) {
  const { t } = useTranslation();
  return (
    <FilterSheet {...props} defaultFilters={NO_TICKET_FILTERS}>
      {(draft, updateDraft) => (
        <>
          <Field label={t('fields.priority')}>
            <MultiChipGroup
              options={listPriorityOptions()}
              values={draft.priorities}
              onChange={(priorities) => updateDraft({ priorities })}
            />
          </Field>
          <CustomInputs entity="ticket" values={draft.custom} onChange={(custom) => updateDraft({ custom })} />
        </>
      )}
    </FilterSheet>
  );
}
