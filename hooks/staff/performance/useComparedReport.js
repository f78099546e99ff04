import { getPreviousPeriod } from '@shiftmark/domain';
import { useReportQuery } from './useReportQuery.js';

/**
 * Returns the live report of `request`, with `previousTotal`: the total of the period before, or
 * null until both have loaded. The comparison is its own call, so the figures never wait for it.
 */
export function useComparedReport(request) {
  const query = useReportQuery(request, { keepsPrevious: true });
  const shownRequest = query.report?.request ?? request;
  // A total is the same in every grouping, so changing the grouping does not fetch this again.
  const previousQuery = useReportQuery(
    { ...shownRequest, ...getPreviousPeriod(shownRequest), groupBy: 'shift' },
    { isLive: false },
  );
  return { ...query, previousTotal: previousQuery.report?.total ?? null };
}
