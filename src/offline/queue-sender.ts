/** Sends the queue to the server. This is the only code that retries a write. */
import { isAxiosError } from 'axios';
import { retryAfter } from 'axios-retry';
import { calculateRetryDelay } from '@/api/backoff';
import { getErrorStatus } from '@/api/errors';
import type { MutationResult } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';
import type { FileService } from '@/services/files';
import { useConnectionStore } from '@/stores/connection';
import { requestResults } from './batch-request';
import { classifyResults, MAX_BATCH_SIZE, selectBatch, type BatchOutcome } from './batching';
import { isUnsynced, type QueueItem } from './queue-item';
import { changeQueue, useQueueStore } from './queue-store';

const RETAINED_APPLIED_COUNT = 100;

interface Sender {
  userId: string;
  files: FileService;
  failureCount: number;
  /** The server's `Retry-After`, as a time before which nothing is sent. */
  pausedUntil: number;
  retryTimer?: ReturnType<typeof setTimeout>;
  lastFlush: Promise<void>;
}

let activeSender: Sender | null = null;

export function startSender(userId: string, files: FileService): void {
  activeSender = { userId, files, failureCount: 0, pausedUntil: 0, lastFlush: Promise.resolve() };
}

export function stopSender(): void {
  clearTimeout(activeSender?.retryTimer);
  activeSender = null;
}

async function sendBatch(sender: Sender, batch: QueueItem[]): Promise<BatchOutcome> {
  try {
    return classifyResults(
      batch,
      await requestResults(
        sender.userId,
        sender.files,
        batch.map((item) => item.mutation),
      ),
    );
  } catch (error) {
    if (getErrorStatus(error) !== 413) throw error;
    // A proxy may have a lower limit than the server.
    if (batch.length > 1) return sendBatch(sender, batch.slice(0, Math.floor(batch.length / 2)));
    const refusals = batch.map(({ mutation }): MutationResult => ({
      id: mutation.id,
      status: 413,
      error: { code: 'body_too_large', message: 'status=413' },
    }));
    return classifyResults(batch, refusals);
  }
}

async function storeOutcome(
  userId: string,
  { appliedItems, refusedItems, forbiddenItems }: BatchOutcome,
): Promise<void> {
  const { items, statuses } = useQueueStore.getState();
  const expiredItems = items.filter((item) => !isUnsynced(item)).slice(0, -RETAINED_APPLIED_COUNT);
  // The user may have discarded an item while it was in flight.
  const remainingRefusals = refusedItems.filter((item) => statuses.has(item.mutation.id));
  await changeQueue(userId, {
    savedItems: [...appliedItems, ...remainingRefusals],
    removedItems: [...forbiddenItems, ...expiredItems],
  });
  const [firstForbiddenItem] = forbiddenItems;
  if (firstForbiddenItem) {
    showToast('error', i18n.t('sync.dropped', { title: firstForbiddenItem.title, count: forbiddenItems.length }));
  }
  // A refusal also suggests that the data on screen is out of date.
  if (appliedItems.length + refusedItems.length + forbiddenItems.length > 0) void invalidateServerData();
}

function scheduleRetry(sender: Sender, retryAfterMs = 0): void {
  if (sender !== activeSender) return;
  sender.failureCount += 1;
  sender.pausedUntil = Date.now() + retryAfterMs;
  const delayMs = retryAfterMs + calculateRetryDelay(sender.failureCount);
  sender.retryTimer = setTimeout(() => void flushQueue(), delayMs);
}

async function sendPendingItems(sender: Sender): Promise<void> {
  if (Date.now() < sender.pausedUntil) return;
  clearTimeout(sender.retryTimer);
  try {
    while (sender === activeSender && useConnectionStore.getState().hasNetwork) {
      const batch = selectBatch(useQueueStore.getState().items, MAX_BATCH_SIZE);
      if (batch.length === 0) return;
      useQueueStore.setState({ isSyncing: true });
      const outcome = await sendBatch(sender, batch);
      if (sender !== activeSender) return;
      await storeOutcome(sender.userId, outcome);
      if (outcome.needsRetry) return scheduleRetry(sender);
      sender.failureCount = 0;
    }
  } catch (error) {
    scheduleRetry(sender, isAxiosError(error) ? retryAfter(error) : 0);
  } finally {
    if (sender === activeSender) useQueueStore.setState({ isSyncing: false });
  }
}

/** Sends everything that can be sent now. Resolves when it has stopped, whether or not the queue is empty. */
export async function flushQueue(): Promise<void> {
  const sender = activeSender;
  if (!sender) return;
  sender.lastFlush = sender.lastFlush.then(() => sendPendingItems(sender));
  await sender.lastFlush;
}
