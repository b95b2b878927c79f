import type { LeadRead, TaskRead, UpcomingReminder, UpcomingReminders } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import type { Mutation } from '@/offline/queue-item';
import { listWrittenRecords } from '@/offline/queued-records';
import type { Member } from '@/stores/membership';
import { leadEntity } from '../leads/queries';
import { taskEntity } from '../tasks/queries';

export function findLeadReminder(lead: LeadRead, userId: string): UpcomingReminder | undefined {
  if (!lead.nextFollowUp || lead.stage === 'lost' || lead.assigneeId !== userId) return undefined;
  return {
    kind: 'follow_up_due',
    recordType: 'lead',
    recordId: lead.id,
    remindAt: lead.nextFollowUp,
    title: lead.name,
  };
}

export function findTaskReminder(task: TaskRead, userId: string): UpcomingReminder | undefined {
  if (!task.remindAt || task.status === 'done' || task.assigneeId !== userId) return undefined;
  return { kind: 'task_due', recordType: 'task', recordId: task.id, remindAt: task.remindAt, title: task.title };
}

/** One company's reminders: the server's list, corrected by the queued `mutations` that it does not reflect. */
export function listCompanyReminders(
  member: Member,
  mutations: Mutation[],
  { items, mutedKinds }: UpcomingReminders = { items: [], mutedKinds: [] },
): UpcomingReminder[] {
  const writtenIds = new Set(mutations.map((mutation) => mutation.recordId));
  return removeFalsy([
    ...items.filter((reminder) => !writtenIds.has(reminder.recordId)),
    ...listWrittenRecords(leadEntity, member, mutations).map((lead) => findLeadReminder(lead, member.userId)),
    ...listWrittenRecords(taskEntity, member, mutations).map((task) => findTaskReminder(task, member.userId)),
  ]).filter((reminder) => !mutedKinds.includes(reminder.kind));
}
