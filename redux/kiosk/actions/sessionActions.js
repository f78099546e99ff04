import {
  buildCheckInOperation,
  buildCheckOutOperation,
  buildDowntimeEndOperation,
  buildDowntimeStartOperation,
  buildSupervisorCallOperation,
  isOperatorActive,
} from '@shiftmark/domain';
import { selectOperatorsById } from '../selectors/cacheSelectors.js';
import { selectDowntimeRemarks, selectOpenDowntime } from '../selectors/projectionSelectors.js';
import {
  selectCheckInPlan,
  selectIsSessionTimedOut,
  selectIsSupervisorCalled,
  selectLastActivityAt,
} from '../selectors/sessionSelectors.js';
import { createKioskAction, createRefusedResult, UNCHANGED } from './createKioskAction.js';

/** A check-out ends the session's stop. If the machine is still down, one with no session follows. */
function planCheckOut({ state, session, shift, build }, { closeReason, isMachineStillDown }) {
  const checkOut = build(buildCheckOutOperation, { session, closeReason });
  const downtime = selectOpenDowntime(state);
  if (!downtime) return [checkOut];

  const remarks = selectDowntimeRemarks(state);
  const end = build(buildDowntimeEndOperation, { session, downtime, remarks });
  if (!isMachineStillDown) return [end, checkOut];
  if (downtime.source !== 'operator' || downtime.session_id !== session.id) return [checkOut];

  const followOn = build(buildDowntimeStartOperation, {
    session: null,
    jobCardId: downtime.job_card_id,
    reason: { id: downtime.reason_id, planned: downtime.planned },
    shift,
  });
  return [end, checkOut, followOn];
}

/** A timed-out session ends at its last activity, and an open stop runs on. */
function planTimeout({ state, session, build }) {
  const now = selectLastActivityAt(state);
  return [build(buildCheckOutOperation, { session, now, closeReason: 'inactivity_timeout' })];
}

function planPreviousSessionEnd(context) {
  if (!context.session) return [];
  if (selectIsSessionTimedOut(context.state, context.now)) return planTimeout(context);
  return planCheckOut(context, { closeReason: 'handover', isMachineStillDown: true });
}

/** The server closes the operator's session on another machine when this one reaches it. */
export const checkInOperator = createKioskAction(
  ({ operatorId, matchScore = null, approver = null, isHandoverConfirmed = false }, context) => {
    const { state, now, shift, build } = context;
    const operator = selectOperatorsById(state)[operatorId];
    if (!isOperatorActive(operator)) return createRefusedResult('inactiveOperator');

    const { isResume, previousOperatorId } = selectCheckInPlan(state, operatorId, now);
    if (isResume) return UNCHANGED;
    if (previousOperatorId && !isHandoverConfirmed) return createRefusedResult('handoverRequired');

    const checkIn = build(buildCheckInOperation, { operatorId, shift, matchScore, approver });
    return { operations: [...planPreviousSessionEnd(context), checkIn] };
  },
);

export const checkOutOperator = createKioskAction(({ isMachineStillDown } = {}, context) => {
  if (!context.session) return UNCHANGED;
  return { operations: planCheckOut(context, { closeReason: 'operator', isMachineStillDown }) };
});

export const closeTimedOutSession = createKioskAction((_, context) =>
  selectIsSessionTimedOut(context.state, context.now)
    ? { operations: planTimeout(context) }
    : UNCHANGED,
);

export const callSupervisor = createKioskAction(({ cause }, { state, now, session, build }) =>
  selectIsSupervisorCalled(state, now)
    ? UNCHANGED
    : { operations: [build(buildSupervisorCallOperation, { session, cause })] },
);
