import { MINUTE_MS } from '@shiftmark/domain';
import { useMemo } from 'react';
import { useServices } from '../../common/useServices.js';

const STALE_AFTER_MS = MINUTE_MS;

/**
 * Tracks the age of `records`, the memoized results of listeners whose state is `fromCache`.
 * `disconnectedAt` is null while they are connected. `lastUpdatedAt` is when `records` last
 * changed, and is null until the connection has been lost for `STALE_AFTER_MS`.
 */
export function useDataFreshness({ records, fromCache, now }) {
  const { clock } = useServices();
  const { receivedAt } = useMemo(() => ({ records, receivedAt: clock.now() }), [clock, records]);
  const disconnectedAt = useMemo(() => (fromCache ? clock.now() : null), [clock, fromCache]);
  const isStale = disconnectedAt !== null && now - disconnectedAt > STALE_AFTER_MS;
  return { disconnectedAt, lastUpdatedAt: isStale ? receivedAt : null };
}
