/** Applies queued writes to fetched records at read time, so that a refetch never hides them. */
import { useMemo } from 'react';
import { groupItems, removeFalsy } from '@/lib/collections';
import { useMember, type Member } from '@/stores/membership';
import type { Entity, Identified, Synced } from './entity';
import { isCreate, type QueueItem, type SyncStatus } from './queue-item';
import { useQueueStore } from './queue-store';

interface QueueSnapshot {
  items: QueueItem[];
  statuses: Map<string, SyncStatus>;
}

/** `fetchedAt` is when the given records came from the server, which by then had every earlier applied write. */
export interface Overlay<Item> {
  applyToRecord(id: string, record: Item | undefined, fetchedAt: number): Synced<Item> | undefined;
  /** The records created on this phone that a list fetched at `fetchedAt` may lack, newest first. */
  listCreatedRecords(fetchedAt: number): Synced<Item>[];
}

export function createOverlay<Item extends Identified>(
  entity: Entity<Item>,
  member: Member,
  { items, statuses }: QueueSnapshot,
): Overlay<Item> {
  const entityItems = items.filter(
    ({ mutation }) => mutation.companyId === member.companyId && mutation.type.startsWith(`${entity.name}.`),
  );
  const itemsByRecordId = groupItems(entityItems, (item) => item.mutation.recordId);

  function applyToRecord(id: string, fetchedRecord: Item | undefined, fetchedAt: number): Synced<Item> | undefined {
    let record = fetchedRecord;
    let syncStatus: SyncStatus | undefined;
    for (const item of itemsByRecordId.get(id) ?? []) {
      if (item.appliedAt !== undefined && item.appliedAt < fetchedAt) continue;
      // After a lost response the server already has the record, and its copy is the better one.
      if (!(record && isCreate(item.mutation))) record = entity.applyMutation(record, item, member);
      if (syncStatus !== 'needsAttention') syncStatus = statuses.get(item.mutation.id) ?? syncStatus;
    }
    return record && syncStatus ? { ...record, syncStatus } : record;
  }

  function listCreatedRecords(fetchedAt: number): Synced<Item>[] {
    const createItems = entityItems.filter((item) => isCreate(item.mutation)).reverse();
    return removeFalsy(createItems.map((item) => applyToRecord(item.mutation.recordId, undefined, fetchedAt)));
  }

  return { applyToRecord, listCreatedRecords };
}

export function useOverlay<Item extends Identified>(entity: Entity<Item>): Overlay<Item> {
  const member = useMember();
  const items = useQueueStore((state) => state.items);
  const statuses = useQueueStore((state) => state.statuses);
  return useMemo(() => createOverlay(entity, member, { items, statuses }), [entity, member, items, statuses]);
}
