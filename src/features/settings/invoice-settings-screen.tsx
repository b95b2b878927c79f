import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getCompanySettingsOptions, type CompanySettings } from '@/api/generated';
import { formatDecimal } from '@/lib/money';
import { showToast } from '@/lib/toast';
import { useRead } from '@/offline/read-state';
import { useCompany, useCompanyPath } from '@/stores/membership';
import { MultiChipField } from '@/ui/form/choice-fields';
import { allowBlank, createPatternSchema, gstinStateCheck, optionalLongText, optionalText } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Card, Row } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { GstProfileFields, gstProfileShape } from '../companies/gst-profile-fields';
import { saveCompanySettings } from '../companies/save-settings';

const RATE_OPTIONS = ['0', '0.25', '3', '5', '12', '18', '28', '40'].map((rate) => ({
  value: rate,
  label: `${rate}%`,
}));

const nextNumber = createPatternSchema(/^[1-9]\d{0,6}$/, 'number_invalid').transform(Number);

const settingsSchema = z
  .object({
    ...gstProfileShape,
    gstRates: z.array(z.string()).min(1, 'choice_required'),
    roundsTotal: z.boolean(),
    invoicePrefix: createPatternSchema(/^[a-z1-9][a-z0-9/-]{0,4}$/i, 'prefix_invalid'),
    nextInvoiceNo: nextNumber,
    nextQuoteNo: nextNumber,
    nextCreditNoteNo: nextNumber,
    nextChallanNo: nextNumber,
    upiId: allowBlank(createPatternSchema(/^[\w.-]{2,}@[a-z0-9.]{2,}$/i, 'upi_invalid'), null),
    bankName: optionalText,
    bankAccountNo: allowBlank(createPatternSchema(/^[a-z0-9]{6,20}$/i, 'invalid'), null),
    bankIfsc: allowBlank(createPatternSchema(/^[a-z]{4}0[a-z0-9]{6}$/i, 'ifsc_invalid'), null),
    defaultTerms: optionalLongText,
  })
  .check(gstinStateCheck);

function InvoiceSettingsForm({ settings }: { settings: CompanySettings }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(settingsSchema, {
    gstin: company.gstin ?? '',
    stateCode: company.stateCode,
    gstRates: company.gstRates.map(formatDecimal),
    roundsTotal: company.roundsTotal,
    invoicePrefix: company.invoicePrefix,
    nextInvoiceNo: String(settings.nextInvoiceNo),
    nextQuoteNo: String(settings.nextQuoteNo),
    nextCreditNoteNo: String(settings.nextCreditNoteNo),
    nextChallanNo: String(settings.nextChallanNo),
    upiId: company.upiId ?? '',
    bankName: company.bankName ?? '',
    bankAccountNo: company.bankAccountNo ?? '',
    bankIfsc: company.bankIfsc ?? '',
    defaultTerms: company.defaultTerms ?? '',
  });

  const saveSettings = createSubmitHandler(async (values) => {
    await saveCompanySettings(company.id, pickChangedFields(values));
    showToast('success', t('settings.saved'));
    goBack();
  });

  return (
    <FormScreen
      needsConnection
      control={control}
      title={t('settings.invoicing')}
      submitLabel={t('common.save')}
      onSubmit={saveSettings}
    >
      <Card gap={14}>
        <GstProfileFields control={control} />
        <MultiChipField control={control} name="gstRates" label={t('fields.gstRates')} options={RATE_OPTIONS} />
        <SwitchField control={control} name="roundsTotal" label={t('fields.roundsTotal')} />
      </Card>
      <TitledCard title={t('settings.numbering')}>
        <Row align="flex-start">
          <TextField grow control={control} name="invoicePrefix" label={t('fields.invoicePrefix')} kind="code" />
          <TextField grow control={control} name="nextInvoiceNo" label={t('fields.nextInvoiceNo')} kind="digits" />
        </Row>
        <Text size={13} color="muted">
          {t('settings.numberingHint')}
        </Text>
      </TitledCard>
      <TitledCard title={t('billing.otherSeries')}>
        <Row align="flex-start">
          <TextField grow control={control} name="nextQuoteNo" label={t('fields.nextQuoteNo')} kind="digits" />
          <TextField
            grow
            control={control}
            name="nextCreditNoteNo"
            label={t('fields.nextCreditNoteNo')}
            kind="digits"
          />
        </Row>
        {company.modes.includes('rental') && (
          <TextField control={control} name="nextChallanNo" label={t('fields.nextChallanNo')} kind="digits" />
        )}
      </TitledCard>
      <TitledCard title={t('settings.gettingPaid')}>
        <TextField control={control} name="upiId" label={t('fields.upiId')} kind="email" />
        <TextField control={control} name="bankName" label={t('fields.bankName')} kind="name" />
        <TextField control={control} name="bankAccountNo" label={t('fields.bankAccountNo')} kind="digits" />
        <TextField control={control} name="bankIfsc" label={t('fields.bankIfsc')} kind="code" />
        <TextField control={control} name="defaultTerms" label={t('fields.defaultTerms')} kind="multiline" />
      </TitledCard>
    </FormScreen>
  );
}

export function InvoiceSettingsScreen() {
  const { t } = useTranslation();
  // A cached next number may be out of date, so this read is not kept.
  const settings = useRead({ ...getCompanySettingsOptions({ path: useCompanyPath() }), gcTime: 0 });
  return settings.data ? (
    <InvoiceSettingsForm settings={settings.data} />
  ) : (
    <FallbackScreen title={t('settings.invoicing')} state={settings} />
  );
}
