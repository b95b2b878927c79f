const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps phones from returning to a recovering server together. */
export function calculateRetryDelay(failureCount: number, jitter = Math.random()): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (1 + jitter / 4);
}
