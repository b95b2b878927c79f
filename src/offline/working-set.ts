/** The records that are downloaded ahead of time so that they are there without a network. */
import { queryOptions, skipToken, useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { queryClient, type QueryDescriptor } from '@/api/query-client';
import { useMember } from '@/stores/membership';
import type { Entity, Identified, Page } from './entity';
import { addPaging, type PagedOptions } from './read-state';

export const WORKING_SET_STALE_TIME_MS = 10 * 60_000;
const PAGE_SIZE = 200;
const MAX_RECORD_COUNT = 5000;

export function getWorkingSetKey(entityName: string, companyId: string): QueryKey {
  return [{ _id: entityName, path: { companyId }, isWorkingSet: true } satisfies QueryDescriptor];
}

/** Follows `nextCursor` until the list ends or has `maxCount` items. */
export async function fetchAllPages<Item>(
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<{ data: Page<Item> }>,
  maxCount = MAX_RECORD_COUNT,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage({ cursor, limit: PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < maxCount);
  return items;
}

/** Downloads the working set if it is stale. `fetchPage` must use the filters and order of the list that it backs. */
export async function prefetchWorkingSet<Item extends Identified>(
  entity: Entity<Item>,
  companyId: string,
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<{ data: Page<Item> }>,
): Promise<void> {
  await queryClient.query({
    queryKey: getWorkingSetKey(entity.name, companyId),
    queryFn: async (): Promise<Page<Item>> => ({ items: await fetchAllPages(fetchPage) }),
    staleTime: WORKING_SET_STALE_TIME_MS,
  });
}

/** Downloads the start of a list if it is stale. `options` must equal those that the list's screen opens with. */
export async function prefetchFirstPage<Item, Failure, Key extends QueryKey, Cursor>(
  options: PagedOptions<Item, Failure, Key, Cursor>,
): Promise<void> {
  await queryClient.infiniteQuery({ ...addPaging(options), staleTime: WORKING_SET_STALE_TIME_MS });
}

/** Downloads a small reference list, such as the members, if it is stale. */
export async function prefetchRead<Data, Failure, Key extends QueryKey>(
  options: UseQueryOptions<Data, Failure, Data, Key>,
): Promise<void> {
  await queryClient.query({ ...options, staleTime: WORKING_SET_STALE_TIME_MS });
}

/** Reads the entity's working set without fetching it. */
export function useWorkingSet<Item extends Identified>(entity: Entity<Item>): Page<Item> | undefined {
  const { companyId } = useMember();
  return useQuery(queryOptions<Page<Item>>({ queryKey: getWorkingSetKey(entity.name, companyId), queryFn: skipToken }))
    .data;
}
