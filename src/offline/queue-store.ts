/** The signed-in user's queued writes. Every change reaches storage before it reaches memory. */
import { create } from 'zustand';
import { readTexts, removeTexts, writeText } from './chunked-storage';
import { getSyncStatuses, type QueueItem, type SyncStatus } from './queue-item';

interface QueueState {
  /** The queue's owner, or null while no queue is open. */
  userId: string | null;
  /** In replay order. */
  items: QueueItem[];
  statuses: Map<string, SyncStatus>;
  isSyncing: boolean;
}

export const useQueueStore = create<QueueState>(() => ({
  userId: null,
  items: [],
  statuses: new Map(),
  isSyncing: false,
}));

let lastSequence = 0;

function getStorageKey(userId: string, mutationId: string): string {
  return `queue:${userId}:${mutationId}`;
}

function buildItemState(items: QueueItem[]): Pick<QueueState, 'items' | 'statuses'> {
  const sortedItems = [...items].sort((left, right) => left.sequence - right.sequence);
  return { items: sortedItems, statuses: getSyncStatuses(sortedItems) };
}

export async function readStoredItems(userId: string): Promise<QueueItem[]> {
  return (await readTexts(getStorageKey(userId, ''))).map((text) => JSON.parse(text));
}

export function openQueue(userId: string, items: QueueItem[]): void {
  const itemState = buildItemState(items);
  lastSequence = itemState.items.at(-1)?.sequence ?? 0;
  useQueueStore.setState({ userId, ...itemState });
}

/** The items stay in storage for their owner's next sign-in. */
export function closeQueue(): void {
  useQueueStore.setState(useQueueStore.getInitialState());
}

export function allocateSequence(): number {
  lastSequence += 1;
  return lastSequence;
}

export function requireQueueOwner(): string {
  const { userId } = useQueueStore.getState();
  if (!userId) throw new Error('The mutation queue is not open');
  return userId;
}

interface QueueChange {
  /** Added, or replacing the item with the same mutation id. */
  savedItems?: QueueItem[];
  removedItems?: QueueItem[];
}

export async function changeQueue(userId: string, { savedItems = [], removedItems = [] }: QueueChange): Promise<void> {
  const getItemKey = (item: QueueItem) => getStorageKey(userId, item.mutation.id);
  const removedKeys = new Set(removedItems.map(getItemKey));
  await Promise.all(savedItems.map((item) => writeText(getItemKey(item), JSON.stringify(item))));
  if (removedKeys.size > 0) await removeTexts((key) => removedKeys.has(key));

  const state = useQueueStore.getState();
  if (state.userId !== userId) return;
  const changedIds = new Set([...savedItems, ...removedItems].map((item) => item.mutation.id));
  useQueueStore.setState(
    buildItemState([...state.items.filter((item) => !changedIds.has(item.mutation.id)), ...savedItems]),
  );
}

export function useSyncCount(status: SyncStatus): number {
  return useQueueStore((state) => [...state.statuses.values()].filter((other) => other === status).length);
}
