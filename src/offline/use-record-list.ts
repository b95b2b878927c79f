import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getQueryDescriptor } from '@/api/query-client';
import { removeFalsy } from '@/lib/collections';
import { createTextMatcher } from '@/lib/text';
import { useIsOnline } from '@/stores/connection';
import { useMember } from '@/stores/membership';
import { listRecordSources } from './cached-records';
import type { Entity, Identified, Page, Synced } from './entity';
import { useOverlay } from './overlay';
import { isAccessError } from './persisted-cache';
import { createLocalList, usePagedList, type ListState, type PagedOptions } from './read-state';
import { buildSearchText, findNewestCopy, findRecordIndex, searchSources } from './record-sources';
import { useIsLocalOnly } from './use-record';
import { useWorkingSet } from './working-set';

interface ListScope<Item> {
  /** Whether the list has the filters and order of the entity's working set, which then backs it offline. */
  matchesWorkingSet?: boolean;
  /** Whether no filter is set. Offline search cannot apply filters, so it runs only then or on the working set's list. */
  isUnfiltered?: boolean;
  /** Limits which records created on this phone appear, for a list that belongs to one parent record. */
  includesCreated?: (record: Item) => boolean;
  /** The record that the list belongs to. While it exists only on this phone, the server is not asked. */
  parentId?: string;
}

/** Compares two list queries, ignoring the search text, key order and undefined values. */
export function hasSameFilters(query: object, otherQuery: object): boolean {
  return hashKey([{ ...query, q: undefined }]) === hashKey([otherQuery]);
}

/** Continues the fetched pages with the working set, from after the last row that both have. */
function extendWithWorkingSet<Item extends Identified>(fetchedRecords: Item[], workingSet: Page<Item>): string[] {
  const sharedIndexes = fetchedRecords.map((record) => findRecordIndex(workingSet.items, record.id));
  const lastSharedIndex = sharedIndexes.findLast((index) => index !== undefined) ?? -1;
  return [...new Set([...fetchedRecords, ...workingSet.items.slice(lastSharedIndex + 1)].map((record) => record.id))];
}

/** Reads a list with its queued writes. Records created on this phone come first. */
export function useRecordList<Item extends Identified, Failure, Key extends QueryKey, Cursor>(
  entity: Entity<Item>,
  options: PagedOptions<Item, Failure, Key, Cursor>,
  { matchesWorkingSet = false, isUnfiltered = false, includesCreated = () => true, parentId }: ListScope<Item> = {},
): ListState<Synced<Item>> {
  const { companyId } = useMember();
  const isOnline = useIsOnline();
  const overlay = useOverlay(entity);
  const workingSet = useWorkingSet(entity);
  const isParentLocalOnly = useIsLocalOnly(parentId);
  const serverList = usePagedList(isParentLocalOnly ? { ...options, enabled: false } : options);
  const list = isParentLocalOnly ? createLocalList<Item>([]) : serverList;
  const { data: fetchedRecords, fetchedAt, hasNextPage } = list;
  const searchText = getQueryDescriptor(options).query?.q ?? '';

  const listedRecords = useMemo(() => {
    const isComplete = fetchedRecords !== undefined && !hasNextPage;
    if (!isOnline && !isComplete) {
      const sources = listRecordSources(entity, companyId);
      const readRecords = (ids: string[]) =>
        ids.map((id) => {
          const copy = findNewestCopy(sources, id);
          return copy && overlay.applyToRecord(id, copy.record, copy.fetchedAt);
        });
      if (searchText && (isUnfiltered || matchesWorkingSet))
        return removeFalsy(readRecords(searchSources(entity, sources, searchText)));
      if (workingSet && matchesWorkingSet)
        return removeFalsy(readRecords(extendWithWorkingSet(fetchedRecords ?? [], workingSet)));
    }
    return (
      fetchedRecords && removeFalsy(fetchedRecords.map((record) => overlay.applyToRecord(record.id, record, fetchedAt)))
    );
  }, [
    companyId,
    entity,
    fetchedAt,
    fetchedRecords,
    hasNextPage,
    isOnline,
    isUnfiltered,
    matchesWorkingSet,
    overlay,
    searchText,
    workingSet,
  ]);

  if (isAccessError(list.error) || (!listedRecords && list.status === 'loading')) return list;

  const matchesText = createTextMatcher(searchText);
  const createdRecords = overlay
    .listCreatedRecords(fetchedAt)
    .filter((record) => includesCreated(record) && matchesText(buildSearchText(entity, record)))
    .filter((record) => !listedRecords || findRecordIndex(listedRecords, record.id) === undefined);
  return { ...list, data: createdRecords.length > 0 ? [...createdRecords, ...(listedRecords ?? [])] : listedRecords };
}
