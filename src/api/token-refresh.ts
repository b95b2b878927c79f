import { isAxiosError, type AxiosInstance } from 'axios';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';
import { clearSession, useSessionStore, type Tokens } from '@/stores/session';
import { getErrorBody } from './errors';
import { refreshSession } from './generated';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The user whose token the request first carried. */
    sessionUserId?: string;
    isRetryAfterRefresh?: boolean;
  }
}

// Concurrent requests that fail with the same tokens share one refresh.
const pendingRefreshes = new Map<Tokens, Promise<void>>();

async function rotateTokens(tokens: Tokens): Promise<void> {
  const isCurrentSession = () => useSessionStore.getState().tokens === tokens;
  try {
    const { accessToken, refreshToken } = (await refreshSession({ body: { refreshToken: tokens.refreshToken } })).data;
    if (isCurrentSession()) useSessionStore.setState({ tokens: { userId: tokens.userId, accessToken, refreshToken } });
  } catch (error) {
    // Only the server's own refusal ends the session. After a timeout it stays usable offline.
    if (getErrorBody(error)?.code === 'invalid_token' && isCurrentSession()) {
      clearSession();
      showToast('info', i18n.t('errors.invalid_token'));
    }
    throw error;
  } finally {
    pendingRefreshes.delete(tokens);
  }
}

function refreshTokens(tokens: Tokens): Promise<void> {
  const refresh = pendingRefreshes.get(tokens) ?? rotateTokens(tokens);
  pendingRefreshes.set(tokens, refresh);
  return refresh;
}

export function formatAuthorization({ accessToken }: { accessToken: string }): string {
  return `Bearer ${accessToken}`;
}

/** Returns null once another user has signed in, so that a retry is never sent in their name. */
function getUserTokens(userId: string | undefined): Tokens | null {
  const { tokens } = useSessionStore.getState();
  return tokens?.userId === userId ? tokens : null;
}

/** Adds the access token to requests. On a 401, refreshes it once and repeats the request. */
export function installTokenRefresh(axios: AxiosInstance): void {
  axios.interceptors.request.use((config) => {
    config.sessionUserId ??= useSessionStore.getState().tokens?.userId;
    const tokens = getUserTokens(config.sessionUserId);
    if (tokens) config.headers.Authorization = formatAuthorization(tokens);
    return config;
  });

  axios.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || !error.config || getErrorBody(error)?.code !== 'invalid_token') throw error;
    const { config } = error;
    const tokens = getUserTokens(config.sessionUserId);
    if (!tokens || config.isRetryAfterRefresh || config.url?.endsWith('/auth/refresh')) throw error;
    const usedCurrentToken = config.headers.Authorization === formatAuthorization(tokens);
    if (usedCurrentToken) await refreshTokens(tokens);
    return axios.request({ ...config, isRetryAfterRefresh: true });
  });
}
