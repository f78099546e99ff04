import { applySignalTimeout, buildTimelineSegments } from '@shiftmark/domain';
import { useSelector } from 'react-redux';
import {
  selectDowntimeEvents,
  selectMachine,
  selectRunIntervals,
  selectSessions,
} from '../../redux/kiosk/index.js';

/** Returns the machine's segments for `ShiftTimeline`, pending operations included. */
export function useTimelineSegments({ startAt, endAt, now }) {
  const { signal } = useSelector(selectMachine);
  const runIntervals = useSelector(selectRunIntervals);
  return buildTimelineSegments({
    startAt,
    endAt,
    now,
    sessions: useSelector(selectSessions),
    downtimeEvents: useSelector(selectDowntimeEvents),
    runIntervals: runIntervals.map((interval) => applySignalTimeout(interval, signal, now)),
  });
}
