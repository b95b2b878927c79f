import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import { useIsOnline } from '@/stores/connection';

// An ordinary online save is queued for a moment, which must not flash a notice.
const DELAY_THRESHOLD_MS = 3000;

/** Whether writes are waiting in the queue for longer than an online save takes. */
export function useIsSyncDelayed(hasQueuedWrites: boolean): boolean {
  const isOnline = useIsOnline();
  const [isPastThreshold, { cancel }] = useDebounce(hasQueuedWrites, DELAY_THRESHOLD_MS);
  // The library leaves its timer running after an unmount.
  useEffect(() => cancel, [cancel]);
  return hasQueuedWrites && (isPastThreshold || !isOnline);
}
