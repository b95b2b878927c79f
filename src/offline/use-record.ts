import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { useMember } from '@/stores/membership';
import { listRecordSources } from './cached-records';
import type { Entity, Identified, Synced } from './entity';
import { useOverlay } from './overlay';
import { isAccessError } from './persisted-cache';
import { isCreate, isUnsynced } from './queue-item';
import { useQueueStore } from './queue-store';
import { useRead, type ReadState } from './read-state';
import { findNewestCopy } from './record-sources';

/** Whether the record was created on this phone and the server does not have it yet. */
export function useIsLocalOnly(id: string | undefined): boolean {
  return useQueueStore(({ items }) =>
    items.some((item) => item.mutation.recordId === id && isCreate(item.mutation) && isUnsynced(item)),
  );
}

/** Reads one record with its queued writes. It opens at once from any cached list that has it. */
export function useRecord<Item extends Identified, Failure, Key extends QueryKey>(
  entity: Entity<Item>,
  id: string,
  options: UseQueryOptions<Item, Failure, Item, Key>,
): ReadState<Synced<Item>> {
  const { companyId } = useMember();
  const overlay = useOverlay(entity);
  const isLocalOnly = useIsLocalOnly(id);
  const state = useRead({ ...options, enabled: id !== '' && !isLocalOnly });
  if (isAccessError(state.error)) return state;
  const copy = findNewestCopy(listRecordSources(entity, companyId), id);
  return { ...state, data: overlay.applyToRecord(id, copy?.record, copy?.fetchedAt ?? 0) };
}
