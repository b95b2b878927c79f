import * as Notifications from 'expo-notifications';
import { nativePush } from './native-push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 4 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'native-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

test('the native token is returned once the user grants permission', async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: true } as never);

  expect(await nativePush.getDeviceToken()).toEqual({ platform: 'android', token: 'native-token' });
});

test('there is no token after permission was refused for good', async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: false } as never);

  expect(await nativePush.getDeviceToken()).toBeNull();
});

function mockLaunchNotification(request: object) {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue({ notification: { request } } as never);
}

test('the data of an APNs push is read from its payload', () => {
  mockLaunchNotification({ content: { data: null }, trigger: { type: 'push', payload: { recordId: 'lead-2' } } });
  const listener = jest.fn();

  nativePush.addOpenListener(listener);

  expect(listener).toHaveBeenCalledWith({ recordId: 'lead-2' });
});

test('the tap that launched the app reaches a listener added later', () => {
  mockLaunchNotification({ content: { data: { recordId: 'lead-1' } }, trigger: null });
  const listener = jest.fn();

  nativePush.addOpenListener(listener);

  expect(listener).toHaveBeenCalledWith({ recordId: 'lead-1' });
});
