import pTimeout from 'p-timeout';

const REQUEST_TIMEOUT_MS = 20_000;

/** Rejects with a `TimeoutError` when the `request` promise has not settled in time. */
export const withTimeout = (request) => pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
