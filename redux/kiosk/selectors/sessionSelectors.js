import {
  deriveMachineStatus,
  getLastActivityAt,
  hasSessionTimedOut,
  isWithinBreak,
  MINUTE_MS,
  sumBy,
  sumEntryQuantities,
} from '@shiftmark/domain';
import {
  selectCurrentShift,
  selectMachine,
  selectOperatorsById,
  selectShiftCalendar,
} from './cacheSelectors.js';
import { createLatestSelector, selectNow } from './createLatestSelector.js';
import { selectSessionQuantities } from './entrySelectors.js';
import {
  selectDowntimeEvents,
  selectEntries,
  selectOpenDowntime,
  selectOpenSession,
  selectPlantOpenSessions,
  selectProjection,
} from './projectionSelectors.js';

const SUPERVISOR_CALL_DURATION_MS = 10 * MINUTE_MS;
const SHORTEST_EXPLAINED_STOP_MS = MINUTE_MS;

export function selectSessionOperator(state) {
  return selectOperatorsById(state)[selectOpenSession(state)?.operator_id] ?? null;
}

export function selectMachineStatus(state, now) {
  return deriveMachineStatus({
    signal: selectMachine(state)?.signal,
    openSession: selectOpenSession(state),
    openDowntime: selectOpenDowntime(state),
    kioskSeenAt: now,
    now,
  });
}

export const selectLastActivityAt = createLatestSelector(
  [selectOpenSession, selectEntries, selectDowntimeEvents],
  (session, entries, downtimeEvents) =>
    session && getLastActivityAt({ session, entries, downtimeEvents }),
);

export function selectIsSessionTimedOut(state, now) {
  const session = selectOpenSession(state);
  const lastActivityAt = selectLastActivityAt(state);
  return session !== null && hasSessionTimedOut({ session, lastActivityAt, now });
}

/** What checking `operatorId` in would do, so that the screen can ask first. */
export const selectCheckInPlan = createLatestSelector(
  [
    selectOpenSession,
    selectPlantOpenSessions,
    (state, operatorId) => operatorId,
    (state, operatorId, now) => selectIsSessionTimedOut(state, now),
  ],
  (session, plantSessions, operatorId, isTimedOut) => {
    const currentOperatorId = session && !isTimedOut ? session.operator_id : null;
    const isResume = currentOperatorId === operatorId;
    const otherSession = plantSessions.find(
      (candidate) => candidate.operator_id === operatorId && candidate.id !== session?.id,
    );
    return {
      isResume,
      previousOperatorId: isResume ? null : currentOperatorId,
      otherMachineId: isResume ? null : (otherSession?.machine_id ?? null),
    };
  },
);

/** Sums the time that `events` cover from `startAt` to `endAt`. An overlap counts once. */
function sumCoveredMs(events, startAt, endAt) {
  let coveredUntil = startAt;
  const sortedEvents = [...events].sort((first, second) => first.start_at - second.start_at);
  return sumBy(sortedEvents, (event) => {
    const from = Math.max(event.start_at, coveredUntil);
    const to = Math.min(event.end_at ?? endAt, endAt);
    coveredUntil = Math.max(coveredUntil, to);
    return Math.max(0, to - from);
  });
}

export const selectSessionSummary = createLatestSelector(
  [selectOpenSession, selectSessionQuantities, selectDowntimeEvents, selectNow],
  (session, quantities, downtimeEvents, now) =>
    session && {
      ...quantities,
      durationMs: Math.max(0, now - session.check_in_at),
      downtimeMs: sumCoveredMs(downtimeEvents, session.check_in_at, now),
    },
);

/** The machine's quantities from `start_at` to `end_at` of a shift occurrence, which may be null. */
export const selectShiftTotals = createLatestSelector(
  [
    selectEntries,
    (state, occurrence) => occurrence?.start_at,
    (state, occurrence) => occurrence?.end_at,
  ],
  (entries, startAt, endAt) =>
    sumEntryQuantities(
      entries.filter((entry) => entry.recorded_at >= startAt && entry.recorded_at < endAt),
    ),
);

/** The latest signal stop of this shift or session that is long enough to need a reason. */
export function selectUnexplainedDowntime(state, now) {
  const since = selectCurrentShift(state, now)?.start_at ?? selectOpenSession(state)?.check_in_at;
  function needsReason(event) {
    const [startAt, endAt] = [event.start_at, event.end_at ?? now];
    return (
      event.reason_id === null &&
      endAt > since &&
      endAt - startAt >= SHORTEST_EXPLAINED_STOP_MS &&
      !isWithinBreak({ ...selectShiftCalendar(state), startAt, endAt })
    );
  }
  const openDowntime = selectOpenDowntime(state);
  if (openDowntime && needsReason(openDowntime)) return openDowntime;
  return selectDowntimeEvents(state).findLast(needsReason) ?? null;
}

export function selectIsSupervisorCalled(state, now) {
  return [...selectProjection(state).supervisorCalls.values()].some(
    (call) => !call.acknowledged_at && now - call.occurred_at < SUPERVISOR_CALL_DURATION_MS,
  );
}
