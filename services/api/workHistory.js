import { groupByKey } from '@shiftmark/domain';
import { fetchQuery } from './firestoreReads.js';
import { createOperatorSessionsQuery, createSessionRecordsQuery } from './queries/floorQueries.js';

export const WORK_HISTORY_PAGE_SIZE = 15;

async function fetchRecordsBySession(firebase, plantId, collection, sessions) {
  const sessionIds = sessions.map((session) => session.id);
  const query = createSessionRecordsQuery(collection, sessionIds);
  return groupByKey(await fetchQuery(firebase, plantId, query), (record) => record.session_id);
}

/**
 * Reads one page of an operator's sessions in [startAt, endAt), newest first. Returns `items` of
 * `{ session, entries, downtimeEvents }`, and `nextCursor`, which is null after the last page.
 */
export async function fetchWorkHistoryPage(firebase, plantId, filter) {
  const query = createOperatorSessionsQuery({ ...filter, pageSize: WORK_HISTORY_PAGE_SIZE });
  const sessions = await fetchQuery(firebase, plantId, query);
  if (sessions.length === 0) return { items: [], nextCursor: null };

  const [entriesBySession, downtimeBySession] = await Promise.all([
    fetchRecordsBySession(firebase, plantId, 'productionEntries', sessions),
    fetchRecordsBySession(firebase, plantId, 'downtimeEvents', sessions),
  ]);
  const lastSession = sessions[sessions.length - 1];
  return {
    items: sessions.map((session) => ({
      session,
      entries: entriesBySession.get(session.id) ?? [],
      downtimeEvents: downtimeBySession.get(session.id) ?? [],
    })),
    nextCursor:
      sessions.length === WORK_HISTORY_PAGE_SIZE ? [lastSession.check_in_at, lastSession.id] : null,
  };
}
