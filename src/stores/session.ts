import { create } from 'zustand';
import type { AccountRead } from '@/api/generated';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

interface SessionState {
  tokens: Tokens | null;
  account: AccountRead | null;
}

export const useSessionStore = create<SessionState>(() => ({ tokens: null, account: null }));

export function clearSession(): void {
  useSessionStore.setState({ tokens: null, account: null });
}
