import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AutomationTrigger, type TriggerRead } from '@/api/generated';
import { useCompany } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { ChipGroup } from '@/ui/chips';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { ACTION_ICONS, TRIGGER_STYLES, type RuleAction } from '../rule';
import { capitalizeClause, describeAction, describeCondition, formatMinutes, useRuleLookup } from '../wording';
import { ClauseList } from './clause-list';
import { ConditionSheet } from './condition-sheet';
import { RuleActionSheet } from './rule-action-sheet';
import type { RuleForm } from './schema';

const EXPIRY_DAY_COUNTS = [1, 7, 15, 30, 45, 60];

type CardProps = Pick<RuleForm, 'control'>;

/** A saved rule keeps its trigger, because its run log is about that kind of record. */
export function TriggerCard({ control, isSaved }: CardProps & { isSaved: boolean }) {
  const { t } = useTranslation();
  const { modes } = useCompany();
  const { value, onChange } = useController({ control, name: 'trigger' }).field;
  const options = Object.values(AutomationTrigger)
    .filter((trigger) => trigger !== 'policy_due' || modes.includes('insurance'))
    .map((trigger) => ({
      value: trigger,
      label: t(`automations.triggers.${trigger}`),
      icon: TRIGGER_STYLES[trigger].icon,
    }));
  return (
    <TitledCard title={t('automations.when')}>
      {isSaved ? (
        <ListRow leading={<IconTile {...TRIGGER_STYLES[value]} />} title={t(`automations.triggers.${value}`)} />
      ) : (
        <ChipGroup options={options} value={value} onChange={onChange} />
      )}
      {value === 'policy_due' && (
        <ChipField
          control={control}
          name="daysBeforeExpiry"
          label={t('automations.beforeExpiry')}
          options={EXPIRY_DAY_COUNTS.map((count) => ({
            value: String(count),
            label: t('automations.durations.days', { count }),
          }))}
        />
      )}
    </TitledCard>
  );
}

export function ConditionsCard({ control, trigger }: CardProps & { trigger: TriggerRead }) {
  const { t } = useTranslation();
  const lookup = useRuleLookup();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'conditions' });
  return (
    <ClauseList
      title={t('automations.if')}
      emptyText={t('automations.noConditions')}
      addLabel={t('automations.addCondition')}
      items={value}
      error={fieldState.error}
      describeItem={(condition) => ({
        leading: <IconTile icon="git-branch" tone="warning" />,
        title: capitalizeClause(describeCondition(condition, lookup)),
        subtitle: trigger.fields.some(({ key }) => key === condition.field) ? null : t('automations.notApplicable'),
        subtitleColor: 'danger',
      })}
      renderSheet={(condition, handlers) => (
        <ConditionSheet fields={trigger.fields} condition={condition} {...handlers} />
      )}
      onChange={onChange}
    />
  );
}

export function ActionsCard({ control, trigger }: CardProps & { trigger: TriggerRead }) {
  const { t } = useTranslation();
  const lookup = useRuleLookup();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'actions' });

  function describeTiming({ type, delayMinutes }: RuleAction) {
    if (!trigger.actionTypes.includes(type))
      return { subtitle: t('automations.notApplicable'), subtitleColor: 'danger' as const };
    return {
      subtitle: delayMinutes
        ? t('automations.afterDelay', { duration: formatMinutes(delayMinutes) })
        : t('automations.atOnce'),
    };
  }

  return (
    <ClauseList
      title={t('automations.then')}
      emptyText={t('automations.noActions')}
      addLabel={t('automations.addAction')}
      items={value}
      error={fieldState.error}
      describeItem={(action) => ({
        leading: <IconTile icon={ACTION_ICONS[action.type]} tone="success" />,
        title: capitalizeClause(describeAction(action, lookup)),
        ...describeTiming(action),
      })}
      renderSheet={(action, handlers) => <RuleActionSheet trigger={trigger} action={action} {...handlers} />}
      // Listed in the order in which they run.
      onChange={(actions) =>
        onChange([...actions].sort((left, right) => (left.delayMinutes ?? 0) - (right.delayMinutes ?? 0)))
      }
    />
  );
}
