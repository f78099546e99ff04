// Plans changes to a stored shift so that no occurrence that has started is altered.
import {
  addDaysToDate,
  expandShiftVersions,
  listOccurrencesBetween,
  listShiftOccurrences,
  resolveShiftOccurrence,
  toLocalDate,
} from '../time/index.js';

const SCHEDULE_FIELDS = [
  'start_time',
  'end_time',
  'planned_break_min',
  'break_start_time',
  'weekdays',
];

function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
}

export function hasSameSchedule(shift, otherShift) {
  return SCHEDULE_FIELDS.every((name) => String(shift[name]) === String(otherShift[name]));
}

/** Returns today's date, or tomorrow's when one of `versions` has already started today. */
function getFirstUnstartedDate(versions, { timezone, now }) {
  const today = toLocalDate(now, timezone);
  const hasStarted = listShiftOccurrences({
    shifts: versions,
    timezone,
    fromDate: today,
    toDate: today,
  }).some((occurrence) => occurrence.start_at <= now);
  return hasStarted ? addDaysToDate(today, 1) : today;
}

/** Ends `versions` on the day before `date`, and drops those that would then never apply. */
function endVersionsBefore(versions, date) {
  const lastDate = addDaysToDate(date, -1);
  return versions
    .map((version) => ({
      ...pickFields(version, ['name', 'valid_from', ...SCHEDULE_FIELDS]),
      valid_to: version.valid_to && version.valid_to < lastDate ? version.valid_to : lastDate,
    }))
    .filter((version) => !version.valid_from || version.valid_from <= version.valid_to);
}

function buildVersionFields(shift, validFrom) {
  const earlierVersions = shift ? expandShiftVersions([shift]) : [];
  return {
    valid_from: validFrom,
    valid_to: null,
    previous_versions: endVersionsBefore(earlierVersions, validFrom),
  };
}

function getNextOccurrenceDate(shift, schedule, clock) {
  const versions = shift ? expandShiftVersions([shift]) : [];
  return getFirstUnstartedDate([...versions, pickFields(schedule, SCHEDULE_FIELDS)], clock);
}

/** Returns the version fields that make `schedule` replace that of `shift` from its next occurrence. */
export function planShiftEdit({ shift, schedule, timezone, now }) {
  return buildVersionFields(shift, getNextOccurrenceDate(shift, schedule, { timezone, now }));
}

/**
 * Returns the version fields of a new `schedule`, or of the archived `shift` that is restored. It
 * includes the occurrence in progress, unless one of `plantShifts` already holds part of that time.
 */
export function planShiftStart({ shift = null, schedule, plantShifts, timezone, now }) {
  const shifts = [pickFields(schedule, SCHEDULE_FIELDS)];
  const occurrence = resolveShiftOccurrence({ shifts, timezone, timestamp: now });
  const isOccurrenceFree =
    occurrence !== null &&
    listOccurrencesBetween({
      shifts: expandShiftVersions(plantShifts),
      timezone,
      startAt: occurrence.start_at,
      endAt: occurrence.end_at,
    }).length === 0;

  if (isOccurrenceFree) return buildVersionFields(shift, occurrence.shift_date);
  return planShiftEdit({ shift, schedule, timezone, now });
}

/** Returns the version fields that end `shift` after the last of its occurrences that has started. */
export function planShiftEnd({ shift, timezone, now }) {
  const endDate = getFirstUnstartedDate(expandShiftVersions([shift]), { timezone, now });
  return {
    valid_to: addDaysToDate(endDate, -1),
    previous_versions: endVersionsBefore(shift.previous_versions, endDate),
  };
}
