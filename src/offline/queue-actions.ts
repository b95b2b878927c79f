/** What the user can do to the queue. */
import { createId } from '@/lib/ids';
import { isCreate, isUnsynced, type Mutation, type QueueItem } from './queue-item';
import { allocateSequence, changeQueue, requireQueueOwner, useQueueStore } from './queue-store';

type OmitFromUnion<Union, Key extends PropertyKey> = Union extends unknown ? Omit<Union, Key> : never;

export type Write = OmitFromUnion<Mutation, 'id' | 'companyId'>;

export async function enqueueWrite(companyId: string, write: Write, title: string): Promise<QueueItem> {
  const item: QueueItem = {
    formatVersion: 1,
    sequence: allocateSequence(),
    queuedAt: new Date().toISOString(),
    title,
    mutation: { ...write, id: createId(), companyId },
  };
  await changeQueue(requireQueueOwner(), { savedItems: [item] });
  return item;
}

/**
 * Merges a form's write with the record's creates and updates that need attention, so that the edit corrects them.
 * Returns null if there are none. A pending item is never changed, because the server may already have applied it.
 */
export async function correctRefusedWrites(write: Write, title: string): Promise<QueueItem | null> {
  const { items, statuses } = useQueueStore.getState();
  const refusedItems = items.filter(
    ({ mutation }) =>
      mutation.recordId === write.recordId &&
      statuses.get(mutation.id) === 'needsAttention' &&
      (isCreate(mutation) || mutation.type === write.type),
  );
  const [firstItem, ...laterItems] = refusedItems;
  if (!firstItem) return null;
  const payloads = [...refusedItems.map((item) => item.mutation.payload), write.payload];
  // Custom values are sent key by key, so they are merged too.
  const customValues = payloads.flatMap((other) => ('custom' in other ? [other.custom] : []));
  const payload = Object.assign(
    {},
    ...payloads,
    customValues.length > 0 && { custom: Object.assign({}, ...customValues) },
  );
  const correctedItem: QueueItem = {
    ...firstItem,
    title,
    error: undefined,
    mutation: { ...firstItem.mutation, payload },
  };
  await changeQueue(requireQueueOwner(), { savedItems: [correctedItem], removedItems: laterItems });
  return correctedItem;
}

export function clearRefusal(item: QueueItem): Promise<void> {
  return changeQueue(requireQueueOwner(), { savedItems: [{ ...item, error: undefined }] });
}

/** Discarding a create also discards the later writes to that record, which could never apply. */
export function discardItem(item: QueueItem): Promise<void> {
  const recordItems = useQueueStore
    .getState()
    .items.filter((other) => isUnsynced(other) && other.mutation.recordId === item.mutation.recordId);
  return changeQueue(requireQueueOwner(), { removedItems: isCreate(item.mutation) ? recordItems : [item] });
}

export function discardQueue(): Promise<void> {
  return changeQueue(requireQueueOwner(), { removedItems: useQueueStore.getState().items });
}
