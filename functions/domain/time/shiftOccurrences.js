import { indexById, MINUTE_MS } from '../common/index.js';
import { addDaysToDate, getIsoWeekday, listDatesInRange } from './calendarDates.js';
import { toLocalDate, toTimestamp } from './timeZones.js';

// A weekly pattern repeats within this many days.
const SEARCH_DAY_COUNT = 8;

/**
 * Flattens stored shifts into the `shifts` argument of this module: one item for each version,
 * with the shift's `id`. An archived shift runs until its `valid_to`, or never if it has none.
 */
export function expandShiftVersions(shiftRecords) {
  return shiftRecords.flatMap(({ previous_versions: previousVersions, ...current }) => [
    ...(previousVersions ?? []).map((version) => ({ ...version, id: current.id })),
    ...(current.archived && !current.valid_to ? [] : [current]),
  ]);
}

function startsOnDate(shift, date) {
  return (
    (!shift.valid_from || shift.valid_from <= date) &&
    (!shift.valid_to || date <= shift.valid_to) &&
    (!shift.weekdays || shift.weekdays.includes(getIsoWeekday(date)))
  );
}

/** A shift occurs once a date: if two of its versions are valid, the later in `shifts` applies. */
function selectShiftsOfDate(shifts, date) {
  return Object.values(indexById(shifts.filter((shift) => startsOnDate(shift, date))));
}

function buildOccurrence(shift, date, timezone) {
  const nextDate = addDaysToDate(date, 1);
  const endDate = shift.end_time > shift.start_time ? date : nextDate;
  const breakDate = shift.break_start_time >= shift.start_time ? date : nextDate;
  return {
    shift_id: shift.id,
    shift_date: date,
    start_at: toTimestamp(date, shift.start_time, timezone),
    end_at: toTimestamp(endDate, shift.end_time, timezone),
    planned_break_min: shift.planned_break_min ?? 0,
    break_start_at: shift.break_start_time
      ? toTimestamp(breakDate, shift.break_start_time, timezone)
      : null,
  };
}

/**
 * Lists the occurrences whose `shift_date` is from `fromDate` to `toDate`, in time order, as
 * `{ shift_id, shift_date, start_at, end_at, planned_break_min, break_start_at }`.
 * Where an edit or daylight saving makes two overlap, the later starts when the earlier ends.
 */
export function listShiftOccurrences({ shifts, timezone, fromDate, toDate }) {
  const candidates = listDatesInRange(addDaysToDate(fromDate, -1), toDate)
    .flatMap((date) =>
      selectShiftsOfDate(shifts, date).map((shift) => buildOccurrence(shift, date, timezone)),
    )
    .sort((first, second) => first.start_at - second.start_at || first.end_at - second.end_at);

  const occurrences = [];
  let previousEndAt = -Infinity;
  for (const candidate of candidates) {
    const startAt = Math.max(candidate.start_at, previousEndAt);
    if (startAt >= candidate.end_at) continue;
    previousEndAt = candidate.end_at;
    if (candidate.shift_date >= fromDate) occurrences.push({ ...candidate, start_at: startAt });
  }
  return occurrences;
}

/** Lists the occurrences that overlap `startAt` (inclusive) to `endAt` (exclusive). */
export function listOccurrencesBetween({ shifts, timezone, startAt, endAt }) {
  const fromDate = addDaysToDate(toLocalDate(startAt, timezone), -1);
  const toDate = toLocalDate(endAt, timezone);
  return listShiftOccurrences({ shifts, timezone, fromDate, toDate }).filter(
    (occurrence) => occurrence.start_at < endAt && occurrence.end_at > startAt,
  );
}

function findOccurrenceAt({ shifts, timezone, timestamp }) {
  return listOccurrencesBetween({ shifts, timezone, startAt: timestamp, endAt: timestamp + 1 })[0];
}

/** Returns the `{ shift_id, shift_date, start_at, end_at }` that holds `timestamp`, or null. */
export function resolveShiftOccurrence({ shifts, timezone, timestamp }) {
  const occurrence = findOccurrenceAt({ shifts, timezone, timestamp });
  if (!occurrence) return null;
  const { shift_id, shift_date, start_at, end_at } = occurrence;
  return { shift_id, shift_date, start_at, end_at };
}

/** Returns a record's `{ shift_id, shift_date }`: outside every shift, null and the local date. */
export function resolveShiftFields({ shifts, timezone, timestamp }) {
  const occurrence = findOccurrenceAt({ shifts, timezone, timestamp });
  return {
    shift_id: occurrence?.shift_id ?? null,
    shift_date: occurrence?.shift_date ?? toLocalDate(timestamp, timezone),
  };
}

/** Returns the occurrence in progress at `timestamp`, else the last of the past week, or null. */
export function findLatestOccurrence({ shifts, timezone, timestamp }) {
  const toDate = toLocalDate(timestamp, timezone);
  const fromDate = addDaysToDate(toDate, -SEARCH_DAY_COUNT);
  const occurrences = listShiftOccurrences({ shifts, timezone, fromDate, toDate });
  return occurrences.filter((occurrence) => occurrence.start_at <= timestamp).pop() ?? null;
}

/** Returns the `{ start_at, end_at }` of a listed occurrence's fixed break, or null. */
export function getBreakInterval(occurrence) {
  if (occurrence.break_start_at === null) return null;
  const endAt = occurrence.break_start_at + occurrence.planned_break_min * MINUTE_MS;
  return { start_at: occurrence.break_start_at, end_at: Math.min(endAt, occurrence.end_at) };
}

/** Returns whether `startAt` to `endAt` lies wholly inside a shift's fixed break. */
export function isWithinBreak({ shifts, timezone, startAt, endAt }) {
  const occurrence = findOccurrenceAt({ shifts, timezone, timestamp: startAt });
  const interval = occurrence ? getBreakInterval(occurrence) : null;
  return interval !== null && interval.start_at <= startAt && endAt <= interval.end_at;
}
