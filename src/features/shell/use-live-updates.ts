import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { refreshServerData } from '@/api/query-client';
import { reloadAccount } from '@/api/session';
import { LiveSocket, type ServerEvent } from '@/api/socket';
import { i18n } from '@/i18n';
import { useServices } from '@/services/device-services';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { useMember } from '@/stores/membership';
import { applyCampaignStats } from '../campaigns/live-stats';
import { applyMessageStatus, applyNewMessage, catchUpMessages } from '../messaging/live-messages';

// A burst of events causes one refetch of the screen per interval.
const REFETCH_INTERVAL_MS = 2000;

/** Keeps the socket open and applies its events to the data on screen. */
export function useLiveUpdates(): void {
  const { push } = useServices();
  const { companyId } = useMember();
  const refetchScreen = useThrottledCallback(refreshServerData, REFETCH_INTERVAL_MS);

  useEffect(() => {
    function handleEvent(event: ServerEvent) {
      if (event.type === 'campaign.stats') return applyCampaignStats(event);
      if (event.type === 'message.new') applyNewMessage(event.message);
      if (event.type === 'message.status') applyMessageStatus(event);
      if (event.type === 'notification.new') {
        const { notification } = event;
        void push.presentLiveNotification?.({
          title: i18n.t(`notifications.kinds.${notification.kind}`),
          body: notification.title,
          data: notification,
        });
      }
      void refetchScreen();
    }

    async function handleReconnect(since: string) {
      // The server also closes the socket when the membership ends.
      await reloadAccount();
      await catchUpMessages(companyId, since);
      void refetchScreen();
    }

    const socket = new LiveSocket({
      onEvent: handleEvent,
      onFirstConnect: refetchScreen,
      onReconnect: handleReconnect,
    });
    const unsubscribe = useConnectionStore.subscribe((state, previous) => {
      if (selectIsOnline(state) && !selectIsOnline(previous)) socket.reconnectNow();
    });
    return () => {
      unsubscribe();
      socket.close();
      refetchScreen.cancel();
    };
  }, [companyId, push, refetchScreen]);
}
