import type { ReminderService } from '@/services/reminders';

/** Logs the schedule and refuses it, so that the server's push reaches the dev inbox. */
export const browserReminders: ReminderService = {
  async replaceSchedule(reminders) {
    console.debug('Reminders:', reminders);
    return false;
  },
  cancelAll: async () => console.debug('Reminders cancelled'),
};
