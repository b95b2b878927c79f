/** Sends the queue to `POST /sync`. This is the only code that retries a write. */
import { isAxiosError } from 'axios';
import { retryAfter } from 'axios-retry';
import { getErrorStatus } from '@/api/errors';
import { syncMutations, type MutationResult } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';
import type { FileService } from '@/services/files';
import { useConnectionStore } from '@/stores/connection';
import { classifyResults, MAX_BATCH_SIZE, selectBatch, type BatchOutcome } from './batching';
import { isUnsynced, type QueueItem } from './queue-item';
import { changeQueue, useQueueStore } from './queue-store';
import { sendUpload } from './uploads';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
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

/** Doubles with each failure. The jitter keeps phones from returning to a recovering server together. */
export function calculateRetryDelay(failureCount: number, jitter = Math.random()): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (1 + jitter / 4);
}

async function requestResults({ userId, files }: Sender, batch: QueueItem[]): Promise<MutationResult[]> {
  const mutations = batch.map((item) => item.mutation);
  if (mutations[0]?.type === 'attachment.create') return [await sendUpload(files, userId, mutations[0])];
  const request = {
    body: { mutations: mutations.filter((mutation) => mutation.type !== 'attachment.create') },
    sessionUserId: userId,
  };
  return (await syncMutations(request)).data.results;
}

async function sendBatch(sender: Sender, batch: QueueItem[]): Promise<BatchOutcome> {
  try {
    return classifyResults(batch, await requestResults(sender, batch));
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
