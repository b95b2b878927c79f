import type { Member } from '@/stores/membership';
import type { QueueItem, SyncStatus } from './queue-item';

export interface Identified {
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** A record as the screens show it: with its queued writes applied. */
export type Synced<Item> = Item & { syncStatus?: SyncStatus };

/** What the offline layer needs to know about one kind of record. */
export interface Entity<Item extends Identified> {
  /** The part of its mutation types before the dot. */
  name: string;
  /** The generated client's operations that return these records, singly or in pages. */
  operationIds: string[];
  /** Returns the record as it will be after `item`. `record` is undefined until a create has been applied. */
  applyMutation(record: Item | undefined, item: QueueItem, member: Member): Item | undefined;
  /** The values that offline search looks in. */
  listSearchValues(record: Item): (string | null | undefined)[];
}
