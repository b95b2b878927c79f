import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { LiveSocket, sendOverSocket } from '@/api/socket';
import { enqueueWrite } from '@/offline/queue-actions';
import { flushQueue } from '@/offline/queue-sender';
import { requestJson, type ApiUser } from '../support/api-user';
import { countRequests, listSyncStatuses, scriptFaults, startTransport } from '../support/transport';

const WAIT_OPTIONS = { timeout: 20_000 };
const MESSAGE = { customerId: randomUUID(), channel: 'chat', body: 'Hello' } as const;

let user: ApiUser;
let socket: LiveSocket;
let onReconnect: jest.Mock;

beforeEach(async () => {
  user = await startTransport();
  onReconnect = jest.fn();
  socket = new LiveSocket({ onEvent: jest.fn(), onFirstConnect: jest.fn(), onReconnect });
  await waitFor(
    async () =>
      expect(await sendOverSocket({ ...MESSAGE, type: 'message.send', clientId: randomUUID() })).not.toBeNull(),
    WAIT_OPTIONS,
  );
});

afterEach(() => socket.close());

function dropSocket() {
  return requestJson('POST', `${user.apiUrl}/fake/${user.tokens.userId}/close-socket`);
}

async function sendQueuedMessage() {
  await enqueueWrite(user.companyId, { type: 'message.create', recordId: randomUUID(), payload: MESSAGE }, 'Sunita');
  await flushQueue();
}

test('a queued message goes over the open socket', async () => {
  await sendQueuedMessage();

  expect([listSyncStatuses(), await countRequests(user, '/sync')]).toEqual([[], 0]);
});

test('a message without an ack goes through /sync', async () => {
  await scriptFaults(user, { path: '/ws', kind: 'lose_request' });

  await sendQueuedMessage();

  expect([listSyncStatuses(), await countRequests(user, '/sync')]).toEqual([[], 1]);
});

test('a dropped socket reconnects and catches up from its last heartbeat', async () => {
  await dropSocket();

  await waitFor(() => expect(onReconnect.mock.calls).toEqual([['2026-06-15T00:00:00Z']]), WAIT_OPTIONS);
});

test('a failed catch-up is repeated from the same time', async () => {
  onReconnect.mockRejectedValueOnce(new Error('Network Error'));

  await dropSocket();

  await waitFor(
    () => expect(onReconnect.mock.calls).toEqual([['2026-06-15T00:00:00Z'], ['2026-06-15T00:00:00Z']]),
    WAIT_OPTIONS,
  );
});
