import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { checkHealth } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { flushQueue } from './queue-sender';

const HEALTH_POLL_INTERVAL_MS = 10_000;

/** Tracks the network and the app's focus, and syncs when either returns, until the returned function is called. */
export function monitorConnectivity(): () => void {
  // NetInfo would otherwise poll a third party's server. What matters is whether ours answers.
  configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    onlineManager.setOnline(hasNetwork);
    useConnectionStore.setState({ hasNetwork, isServerReachable: true });
  });

  const removeReconnectListener = useConnectionStore.subscribe((state, previous) => {
    if (selectIsOnline(state) && !selectIsOnline(previous)) void flushQueue();
  });

  const focusSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') void flushQueue();
  });

  const healthTimer = setInterval(() => {
    const { hasNetwork, isServerReachable } = useConnectionStore.getState();
    if (hasNetwork && !isServerReachable) void Promise.allSettled([checkHealth().then(invalidateServerData)]);
  }, HEALTH_POLL_INTERVAL_MS);

  return () => {
    removeNetworkListener();
    removeReconnectListener();
    focusSubscription.remove();
    clearInterval(healthTimer);
  };
}
