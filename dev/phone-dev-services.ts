import { scheduleNotificationAsync } from 'expo-notifications';
import type { PushService } from '@/services/device-services';
import { enableNotifications, nativePush } from '@/services/native-push';
import { phoneServices } from '@/services/phone-services';
import { fakeDeviceToken } from './fake-device-token';

/** No push provider is configured in development, so what arrives on the socket is scheduled as a local notification. */
const fakePush: PushService = {
  ...nativePush,
  getDeviceToken: async () => ((await enableNotifications()) ? fakeDeviceToken : null),
  presentLiveNotification: async (content) => void (await scheduleNotificationAsync({ content, trigger: null })),
};

export const phoneDevServices = { ...phoneServices, push: fakePush };
