import { scheduleNotificationAsync } from 'expo-notifications';
import { createId } from '@/lib/ids';
import type { PushService } from '@/services/device-services';
import { enableNotifications, nativePush } from '@/services/native-push';

const deviceToken = { platform: 'android', token: `fake-${createId()}` } as const;

export const browserPush: PushService = {
  getDeviceToken: async () => deviceToken,
  addOpenListener: () => () => {},
  presentLiveNotification: async (content) => console.debug('Push:', content),
};

/** No push provider is configured in development, so what arrives on the socket is scheduled as a local notification. */
export const fakePhonePush: PushService = {
  ...nativePush,
  getDeviceToken: async () => ((await enableNotifications()) ? deviceToken : null),
  presentLiveNotification: async (content) => void (await scheduleNotificationAsync({ content, trigger: null })),
};
