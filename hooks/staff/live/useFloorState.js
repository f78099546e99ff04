import { SECOND_MS } from '@shiftmark/domain';
import { useMemo } from 'react';
import {
  ACTIVE_JOB_CARDS_QUERY,
  HEARTBEATS_QUERY,
  OPEN_DOWNTIME_QUERY,
  OPEN_SESSIONS_QUERY,
} from '../../../services/api/queries/floorQueries.js';
import { buildMachineSummaries } from '../../../utils/floor/machineSummaries.js';
import { useNow } from '../../common/useNow.js';
import { combineQueryStates, useLiveQuery } from '../useLiveQuery.js';
import { usePlantData } from '../usePlantData.js';
import { useDataFreshness } from './useDataFreshness.js';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Follows the whole floor. Returns its `query` state, the `summaries` of `buildMachineSummaries`,
 * `now`, and the `lastUpdatedAt` of `useDataFreshness`.
 * Firestore shares identical listeners, so a second screen that calls this reads nothing more.
 */
export function useFloorState() {
  const now = useNow(REFRESH_INTERVAL_MS);
  const { machines, operatorsById, reasonsById } = usePlantData();
  const sessions = useLiveQuery(OPEN_SESSIONS_QUERY);
  const downtime = useLiveQuery(OPEN_DOWNTIME_QUERY);
  const heartbeats = useLiveQuery(HEARTBEATS_QUERY);
  const jobCards = useLiveQuery(ACTIVE_JOB_CARDS_QUERY);
  const query = combineQueryStates([sessions, downtime, heartbeats, jobCards]);

  const records = useMemo(
    () => ({
      machines,
      openSessions: sessions.records,
      openDowntime: downtime.records,
      heartbeats: heartbeats.records,
      activeJobCards: jobCards.records,
    }),
    [machines, sessions.records, downtime.records, heartbeats.records, jobCards.records],
  );
  const { disconnectedAt, lastUpdatedAt } = useDataFreshness({
    records,
    fromCache: query.fromCache,
    now,
  });

  // Heartbeats do not reach a disconnected device, which must not report the machines as offline.
  const observedAt = disconnectedAt ?? now;
  const summaries = useMemo(
    () => buildMachineSummaries({ ...records, operatorsById, reasonsById, observedAt }),
    [records, operatorsById, reasonsById, observedAt],
  );

  return { query, summaries, activeJobCardCount: jobCards.records.length, now, lastUpdatedAt };
}
