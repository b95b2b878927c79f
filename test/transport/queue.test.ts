import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import Toast from 'react-native-toast-message';
import { calculateRetryDelay } from '@/api/backoff';
import { correctRefusedWrites, discardItem, enqueueWrite } from '@/offline/queue-actions';
import { flushQueue } from '@/offline/queue-sender';
import { useSessionStore } from '@/stores/session';
import { SERVICE_LINE, type ApiUser } from '../support/api-user';
import {
  countRequests,
  createFakeUser,
  enqueueExpense,
  expireAccessToken,
  listSyncStatuses,
  readServerLog,
  restartTransport,
  scriptFaults,
  signInAs,
  startTransport,
} from '../support/transport';

let user: ApiUser;

beforeEach(async () => {
  user = await startTransport();
});

async function enqueueInvalidCustomerWithDraft() {
  const customerId = randomUUID();
  await enqueueWrite(
    user.companyId,
    { type: 'customer.create', recordId: customerId, payload: { name: 'Sunita', phone: '123' } },
    'Sunita',
  );
  await flushQueue();
  await enqueueWrite(
    user.companyId,
    { type: 'invoice.create', recordId: randomUUID(), payload: { customerId, lines: [SERVICE_LINE] } },
    'Draft',
  );
  await flushQueue();
  return customerId;
}

test('an item stored in format version 1 is sent', async () => {
  const id = '11111111-1111-4111-8111-111111111111';
  const mutation = `{"type":"expense.create","recordId":"${id}","payload":{"category":"rent","amount":"5","date":"2026-06-15"},"id":"${id}","companyId":"${user.companyId}"}`;
  await AsyncStorage.setItem(
    `queue:${user.tokens.userId}:${id}#0`,
    `1:{"formatVersion":1,"sequence":1,"queuedAt":"2026-06-15T04:30:00.000Z","title":"Rent","mutation":${mutation}}`,
  );

  await restartTransport();
  await flushQueue();

  expect(await user.listItems('expenses')).toMatchObject([{ id, category: 'rent' }]);
});

test('a queue past the batch limit is split', async () => {
  for (let index = 0; index < 450; index++) await enqueueExpense(user);

  await flushQueue();

  expect((await readServerLog(user)).batchSizes).toEqual([200, 200, 50]);
});

test('a queue past the body limit is split', async () => {
  for (let index = 0; index < 200; index++) await enqueueExpense(user, { note: 'क'.repeat(2000) });

  await flushQueue();

  expect((await readServerLog(user)).batchSizes).toEqual([146, 54]);
});

test('a batch that a proxy refuses as too large is halved', async () => {
  await scriptFaults(user, { path: '/sync', kind: 'status', status: 413 });
  for (let index = 0; index < 4; index++) await enqueueExpense(user);

  await flushQueue();

  expect((await readServerLog(user)).batchSizes).toEqual([2, 2]);
});

test('a 403 drops the item with a toast', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  await scriptFaults(user, { path: '/sync', kind: 'mutation_status', status: 403 });
  await enqueueExpense(user);

  await flushQueue();

  expect(listSyncStatuses()).toEqual([]);
  expect(showToast).toHaveBeenCalledWith(
    expect.objectContaining({ text1: '“Travel” was not saved: your role does not allow it.' }),
  );
});

test('a 403 for the whole request drops nothing', async () => {
  await scriptFaults(user, { path: '/sync', kind: 'status', status: 403 });
  await enqueueExpense(user);

  await flushQueue();

  expect(listSyncStatuses()).toEqual(['pending']);
});

test('a 5xx is retried without a further trigger', async () => {
  await scriptFaults(user, { path: '/sync', kind: 'status', status: 500 });
  await enqueueExpense(user);

  await flushQueue();

  await waitFor(() => expect(listSyncStatuses()).toEqual([]), { timeout: 20_000 });
  expect(await countRequests(user, '/sync')).toBe(2);
});

test('the retry delay doubles up to a minute', () => {
  expect([1, 2, 3, 20].map((failureCount) => calculateRetryDelay(failureCount, 0))).toEqual([1000, 2000, 4000, 60_000]);
});

test('a 429 pauses the queue for its Retry-After', async () => {
  await scriptFaults(user, { path: '/sync', kind: 'status', status: 429, retryAfter: 600 });
  await enqueueExpense(user);

  await flushQueue();
  await flushQueue();

  expect(await countRequests(user, '/sync')).toBe(1);
});

test('the queue survives an expired session', async () => {
  const session = useSessionStore.getState();
  await expireAccessToken(user);
  await scriptFaults(user, { path: '/auth/refresh', kind: 'status', status: 401 });
  const { mutation } = await enqueueExpense(user);
  await flushQueue();

  useSessionStore.setState(session);
  await restartTransport();
  await flushQueue();

  expect((await readServerLog(user)).appliedIds).toEqual([mutation.id]);
});

test("another user on the phone neither sees nor sends the first user's queue", async () => {
  await enqueueExpense(user);
  const otherUser = await createFakeUser();

  await signInAs(otherUser);
  await restartTransport();
  await flushQueue();

  expect(listSyncStatuses()).toEqual([]);
  expect([await countRequests(user, '/sync'), await countRequests(otherUser, '/sync')]).toEqual([0, 0]);
});

test('a refused item does not block later ones', async () => {
  await enqueueExpense(user, { amount: '-1' });
  await enqueueExpense(user, { amount: '2' });

  await flushQueue();

  expect(listSyncStatuses()).toEqual(['needsAttention']);
  expect(await user.listItems('expenses')).toMatchObject([{ amount: '2.00' }]);
});

test('a write that depends on a refused create waits with it', async () => {
  const { mutation } = await enqueueExpense(user, { amount: '-1' });
  await flushQueue();

  await enqueueWrite(
    user.companyId,
    { type: 'expense.update', recordId: mutation.recordId, payload: { note: 'Taxi' } },
    'Travel',
  );
  await flushQueue();

  expect(listSyncStatuses()).toEqual(['needsAttention', 'needsAttention']);
  expect(await countRequests(user, '/sync')).toBe(1);
});

test('correcting a refused customer also sends the draft that was waiting for it', async () => {
  const customerId = await enqueueInvalidCustomerWithDraft();

  await correctRefusedWrites(
    { type: 'customer.update', recordId: customerId, payload: { phone: '9000000005' } },
    'Sunita',
  );
  await flushQueue();

  expect(await user.listItems('customers')).toMatchObject([{ name: 'Sunita', phone: '+919000000005' }]);
  expect(await user.listItems('invoices')).toMatchObject([{ customerId }]);
});

test("discarding a create discards the record's later writes", async () => {
  const item = await enqueueExpense(user);
  await enqueueWrite(
    user.companyId,
    { type: 'expense.update', recordId: item.mutation.recordId, payload: { note: 'Taxi' } },
    'Travel',
  );

  await discardItem(item);

  expect(listSyncStatuses()).toEqual([]);
});
