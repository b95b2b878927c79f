import { QueryClient, type QueryKey } from '@tanstack/react-query';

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

/** Refetches what is on screen and marks the rest as stale. Call it after any write. */
export async function invalidateServerData(): Promise<void> {
  const filters = { predicate: (query: { queryKey: QueryKey }) => !getQueryDescriptor(query).isWorkingSet };
  // A response that was already in flight may not include the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
