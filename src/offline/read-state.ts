import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { getErrorStatus } from '@/api/errors';
import { useConnectionStore, useIsOnline } from '@/stores/connection';
import type { Page } from './entity';
import { isAccessError } from './persisted-cache';

/** What a screen needs to show data or the reason why it has none. */
export interface ReadState<Data> {
  data: Data | undefined;
  /** Why `data` is undefined, when it is. */
  status: 'loading' | 'offline' | 'error';
  error: unknown;
  fetchedAt: number;
  refetch: () => Promise<unknown>;
}

export interface ListState<Item> extends ReadState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

function useReadState<Data>({ data, error, isFetching, dataUpdatedAt, refetch }: QueryResult<Data>): ReadState<Data> {
  const isOnline = useIsOnline();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  let status: ReadState<Data>['status'] = error && !isFetching ? 'error' : 'loading';
  if (!isOnline && getErrorStatus(error) === undefined) status = 'offline';
  return {
    data: isAccessError(error) ? undefined : data,
    status,
    error,
    fetchedAt: dataUpdatedAt,
    // Without a network the refetch would stay paused, and a pull-to-refresh spinner with it.
    refetch: async () => hasNetwork && refetch(),
  };
}

/** Takes the generated client's `…Options`. */
export function useRead<Data, Failure, Key extends QueryKey>(
  options: UseQueryOptions<Data, Failure, Data, Key>,
): ReadState<Data> {
  return useReadState(useQuery(options));
}

type ApiPage<Item> = Required<Page<Item>>;

type CompletePagedOptions<Item, Failure, Key extends QueryKey, Cursor> = UseInfiniteQueryOptions<
  ApiPage<Item>,
  Failure,
  InfiniteData<ApiPage<Item>>,
  Key,
  Cursor
>;

export type PagedOptions<Item, Failure, Key extends QueryKey, Cursor> = Omit<
  CompletePagedOptions<Item, Failure, Key, Cursor>,
  'select'
>;

/** Takes the generated client's `…InfiniteOptions`. For records that can be written offline, use `useRecordList`. */
export function usePagedList<Item, Failure, Key extends QueryKey, Cursor>(
  options: PagedOptions<Item, Failure, Key, Cursor>,
): ListState<Item> {
  const query = useInfiniteQuery(addPaging(options));
  const state = useReadState(query);
  const items = useMemo(() => state.data?.pages.flatMap((page) => page.items), [state.data]);
  return {
    ...state,
    data: items,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function addPaging<Item, Failure, Key extends QueryKey, Cursor>(
  options: PagedOptions<Item, Failure, Key, Cursor>,
): PagedOptions<Item, Failure, Key, Cursor> {
  // The generated query function takes a cursor string, or an object of extra request options.
  return {
    ...options,
    initialPageParam: {} as Cursor,
    getNextPageParam: (page: Page<Item>) => page.nextCursor as Cursor,
  };
}

/** Presents a read that returns all of its items at once as a list. */
export function toListState<Item>(state: ReadState<Item[]>): ListState<Item> {
  return { ...state, hasNextPage: false, isFetchingNextPage: false, fetchNextPage: () => {} };
}

/** A list of items that are already on the phone. */
export function createLocalList<Item>(items: Item[]): ListState<Item> {
  return toListState({ data: items, status: 'loading', error: null, fetchedAt: 0, refetch: async () => {} });
}
