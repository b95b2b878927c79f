import { create as createAxios, isAxiosError, isCancel, type AxiosInstance } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { useConnectionStore } from '@/stores/connection';
import { client } from './generated/client.gen';
import { installTokenRefresh } from './token-refresh';

const REQUEST_TIMEOUT_MS = 15_000;
const READ_RETRY_COUNT = 3;

function installReachabilityTracking(axios: AxiosInstance): void {
  axios.interceptors.response.use(
    (response) => {
      useConnectionStore.setState({ isServerReachable: true });
      return response;
    },
    (error: unknown) => {
      const hasResponse = isAxiosError(error) && error.response !== undefined;
      if (!isCancel(error)) useConnectionStore.setState({ isServerReachable: hasResponse });
      throw error;
    },
  );
}

/** This is the only layer that retries reads. Only the mutation queue retries writes. */
function installReadRetry(axios: AxiosInstance): void {
  axiosRetry(axios, {
    retries: READ_RETRY_COUNT,
    retryDelay: exponentialDelay,
    retryCondition: (error) => error.config?.method === 'get' && (error.response?.status ?? 0) >= 500,
  });
}

export function configureApiClient(apiUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): void {
  const axios = createAxios({ timeout: timeoutMs, transitional: { clarifyTimeoutError: true } });
  installReachabilityTracking(axios);
  installReadRetry(axios);
  installTokenRefresh(axios);
  client.setConfig({ axios, baseURL: apiUrl });
}
