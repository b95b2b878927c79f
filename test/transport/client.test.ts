import { describeError } from '@/api/errors';
import { getAccount, listLeads, createExpense } from '@/api/generated';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';
import { countRequests, expireAccessToken, scriptFaults, startTransport } from '../support/transport';

test('concurrent requests with an expired token share one refresh', async () => {
  const user = await startTransport();
  await expireAccessToken(user);

  const responses = await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  expect(await countRequests(user, '/auth/refresh')).toBe(1);
});

test('a request that gets 401 again after the refresh is not repeated', async () => {
  const user = await startTransport();
  await scriptFaults(user, ...Array(5).fill({ path: '/leads', kind: 'status', status: 401 }));

  await expect(listLeads({ path: user })).rejects.toMatchObject({ status: 401 });

  expect(await countRequests(user, '/leads')).toBe(2);
});

test('a refused refresh ends the session', async () => {
  const user = await startTransport();
  await expireAccessToken(user);
  await scriptFaults(user, { path: '/auth/refresh', kind: 'status', status: 401 });

  await expect(getAccount()).rejects.toThrow();

  expect(useSessionStore.getState().tokens).toBeNull();
});

test.each(['lose_response', 'status'] as const)('a refresh that fails with %s keeps the session', async (kind) => {
  const user = await startTransport();
  await expireAccessToken(user);
  await scriptFaults(user, { path: '/auth/refresh', kind, status: 503 });

  await expect(getAccount()).rejects.toThrow();

  expect(useSessionStore.getState().tokens).toEqual(user.tokens);
});

test('a read is retried after a 5xx', async () => {
  const user = await startTransport();
  await scriptFaults(user, { path: '/leads', kind: 'status', status: 503 });

  expect((await listLeads({ path: user })).status).toBe(200);
});

test('the client does not retry a write', async () => {
  const user = await startTransport();
  await scriptFaults(user, { path: '/expenses', kind: 'status', status: 503 });

  const request = createExpense({ path: user, body: { category: 'travel', amount: '1', date: '2026-06-15' } });

  await expect(request).rejects.toMatchObject({ status: 503 });
});

test('a request without an answer times out', async () => {
  const user = await startTransport(200);
  await scriptFaults(user, { path: '/leads', kind: 'hang' });

  const message = await listLeads({ path: user }).catch(describeError);

  expect(message).toBe('That took too long. Check your internet and try again.');
  expect(useConnectionStore.getState().isServerReachable).toBe(false);
});
