import {
  applySignalTimeout,
  buildHourlyOutput,
  buildTimelineSegments,
  getLastActivityAt,
  getSessionEndAt,
  getTotalCount,
  sumEntryQuantities,
} from '@shiftmark/domain';
import { useMemo } from 'react';
import { useMachinePartCount } from '../../integrations/useMachinePartCount.js';
import { useShiftPerformance } from '../performance/useShiftPerformance.js';

/** Returns a machine's timeline, hourly output, OEE and part counts for one timeline `period`. */
export function usePeriodOutput({ machine, period, records, now }) {
  const { start_at: startAt, end_at: endAt } = period;
  const { entries, sessions, downtimeEvents, runIntervals } = records;
  const { total } = useShiftPerformance({ machineId: machine.id, occurrence: period });
  const machineCount = useMachinePartCount({ machineId: machine.id, startAt, endAt });

  const segments = useMemo(() => {
    const endSession = (session) => {
      const lastActivityAt = getLastActivityAt({ session, entries, downtimeEvents });
      return { ...session, check_out_at: getSessionEndAt({ session, lastActivityAt, now }) };
    };
    return buildTimelineSegments({
      startAt,
      endAt,
      now,
      downtimeEvents,
      sessions: sessions.map(endSession),
      runIntervals: runIntervals.map((interval) =>
        applySignalTimeout(interval, machine.signal, now),
      ),
    });
  }, [startAt, endAt, now, entries, sessions, downtimeEvents, runIntervals, machine.signal]);

  const quantities = sumEntryQuantities(
    entries.filter((entry) => startAt <= entry.recorded_at && entry.recorded_at < endAt),
  );
  return {
    segments,
    hourlyOutput: buildHourlyOutput({ startAt, endAt, entries }),
    oee: total?.oee ?? null,
    good: quantities.good,
    loggedCount: getTotalCount(quantities),
    machineCount,
  };
}
