import { createSessionRecordsQuery } from '../../../services/api/queries/floorQueries.js';
import { sortNewestFirst } from '../../../utils/floor/recordOrder.js';
import { combineQueryStates, useLiveQuery } from '../useLiveQuery.js';

/** Follows the entries and downtime of one session. */
export function useSessionRecords(sessionId) {
  const entries = useLiveQuery(createSessionRecordsQuery('productionEntries', [sessionId]));
  const downtime = useLiveQuery(createSessionRecordsQuery('downtimeEvents', [sessionId]));
  return {
    query: combineQueryStates([entries, downtime]),
    entries: sortNewestFirst(entries.records, 'recorded_at'),
    downtimeEvents: sortNewestFirst(downtime.records, 'start_at'),
  };
}
