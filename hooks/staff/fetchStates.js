import { SECOND_MS } from '@shiftmark/domain';
import { isConnectionError } from '../../utils/userMessages.js';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the `status` that `QueryStateView` takes for the result of a TanStack query. */
export function getFetchStatus({ data, error }) {
  if (data) return 'ready';
  if (!error) return 'loading';
  return isConnectionError(error) ? 'offline' : 'error';
}

/** A TanStack `refetchInterval` that repeats a query only while it fails for lack of a connection. */
export function getOfflineRetryInterval({ state }) {
  return state.error && isConnectionError(state.error) ? RETRY_INTERVAL_MS : false;
}
