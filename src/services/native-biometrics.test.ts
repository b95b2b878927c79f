import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { nativeBiometrics } from './native-biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test('a phone with only a PIN can use the app lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

  expect(await nativeBiometrics.isAvailable()).toBe(true);
});

test('a cancelled prompt does not unlock', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await nativeBiometrics.authenticate('Unlock')).toBe(false);
});
