/** Finds records in whatever the query cache holds: the working set, list pages and detail responses. */
import type { InfiniteData } from '@tanstack/react-query';
import { getQueryDescriptor, queryClient } from '@/api/query-client';
import type { Member } from '@/stores/membership';
import type { Entity, Identified, Page, Synced } from './entity';
import { createOverlay } from './overlay';
import { isAccessError } from './persisted-cache';
import { useQueueStore } from './queue-store';
import { findNewestCopy, type RecordSource } from './record-sources';

type CachedData<Item> = Item | Page<Item> | InfiniteData<Page<Item>>;

function listRecordArrays<Item extends Identified>(data: CachedData<Item>): Item[][] {
  if ('id' in data) return [[data]];
  return 'pages' in data ? data.pages.map((page) => page.items) : [data.items];
}

/** Returns the entity's cached responses, newest first. */
export function listRecordSources<Item extends Identified>(
  entity: Entity<Item>,
  companyId: string,
): RecordSource<Item>[] {
  const queryIds = [entity.name, ...entity.operationIds];
  return queryClient
    .getQueryCache()
    .getAll()
    .filter((query) => {
      const { _id, path } = getQueryDescriptor(query);
      return (
        queryIds.includes(_id) && path?.companyId === companyId && query.state.data && !isAccessError(query.state.error)
      );
    })
    .flatMap(({ state }) =>
      listRecordArrays(state.data as CachedData<Item>).map((records) => ({ records, fetchedAt: state.dataUpdatedAt })),
    )
    .sort((left, right) => right.fetchedAt - left.fetchedAt);
}

/** Returns the record as this phone knows it, without a request. */
export function findLocalRecord<Item extends Identified>(
  entity: Entity<Item>,
  member: Member,
  id: string,
): Synced<Item> | undefined {
  const copy = findNewestCopy(listRecordSources(entity, member.companyId), id);
  return createOverlay(entity, member, useQueueStore.getState()).applyToRecord(id, copy?.record, copy?.fetchedAt ?? 0);
}
