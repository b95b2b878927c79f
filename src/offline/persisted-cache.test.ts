import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/api/query-client';
import { generateCustomers } from '../../benchmarks/generate-customers';
import { readTexts } from './chunked-storage';
import { clearCompanyCache, persistCache, restoreCache } from './persisted-cache';
import { getWorkingSetKey } from './working-set';

const DIRECTORY_KEY = getWorkingSetKey('customer', 'company-1');

let stopPersisting: () => void;

function dropMemory() {
  stopPersisting();
  queryClient.clear();
}

beforeEach(() => {
  stopPersisting = persistCache('user-1');
});

afterEach(dropMemory);

test('no stored value exceeds 1 MB with 20,000 customers', async () => {
  queryClient.setQueryData(DIRECTORY_KEY, { items: generateCustomers(20_000) });
  dropMemory();

  await restoreCache('user-1');

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value!)))).toBeLessThan(1_000_000);
  expect(queryClient.getQueryData<{ items: unknown[] }>(DIRECTORY_KEY)?.items.length).toBe(20_000);
});

test("another user's queries are deleted, not restored", async () => {
  queryClient.setQueryData(DIRECTORY_KEY, { items: [] });
  dropMemory();

  await restoreCache('user-2');

  expect(queryClient.getQueryData(DIRECTORY_KEY)).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('300 browsed queries are kept beside the working set', async () => {
  queryClient.setQueryData(DIRECTORY_KEY, { items: [] });

  for (let index = 0; index < 320; index++) queryClient.setQueryData([{ _id: `query-${index}` }], {});

  expect((await readTexts('cache:')).length).toBe(301);
  expect(queryClient.getQueryData(DIRECTORY_KEY)).toBeDefined();
});

test("clearing one company's cache keeps the other's", async () => {
  const otherKey = getWorkingSetKey('customer', 'company-2');
  queryClient.setQueryData(DIRECTORY_KEY, { items: [] });
  queryClient.setQueryData(otherKey, { items: [] });

  await clearCompanyCache('user-1', 'company-1');

  dropMemory();
  await restoreCache('user-1');
  expect([queryClient.getQueryData(DIRECTORY_KEY), queryClient.getQueryData(otherKey)]).toEqual([
    undefined,
    { items: [] },
  ]);
});
