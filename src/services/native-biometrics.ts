import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Biometrics } from './device-services';

/** The phone's PIN or pattern is accepted too, so a failed sensor does not lock the user out. */
export const nativeBiometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
