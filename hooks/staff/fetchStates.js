import { SECOND_MS } from '@shiftmark/domain';
import { isConnectionError } from '../../../utils/userMessages.js';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** A TanStack `refetchInterval` that repeats a query only while it fails for lack of a connection. */
export function getOfflineRetryInterval({ state }) {
  return state.error && isConnectionError(state.error) ? RETRY_INTERVAL_MS : false;
}
