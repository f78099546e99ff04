import { useState } from 'react';
import {
  OPEN_REVIEW_ITEMS_QUERY,
  RESOLVED_REVIEW_ITEMS_QUERY,
} from '../../../services/api/queries/floorQueries.js';
import { useLiveQuery } from '../useLiveQuery.js';

/** Lists open items oldest first, since a check-in must be accepted before its entries. */
export function useReviewList() {
  const [tab, setTab] = useState('open');
  const query = useLiveQuery(
    tab === 'open' ? OPEN_REVIEW_ITEMS_QUERY : RESOLVED_REVIEW_ITEMS_QUERY,
  );
  const items =
    tab === 'open'
      ? [...query.records].sort((first, second) => first.created_at - second.created_at)
      : query.records;
  return { query, items, tab, setTab };
}
