import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AccountRead } from '@/api/generated';
import type { TokenStorage } from '@/services/device-services';
import { clearSession, useSessionStore, type Tokens } from './session';

const ACCOUNT_KEY = 'account';

/** Needs no network, so a cold start works offline. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const tokens: Tokens | null = JSON.parse((await tokenStorage.readTokens()) ?? 'null');
  const account: AccountRead | null = JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? 'null');
  // The iOS keychain outlives an uninstall, so tokens can exist without their account.
  if (tokens && tokens.userId === account?.id) useSessionStore.setState({ tokens, account });
  else clearSession();
}

/** Stores every change of the session until the returned function is called. */
export function persistSession(tokenStorage: TokenStorage): () => void {
  return useSessionStore.subscribe(({ tokens, account }, previous) => {
    if (tokens !== previous.tokens) {
      void (tokens ? tokenStorage.writeTokens(JSON.stringify(tokens)) : tokenStorage.deleteTokens());
    }
    if (account !== previous.account) {
      void (account
        ? AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account))
        : AsyncStorage.removeItem(ACCOUNT_KEY));
    }
  });
}
