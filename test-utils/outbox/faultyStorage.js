const READ_METHODS = ['getItem', 'getAllKeys', 'multiGet'];
const WRITE_METHODS = ['setItem', 'removeItem', 'multiSet', 'multiRemove'];

const waitForever = () => new Promise(() => {});

/**
 * Wraps `storage` for one run of the app. `faults` is shared between runs: the next
 * `readFailureCount` reads and `writeFailureCount` writes reject, and `onWrite` is called before and
 * after each write. After `kill()` no call takes effect or settles, as in a process that has ended.
 */
export function createFaultyStorage(storage, faults) {
  let isKilled = false;

  function wrapMethod(method, counterName, notify) {
    return async (...methodArguments) => {
      if (!isKilled) notify();
      if (isKilled) return waitForever();
      if (faults[counterName] > 0) {
        faults[counterName] -= 1;
        throw new Error(`Injected storage failure in ${method}.`);
      }
      const result = await storage[method](...methodArguments);
      if (!isKilled) notify();
      return isKilled ? waitForever() : result;
    };
  }

  const methods = [
    ...READ_METHODS.map((name) => [name, wrapMethod(name, 'readFailureCount', () => {})]),
    ...WRITE_METHODS.map((name) => [
      name,
      wrapMethod(name, 'writeFailureCount', () => faults.onWrite?.()),
    ]),
  ];

  function kill() {
    isKilled = true;
  }

  return { ...Object.fromEntries(methods), kill };
}
