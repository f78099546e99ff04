import { useNavigation } from '@react-navigation/native';
import { MACHINE_STATUSES, resolveShiftOccurrence } from '@shiftmark/domain';
import { useCallback, useMemo, useState } from 'react';
import { FLOOR_ROUTES } from '../../../navigation/routes/floorRoutes.js';
import { OPEN_REVIEW_ITEMS_QUERY } from '../../../services/api/queries/floorQueries.js';
import { sortByUrgency, toTileProps } from '../../../utils/floor/machineSummaries.js';
import { filterBySearch } from '../../../utils/textSearch.js';
import { useShiftCalendar } from '../performance/useShiftCalendar.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useFloorState } from './useFloorState.js';

const getSearchTexts = (tile) => [
  tile.code,
  tile.name,
  tile.operatorName,
  tile.workOrderNumber,
  tile.operation,
  tile.reasonLabel,
];

function countMachinesByStatus(tiles) {
  const counts = Object.fromEntries(MACHINE_STATUSES.map((status) => [status, 0]));
  for (const tile of tiles) counts[tile.status] += 1;
  return counts;
}

export function useLiveBoard() {
  const navigation = useNavigation();
  const { summaries, ...floor } = useFloorState();
  const { now } = floor;
  const calendar = useShiftCalendar();
  const reviewItems = useLiveQuery(OPEN_REVIEW_ITEMS_QUERY);
  const [statusFilter, setStatusFilter] = useState(null);
  const [searchText, setSearchText] = useState('');

  const allTiles = useMemo(() => {
    const currentSummaries = summaries.filter(({ machine }) => !machine.archived);
    return sortByUrgency(currentSummaries).map((summary) => toTileProps(summary, now));
  }, [summaries, now]);
  const tiles = useMemo(() => {
    const statusTiles = allTiles.filter(({ status }) => !statusFilter || status === statusFilter);
    return filterBySearch(statusTiles, searchText, getSearchTexts);
  }, [allTiles, statusFilter, searchText]);
  const occurrence = useMemo(
    () => resolveShiftOccurrence({ ...calendar, timestamp: now }),
    [calendar, now],
  );
  const openMachine = useCallback(
    (machineId) => navigation.navigate(FLOOR_ROUTES.machineDetail, { machineId }),
    [navigation],
  );

  return {
    ...floor,
    occurrence,
    tiles,
    machineCount: allTiles.length,
    statusCounts: countMachinesByStatus(allTiles),
    hasOpenActivity: summaries.some(
      ({ session, status }) => session || status === 'running' || status === 'down',
    ),
    reviewItemCount: reviewItems.records.length,
    statusFilter,
    toggleStatusFilter: (status) => setStatusFilter(status === statusFilter ? null : status),
    searchText,
    setSearchText,
    clearFilters() {
      setStatusFilter(null);
      setSearchText('');
    },
    openMachine,
    openJobCards: () => navigation.navigate(FLOOR_ROUTES.jobCardProgress),
    openReviewList: () => navigation.navigate(FLOOR_ROUTES.reviewList),
  };
}
