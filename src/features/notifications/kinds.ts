import type { Mode, NotificationKind, Permission } from '@/api/generated';
import type { Member } from '@/stores/membership';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

interface KindDetails {
  style: { icon: IconName; tone: Tone };
  permission?: Permission;
  mode?: Mode;
}

/** In the order of the settings screen. */
export const KIND_DETAILS: Record<NotificationKind, KindDetails> = {
  message_received: { style: { icon: 'chatbubble', tone: 'success' } },
  message_failed: { style: { icon: 'alert-circle', tone: 'danger' } },
  lead_assigned: { style: { icon: 'funnel', tone: 'info' }, permission: 'lead_access' },
  follow_up_due: { style: { icon: 'call', tone: 'warning' }, permission: 'lead_access' },
  task_assigned: { style: { icon: 'checkbox', tone: 'info' } },
  task_due: { style: { icon: 'alarm', tone: 'warning' } },
  ticket_assigned: { style: { icon: 'help-buoy', tone: 'rental' } },
  policy_expiring: {
    style: { icon: 'shield-checkmark', tone: 'insurance' },
    permission: 'policy_write',
    mode: 'insurance',
  },
  premium_due: { style: { icon: 'calendar', tone: 'insurance' }, permission: 'policy_write', mode: 'insurance' },
  automation_alert: { style: { icon: 'flash', tone: 'info' } },
};

export function listReceivableKinds({ company, permissions }: Member): NotificationKind[] {
  return (Object.keys(KIND_DETAILS) as NotificationKind[]).filter((kind) => {
    const { permission, mode } = KIND_DETAILS[kind];
    return (!permission || permissions.includes(permission)) && (!mode || company.modes.includes(mode));
  });
}
