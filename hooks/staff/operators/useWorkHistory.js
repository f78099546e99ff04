import { addDaysToDate, groupByKey, toLocalDate, toTimestamp } from '@shiftmark/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchWorkHistoryPage } from '../../../services/api/workHistory.js';
import { useServices } from '../../common/useServices.js';
import { getFetchStatus, getOfflineRetryInterval } from '../fetchStates.js';
import { useShiftCalendar } from '../performance/useShiftCalendar.js';
import { useStaffUser } from '../useStaffUser.js';

export const WORK_HISTORY_QUERY_KEY = ['workHistory'];

/** Pages through an operator's sessions from `fromDate` to `toDate`, as `days` of `{ date, items }`. */
export function useWorkHistory({ operatorId, fromDate, toDate }) {
  const { firebase } = useServices();
  const { plant_id: plantId } = useStaffUser();
  const { timezone } = useShiftCalendar();
  const filter = {
    operatorId,
    startAt: toTimestamp(fromDate, '00:00', timezone),
    endAt: toTimestamp(addDaysToDate(toDate, 1), '00:00', timezone),
  };
  const history = useInfiniteQuery({
    queryKey: [...WORK_HISTORY_QUERY_KEY, plantId, filter],
    queryFn: ({ pageParam }) =>
      fetchWorkHistoryPage(firebase, plantId, { ...filter, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Leaving the screen drops the pages, so the next visit reads only a current first page.
    gcTime: 0,
    refetchInterval: getOfflineRetryInterval,
  });

  const days = useMemo(() => {
    const items = history.data?.pages.flatMap((page) => page.items) ?? [];
    const itemsByDate = groupByKey(items, ({ session }) =>
      toLocalDate(session.check_in_at, timezone),
    );
    return [...itemsByDate].map(([date, dayItems]) => ({ date, items: dayItems }));
  }, [history.data, timezone]);

  return {
    query: { status: getFetchStatus(history), error: history.error, retry: history.refetch },
    days,
    isRefreshing: history.isRefetching && !history.error,
    refresh: () => history.refetch(),
    hasNextPage: history.hasNextPage,
    isLoadingNextPage: history.isFetchingNextPage,
    updateError: history.data ? history.error : null,
    loadNextPage: () => history.fetchNextPage({ cancelRefetch: false }),
  };
}
