import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveOperators } from '../../redux/kiosk/index.js';
import { filterBySearch } from '../../utils/textSearch.js';
import { useSessionStart } from './useSessionStart.js';

/** The override of a face match: an operator is selected, then a supervisor approves that one. */
export function useSupervisorCheckIn({ onAbort }) {
  const activeOperators = useSelector(selectActiveOperators);
  const sessionStart = useSessionStart({ onAbort });
  const [searchText, setSearchText] = useState('');
  const [selectedOperator, setSelectedOperator] = useState(null);

  return {
    operators: filterBySearch(activeOperators, searchText, (operator) => [
      operator.full_name,
      operator.badge_no,
    ]),
    searchText,
    setSearchText,
    selectedOperator,
    selectOperator(operator) {
      // The search field's keyboard would cover the PIN pad.
      Keyboard.dismiss();
      setSelectedOperator(operator);
    },
    cancelApproval: () => setSelectedOperator(null),
    sessionStart,
    approveCheckIn(approver) {
      setSelectedOperator(null);
      sessionStart.startSession({ operatorId: selectedOperator.id, approver });
    },
  };
}
