import { useState } from 'react';
import { sortNewestFirst } from '../../../utils/floor/recordOrder.js';
import { useFloorState } from '../live/useFloorState.js';
import { useMachineRecords } from './useMachineRecords.js';
import { useTimelinePeriod } from './useTimelinePeriod.js';

export function useMachineDetail(machineId) {
  const { query, summaries, now, lastUpdatedAt } = useFloorState();
  const selection = useTimelinePeriod(now);
  const records = useMachineRecords(machineId, selection.day);
  const [collection, setCollection] = useState('productionEntries');

  return {
    query,
    now,
    lastUpdatedAt,
    summary: summaries.find(({ machine }) => machine.id === machineId),
    selection,
    records,
    rowsByCollection: {
      productionEntries: sortNewestFirst(records.entries, 'recorded_at'),
      downtimeEvents: sortNewestFirst(records.downtimeEvents, 'start_at'),
      checkSessions: sortNewestFirst(records.sessions, 'check_in_at'),
    },
    collection,
    setCollection,
  };
}
