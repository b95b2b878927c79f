import type { MutationResult } from '@/api/generated';
import { isCreate, isUnsynced, listDependencyIds, type QueueItem } from './queue-item';

export const MAX_BATCH_SIZE = 200;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch stays under the server's 1 MB limit.
const MAX_BATCH_LENGTH = 330_000;

/**
 * Returns the next items to send, in order, leaving out refused ones and those whose records are not created yet.
 * An upload is a batch by itself. It goes only when nothing else can, so a large file never delays a payment.
 */
export function selectBatch(items: readonly QueueItem[], maxSize: number): QueueItem[] {
  const unsyncedItems = items.filter(isUnsynced);
  const unavailableIds = new Set(
    unsyncedItems.filter((item) => isCreate(item.mutation)).map((item) => item.mutation.recordId),
  );
  const deferredIds = new Set<string>();
  const batch: QueueItem[] = [];
  const uploadItems: QueueItem[] = [];
  let batchLength = 0;
  for (const item of unsyncedItems.filter(({ error }) => !error)) {
    const { mutation } = item;
    if (deferredIds.has(mutation.recordId) || listDependencyIds(mutation).some((id) => unavailableIds.has(id))) {
      // Later writes to this record must not overtake this one.
      deferredIds.add(mutation.recordId);
      continue;
    }
    if (mutation.type === 'attachment.create') {
      uploadItems.push(item);
      continue;
    }
    batchLength += JSON.stringify(mutation).length;
    if (batch.length >= maxSize || (batch.length > 0 && batchLength > MAX_BATCH_LENGTH)) break;
    batch.push(item);
    unavailableIds.delete(mutation.recordId);
  }
  return batch.length > 0 ? batch : uploadItems.slice(0, 1);
}

export interface BatchOutcome {
  appliedItems: QueueItem[];
  refusedItems: QueueItem[];
  forbiddenItems: QueueItem[];
  /** Whether some item got no final answer and must be sent again later. */
  needsRetry: boolean;
}

export function classifyResults(batch: readonly QueueItem[], results: readonly MutationResult[]): BatchOutcome {
  const outcome: BatchOutcome = { appliedItems: [], refusedItems: [], forbiddenItems: [], needsRetry: false };
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const refusedRecordIds = new Set<string>();
  for (const item of batch) {
    const result = resultsById.get(item.mutation.id);
    if (!result || result.status >= 500 || result.status === 401 || result.status === 429) {
      outcome.needsRetry = true;
    } else if (result.status < 300) {
      outcome.appliedItems.push({ ...item, appliedAt: Date.now() });
    } else if (result.status === 403) {
      outcome.forbiddenItems.push(item);
    } else {
      // An item that failed only for want of a refused record gets no error: it is sent once that record is corrected.
      const isBlocked = listDependencyIds(item.mutation).some((id) => refusedRecordIds.has(id));
      const error = result.error ?? { code: 'invalid_input', message: `status=${result.status}` };
      if (!isBlocked) outcome.refusedItems.push({ ...item, error });
      if (isCreate(item.mutation)) refusedRecordIds.add(item.mutation.recordId);
    }
  }
  return outcome;
}
