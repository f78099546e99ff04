import { DAY_MS, MINUTE_MS } from '../common/index.js';

// firestore.rules holds the same two bounds in `isStorableTime`.
export const EARLIEST_EVENT_TIME = Date.UTC(2025, 0, 1);
const MAX_STORABLE_LEAD_MS = DAY_MS;

const MAX_PLAUSIBLE_LEAD_MS = 15 * MINUTE_MS;
const MAX_PLAUSIBLE_AGE_MS = 45 * DAY_MS;

/** Whether the rules store a record with this event time. */
export function isStorableTime(timestamp, now) {
  return timestamp >= EARLIEST_EVENT_TIME && timestamp <= now + MAX_STORABLE_LEAD_MS;
}

/** Whether a working clock could have given `timestamp` to a record received at `receivedAt`. */
export function isPlausibleTime(timestamp, receivedAt) {
  return (
    timestamp >= receivedAt - MAX_PLAUSIBLE_AGE_MS &&
    timestamp <= receivedAt + MAX_PLAUSIBLE_LEAD_MS
  );
}

/** The field that holds the event time of each kind of production record. */
export const EVENT_TIME_FIELDS = {
  checkSessions: 'check_in_at',
  productionEntries: 'recorded_at',
  downtimeEvents: 'start_at',
};

/** The records that open and close, with their field in the machine's lock. */
export const INTERVAL_FIELDS = {
  checkSessions: {
    startField: 'check_in_at',
    endField: 'check_out_at',
    lockField: 'open_session_id',
  },
  downtimeEvents: { startField: 'start_at', endField: 'end_at', lockField: 'open_downtime_id' },
};

/** Returns the shift fields of a record inside `occurrence`, which is null outside every shift. */
export function getShiftFields(occurrence) {
  return { shift_id: occurrence?.shift_id ?? null, shift_date: occurrence?.shift_date ?? null };
}
