import type { CrashReporter } from '@/services/device-services';

export const fakeCrashReporter: CrashReporter = {
  setUserId: (userId) => console.debug(`Crash reports: userId=${userId}`),
  recordError: (error) => console.error('Crash report:', error),
};
