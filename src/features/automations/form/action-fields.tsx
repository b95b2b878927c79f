import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ActionType, TriggerRead } from '@/api/generated';
import { ChipField, SelectField } from '@/ui/form/choice-fields';
import { TextField } from '@/ui/form/text-field';
import { listChannelOptions } from '../../customers/contact';
import { useTemplatesFor } from '../../messaging/queries';
import { TemplatePreview } from '../../messaging/template-preview';
import { useMemberOptions } from '../../team/queries';
import { DAY_MINUTES, HOUR_MINUTES } from '../rule';
import { capitalizeClause, formatMinutes } from '../wording';
import type { ActionForm } from './action-schema';

const DUE_MINUTES = [HOUR_MINUTES, 4 * HOUR_MINUTES, ...[1, 3, 7].map((dayCount) => dayCount * DAY_MINUTES)];
const DELAY_MINUTES = [
  15,
  HOUR_MINUTES,
  4 * HOUR_MINUTES,
  ...[1, 2, 3, 4, 5, 6, 7, 10, 14, 21, 30, 60].map((dayCount) => dayCount * DAY_MINUTES),
];

interface ActionFieldsProps extends Pick<ActionForm, 'control'> {
  trigger: TriggerRead;
}

function listDurationOptions(durations: number[]) {
  return durations.map((minutes) => ({ value: String(minutes), label: formatMinutes(minutes) }));
}

function TemplateFields({ control, trigger }: ActionFieldsProps) {
  const { t } = useTranslation();
  const [templateId, channel] = useWatch({ control, name: ['templateId', 'channel'] });
  const templates = useTemplatesFor(trigger.templatePurposes).data ?? [];
  const template = templates.find(({ id }) => id === templateId);
  return (
    <>
      <SelectField
        control={control}
        name="templateId"
        label={t('records.types.template')}
        options={templates.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {template && <TemplatePreview template={template} channel={channel || 'chat'} />}
      <ChipField
        control={control}
        name="channel"
        label={t('campaigns.sendBy')}
        hint={channel ? undefined : t('automations.anyChannelHint')}
        options={[{ value: '', label: t('common.any') }, ...listChannelOptions()]}
      />
    </>
  );
}

export function ActionFields({ control, trigger, type }: ActionFieldsProps & { type: ActionType }) {
  const { t } = useTranslation();
  const assigneeOptions = useMemberOptions(trigger.assigneePermission ?? undefined);
  const memberOptions = [{ value: '', label: capitalizeClause(t('automations.owner')) }, ...useMemberOptions()];
  return (
    <>
      {type === 'send_template' && <TemplateFields control={control} trigger={trigger} />}
      {type === 'create_task' && <TextField control={control} name="title" label={t('fields.title')} />}
      {type === 'add_tag' && <TextField control={control} name="tag" label={t('automations.tag')} kind="verbatim" />}
      {type === 'assign' && (
        <SelectField control={control} name="userId" label={t('automations.member')} options={assigneeOptions} />
      )}
      {(type === 'create_task' || type === 'notify_user') && (
        <SelectField
          control={control}
          name="userId"
          label={t('automations.member')}
          hint={t('automations.ownerHint')}
          options={memberOptions}
        />
      )}
      {(type === 'create_task' || type === 'create_follow_up') && (
        <ChipField
          control={control}
          name="dueInMinutes"
          label={t('automations.dueIn')}
          options={listDurationOptions(DUE_MINUTES)}
        />
      )}
      <SelectField
        control={control}
        name="delayMinutes"
        label={t('automations.delay')}
        hint={t('automations.delayHint')}
        options={[{ value: '0', label: t('automations.noDelay') }, ...listDurationOptions(DELAY_MINUTES)]}
      />
    </>
  );
}
