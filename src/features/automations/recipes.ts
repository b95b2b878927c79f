import type { AutomationCreate, Mode, TemplatePurpose } from '@/api/generated';
import { i18n } from '@/i18n';
import { DAY_MINUTES, HOUR_MINUTES, type RuleAction } from './rule';

export interface Recipe {
  key: 'greetLead' | 'followUpLead' | 'chaseInvoice' | 'renewalCall' | 'birthdayCall' | 'confirmTicket' | 'overdueRent';
  modes: Mode[];
  rule: Omit<AutomationCreate, 'name'>;
}

export function listRecipes(getTemplateId: (purpose: TemplatePurpose) => string): Recipe[] {
  function buildSendAction(purpose: TemplatePurpose, delayMinutes = 0): RuleAction {
    return { type: 'send_template', templateId: getTemplateId(purpose), delayMinutes };
  }
  return [
    {
      key: 'greetLead',
      modes: ['sales', 'insurance', 'rental'],
      rule: { trigger: 'lead_created', actions: [buildSendAction('general')] },
    },
    {
      key: 'followUpLead',
      modes: ['sales'],
      rule: {
        trigger: 'lead_created',
        conditions: [{ field: 'lead_stage', operator: 'equals', value: 'new' }],
        actions: [
          { type: 'create_follow_up', dueInMinutes: HOUR_MINUTES },
          { type: 'notify_user', delayMinutes: DAY_MINUTES },
        ],
      },
    },
    {
      key: 'chaseInvoice',
      modes: ['sales', 'insurance', 'rental'],
      // The rule starts 1 day after the due date, so the second reminder goes 7 days after it.
      rule: {
        trigger: 'invoice_overdue',
        actions: [buildSendAction('payment_reminder'), buildSendAction('payment_reminder', 6 * DAY_MINUTES)],
      },
    },
    {
      key: 'renewalCall',
      modes: ['insurance'],
      rule: {
        trigger: 'policy_due',
        daysBeforeExpiry: 15,
        actions: [{ type: 'create_follow_up', dueInMinutes: 4 * HOUR_MINUTES }],
      },
    },
    {
      key: 'birthdayCall',
      modes: ['insurance'],
      rule: {
        trigger: 'birthday',
        conditions: [{ field: 'customer_tags', operator: 'contains', value: 'vip' }],
        actions: [{ type: 'create_follow_up', dueInMinutes: HOUR_MINUTES }],
      },
    },
    {
      key: 'confirmTicket',
      modes: ['sales', 'rental'],
      rule: {
        trigger: 'ticket_created',
        actions: [buildSendAction('ticket'), { type: 'notify_user', delayMinutes: DAY_MINUTES }],
      },
    },
    {
      key: 'overdueRent',
      modes: ['rental'],
      rule: {
        trigger: 'invoice_overdue',
        actions: [
          {
            type: 'create_task',
            title: i18n.t('automations.recipes.overdueRent.task'),
            delayMinutes: 14 * DAY_MINUTES,
          },
          { type: 'add_tag', tag: i18n.t('automations.recipes.overdueRent.tag'), delayMinutes: 14 * DAY_MINUTES },
        ],
      },
    },
  ];
}
