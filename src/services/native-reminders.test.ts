import * as Notifications from 'expo-notifications';
import { nativeReminders } from './native-reminders';

const mockSchedule = new Map<string, Notifications.NotificationRequestInput>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockSchedule.values()],
  scheduleNotificationAsync: async (request: Notifications.NotificationRequestInput) =>
    mockSchedule.set(request.identifier!, request),
  cancelScheduledNotificationAsync: async (identifier: string) => mockSchedule.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockSchedule.clear(),
}));

function buildReminder(id: string, remindAt = '2099-01-01T05:30:00Z') {
  return { id, remindAt, title: 'Time to follow up', body: 'Rohan Mehta', data: { recordId: 'lead-1' } };
}

beforeEach(() => {
  mockSchedule.clear();
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true } as never);
});

test('a reminder is scheduled for its time with its link', async () => {
  await nativeReminders.replaceSchedule([buildReminder('first')]);

  expect(mockSchedule.get('first')).toMatchObject({
    content: { title: 'Time to follow up', body: 'Rohan Mehta', data: { recordId: 'lead-1' } },
    trigger: { type: 'date', date: new Date('2099-01-01T05:30:00Z') },
  });
});

test('a reminder that the new schedule lacks is cancelled', async () => {
  await nativeReminders.replaceSchedule([buildReminder('first'), buildReminder('second')]);

  await nativeReminders.replaceSchedule([buildReminder('second')]);

  expect([...mockSchedule.keys()]).toEqual(['second']);
});

test('a due reminder that the system has not shown yet is kept', async () => {
  await nativeReminders.replaceSchedule([buildReminder('due', new Date().toISOString())]);

  await nativeReminders.replaceSchedule([]);

  expect([...mockSchedule.keys()]).toEqual(['due']);
});

test('without permission the schedule is refused', async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: false } as never);

  expect(await nativeReminders.replaceSchedule([buildReminder('first')])).toBe(false);
});

test('cancelAll also removes a schedule that was still being written', async () => {
  await Promise.all([nativeReminders.replaceSchedule([buildReminder('first')]), nativeReminders.cancelAll()]);

  expect(mockSchedule.size).toBe(0);
});
