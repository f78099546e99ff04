import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { FLOOR_ROUTES } from '../../../navigation/routes/floorRoutes.js';
import { OPEN_SESSIONS_QUERY } from '../../../services/api/queries/floorQueries.js';
import { filterBySearch } from '../../../utils/textSearch.js';
import { sortByText } from '../../../utils/textSorting.js';
import { combineQueryStates, useLiveQuery } from '../useLiveQuery.js';
import { usePlantData } from '../usePlantData.js';

export function useOperatorList() {
  const navigation = useNavigation();
  const plantData = usePlantData();
  const sessions = useLiveQuery(OPEN_SESSIONS_QUERY);
  const [searchText, setSearchText] = useState('');

  const allRows = useMemo(() => {
    const sessionsByOperator = new Map(
      sessions.records.map((session) => [session.operator_id, session]),
    );
    return sortByText(plantData.operators, 'full_name')
      .map((operator) => ({
        id: operator.id,
        operator,
        session: sessionsByOperator.get(operator.id),
      }))
      .filter(({ operator, session }) => session || !operator.archived);
  }, [plantData.operators, sessions.records]);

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
    query: combineQueryStates([plantData, sessions]),
    checkedInRows: rows.filter(({ session }) => session),
    offRows: rows.filter(({ session }) => !session),
    checkedInCount,
    offCount: allRows.length - checkedInCount,
    searchText,
    setSearchText,
    openHistory: (operatorId) => navigation.navigate(FLOOR_ROUTES.operatorHistory, { operatorId }),
  };
}
