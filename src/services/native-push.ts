import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n';
import type { PushService } from './device-services';

export const ANDROID_CHANNEL_ID = 'default';

/** Asks for permission the first time, and resolves to whether notifications can be shown. */
export async function enableNotifications(): Promise<boolean> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android 13 shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const permission = await Notifications.getPermissionsAsync();
  return permission.granted || (permission.canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

/** On iOS, `content.data` of a push is only its payload's `body` key. The other keys are in the trigger. */
function getNotificationData({ content, trigger }: Notifications.NotificationRequest): unknown {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { ...apnsPayload, ...content.data };
}

export const nativePush: PushService = {
  async getDeviceToken() {
    if (!(await enableNotifications())) return null;
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return type === 'android' || type === 'ios' ? { platform: type, token: data } : null;
  },
  addOpenListener(listener) {
    function reportResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(getNotificationData(response.notification.request));
    }
    // The tap that launched the app came before any listener.
    reportResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};
