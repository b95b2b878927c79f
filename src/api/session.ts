import { isSameJson } from '@/lib/collections';
import { clearSession, useSessionStore } from '@/stores/session';
import { getAccount, logOut, type SessionRead } from './generated';
import { formatAuthorization } from './token-refresh';

export async function startSession({ accessToken, refreshToken, user }: SessionRead): Promise<void> {
  const { data: account } = await getAccount({ headers: { Authorization: formatAuthorization({ accessToken }) } });
  useSessionStore.setState({ tokens: { userId: user.id, accessToken, refreshToken }, account });
}

/** Reloads the user's profile, companies and roles. */
export async function reloadAccount(): Promise<void> {
  const { data: account } = await getAccount();
  const currentAccount = useSessionStore.getState().account;
  if (currentAccount?.id === account.id && !isSameJson(currentAccount, account)) useSessionStore.setState({ account });
}

/** Signs out on this phone at once. Offline, the server's session is left to expire. */
export async function signOut(): Promise<void> {
  const { tokens } = useSessionStore.getState();
  clearSession();
  if (tokens) await Promise.allSettled([logOut({ body: { refreshToken: tokens.refreshToken } })]);
}
