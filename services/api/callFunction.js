import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Calls a callable function. A refusal rejects with `details` of `{ key, params, field }`. */
export async function callFunction(firebase, name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const result = await httpsCallable(firebase.functions, name, { timeout: timeoutMs })(data);
  return result.data;
}
