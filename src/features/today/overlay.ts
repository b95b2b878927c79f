/** Brings a fetched agenda up to date on the phone, with the queued writes and the current date. */
import type { AgendaItem, LeadRead, TaskRead } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { addDaysToDate, getZonedDate } from '@/lib/dates';
import type { Mutation } from '@/offline/queue-item';
import { listWrittenRecords } from '@/offline/queued-records';
import type { Member } from '@/stores/membership';
import { leadEntity } from '../leads/queries';
import { taskEntity } from '../tasks/queries';
import { getPeriod } from './periods';

const UPCOMING_DAY_COUNT = 7;

type DueItem = Omit<AgendaItem, 'period'>;

function findLeadItem(
  { id, name, phone, stage, assigneeId, nextFollowUp }: LeadRead,
  userId: string,
): DueItem | undefined {
  if (!nextFollowUp || stage === 'lost' || (assigneeId && assigneeId !== userId)) return undefined;
  return {
    id: `follow_up:${id}`,
    kind: 'follow_up',
    dueAt: nextFollowUp,
    recordType: 'lead',
    recordId: id,
    title: name,
    phone,
  };
}

function findTaskItem(
  { id, title, contactName, status, assigneeId, dueAt }: TaskRead,
  userId: string,
): DueItem | undefined {
  if (!dueAt || status === 'done' || assigneeId !== userId) return undefined;
  return { id: `task:${id}`, kind: 'task', dueAt, recordType: 'task', recordId: id, title, detail: contactName };
}

function isSupersededBy(item: AgendaItem, { type, recordId, payload }: Mutation): boolean {
  // Logging a call completes the follow-up task about its record.
  if (type === 'note.create')
    return item.kind === 'follow_up' && Boolean(payload.callOutcome) && item.recordId === payload.recordId;
  if (type === 'policy.create') return item.kind === 'renewal' && item.recordId === payload.renewedFromId;
  if (type === 'premium_payment.create') return item.kind === 'premium' && item.recordId === payload.policyId;
  return item.id === `follow_up:${recordId}` || item.id === `task:${recordId}`;
}

export function updateAgenda(
  fetchedItems: AgendaItem[],
  member: Member,
  mutations: Mutation[],
  today: string,
): AgendaItem[] {
  const { timeZone } = member.company;
  const lastDate = addDaysToDate(today, UPCOMING_DAY_COUNT);
  const localItems = removeFalsy([
    ...listWrittenRecords(leadEntity, member, mutations).map((lead) => findLeadItem(lead, member.userId)),
    ...listWrittenRecords(taskEntity, member, mutations).map((task) => findTaskItem(task, member.userId)),
  ]).filter((item) => getZonedDate(item.dueAt, timeZone) <= lastDate);
  const unchangedItems = fetchedItems.filter((item) => !mutations.some((mutation) => isSupersededBy(item, mutation)));
  const items = [...unchangedItems, ...localItems].map((item) => ({
    ...item,
    period: getPeriod(item.dueAt, timeZone, today),
  }));

  // The server's order: overdue items latest first, then the others earliest first.
  const compareDueTimes = (left: DueItem, right: DueItem) => Date.parse(left.dueAt) - Date.parse(right.dueAt);
  return [
    ...items.filter((item) => item.period === 'overdue').sort((left, right) => compareDueTimes(right, left)),
    ...items.filter((item) => item.period !== 'overdue').sort(compareDueTimes),
  ];
}
