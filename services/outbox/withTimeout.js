export const REQUEST_TIMEOUT_MS = 20_000;

/** Rejects with the code `deadline-exceeded` when `promise` has not settled in time. */
export function withTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const error = new Error(`The request did not settle within ${timeoutMs} ms.`);
      reject(Object.assign(error, { code: 'deadline-exceeded' }));
    }, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
