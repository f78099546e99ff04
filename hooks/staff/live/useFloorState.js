import { MINUTE_MS, SECOND_MS } from '@shiftmark/domain';
import { useMemo } from 'react';
import {
  ACTIVE_JOB_CARDS_QUERY,
  HEARTBEATS_QUERY,
  OPEN_DOWNTIME_QUERY,
  OPEN_SESSIONS_QUERY,
} from '../../../services/api/queries/floorQueries.js';
import { buildMachineSummaries } from '../../../utils/floor/machineSummaries.js';
import { useNow } from '../../common/useNow.js';
import { useServices } from '../../common/useServices.js';
import { combineQueryStates, useLiveQuery } from '../useLiveQuery.js';
import { usePlantData } from '../usePlantData.js';

const STALE_AFTER_MS = MINUTE_MS;
const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Follows the whole floor. Returns its `query` state, the `summaries` of `buildMachineSummaries`,
 * `now`, and `lastUpdatedAt`, which is null unless the connection has been lost for over a minute.
 * Firestore shares identical listeners, so a second screen that calls this reads nothing more.
 */
export function useFloorState() {
  const { clock } = useServices();
  const now = useNow(REFRESH_INTERVAL_MS);
  const plantData = usePlantData();
  const sessions = useLiveQuery(OPEN_SESSIONS_QUERY);
  const downtime = useLiveQuery(OPEN_DOWNTIME_QUERY);
  const heartbeats = useLiveQuery(HEARTBEATS_QUERY);
  const jobCards = useLiveQuery(ACTIVE_JOB_CARDS_QUERY);
  const query = combineQueryStates([plantData, sessions, downtime, heartbeats, jobCards]);
  const { machines, operatorsById, reasonsById } = plantData;

  const { records, receivedAt } = useMemo(
    () => ({
      records: {
        machines,
        openSessions: sessions.records,
        openDowntime: downtime.records,
        heartbeats: heartbeats.records,
        activeJobCards: jobCards.records,
      },
      receivedAt: clock.now(),
    }),
    [clock, machines, sessions.records, downtime.records, heartbeats.records, jobCards.records],
  );
  const disconnectedAt = useMemo(
    () => (query.fromCache ? clock.now() : null),
    [clock, query.fromCache],
  );

  // Heartbeats do not reach a disconnected device, which must not report the machines as offline.
  const observedAt = disconnectedAt ?? now;
  const summaries = useMemo(
    () => buildMachineSummaries({ ...records, operatorsById, reasonsById, observedAt }),
    [records, operatorsById, reasonsById, observedAt],
  );

  const isStale = disconnectedAt !== null && now - disconnectedAt > STALE_AFTER_MS;
  return {
    query,
    summaries,
    activeJobCardCount: jobCards.records.length,
    now,
    lastUpdatedAt: isStale ? receivedAt : null,
  };
}
