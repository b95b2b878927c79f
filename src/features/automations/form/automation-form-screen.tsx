import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createAutomation, updateAutomation, type AutomationRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useCompanyPath } from '@/stores/membership';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { useAutomation, useTriggers } from '../queries';
import { describeRule, useRuleLookup } from '../wording';
import { ActionsCard, ConditionsCard, TriggerCard } from './rule-cards';
import { ruleSchema } from './schema';

export function AutomationFormScreen({ rule }: { rule?: AutomationRead }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const id = useRecordId(rule?.id);
  const triggers = useTriggers();
  const lookup = useRuleLookup();
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(ruleSchema, {
    name: rule?.name ?? '',
    trigger: rule?.trigger ?? 'lead_created',
    daysBeforeExpiry: String(rule?.daysBeforeExpiry ?? 30),
    conditions: rule?.conditions ?? [],
    actions: rule?.actions ?? [],
  });
  const [trigger, dayCount, conditions, actions] = useWatch({
    control,
    name: ['trigger', 'daysBeforeExpiry', 'conditions', 'actions'],
  });
  const definition = triggers.data?.find((candidate) => candidate.trigger === trigger);
  const title = t(rule ? 'automations.edit' : 'automations.new');

  const saveRule = createSubmitHandler(async (values) => {
    if (rule) await updateAutomation({ path: { ...path, id }, body: pickChangedFields(values) });
    else await createAutomation({ path, body: { id, ...values } });
    void invalidateServerData();
    goBack();
  });

  if (!definition) return <FallbackScreen title={title} state={triggers} />;
  return (
    <FormScreen
      needsConnection
      control={control}
      title={title}
      submitLabel={t(rule ? 'automations.save' : 'automations.saveAndEnable')}
      onSubmit={saveRule}
    >
      <Card>
        <TextField control={control} name="name" label={t('automations.name')} />
        <Notice text={describeRule({ trigger, daysBeforeExpiry: Number(dayCount), conditions, actions }, lookup)} />
      </Card>
      <TriggerCard control={control} isSaved={Boolean(rule)} />
      <ConditionsCard control={control} trigger={definition} />
      <ActionsCard control={control} trigger={definition} />
    </FormScreen>
  );
}

export function EditAutomationScreen() {
  const { t } = useTranslation();
  const rule = useAutomation(useRouteId());
  return rule.data ? (
    <AutomationFormScreen rule={rule.data} />
  ) : (
    <FallbackScreen title={t('automations.edit')} state={rule} />
  );
}
