import { useMemo } from 'react';
import {
  createEndedSpansQuery,
  createMachineEntriesQuery,
  createOpenSpansQuery,
} from '../../../services/api/queries/floorQueries.js';
import { combineQueryStates, useLiveQuery } from '../useLiveQuery.js';

/** Follows a machine's ended and open records of `collection` that overlap `range`. */
function useSpanRecords(collection, range) {
  const ended = useLiveQuery(createEndedSpansQuery(collection, range));
  const open = useLiveQuery(createOpenSpansQuery(collection, range));
  const records = useMemo(() => {
    // A record that has just ended can be in both results for one render.
    const endedIds = new Set(ended.records.map((record) => record.id));
    return [...ended.records, ...open.records.filter((record) => !endedIds.has(record.id))];
  }, [ended.records, open.records]);
  return { ...combineQueryStates([ended, open]), records };
}

/** Follows everything that was recorded on a machine during `day` (`{ start_at, end_at }`). */
export function useMachineRecords(machineId, day) {
  const range = { machineId, startAt: day.start_at, endAt: day.end_at };
  const entries = useLiveQuery(createMachineEntriesQuery(range));
  const sessions = useSpanRecords('checkSessions', range);
  const downtimeEvents = useSpanRecords('downtimeEvents', range);
  const runIntervals = useSpanRecords('runIntervals', range);

  return {
    query: combineQueryStates([entries, sessions, downtimeEvents, runIntervals]),
    entries: entries.records,
    sessions: sessions.records,
    downtimeEvents: downtimeEvents.records,
    runIntervals: runIntervals.records,
  };
}
