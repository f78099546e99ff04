import { groupByKey, sortJobCards } from '@shiftmark/domain';
import { useState } from 'react';
import {
  ACTIVE_JOB_CARDS_QUERY,
  FINISHED_JOB_CARDS_QUERY,
  OPEN_SESSIONS_QUERY,
} from '../../../services/api/queries/floorQueries.js';
import { filterBySearch } from '../../../utils/textSearch.js';
import { combineQueryStates, useLiveQuery } from '../useLiveQuery.js';

/** Lists the active or the recently finished job cards, each with the open sessions that hold it. */
export function useJobCardProgress() {
  const [tab, setTab] = useState('active');
  const [searchText, setSearchText] = useState('');
  const jobCards = useLiveQuery(
    tab === 'active' ? ACTIVE_JOB_CARDS_QUERY : FINISHED_JOB_CARDS_QUERY,
  );
  const sessions = useLiveQuery(OPEN_SESSIONS_QUERY);

  const sessionsByCard = groupByKey(sessions.records, (session) => session.job_card_id);
  const orderedCards = tab === 'active' ? sortJobCards(jobCards.records) : jobCards.records;
  const rows = filterBySearch(orderedCards, searchText, (card) => [
    card.work_order_number,
    card.operation,
    card.product,
  ]).map((jobCard) => ({
    id: jobCard.id,
    jobCard,
    sessions: sessionsByCard.get(jobCard.id) ?? [],
  }));

  return {
    query: combineQueryStates([jobCards, sessions]),
    rows,
    tab,
    setTab,
    searchText,
    setSearchText,
  };
}
