import type { ActionType, AutomationRead, AutomationTrigger } from '@/api/generated';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export type Rule = Pick<AutomationRead, 'trigger' | 'daysBeforeExpiry' | 'conditions' | 'actions'>;
export type RuleAction = Rule['actions'][number];

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;

export const TRIGGER_STYLES: Record<AutomationTrigger, { icon: IconName; tone: Tone }> = {
  lead_created: { icon: 'funnel', tone: 'info' },
  policy_due: { icon: 'shield-checkmark', tone: 'insurance' },
  birthday: { icon: 'gift', tone: 'success' },
  invoice_overdue: { icon: 'receipt', tone: 'warning' },
  ticket_created: { icon: 'help-buoy', tone: 'rental' },
};

export const ACTION_ICONS: Record<ActionType, IconName> = {
  send_template: 'paper-plane',
  create_task: 'checkbox',
  create_follow_up: 'call',
  assign: 'person-add',
  add_tag: 'pricetag',
  notify_user: 'notifications',
};
