import { useNavigation } from '@react-navigation/native';
import { SECOND_MS } from '@shiftmark/domain';
import { useMemo, useState } from 'react';
import { FLOOR_ROUTES } from '../../../navigation/routes/floorRoutes.js';
import { OPEN_SESSIONS_QUERY } from '../../../services/api/queries/floorQueries.js';
import { filterBySearch } from '../../../utils/textSearch.js';
import { sortByText } from '../../../utils/textSorting.js';
import { useNow } from '../../common/useNow.js';
import { useDataFreshness } from '../live/useDataFreshness.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { usePlantData } from '../usePlantData.js';

export function useOperatorList() {
  const navigation = useNavigation();
  const { operators } = usePlantData();
  const sessions = useLiveQuery(OPEN_SESSIONS_QUERY);
  const [searchText, setSearchText] = useState('');
  const now = useNow(5 * SECOND_MS);
  const { lastUpdatedAt } = useDataFreshness({
    records: sessions.records,
    fromCache: sessions.fromCache,
    now,
  });

  const allRows = useMemo(() => {
    const sessionsByOperator = new Map(
      sessions.records.map((session) => [session.operator_id, session]),
    );
    return sortByText(operators, 'full_name')
      .map((operator) => ({
        id: operator.id,
        operator,
        session: sessionsByOperator.get(operator.id),
      }))
      .filter(({ operator, session }) => session || !operator.archived);
  }, [operators, sessions.records]);

  const rows = useMemo(
    () =>
      filterBySearch(allRows, searchText, ({ operator }) => [
        operator.full_name,
        operator.badge_no,
      ]),
    [allRows, searchText],
  );

  const checkedInCount = allRows.filter(({ session }) => session).length;
  return {
    query: sessions,
    lastUpdatedAt,
    checkedInRows: rows.filter(({ session }) => session),
    offRows: rows.filter(({ session }) => !session),
    checkedInCount,
    offCount: allRows.length - checkedInCount,
    searchText,
    setSearchText,
    openHistory: (operatorId) => navigation.navigate(FLOOR_ROUTES.operatorHistory, { operatorId }),
  };
}
