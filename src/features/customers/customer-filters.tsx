import { useTranslation } from 'react-i18next';
import type { ListCustomersData } from '@/api/generated';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { FilterSheet, type FilterProps } from '@/ui/sheets/filter-sheet';
import { CustomInputs } from '../custom-fields/custom-inputs';
import { useCustomFilterQuery, type CustomValues } from '../custom-fields/values';

const REGISTRATIONS = ['any', 'registered', 'unregistered'] as const;

interface CustomerFilters {
  registration: (typeof REGISTRATIONS)[number];
  custom: CustomValues;
}

export const NO_CUSTOMER_FILTERS: CustomerFilters = { registration: 'any', custom: {} };

export function useCustomerQuery({ registration, custom }: CustomerFilters): ListCustomersData['query'] {
  return {
    custom: useCustomFilterQuery('customer', custom),
    hasGstin: registration === 'any' ? undefined : registration === 'registered',
  };
}

export function CustomerFilterSheet(props: FilterProps<CustomerFilters>) {
  const { t } = useTranslation();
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
          <CustomInputs entity="customer" values={draft.custom} onChange={(custom) => updateDraft({ custom })} />
        </>
      )}
    </FilterSheet>
  );
}
