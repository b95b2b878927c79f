import { useTranslation } from 'react-i18next';
import { PolicyType } from '@/api/generated';
import { usePermission } from '@/stores/membership';
import { ChipGroup, MultiChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { FilterSheet, type FilterProps } from '@/ui/sheets/filter-sheet';
import { CustomInputs } from '../custom-fields/custom-inputs';
import type { CustomValues } from '../custom-fields/values';
import { useMemberOptions } from '../team/queries';
import { listPolicyTypeOptions } from './policy-display';
import { useUsedInsurers, type PolicyQuery } from './queries';

/** An empty string means any insurer or any agent. */
export interface PolicyFilters {
  types: PolicyType[];
  insurer: string;
  agentId: string;
  custom: CustomValues;
}

export const NO_POLICY_FILTERS: PolicyFilters = { types: [], insurer: '', agentId: '', custom: {} };

export function toFilterQuery({
  types,
  insurer,
  agentId,
}: PolicyFilters): Pick<PolicyQuery, 'type' | 'insurer' | 'agentId'> {
  return { type: types.length > 0 ? types : undefined, insurer: insurer || undefined, agentId: agentId || undefined };
}

export function PolicyFilterSheet({
  hasCustomFields,
  ...props
}: FilterProps<PolicyFilters> & { hasCustomFields?: boolean }) {
  const { t } = useTranslation();
  const canSeeAll = usePermission('policy_read_all');
  const insurerOptions = [
    { value: '', label: t('common.any') },
    ...useUsedInsurers().map((name) => ({ value: name, label: name })),
  ];
  const agentOptions = [{ value: '', label: t('common.anyone') }, ...useMemberOptions('policy_write')];
  return (
    <FilterSheet {...props} defaultFilters={NO_POLICY_FILTERS}>
      {(draft, updateDraft) => (
        <>
          <Field label={t('fields.type')}>
            <MultiChipGroup
              options={listPolicyTypeOptions()}
              values={draft.types}
              onChange={(types) => updateDraft({ types })}
            />
          </Field>
          <Field label={t('fields.insurer')}>
            <ChipGroup
              options={insurerOptions}
              value={draft.insurer}
              onChange={(insurer) => updateDraft({ insurer })}
            />
          </Field>
          {canSeeAll && (
            <Field label={t('fields.agentId')}>
              <ChipGroup
                options={agentOptions}
                value={draft.agentId}
                onChange={(agentId) => updateDraft({ agentId })}
              />
            </Field>
          )}
          {hasCustomFields && (
            <CustomInputs entity="policy" values={draft.custom} onChange={(custom) => updateDraft({ custom })} />
          )}
        </>
      )}
    </FilterSheet>
  );
}
