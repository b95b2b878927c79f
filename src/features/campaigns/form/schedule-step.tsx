import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AudienceRequest } from '@/api/generated';
import { ChipField } from '@/ui/form/choice-fields';
import { InstantField } from '@/ui/form/date-fields';
import { FieldErrorText } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import { Card } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ValueRow } from '@/ui/sections';
import { AudienceCard } from '../audience-card';
import { describeSegment } from '../display';
import { TIMINGS, type CampaignForm } from './schema';

interface ScheduleStepProps {
  form: CampaignForm;
  audience: AudienceRequest;
  templateName: string | undefined;
}

export function ScheduleStep({ form: { control }, audience, templateName }: ScheduleStepProps) {
  const { t } = useTranslation();
  const timing = useWatch({ control, name: 'timing' });
  const { errors } = useFormState({ control });
  return (
    <>
      <Card gap={14}>
        <TextField control={control} name="name" label={t('campaigns.name')} hint={t('campaigns.nameHint')} />
        <ChipField
          control={control}
          name="timing"
          label={t('campaigns.when')}
          options={TIMINGS.map((value) => ({ value, label: t(`campaigns.timings.${value}`) }))}
        />
        {timing === 'later' && (
          <InstantField
            control={control}
            name="scheduledAt"
            label={t('fields.scheduledAt')}
            hint={t('campaigns.scheduleHint')}
          />
        )}
        {audience.channel === 'sms' && <Notice text={t('campaigns.smsHours')} />}
      </Card>
      <Card gap={10}>
        <ValueRow label={t('campaigns.sendBy')} value={t(`common.channels.${audience.channel}`)} />
        <ValueRow label={t('campaigns.steps.audience')} value={describeSegment(audience.segment)} />
        <ValueRow label={t('records.types.template')} value={templateName} />
        <FieldErrorText error={errors.templateId} />
      </Card>
      <AudienceCard audience={audience} />
    </>
  );
}
