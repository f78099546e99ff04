const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay after `failureCount` consecutive failures: exponential, capped, and jittered
 * by `random` (0 to 1) so that a plant's kiosks do not all return at the same moment.
 */
export function getRetryDelay(failureCount, random) {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + random)) / 2;
}
