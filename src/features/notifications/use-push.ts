import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { markNotificationsRead, registerPushToken } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useServices } from '@/services/device-services';
import { useIsOnline } from '@/stores/connection';
import { useMember, type Member } from '@/stores/membership';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { warnIfReminderIsStale } from '../reminders/stale-reminder';
import { getNotificationPath, notificationLinkSchema, type NotificationLink } from './links';

/** A tapped notification waits here while the app switches to its company, which remounts every screen. */
const useOpenedLink = create<{ link: NotificationLink | undefined }>(() => ({ link: undefined }));

export function usePushRegistration(): void {
  const { push } = useServices();
  const isOnline = useIsOnline();
  const language = usePreferences((preferences) => preferences.language);
  useEffect(() => {
    async function registerDevice() {
      const deviceToken = await push.getDeviceToken();
      if (deviceToken) await registerPushToken({ body: { ...deviceToken, language } });
    }
    // The inbox works without pushes, and the next launch or reconnect tries again.
    if (isOnline) void Promise.allSettled([registerDevice()]);
  }, [isOnline, language, push]);
}

async function acknowledgeLink(
  member: Member,
  { id, companyId, remindAt, ...record }: NotificationLink,
): Promise<void> {
  if (id) await markNotificationsRead({ path: { companyId }, body: { ids: [id] } }).then(invalidateServerData);
  else if (remindAt) await warnIfReminderIsStale(member, { ...record, remindAt });
}

/** Opens the record of a notification that the user tapped. */
export function useNotificationLinks(): void {
  const { push } = useServices();
  const member = useMember();
  const link = useOpenedLink((state) => state.link);

  useEffect(
    () => push.addOpenListener((data) => useOpenedLink.setState({ link: notificationLinkSchema.safeParse(data).data })),
    [push],
  );

  useEffect(() => {
    if (!link) return;
    const isMember = member.account.memberships.some((membership) => membership.companyId === link.companyId);
    if (isMember && link.companyId !== member.companyId) return setPreferences({ companyId: link.companyId });
    useOpenedLink.setState({ link: undefined });
    if (!isMember) return;
    router.push(getNotificationPath(link));
    // Offline, the record still opens.
    void Promise.allSettled([acknowledgeLink(member, link)]);
  }, [member, link]);
}
