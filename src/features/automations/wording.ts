/** Words a rule as a sentence. Each part is a lower-case clause. */
import type { AutomationTrigger, Condition, ConditionField, ConditionOperator } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatDate } from '@/lib/dates';
import { formatMoney, parseDecimal } from '@/lib/money';
import { useTemplates } from '../messaging/queries';
import { useMembers } from '../team/queries';
import { useTriggers } from './queries';
import { DAY_MINUTES, HOUR_MINUTES, type Rule, type RuleAction } from './rule';

/** The catalog sections that name the options of built-in fields. */
const OPTION_CATALOGS: Record<string, string> = {
  lead_source: 'leads.sources',
  lead_stage: 'leads.stages',
  policy_type: 'insurance.types',
  ticket_priority: 'tasks.priorities',
  ticket_status: 'tickets.statuses',
};
const ELLIPSIS = '…';

/** Looks up what a rule refers to by id. */
export interface RuleLookup {
  findField: (key: string) => ConditionField | undefined;
  getName: (id: string) => string;
}

export function useRuleLookup(): RuleLookup {
  const fields = useTriggers().data?.flatMap((trigger) => trigger.fields);
  const templates = useTemplates().data;
  const members = useMembers().data;
  const missingName = fields && templates && members ? i18n.t('automations.removed') : ELLIPSIS;
  return {
    findField: (key) => fields?.find((field) => field.key === key),
    getName: (id) =>
      templates?.find((template) => template.id === id)?.name ??
      members?.find((member) => member.userId === id)?.user.name ??
      missingName,
  };
}

export function capitalizeClause(clause: string): string {
  return clause.charAt(0).toUpperCase() + clause.slice(1);
}

export function formatMinutes(minutes: number): string {
  if (minutes % DAY_MINUTES === 0) return i18n.t('automations.durations.days', { count: minutes / DAY_MINUTES });
  if (minutes % HOUR_MINUTES === 0) return i18n.t('automations.durations.hours', { count: minutes / HOUR_MINUTES });
  return i18n.t('automations.durations.minutes', { count: minutes });
}

export function getFieldLabel({ key, label }: ConditionField): string {
  return label ?? i18n.t(`automations.fields.${key}`, { defaultValue: key });
}

export function getOptionLabel({ key }: ConditionField, option: string): string {
  const catalog = OPTION_CATALOGS[key];
  return catalog ? i18n.t(`${catalog}.${option}`, { defaultValue: option }) : option;
}

/** Dates are "after" and "before". */
export function getOperatorKey(field: ConditionField | undefined, operator: ConditionOperator) {
  if (field?.type === 'date' && operator === 'greater_than') return 'after';
  if (field?.type === 'date' && operator === 'less_than') return 'before';
  return operator;
}

function formatConditionValue(field: ConditionField, value: string, lookup: RuleLookup): string {
  if (field.type === 'member') return lookup.getName(value);
  if (field.type === 'date') return formatDate(value);
  if (field.type === 'select') return getOptionLabel(field, value);
  const amount = field.type === 'money' && parseDecimal(value, 2);
  if (amount) return formatMoney(amount);
  return field.type === 'number' ? value : `“${value}”`;
}

function describeTrigger(trigger: AutomationTrigger, daysBeforeExpiry: number): string {
  return i18n.t(`automations.triggerClauses.${trigger}`, { duration: formatMinutes(daysBeforeExpiry * DAY_MINUTES) });
}

export function describeCondition({ field: key, operator, value }: Condition, lookup: RuleLookup): string {
  const field = lookup.findField(key);
  return i18n.t(`automations.operators.${getOperatorKey(field, operator)}.clause`, {
    field: field ? getFieldLabel(field) : lookup.getName(key),
    value: field && value ? formatConditionValue(field, value, lookup) : value,
  });
}

export function describeAction(action: RuleAction, lookup: RuleLookup): string {
  const { t } = i18n;
  const getMemberName = (userId?: string | null) => (userId ? lookup.getName(userId) : t('automations.owner'));
  switch (action.type) {
    case 'send_template': {
      const template = lookup.getName(action.templateId);
      if (!action.channel) return t('automations.actionClauses.send_template', { template });
      return t('automations.actionClauses.sendByChannel', {
        template,
        channel: t(`common.channels.${action.channel}`),
      });
    }
    case 'create_task':
      return t('automations.actionClauses.create_task', { title: action.title, member: getMemberName(action.userId) });
    case 'create_follow_up':
      return t('automations.actionClauses.create_follow_up', {
        duration: formatMinutes(action.dueInMinutes ?? DAY_MINUTES),
      });
    case 'add_tag':
      return t('automations.actionClauses.add_tag', { tag: action.tag });
    case 'assign':
    case 'notify_user':
      return t(`automations.actionClauses.${action.type}`, { member: getMemberName(action.userId) });
  }
}

function joinClauses(clauses: string[]): string {
  if (clauses.length < 2) return clauses[0] ?? ELLIPSIS;
  return i18n.t('automations.conjunction', { first: clauses.slice(0, -1).join(', '), last: clauses.at(-1) });
}

export function describeRule(rule: Rule, lookup: RuleLookup): string {
  const actionClauses = rule.actions.map((action) => {
    const clause = describeAction(action, lookup);
    return action.delayMinutes
      ? i18n.t('automations.delayedClause', { clause, duration: formatMinutes(action.delayMinutes) })
      : clause;
  });
  const sentence = i18n.t(rule.conditions.length > 0 ? 'automations.conditionalSentence' : 'automations.sentence', {
    trigger: describeTrigger(rule.trigger, rule.daysBeforeExpiry),
    conditions: joinClauses(rule.conditions.map((condition) => describeCondition(condition, lookup))),
    actions: joinClauses(actionClauses),
  });
  return actionClauses.length > 0 ? sentence + i18n.t('automations.fullStop') : sentence;
}
