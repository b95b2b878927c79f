import { setUserId } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from './crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => 'instance', setUserId: jest.fn() }));

test('signing out clears the user id with the empty string that Crashlytics requires', () => {
  createCrashlyticsReporter().setUserId(null);

  expect(setUserId).toHaveBeenCalledWith('instance', '');
});
