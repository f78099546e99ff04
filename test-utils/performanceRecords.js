import { randomUUID } from 'node:crypto';
import { addDaysToDate, toTimestamp } from '@shiftmark/domain';

export const MONDAY = '2026-01-05';

const defineShift = (id, startTime, endTime) => ({
  id,
  start_time: startTime,
  end_time: endTime,
  planned_break_min: 30,
});
export const MORNING = defineShift('morning', '06:00', '14:00');
export const EVENING = defineShift('evening', '14:00', '22:00');
export const NIGHT = defineShift('night', '22:00', '06:00');

/** Returns the instant of a UTC `HH:mm` time, `dayOffset` days after MONDAY. */
export function toTime(time, dayOffset = 0) {
  return toTimestamp(addDaysToDate(MONDAY, dayOffset), time, 'UTC');
}

// Each builder takes `HH:mm` on MONDAY, a timestamp, or null for the end of an open record.
const toInstant = (value) => (typeof value === 'string' ? toTime(value) : value);

const buildRecord = (fields) => ({
  id: randomUUID(),
  machine_id: 'lathe',
  shift_id: 'morning',
  shift_date: MONDAY,
  job_card_id: null,
  revisions: [],
  ...fields,
});

export function buildSession(start, end, fields) {
  return buildRecord({
    operator_id: 'priya',
    check_in_at: toInstant(start),
    check_out_at: toInstant(end),
    close_reason: end === null ? null : 'operator',
    ...fields,
  });
}

export function buildEntry(time, fields) {
  return buildRecord({
    session_id: null,
    operator_id: 'priya',
    recorded_at: toInstant(time),
    good: 0,
    rejected: 0,
    rework: 0,
    scrap: 0,
    reason_ids: [],
    remarks: '',
    ideal_cycle_sec: 30,
    status: 'valid',
    ...fields,
  });
}

export function buildDowntime(start, end, fields) {
  return buildRecord({
    session_id: null,
    operator_id: 'priya',
    start_at: toInstant(start),
    end_at: toInstant(end),
    reason_id: 'tool-change',
    planned: false,
    source: 'operator',
    remarks: '',
    status: 'valid',
    ...fields,
  });
}

export function buildSignalDowntime(start, end, fields) {
  return buildDowntime(start, end, {
    source: 'signal',
    operator_id: null,
    reason_id: null,
    ...fields,
  });
}

export function buildRunInterval(start, end) {
  const [startAt, endAt] = [start, end].map(toInstant);
  return { id: randomUUID(), machine_id: 'lathe', start_at: startAt, end_at: endAt };
}
