import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request that got no response until the next one that does. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ hasNetwork: true, isServerReachable: true }));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
