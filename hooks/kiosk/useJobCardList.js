import { useNavigation } from '@react-navigation/native';
import { toLocalDate } from '@shiftmark/domain';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { createEntryRoute } from '../../navigation/routes/kioskRoutes.js';
import {
  selectCompletedJobCards,
  selectJobCardLists,
  selectMachine,
  selectMachinesById,
  selectPlant,
  startJobCard,
} from '../../redux/kiosk/index.js';
import { filterBySearch } from '../../utils/textSearch.js';
import { useKioskAction } from './useKioskAction.js';
import { useKioskTime } from './useKioskTime.js';

const DEFAULT_FILTERS = ['mine', 'machine'];
const ALL_OPEN_FILTERS = ['allOpen'];

/** Mine and Machine combine, All open stands alone, and at least one filter is always on. */
function toggleFilter(filters, name) {
  if (name === 'allOpen') return filters.includes(name) ? DEFAULT_FILTERS : ALL_OPEN_FILTERS;
  if (!filters.includes(name)) return filters.includes('allOpen') ? [name] : DEFAULT_FILTERS;
  return DEFAULT_FILTERS.filter((other) => other !== name);
}

function applyFilters(lists, filters) {
  const includedCards = new Set(filters.flatMap((name) => lists[name]));
  return lists.allOpen.filter((card) => includedCards.has(card));
}

const getSearchTexts = (card) => [card.work_order_number, card.operation, card.product];

/** A search ignores the filters, and also finds recently completed cards. */
export function useJobCardList() {
  const navigation = useNavigation();
  const runAction = useKioskAction();
  const now = useKioskTime();
  const { timezone } = useSelector(selectPlant);
  const machine = useSelector(selectMachine);
  const machinesById = useSelector(selectMachinesById);
  const lists = useSelector((state) => selectJobCardLists(state, now));
  const completedCards = useSelector(selectCompletedJobCards);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);

  const jobCards = useMemo(
    () =>
      searchText === null
        ? applyFilters(lists, filters)
        : filterBySearch([...lists.allOpen, ...completedCards], searchText, getSearchTexts),
    [lists, filters, completedCards, searchText],
  );

  async function openJobCard(jobCard) {
    const { outcome } = await runAction(startJobCard(jobCard.id));
    if (outcome === 'refused') return;
    const { name, params } = createEntryRoute(jobCard);
    setSearchText(null);
    navigation.navigate(name, params);
  }

  return {
    jobCards,
    lists,
    today: toLocalDate(now, timezone),
    filters,
    toggleFilter: (name) => setFilters(toggleFilter(filters, name)),
    searchText,
    setSearchText,
    openJobCard,
    getOtherMachineCode: ({ machine_id: machineId }) =>
      machineId === machine.id ? undefined : machinesById[machineId]?.code,
  };
}
