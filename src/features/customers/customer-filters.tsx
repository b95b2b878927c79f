import { useTranslation } from 'react-i18next';
import { listCustomerTagsOptions, type ListCustomersData } from '@/api/generated';
import { useRead } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { FilterSheet, type FilterProps } from '@/ui/sheets/filter-sheet';
import { CustomInputs } from '../custom-fields/custom-inputs';
import { useCustomFilterQuery, type CustomValues } from '../custom-fields/values';

const REGISTRATIONS = ['any', 'registered', 'unregistered'] as const;

interface CustomerFilters {
  registration: (typeof REGISTRATIONS)[number];
  /** Empty for any tag. */
  tag: string;
  custom: CustomValues;
}

export const NO_CUSTOMER_FILTERS: CustomerFilters = { registration: 'any', tag: '', custom: {} };

export function useCustomerQuery({ registration, tag, custom }: CustomerFilters): ListCustomersData['query'] {
  return {
    tag: tag || undefined,
    custom: useCustomFilterQuery('customer', custom),
    hasGstin: registration === 'any' ? undefined : registration === 'registered',
  };
}

export function CustomerFilterSheet(props: FilterProps<CustomerFilters>) {
  const { t } = useTranslation();
  const tags = useRead(listCustomerTagsOptions({ path: useCompanyPath() })).data?.items ?? [];
  const registrationOptions = REGISTRATIONS.map((value) => ({ value, label: t(`customers.registrations.${value}`) }));
  return (
    <FilterSheet {...props} defaultFilters={NO_CUSTOMER_FILTERS}>
      {(draft, updateDraft) => (
        <>
          <Field label={t('customers.gstBadge')}>
            <ChipGroup
              options={registrationOptions}
              value={draft.registration}
              onChange={(registration) => updateDraft({ registration })}
            />
          </Field>
          {tags.length > 0 && (
            <Field label={t('fields.tags')}>
              <ChipGroup
                options={[{ value: '', label: t('common.any') }, ...tags.map((tag) => ({ value: tag, label: tag }))]}
                value={draft.tag}
                onChange={(tag) => updateDraft({ tag })}
              />
            </Field>
          )}
          <CustomInputs entity="customer" values={draft.custom} onChange={(custom) => updateDraft({ custom })} />
        </>
      )}
    </FilterSheet>
  );
}
