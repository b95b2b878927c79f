import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { listUpcomingRemindersOptions, storeDeviceSchedule, type UpcomingReminder } from '@/api/generated';
import { i18n } from '@/i18n';
import { useQueueStore } from '@/offline/queue-store';
import { listNewerMutations } from '@/offline/queued-records';
import { useServices, type DeviceServices } from '@/services/device-services';
import type { LocalReminder, ReminderService } from '@/services/reminders';
import { useIsOnline } from '@/stores/connection';
import { useMember } from '@/stores/membership';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { listCompanyReminders } from './schedule';

// iOS keeps at most 64 scheduled notifications per app.
const MAX_REMINDER_COUNT = 60;
// A colleague can move a follow-up without a live event.
const REFETCH_INTERVAL_MS = 5 * 60_000;

type CompanyReminder = UpcomingReminder & { companyId: string };

function buildLocalReminder({ title, ...link }: CompanyReminder): LocalReminder {
  return {
    id: `${link.recordId}:${Date.parse(link.remindAt)}`,
    remindAt: link.remindAt,
    title: i18n.t(`notifications.kinds.${link.kind}`),
    body: title,
    data: link,
  };
}

async function scheduleReminders(
  service: ReminderService,
  reminders: CompanyReminder[],
  isOnline: boolean,
): Promise<void> {
  const nextReminders = reminders
    .filter((reminder) => Date.parse(reminder.remindAt) > Date.now())
    .sort((left, right) => Date.parse(left.remindAt) - Date.parse(right.remindAt))
    .slice(0, MAX_REMINDER_COUNT);
  const isScheduled = await service.replaceSchedule(nextReminders.map(buildLocalReminder));
  const times = isScheduled ? nextReminders.map(({ recordId, remindAt }) => ({ recordId, remindAt })) : [];
  // The server sends this phone no push for these. After a failure, the next change or reconnect reports them again.
  if (isOnline) await Promise.allSettled([storeDeviceSchedule({ body: { reminders: times } })]);
}

/** The user's reminders in all of their companies. Undefined while the phone knows nothing of them. */
function useUpcomingReminders(): CompanyReminder[] | undefined {
  const { account } = useMember();
  const queueItems = useQueueStore((state) => state.items);
  const results = useQueries({
    queries: account.memberships.map(({ companyId }) => ({
      ...listUpcomingRemindersOptions({ path: { companyId } }),
      refetchInterval: REFETCH_INTERVAL_MS,
    })),
  });

  const allReminders = account.memberships.flatMap((membership, index) => {
    const { companyId } = membership;
    const mutations = listNewerMutations(queueItems, companyId, results[index]?.dataUpdatedAt ?? 0);
    const reminders = listCompanyReminders({ ...membership, account }, mutations, results[index]?.data);
    return reminders.map((reminder) => ({ ...reminder, companyId }));
  });
  return allReminders.length > 0 || results.some((result) => result.data) ? allReminders : undefined;
}

/**
 * Keeps the phone's own schedule equal to the user's next reminders, so that they fire without a network.
 * It is a component so that a change of the queue does not render its parent again.
 */
export function DeviceReminders() {
  const { reminders: service, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const language = usePreferences((preferences) => preferences.language);
  const reminders = useUpcomingReminders();
  const scheduleKey = JSON.stringify(reminders);
  const updateSchedule = useEffectEvent(
    () => reminders && scheduleReminders(service, reminders, isOnline).catch(crashReporter.recordError),
  );

  useEffect(() => void updateSchedule(), [scheduleKey, isOnline, language]);
  return null;
}

/** Follows the session until the returned function is called. It also covers a session that the server ended. */
export function cancelRemindersOnSignOut({ reminders, crashReporter }: DeviceServices): () => void {
  return useSessionStore.subscribe(({ account }, previous) => {
    if (previous.account && account?.id !== previous.account.id) reminders.cancelAll().catch(crashReporter.recordError);
  });
}
