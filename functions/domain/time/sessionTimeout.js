import { HOUR_MS, isNotVoided } from '../common/index.js';

const SESSION_TIMEOUT_MS = 13 * HOUR_MS;

/**
 * Returns the time of the session's check-in, last entry, or last downtime start or end. Records of
 * other sessions and voided records are skipped. So is a downtime's end that closing the session
 * caused, since nobody was at the machine for it.
 */
export function getLastActivityAt({ session, entries = [], downtimeEvents = [] }) {
  const isActivity = (record) => record.session_id === session.id && isNotVoided(record);
  const closedAt = session.check_out_at ?? Infinity;
  const getDowntimeActivityAt = (event) =>
    (event.end_at ?? Infinity) < closedAt ? event.end_at : event.start_at;

  return [
    ...entries.filter(isActivity).map((entry) => entry.recorded_at),
    ...downtimeEvents.filter(isActivity).map(getDowntimeActivityAt),
  ].reduce((latest, timestamp) => Math.max(latest, timestamp), session.check_in_at);
}

/** Returns whether a session that its operator did not close was inactive for 13 hours or more. */
export function hasSessionTimedOut({ session, lastActivityAt, now }) {
  const isClosedByOperator =
    Boolean(session.check_out_at) && (session.close_reason ?? 'operator') === 'operator';
  const inactiveMs = (session.check_out_at ?? now) - lastActivityAt;
  return !isClosedByOperator && inactiveMs >= SESSION_TIMEOUT_MS;
}

/** Returns whether the session is long enough to time out, so that its last activity matters. */
export function canSessionTimeOut({ session, now }) {
  return hasSessionTimedOut({ session, lastActivityAt: session.check_in_at, now });
}

/** Returns where reports end the session: its last activity if it timed out, else check-out or now. */
export function getSessionEndAt({ session, lastActivityAt, now }) {
  if (hasSessionTimedOut({ session, lastActivityAt, now })) return lastActivityAt;
  return session.check_out_at ?? now;
}
