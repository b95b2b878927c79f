import { configureApiClient } from '@/api/client';
import { monitorConnectivity } from '@/offline/connectivity';
import { manageUserData } from '@/offline/user-data';
import type { CrashReporter, DeviceServices } from '@/services/device-services';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { persistSession, restoreSession } from '@/stores/session-persistence';
import { cancelRemindersOnSignOut } from '../reminders/device-reminders';

/** Reads what the first screen needs from the phone. If the stored session cannot be read, the app opens on sign-in. */
export async function restoreAppState(apiUrl: string, { tokenStorage, crashReporter }: DeviceServices): Promise<void> {
  configureApiClient(apiUrl);
  await Promise.all([
    usePreferences.persist.rehydrate(),
    restoreSession(tokenStorage).catch(crashReporter.recordError),
  ]);
}

function identifyCrashReports(crashReporter: CrashReporter): () => void {
  crashReporter.setUserId(useSessionStore.getState().account?.id ?? null);
  return useSessionStore.subscribe(({ account }, previous) => {
    if (account?.id !== previous.account?.id) crashReporter.setUserId(account?.id ?? null);
  });
}

/** Starts everything that runs beside the screens and returns the function that stops it. */
export function startBackgroundWork(services: DeviceServices): () => void {
  const stopFunctions = [
    persistSession(services.tokenStorage),
    identifyCrashReports(services.crashReporter),
    cancelRemindersOnSignOut(services),
    monitorConnectivity(),
    manageUserData(services.files),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
