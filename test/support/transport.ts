/** Runs the API client and the queue, without screens, against the fake server. */
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { configureApiClient } from '@/api/client';
import { enqueueWrite } from '@/offline/queue-actions';
import { useQueueStore } from '@/offline/queue-store';
import { manageUserData } from '@/offline/user-data';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';
import { createCompany, requestJson, type ApiUser } from './api-user';
import { createFakeFiles } from './fake-files';

let stopUserData: (() => void) | undefined;

afterEach(() => stopUserData?.());

/** Drops everything in memory, as killing the app does, and opens the queue from storage. */
export async function restartTransport() {
  stopUserData?.();
  stopUserData = manageUserData(createFakeFiles());
  await waitFor(() => expect(useQueueStore.getState().userId).not.toBeNull(), { interval: 1, timeout: 20_000 });
}

export async function signInAs(user: ApiUser) {
  useSessionStore.setState({ tokens: user.tokens, account: await user.get('/me') });
}

export function createFakeUser() {
  return createCompany({}, process.env.FAKE_API_URL);
}

export async function startTransport(timeoutMs?: number) {
  const user = await createFakeUser();
  configureApiClient(user.apiUrl, timeoutMs);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await signInAs(user);
  await restartTransport();
  return user;
}

export interface Fault {
  /** The end of the request path that the fault applies to. */
  path: string;
  kind: 'none' | 'status' | 'lose_request' | 'lose_response' | 'hang' | 'mutation_status';
  status?: number;
  mutationIndex?: number;
  retryAfter?: number;
}

/** Each fault is used up by the user's next request to its path. */
export function scriptFaults(user: ApiUser, ...faults: Fault[]) {
  return requestJson('PUT', `${user.apiUrl}/fake/${user.tokens.userId}/faults`, faults);
}

export function expireAccessToken(user: ApiUser) {
  return requestJson('POST', `${user.apiUrl}/fake/${user.tokens.userId}/expire-access-token`);
}

export function readServerLog(
  user: ApiUser,
): Promise<{ paths: string[]; batchSizes: number[]; appliedIds: string[]; replayCount: number }> {
  return requestJson('GET', `${user.apiUrl}/fake/${user.tokens.userId}/log`);
}

export async function countRequests(user: ApiUser, pathEnd: string) {
  return (await readServerLog(user)).paths.filter((path) => path.endsWith(pathEnd)).length;
}

export function enqueueExpense(user: ApiUser, fields = {}) {
  const payload = { category: 'travel', amount: '640', date: '2026-06-15', ...fields };
  return enqueueWrite(user.companyId, { type: 'expense.create', recordId: randomUUID(), payload }, 'Travel');
}

export function listSyncStatuses() {
  return [...useQueueStore.getState().statuses.values()];
}
