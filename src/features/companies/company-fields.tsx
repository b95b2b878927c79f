import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Mode } from '@/api/generated';
import { MultiChipField } from '@/ui/form/choice-fields';
import { gstinStateCheck, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, type AppForm } from '@/ui/form/use-app-form';
import { GstProfileFields, gstProfileShape } from './gst-profile-fields';
import { listModeOptions } from './modes';

export const companyShape = {
  name: requiredText,
  ...gstProfileShape,
  modes: z.array(z.enum(Mode)).min(1, 'choice_required'),
};

const companySchema = z.object(companyShape).check(gstinStateCheck);

type CompanyForm = AppForm<z.input<typeof companySchema>, z.output<typeof companySchema>>;

export function useNewCompanyForm(): CompanyForm {
  return useAppForm(companySchema, { name: '', gstin: '', stateCode: '', modes: ['sales'] });
}

export function CompanyFields({ form: { control } }: { form: CompanyForm }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('companies.businessName')}
        kind="name"
        autoComplete="organization"
      />
      <GstProfileFields control={control} />
      <MultiChipField control={control} name="modes" label={t('companies.modesQuestion')} options={listModeOptions()} />
    </>
  );
}
