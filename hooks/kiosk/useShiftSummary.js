import { HOUR_MS, sumBy } from '@shiftmark/domain';
import { useSelector } from 'react-redux';
import { selectJobCardLists, selectShiftTotals } from '../../redux/kiosk/index.js';
import { useMachineState } from './useMachineState.js';
import { useTimelineSegments } from './useTimelineSegments.js';

const PERIOD_OUTSIDE_SHIFTS_MS = 8 * HOUR_MS;
const STOPPED_STATES = ['down', 'planned'];

function getRecentPeriod(now) {
  const endAt = (Math.floor(now / HOUR_MS) + 1) * HOUR_MS;
  return { start_at: endAt - PERIOD_OUTSIDE_SHIFTS_MS, end_at: endAt };
}

/** Returns the timeline and totals of the current shift, or of the last hours outside shifts. */
export function useShiftSummary() {
  const { now, shift } = useMachineState();
  const period = shift ?? getRecentPeriod(now);
  const segments = useTimelineSegments({ startAt: period.start_at, endAt: period.end_at, now });
  const stops = segments.filter((segment) => STOPPED_STATES.includes(segment.state));

  return {
    shift,
    period,
    segments,
    remainingMs: period.end_at - now,
    downtimeMs: sumBy(stops, (segment) => segment.end_at - segment.start_at),
    goodCount: useSelector((state) => selectShiftTotals(state, period).good),
    openCardCount: useSelector((state) => selectJobCardLists(state, now).machine.length),
  };
}
