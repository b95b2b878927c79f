import {
  type Action,
  type ActivityRead,
  type CallOutcome,
  type ClaimStatus,
  type FieldChange,
  type LeadStage,
  type RecordType,
  type TaskStatus,
  type TicketStatus,
} from '@/api/generated';
import { i18n } from '@/i18n';
import { fields } from '@/i18n/en';
import { formatMoney } from '@/lib/money';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';
import { RECORD_TYPES } from '../records/record-types';

interface ActivityDescription {
  title: string;
  /** The text of a note or a logged call. */
  body?: string;
  icon: IconName;
  tone: Tone;
}

const CUSTOM_FIELD_PREFIX = 'custom:';

const ACTION_STYLES: Partial<Record<Action, { icon: IconName; tone: Tone }>> = {
  updated: { icon: 'create', tone: 'muted' },
  converted: { icon: 'trophy', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  messaged: { icon: 'chatbubble', tone: 'success' },
  deleted: { icon: 'trash', tone: 'danger' },
  reversed: { icon: 'arrow-undo', tone: 'danger' },
  called: { icon: 'call', tone: 'info' },
  noted: { icon: 'document-text', tone: 'warning' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  resolved: { icon: 'checkmark-circle', tone: 'success' },
  reopened: { icon: 'refresh', tone: 'warning' },
};

function isKnownField(name: string): name is keyof typeof fields {
  return name in fields;
}

export function getFieldLabel(name: string): string {
  if (name.startsWith(CUSTOM_FIELD_PREFIX)) return name.slice(CUSTOM_FIELD_PREFIX.length);
  return isKnownField(name) ? i18n.t(`fields.${name}`) : i18n.t('activity.otherDetails');
}

function describeChanges(recordType: RecordType, changes: FieldChange[]): string {
  const [firstChange] = changes;
  if (recordType === 'lead' && firstChange?.field === 'stage') {
    return i18n.t('activity.movedToStage', { stage: i18n.t(`leads.stages.${firstChange.newValue as LeadStage}`) });
  }
  if (recordType === 'claim' && firstChange?.field === 'status') {
    return i18n.t('claims.movedTo', { status: i18n.t(`claims.statuses.${firstChange.newValue as ClaimStatus}`) });
  }
  if (recordType === 'task' && firstChange?.field === 'status') {
    return i18n.t('activity.movedToStage', { stage: i18n.t(`tasks.statuses.${firstChange.newValue as TaskStatus}`) });
  }
  if (recordType === 'ticket' && firstChange?.field === 'status') {
    return i18n.t('activity.movedToStage', {
      stage: i18n.t(`tickets.statuses.${firstChange.newValue as TicketStatus}`),
    });
  }
  const labels = new Set(changes.map((change) => getFieldLabel(change.field)));
  return i18n.t('activity.changedFields', { fields: [...labels].join(', ') });
}

function findNewText(changes: FieldChange[], field: string): string | undefined {
  const value = changes.find((change) => change.field === field)?.newValue;
  return typeof value === 'string' ? value : undefined;
}

function getActivityTitle({ recordType, action, amount, changes }: ActivityRead): string {
  const callOutcome = findNewText(changes, 'callOutcome') as CallOutcome | undefined;
  if (callOutcome) return i18n.t('calls.logged', { outcome: i18n.t(`calls.outcomes.${callOutcome}`) });
  if (action === 'updated' && changes.length > 0) return describeChanges(recordType, changes);
  const values = { record: i18n.t(`records.types.${recordType}`), amount: formatMoney(amount ?? 0) };
  if (recordType === 'payment' && action === 'created') return i18n.t('activity.paymentReceived', values);
  if (recordType === 'invoice' && action === 'issued') return i18n.t('activity.invoiceIssued', values);
  return i18n.t(`activity.actions.${action}`, values);
}

/** The `changes` of a note or a logged call hold its content, not edits of the record. */
export function isNoteActivity({ action }: ActivityRead): boolean {
  return action === 'noted' || action === 'called';
}

export function describeActivity(activity: ActivityRead): ActivityDescription {
  const { icon, tone } = ACTION_STYLES[activity.action] ?? RECORD_TYPES[activity.recordType];
  return {
    title: getActivityTitle(activity),
    body: isNoteActivity(activity) ? findNewText(activity.changes, 'body') : undefined,
    icon,
    tone,
  };
}
