import type { LocalReminder } from '@/services/reminders';

export function createFakeReminders() {
  let schedule: LocalReminder[] = [];
  return {
    listScheduled: () => schedule,
    async replaceSchedule(reminders: LocalReminder[]) {
      schedule = reminders;
      return true;
    },
    cancelAll: async () => void (schedule = []),
  };
}
