import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatPhone } from '@/lib/phone';
import { showToast } from '@/lib/toast';
import { useCompany } from '@/stores/membership';
import { MultiChipField } from '@/ui/form/choice-fields';
import { gstinStateCheck, optionalEmail, optionalLongText, optionalPhone } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { companyShape } from '../companies/company-fields';
import { GstProfileFields } from '../companies/gst-profile-fields';
import { listModeOptions } from '../companies/modes';
import { saveCompanySettings } from '../companies/save-settings';
import { LogoCard } from './logo-card';

const profileSchema = z
  .object({ ...companyShape, address: optionalLongText, phone: optionalPhone, email: optionalEmail })
  .check(gstinStateCheck);

export function BusinessProfileScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(profileSchema, {
    name: company.name,
    gstin: company.gstin ?? '',
    stateCode: company.stateCode,
    modes: company.modes,
    address: company.address ?? '',
    phone: company.phone ? formatPhone(company.phone) : '',
    email: company.email ?? '',
  });

  const saveProfile = createSubmitHandler(async (values) => {
    await saveCompanySettings(company.id, pickChangedFields(values));
    showToast('success', t('settings.saved'));
    goBack();
  });

  return (
    <FormScreen
      needsConnection
      control={control}
      title={t('settings.businessProfile')}
      submitLabel={t('common.save')}
      onSubmit={saveProfile}
    >
      <LogoCard />
      <Card gap={14}>
        <TextField control={control} name="name" label={t('companies.businessName')} kind="name" />
        <MultiChipField
          control={control}
          name="modes"
          label={t('companies.modesQuestion')}
          hint={t('settings.modesHint')}
          options={listModeOptions()}
        />
        <GstProfileFields control={control} />
        <TextField control={control} name="address" label={t('fields.address')} kind="multiline" />
        <TextField control={control} name="phone" label={t('fields.phone')} kind="phone" />
        <TextField
          control={control}
          name="email"
          label={t('fields.email')}
          hint={t('settings.replyHint')}
          kind="email"
        />
      </Card>
    </FormScreen>
  );
}
