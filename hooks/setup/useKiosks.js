import { indexById, OFFLINE_AFTER_MS, SECOND_MS } from '@shiftmark/domain';
import {
  ACTIVE_KIOSKS_QUERY,
  ALL_HEARTBEATS_QUERY,
} from '../../services/api/queries/setupQueries.js';
import { sortByText } from '../../utils/textSorting.js';
import { useNow } from '../common/useNow.js';
import { combineQueryStates, useLiveQuery } from '../staff/useLiveQuery.js';
import { usePlantData } from '../staff/usePlantData.js';

/** Returns the paired kiosks by machine code, each with what its last heartbeat reported. */
export function useKiosks() {
  const { machinesById } = usePlantData();
  const activeKiosks = useLiveQuery(ACTIVE_KIOSKS_QUERY);
  const heartbeats = useLiveQuery(ALL_HEARTBEATS_QUERY);
  const now = useNow(15 * SECOND_MS);
  const heartbeatsById = indexById(heartbeats.records);

  const kiosks = activeKiosks.records.map((kiosk) => {
    const heartbeat = heartbeatsById[kiosk.id];
    return {
      ...kiosk,
      machine_code: machinesById[kiosk.machine_id]?.code ?? '',
      last_seen: heartbeat?.last_seen ?? null,
      pending_count: heartbeat?.pending_count ?? 0,
      isOnline: Boolean(heartbeat) && now - heartbeat.last_seen < OFFLINE_AFTER_MS,
    };
  });

  return {
    query: combineQueryStates([activeKiosks, heartbeats]),
    kiosks: sortByText(kiosks, 'machine_code'),
  };
}
