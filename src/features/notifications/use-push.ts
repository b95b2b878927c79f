import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { markNotificationsRead, registerPushToken } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useServices } from '@/services/device-services';
import { useIsOnline } from '@/stores/connection';
import { useMember } from '@/stores/membership';
import { setPreferences, usePreferences } from '@/stores/preferences';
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

/** Opens the record of a notification that the user tapped. */
export function useNotificationLinks(): void {
  const { push } = useServices();
  const { companyId, account } = useMember();
  const link = useOpenedLink((state) => state.link);

  useEffect(
    () => push.addOpenListener((data) => useOpenedLink.setState({ link: notificationLinkSchema.safeParse(data).data })),
    [push],
  );

  useEffect(() => {
    if (!link) return;
    const isMember = account.memberships.some((membership) => membership.companyId === link.companyId);
    if (isMember && link.companyId !== companyId) return setPreferences({ companyId: link.companyId });
    useOpenedLink.setState({ link: undefined });
    if (!isMember) return;
    router.push(getNotificationPath(link));
    if (link.id)
      void Promise.allSettled([
        markNotificationsRead({ path: { companyId }, body: { ids: [link.id] } }).then(invalidateServerData),
      ]);
  }, [account, companyId, link]);
}
