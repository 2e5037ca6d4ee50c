const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. `retryIndex` is 0 for the first retry. */
export function computeRetryDelayMs(retryIndex) {
  return Math.min(FIRST_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
}
