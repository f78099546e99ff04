import { setTimeout as sleep } from 'node:timers/promises';

/** Retries the async `check` until it stops throwing, and returns its result. */
export async function waitUntil(check, { timeoutMs = 60_000, intervalMs = 100 } = {}) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(intervalMs);
    }
  }
}
