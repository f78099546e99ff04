import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectOperators } from '../../redux/kiosk/index.js';
import { filterBySearch } from '../../utils/textSearch.js';
import { useSessionStart } from './useSessionStart.js';

/** The override of a face match: an operator is selected, then a supervisor approves that one. */
export function useSupervisorCheckIn({ onAbort }) {
  const allOperators = useSelector(selectOperators);
  const sessionStart = useSessionStart({ onAbort });
  const [searchText, setSearchText] = useState('');
  const [selectedOperator, setSelectedOperator] = useState(null);

  const activeOperators = useMemo(() => {
    const collator = new Intl.Collator();
    return allOperators
      .filter((operator) => operator.active && !operator.archived)
      .sort((first, second) => collator.compare(first.full_name, second.full_name));
  }, [allOperators]);

  return {
    operators: filterBySearch(activeOperators, searchText, (operator) => [
      operator.full_name,
      operator.badge_no,
    ]),
    searchText,
    setSearchText,
    selectedOperator,
    setSelectedOperator,
    sessionStart,
    approveCheckIn(approver) {
      setSelectedOperator(null);
      sessionStart.startSession({ operatorId: selectedOperator.id, approver });
    },
  };
}
