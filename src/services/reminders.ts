export interface LocalReminder {
  /** Scheduling an id again replaces its reminder. */
  id: string;
  remindAt: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

/** Notifications that the phone shows by itself, without a network. */
export interface ReminderService {
  /** Resolves to whether the phone will show `reminders`, which needs the notification permission. */
  replaceSchedule(reminders: LocalReminder[]): Promise<boolean>;
  cancelAll(): Promise<void>;
}
