import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportEntity, ImportRead } from '@/api/generated';
import { useMember } from '@/stores/membership';
import { SwitchField } from '@/ui/form/switch-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { saveSettings, useImport, useImportPath } from '../queries';
import { AssetDefaults, CustomerDefaults, InvoiceDefaults, LeadDefaults, RentalDefaults } from './default-fields';
import {
  defaultsSchema,
  getDefaultsValues,
  isOptionName,
  joinDateFieldLabels,
  type DefaultFieldsProps,
} from './defaults-schema';
import { PolicyDefaults } from './policy-defaults';

const FIELDS_BY_ENTITY: Record<ImportEntity, ComponentType<DefaultFieldsProps>> = {
  customers: CustomerDefaults,
  leads: LeadDefaults,
  policies: PolicyDefaults,
  assets: AssetDefaults,
  rentals: RentalDefaults,
  opening_invoices: InvoiceDefaults,
};

function DefaultsForm({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const path = useImportPath();
  const { company, userId } = useMember();
  const { control, createSubmitHandler, setError } = useAppForm(
    defaultsSchema,
    getDefaultsValues(record, company.stateCode, userId),
  );
  const saveDefaults = createSubmitHandler(async (options) => {
    const missingNames = (await saveSettings(path, { options })).missingFields.filter(isOptionName);
    missingNames.forEach((name, index) => setError(name, { message: 'required' }, { shouldFocus: index === 0 }));
    if (missingNames.length === 0) router.push(`/imports/${record.id}/preview`);
  });
  const Fields = FIELDS_BY_ENTITY[record.entity];
  return (
    <FormScreen
      needsConnection
      control={control}
      title={t('imports.defaults.title')}
      subtitle={t('imports.step', { number: 2 })}
      submitLabel={t('imports.defaults.showPreview')}
      onSubmit={saveDefaults}
    >
      {joinDateFieldLabels(record, 'ambiguous') ? (
        <Card>
          <SwitchField
            control={control}
            name="readsMonthFirst"
            label={t('imports.defaults.monthFirst')}
            hint={t('imports.defaults.monthFirstHint')}
          />
        </Card>
      ) : null}
      <Fields record={record} control={control} />
    </FormScreen>
  );
}

export function DefaultsScreen() {
  const { t } = useTranslation();
  const state = useImport();
  return state.data ? (
    <DefaultsForm record={state.data} />
  ) : (
    <FallbackScreen title={t('imports.defaults.title')} state={state} />
  );
}
