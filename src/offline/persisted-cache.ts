/** Keeps each successful query in storage under its own key, so that screens open without a network. */
import type { Query, QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { getErrorBody, getErrorStatus } from '@/api/errors';
import { getQueryDescriptor, queryClient } from '@/api/query-client';
import { readTexts, removeTexts, writeText } from './chunked-storage';

const CACHE_PREFIX = 'cache:';
// The limits apply to browsed queries. The working set has its own row limits.
const MAX_QUERY_COUNT = 300;
const MAX_TOTAL_LENGTH = 5_000_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const storedValues = new WeakMap<Query, { data: unknown; length: number }>();

/** The app version is part of the key because another version may expect other fields. */
function getUserPrefix(userId: string): string {
  return `${CACHE_PREFIX}${Constants.expoConfig?.version}:${userId}:`;
}

function getCompanyPrefix(userId: string, companyId: string | undefined): string {
  return `${getUserPrefix(userId)}${companyId}:`;
}

function getStorageKey(userId: string, query: Query): string {
  return getCompanyPrefix(userId, getQueryDescriptor(query).path?.companyId) + query.queryHash;
}

/** Whether the server said that the user may not, or may no longer, see this data. */
export function isAccessError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return getErrorBody(error) !== undefined && (status === 403 || status === 404);
}

function parseStoredQuery(text: string): StoredQuery | null {
  try {
    return JSON.parse(text);
  } catch {
    // The app was killed between two chunks. The query is fetched again.
    return null;
  }
}

/** Loads the user's stored queries and deletes those of any other user or app version. */
export async function restoreCache(userId: string): Promise<void> {
  const userPrefix = getUserPrefix(userId);
  await removeTexts((key) => key.startsWith(CACHE_PREFIX) && !key.startsWith(userPrefix));
  for (const text of await readTexts(userPrefix)) {
    const stored = parseStoredQuery(text);
    if (!stored) continue;
    const query = queryClient.getQueryCache().build(queryClient, { queryKey: stored.queryKey });
    queryClient.setQueryData(stored.queryKey, stored.data, { updatedAt: stored.updatedAt });
    storedValues.set(query, { data: stored.data, length: text.length });
    query.invalidate();
  }
}

function storeQuery(userId: string, query: Query): void {
  const { data, dataUpdatedAt } = query.state;
  const descriptor = getQueryDescriptor(query);
  const isUnchangedWorkingSet = descriptor.isWorkingSet && storedValues.get(query)?.data === data;
  if (descriptor.query?.q || isUnchangedWorkingSet) return;
  const text = JSON.stringify({ queryKey: query.queryKey, data, updatedAt: dataUpdatedAt } satisfies StoredQuery);
  storedValues.set(query, { data, length: text.length });
  void writeText(getStorageKey(userId, query), text);
}

function evictOldestQueries(): void {
  const cache = queryClient.getQueryCache();
  const newestFirst = cache
    .findAll({ predicate: (query) => !getQueryDescriptor(query).isWorkingSet })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  let totalLength = 0;
  newestFirst.forEach((query, index) => {
    totalLength += storedValues.get(query)?.length ?? 0;
    const isOverLimit = index >= MAX_QUERY_COUNT || totalLength > MAX_TOTAL_LENGTH;
    if (isOverLimit && query.getObserversCount() === 0) cache.remove(query);
  });
}

/** Mirrors the query cache to storage until the returned function is called. */
export function persistCache(userId: string): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const action = event.type === 'updated' ? event.action : undefined;
    if (action?.type === 'success') {
      storeQuery(userId, event.query);
      evictOldestQueries();
    } else if (event.type === 'removed' || (action?.type === 'error' && isAccessError(action.error))) {
      const storageKey = getStorageKey(userId, event.query);
      void removeTexts((key) => key === storageKey);
    }
  });
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await removeTexts((key) => key.startsWith(CACHE_PREFIX));
}

export async function clearCompanyCache(userId: string, companyId: string): Promise<void> {
  const removal = removeTexts((key) => key.startsWith(getCompanyPrefix(userId, companyId)));
  void queryClient.resetQueries({ predicate: (query) => getQueryDescriptor(query).path?.companyId === companyId });
  await removal;
}
