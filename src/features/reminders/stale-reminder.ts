import { getErrorStatus } from '@/api/errors';
import { getLead, getTask, type UpcomingReminder } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { i18n } from '@/i18n';
import { formatInstant, getZonedDate } from '@/lib/dates';
import { showToast } from '@/lib/toast';
import { flushQueue } from '@/offline/queue-sender';
import type { Member } from '@/stores/membership';
import { findLeadReminder, findTaskReminder } from './schedule';

type ShownReminder = Pick<UpcomingReminder, 'recordType' | 'recordId' | 'remindAt'>;

async function fetchCurrentReminder(
  { companyId, userId }: Member,
  { recordType, recordId }: ShownReminder,
): Promise<UpcomingReminder | undefined> {
  const path = { companyId, id: recordId };
  try {
    if (recordType === 'lead') return findLeadReminder((await getLead({ path })).data, userId);
    return findTaskReminder((await getTask({ path })).data, userId);
  } catch (error) {
    if (getErrorStatus(error) === 404) return undefined;
    throw error;
  }
}

/** A closed app cannot update its schedule, so the record may have changed before the phone showed `reminder`. */
export async function warnIfReminderIsStale(member: Member, reminder: ShownReminder): Promise<void> {
  // The reminder may come from the user's own unsent edit.
  await flushQueue();
  const currentTime = (await fetchCurrentReminder(member, reminder))?.remindAt;
  if (currentTime && Date.parse(currentTime) === Date.parse(reminder.remindAt)) return;
  const { timeZone } = member.company;
  const today = getZonedDate(new Date().toISOString(), timeZone);
  const time = currentTime && formatInstant(currentTime, timeZone, today);
  showToast('info', time ? i18n.t('notifications.reminderMoved', { time }) : i18n.t('notifications.reminderCancelled'));
  await invalidateServerData();
}
