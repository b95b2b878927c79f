import * as Notifications from 'expo-notifications';
import { createSerialExecutor } from '@/lib/serial-executor';
import { ANDROID_CHANNEL_ID, enableNotifications } from './native-push';
import type { LocalReminder, ReminderService } from './reminders';

// The server stops listing a reminder at its time, but the phone may show it later: its clock can be behind, and
// Android can delay an alarm. Cancelling such a reminder would lose it, because no push is sent for it.
const MIN_CANCELLATION_LEAD_MS = 30_000;

// Keeps a schedule that is still being written from outliving a later cancellation.
const runInOrder = createSerialExecutor();

async function replaceSchedule(reminders: LocalReminder[]): Promise<boolean> {
  const ids = new Set(reminders.map((reminder) => reminder.id));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isDue = Date.parse(String(content.data?.remindAt)) <= Date.now() + MIN_CANCELLATION_LEAD_MS;
    if (!ids.has(identifier) && !isDue) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (reminders.length > 0 && !(await enableNotifications())) return false;
  for (const { id, remindAt, title, body, data } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { ...data, remindAt } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(remindAt),
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
  return true;
}

export const nativeReminders: ReminderService = {
  replaceSchedule: (reminders) => runInOrder(() => replaceSchedule(reminders)),
  cancelAll: () => runInOrder(() => Notifications.cancelAllScheduledNotificationsAsync()),
};
