import { useEffect, useRef } from 'react';
import { RefusalError } from '@/api/errors';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';
import { playSuccessHaptic } from '@/services/haptics';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { useMember } from '@/stores/membership';
import { correctRefusedWrites, discardItem, enqueueWrite, type Write } from './queue-actions';
import { flushQueue } from './queue-sender';
import { useQueueStore } from './queue-store';

const RESULT_TIMEOUT_MS = 3000;

interface SaveOptions {
  /** Names the record on the Sync screen. */
  title: string;
  /** Set by a form that showed the whole record: its write then corrects the record's refused writes. */
  isFullEdit?: boolean;
}

export type SaveResult = 'applied' | 'pending';

async function waitForFlush(): Promise<void> {
  const flush = flushQueue();
  if (!selectIsOnline(useConnectionStore.getState())) return;
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([flush, new Promise((resolve) => (timer = setTimeout(resolve, RESULT_TIMEOUT_MS)))]);
  clearTimeout(timer);
}

/** Stores the write, then waits briefly for the server. Throws `RefusalError` if the server refuses it in that time. */
async function saveWrite(
  companyId: string,
  write: Write,
  { title, isFullEdit }: SaveOptions,
  isCallerMounted: () => boolean,
): Promise<SaveResult> {
  const correctedItem = isFullEdit ? await correctRefusedWrites(write, title) : null;
  const { mutation } = correctedItem ?? (await enqueueWrite(companyId, write, title));
  await waitForFlush();

  const { userId, items } = useQueueStore.getState();
  // The session ended meanwhile. The write stays stored for the next sign-in.
  if (!userId) return 'pending';
  const item = items.find((other) => other.mutation.id === mutation.id);
  if (!item) throw new RefusalError({ code: 'permission_denied', message: `mutation id=${mutation.id} was dropped` });
  if (item.error) {
    // An open form still has the values of a new write. Otherwise they exist only in the queue, so the item stays.
    if (!correctedItem && isCallerMounted()) await discardItem(item);
    throw new RefusalError(item.error);
  }
  playSuccessHaptic();
  if (item.appliedAt) return 'applied';
  showToast('info', i18n.t('sync.savedOnPhone'));
  return 'pending';
}

/** The one path of every draftable write, online or not. */
export function useSave(): (write: Write, options: SaveOptions) => Promise<SaveResult> {
  const { companyId } = useMember();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return (write, options) => saveWrite(companyId, write, options, () => isMountedRef.current);
}
