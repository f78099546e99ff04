import { useIsFocused } from '@react-navigation/native';
import { countDatesInRange, MINUTE_MS, SECOND_MS } from '@shiftmark/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { callFunction } from '../../../services/api/callFunction.js';
import { createRollupUpdateQuery } from '../../../services/api/queries/performanceQueries.js';
import { useServices } from '../../common/useServices.js';
import { getFetchStatus } from '../fetchStates.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { usePlantData } from '../usePlantData.js';
import { useStaffUser } from '../useStaffUser.js';

const REPORT_TIMEOUT_MS = 2 * MINUTE_MS;
const MIN_REFRESH_MS = 2 * SECOND_MS;
const REFRESH_MS_PER_ROLLUP = 300;
const DAYS_PER_ROLLUP = 31;

/** Only filters that are set are sent: the callable's encoding would turn undefined into null. */
function toRequestData({ fromDate, toDate, groupBy, filters }) {
  const setFilters = Object.entries(filters).filter(([, id]) => id !== undefined);
  return {
    from_date: fromDate,
    to_date: toDate,
    group_by: groupBy,
    filters: Object.fromEntries(setFilters),
  };
}

/** A report that reads more rollups refreshes less often, which bounds the reads of an open screen. */
function getMinRefreshMs({ fromDate, toDate, filters }, machineCount) {
  const monthCount = Math.ceil(countDatesInRange(fromDate, toDate) / DAYS_PER_ROLLUP);
  const rollupCount = monthCount * (filters.machine_id ? 1 : machineCount);
  return Math.max(MIN_REFRESH_MS, rollupCount * REFRESH_MS_PER_ROLLUP);
}

/**
 * Fetches the report of `request`: `{ fromDate, toDate, groupBy, filters }`. While its screen is
 * focused, a live report refreshes after the rollups change, and as open records age. With
 * `keepsPrevious`, the last report stays as a placeholder while another request loads.
 */
export function useReportQuery(request, { isLive = true, keepsPrevious = false } = {}) {
  const { firebase } = useServices();
  const { plant_id: plantId } = useStaffUser();
  const { machines } = usePlantData();
  const isAutoRefreshing = useIsFocused() && isLive;
  const updates = useLiveQuery(
    isAutoRefreshing ? createRollupUpdateQuery(request.filters.machine_id) : null,
  );

  function getRefreshMs({ state }) {
    const minRefreshMs = getMinRefreshMs(request, machines.length);
    const isOutdated = updates.records[0]?.updated_at >= state.data?.computed_at;
    return isOutdated ? minRefreshMs : Math.max(minRefreshMs, MINUTE_MS);
  }

  const data = toRequestData(request);
  const query = useQuery({
    queryKey: ['performance', plantId, data],
    queryFn: async () => ({
      ...(await callFunction(firebase, 'performance', data, { timeoutMs: REPORT_TIMEOUT_MS })),
      request,
    }),
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    refetchInterval: isAutoRefreshing && getRefreshMs,
    staleTime: MINUTE_MS,
  });

  return {
    status: getFetchStatus(query),
    report: query.data ?? null,
    error: query.error,
    isPlaceholder: query.isPlaceholderData,
    hasRefreshFailed: query.isRefetchError,
    retry: query.refetch,
  };
}
