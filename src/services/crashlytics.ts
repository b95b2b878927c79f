import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './device-services';

/** Also installs the handler of uncaught errors. Crashlytics queues reports on the device while it is unreachable. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  return {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error) => recordError(crashlytics, error),
  };
}
