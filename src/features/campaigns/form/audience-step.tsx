import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContactType, LeadStage, listChannelsOptions, PolicyType, type AudienceRequest } from '@/api/generated';
import { useRead } from '@/offline/read-state';
import { useCompany, useCompanyPath } from '@/stores/membership';
import { MultiChipGroup } from '@/ui/chips';
import { ChipField, MultiChipField, SelectField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { listChannelOptions } from '../../customers/contact';
import { AudienceCard } from '../audience-card';
import { formatMonthName } from '../display';
import type { CampaignForm } from './schema';
import { TagsField } from './tags-field';

const RENEWAL_DAY_COUNTS = [7, 15, 30, 45, 60, 90];
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** A type cannot be both held and missing, so choosing it in one row clears it in the other. */
function PolicyTypeFields({ control }: Pick<CampaignForm, 'control'>) {
  const { t } = useTranslation();
  const { value: heldTypes, onChange: setHeldTypes } = useController({
    control,
    name: 'segment.heldPolicyTypes',
  }).field;
  const { value: missingTypes, onChange: setMissingTypes } = useController({
    control,
    name: 'segment.missingPolicyTypes',
  }).field;
  const options = Object.values(PolicyType).map((value) => ({ value, label: t(`insurance.types.${value}`) }));

  function chooseHeldTypes(types: PolicyType[]) {
    setHeldTypes(types);
    setMissingTypes(missingTypes.filter((type) => !types.includes(type)));
  }

  function chooseMissingTypes(types: PolicyType[]) {
    setMissingTypes(types);
    setHeldTypes(heldTypes.filter((type) => !types.includes(type)));
  }

  return (
    <>
      <Field label={t('campaigns.hasPolicy')}>
        <MultiChipGroup isCompact options={options} values={heldTypes} onChange={chooseHeldTypes} />
      </Field>
      <Field label={t('campaigns.lacksPolicy')}>
        <MultiChipGroup isCompact options={options} values={missingTypes} onChange={chooseMissingTypes} />
      </Field>
    </>
  );
}

function CustomerFilters({ control }: Pick<CampaignForm, 'control'>) {
  const { t } = useTranslation();
  const hasInsurance = useCompany().modes.includes('insurance');
  const anyOption = { value: '', label: t('common.any') };
  const monthOptions = MONTHS.map((month) => ({ value: String(month), label: formatMonthName(month) }));
  const renewalOptions = RENEWAL_DAY_COUNTS.map((count) => ({
    value: String(count),
    label: t('automations.durations.days', { count }),
  }));
  return (
    <>
      {hasInsurance && <PolicyTypeFields control={control} />}
      <TagsField control={control} />
      <Row align="flex-end">
        <SelectField
          grow
          control={control}
          name="segment.birthdayMonth"
          label={t('campaigns.birthdayMonth')}
          options={[anyOption, ...monthOptions]}
        />
        {hasInsurance && (
          <SelectField
            grow
            control={control}
            name="segment.renewalWithinDays"
            label={t('campaigns.renewalWithin')}
            options={[anyOption, ...renewalOptions]}
          />
        )}
      </Row>
    </>
  );
}

export function AudienceStep({ form: { control }, audience }: { form: CampaignForm; audience: AudienceRequest }) {
  const { t } = useTranslation();
  const channels = useRead(listChannelsOptions({ path: useCompanyPath() })).data?.items;
  const isDisconnected = channels?.some(({ channel, isConnected }) => channel === audience.channel && !isConnected);
  return (
    <>
      <Card gap={14}>
        <ChipField control={control} name="channel" label={t('campaigns.sendBy')} options={listChannelOptions()} />
        {isDisconnected && <Notice tone="warning" text={t('campaigns.notConnected')} />}
        <ChipField
          control={control}
          name="segment.contactType"
          label={t('campaigns.sendTo')}
          options={Object.values(ContactType).map((value) => ({ value, label: t(`campaigns.contactTypes.${value}`) }))}
        />
        {audience.segment.contactType === 'lead' ? (
          <MultiChipField
            control={control}
            name="segment.leadStages"
            label={t('fields.stage')}
            hint={t('campaigns.stagesHint')}
            options={Object.values(LeadStage).map((value) => ({ value, label: t(`leads.stages.${value}`) }))}
          />
        ) : (
          <CustomerFilters control={control} />
        )}
      </Card>
      <AudienceCard audience={audience} />
    </>
  );
}
