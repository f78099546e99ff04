import { toEntryFields } from './entries.js';
import { getShiftFields } from './eventTimes.js';
import { getIdealCycleSec } from './jobCards.js';

// An operation is `{ client_id, type, occurred_at, payload }`. It is plain JSON, and its only event
// time is `occurred_at`, so that a wrong clock can be repaired in one field.
export const OPERATION_TYPES = {
  sessionOpened: 'session_opened',
  sessionClosed: 'session_closed',
  entryRecorded: 'entry_recorded',
  entryVoided: 'entry_voided',
  downtimeStarted: 'downtime_started',
  downtimeClassified: 'downtime_classified',
  downtimeEnded: 'downtime_ended',
  jobCardStarted: 'job_card_started',
  jobCardPaused: 'job_card_paused',
  jobCardCompleted: 'job_card_completed',
  supervisorRequested: 'supervisor_requested',
};

export const KIOSK_CLOSE_REASONS = ['operator', 'handover', 'inactivity_timeout'];

function buildOperation(type, { id, now }, payload) {
  return { client_id: id, type, occurred_at: Math.round(now), payload };
}

function getSessionFields(session) {
  return { session_id: session?.id ?? null, operator_id: session?.operator_id ?? null };
}

function getApprovalFields(approver) {
  return { approved_by: approver?.uid ?? null, approved_by_name: approver?.display_name ?? null };
}

/** Takes either the face's `matchScore` or the `approver` of a supervisor override. */
export function buildCheckInOperation({ operatorId, shift, matchScore, approver, ...event }) {
  return buildOperation(OPERATION_TYPES.sessionOpened, event, {
    operator_id: operatorId,
    ...getShiftFields(shift),
    method: approver ? 'supervisor_override' : 'face',
    // Rounding can put the cosine similarity of identical vectors just above 1.
    match_score: approver ? null : Math.min(matchScore, 1),
    ...getApprovalFields(approver),
  });
}

export function buildCheckOutOperation({ session, closeReason = 'operator', ...event }) {
  return buildOperation(OPERATION_TYPES.sessionClosed, event, {
    ...getSessionFields(session),
    close_reason: closeReason,
  });
}

/** `values` are those of `entryValuesSchema`. */
export function buildEntryOperation({
  session,
  jobCard,
  machine,
  shift,
  values,
  approver,
  ...event
}) {
  return buildOperation(OPERATION_TYPES.entryRecorded, event, {
    ...getSessionFields(session),
    job_card_id: jobCard.id,
    ...getShiftFields(shift),
    ...toEntryFields(values),
    ideal_cycle_sec: getIdealCycleSec({ jobCard, machine }),
    ...getApprovalFields(approver),
  });
}

export function buildEntryVoidOperation({ session, entry, ...event }) {
  return buildOperation(OPERATION_TYPES.entryVoided, event, {
    ...getSessionFields(session),
    entry_id: entry.id,
  });
}

/** `session` is null for the follow-on event of a machine that is still down at check-out. */
export function buildDowntimeStartOperation({ session, jobCardId, reason, shift, ...event }) {
  return buildOperation(OPERATION_TYPES.downtimeStarted, event, {
    ...getSessionFields(session),
    job_card_id: jobCardId ?? null,
    reason_id: reason.id,
    planned: reason.planned,
    ...getShiftFields(shift),
  });
}

export function buildDowntimeClassifyOperation({ session, downtime, reason, ...event }) {
  return buildOperation(OPERATION_TYPES.downtimeClassified, event, {
    ...getSessionFields(session),
    downtime_id: downtime.id,
    reason_id: reason.id,
    planned: reason.planned,
  });
}

export function buildDowntimeEndOperation({ session, downtime, remarks = '', ...event }) {
  return buildOperation(OPERATION_TYPES.downtimeEnded, event, {
    ...getSessionFields(session),
    downtime_id: downtime.id,
    remarks: remarks.trim(),
  });
}

/** `type` is one of the three `job_card_…` types. */
export function buildJobCardOperation({ type, session, jobCardId, ...event }) {
  return buildOperation(type, event, { ...getSessionFields(session), job_card_id: jobCardId });
}

/** `cause` is 'not_recognised' or 'assistance'. */
export function buildSupervisorCallOperation({ session, cause, ...event }) {
  return buildOperation(OPERATION_TYPES.supervisorRequested, event, {
    ...getSessionFields(session),
    cause,
  });
}
