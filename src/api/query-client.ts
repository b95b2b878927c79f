import { QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The persisted cache evicts queries, and the axios client retries them.
    queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** The first element of a query key, in the generated client's format. */
export interface QueryDescriptor {
  _id: string;
  path?: { companyId?: string };
  query?: { q?: string | null };
  /** Prefetched for offline use: never evicted, and refreshed on its own schedule. */
  isWorkingSet?: boolean;
}

export function getQueryDescriptor({ queryKey }: { queryKey: QueryKey }): QueryDescriptor {
  return queryKey[0] as QueryDescriptor;
}

const BROWSED_QUERIES = { predicate: (query: { queryKey: QueryKey }) => !getQueryDescriptor(query).isWorkingSet };

/** Refetches what is on screen and marks the rest as stale. Call it after any write. */
export async function invalidateServerData(): Promise<void> {
  // A response that was already in flight may not include the write.
  await queryClient.cancelQueries(BROWSED_QUERIES);
  await queryClient.invalidateQueries(BROWSED_QUERIES);
}

/** The same for someone else's write. It lets requests in flight finish, so frequent events cannot starve a slow one. */
export async function refreshServerData(filters: QueryFilters = BROWSED_QUERIES): Promise<void> {
  const fetchingQueries = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
  await Promise.allSettled(fetchingQueries.map((query) => query.promise));
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}
