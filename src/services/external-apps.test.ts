import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from '@/lib/toast';
import { openDialer, openMailApp, openMessengerApp, openSmsApp } from './external-apps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@/lib/toast', () => ({ showToast: jest.fn() }));

const PHONE = '+919000000001';

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('a messenger URL has the number without its plus sign', async () => {
  await openMessengerApp(PHONE, 'A & B');

  expect(openURL).toHaveBeenLastCalledWith('whatsapp://send?phone=919000000001&text=A%20%26%20B');
});

test.each([
  ['android', 'sms:+919000000001?body=Hello'],
  ['ios', 'sms:+919000000001&body=Hello'],
] as const)('on %s, an SMS URL is %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await openSmsApp(PHONE, 'Hello');

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('an email address cannot add a parameter to the mailto URL', async () => {
  await openMailApp('a?cc=b@example.com', 'Hello');

  expect(openURL).toHaveBeenLastCalledWith('mailto:a%3Fcc%3Db@example.com?subject=&body=Hello');
});

test('a URL that no app handles is reported', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  expect(await openDialer(PHONE)).toBe(false);
  expect(showToast).toHaveBeenCalledWith('error', 'This phone has no app for that.');
});

test('cancelling the call prompt on iOS shows no error', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await openDialer(PHONE)).toBe(false);
  expect(showToast).not.toHaveBeenCalled();
});
