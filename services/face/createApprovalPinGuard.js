import {
  addPinFailure,
  NO_PIN_FAILURES,
  resolvePinFailures,
  verifyApprovalPin,
} from '@shiftmark/domain';
import pLimit from 'p-limit';

const FAILURES_KEY = 'approval-pin.failures';

/** Verifies approval PINs offline. Wrong tries count for the whole device, across restarts. */
export function createApprovalPinGuard({ secureStorage, clock }) {
  const enqueue = pLimit(1);

  async function writeFailures(failures) {
    await secureStorage.setItem(FAILURES_KEY, JSON.stringify(failures));
    return failures;
  }

  async function readFailures() {
    const stored = JSON.parse(await secureStorage.getItem(FAILURES_KEY)) ?? NO_PIN_FAILURES;
    const failures = resolvePinFailures(stored, clock.now());
    return failures.locked_until === stored.locked_until ? failures : writeFailures(failures);
  }

  async function checkPin(pin, pinHash) {
    const previousFailures = await readFailures();
    if (previousFailures.locked_until !== null) {
      return { isCorrect: false, failures: previousFailures };
    }
    // The try is stored as wrong before it is verified, so closing the app does not take it back.
    const failures = await writeFailures(addPinFailure(previousFailures, clock.now()));
    if (!verifyApprovalPin(pin, pinHash)) return { isCorrect: false, failures };
    return { isCorrect: true, failures: await writeFailures(NO_PIN_FAILURES) };
  }

  return {
    /** Resolves to `{ failure_count, locked_until }`. */
    readFailures: () => enqueue(readFailures),
    /** Resolves to `{ isCorrect, failures }`. While locked, no PIN is correct. */
    checkPin: (pin, pinHash) => enqueue(() => checkPin(pin, pinHash)),
  };
}
