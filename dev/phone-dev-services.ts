import { scheduleNotificationAsync } from 'expo-notifications';
import type { PushService } from '@/services/device-services';
import { enableNotifications, nativePush } from '@/services/native-push';
import { phoneServices } from '@/services/phone-services';
import { fakeDeviceToken } from './fake-device-token';

// The phone schedules these itself, so a real gateway would get no push for them.
const REMINDER_KINDS: unknown[] = ['follow_up_due', 'task_due'];

/** No push provider is configured in development, so what arrives on the socket is scheduled as a local notification. */
const fakePush: PushService = {
  ...nativePush,
  getDeviceToken: async () => ((await enableNotifications()) ? fakeDeviceToken : null),
  async presentLiveNotification(content) {
    if (!REMINDER_KINDS.includes(content.data.kind)) await scheduleNotificationAsync({ content, trigger: null });
  },
};

export const phoneDevServices = { ...phoneServices, push: fakePush };
