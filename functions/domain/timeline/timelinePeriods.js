import {
  addDaysToDate,
  listShiftOccurrences,
  resolveShiftFields,
  toTimestamp,
} from '../time/index.js';

/** Returns when `date` stops being the `shift_date` of new records: midnight, or its last shift's end. */
function getShiftDateEndAt({ shifts, timezone, date }) {
  const occurrences = listShiftOccurrences({ shifts, timezone, fromDate: date, toDate: date });
  const midnight = toTimestamp(addDaysToDate(date, 1), '00:00', timezone);
  return Math.max(midnight, ...occurrences.map((occurrence) => occurrence.end_at));
}

/**
 * Divides all the time whose `shift_date` is `date` into `{ shift_id, shift_date, start_at, end_at }`
 * periods, in time order: its shift occurrences, and the gaps around them with a null `shift_id`.
 */
export function listTimelinePeriods({ shifts, timezone, date }) {
  const periods = [];
  let startAt = getShiftDateEndAt({ shifts, timezone, date: addDaysToDate(date, -1) });
  function addPeriod(shiftId, endAt) {
    if (endAt <= startAt) return;
    periods.push({ shift_id: shiftId, shift_date: date, start_at: startAt, end_at: endAt });
    startAt = endAt;
  }

  for (const occurrence of listShiftOccurrences({
    shifts,
    timezone,
    fromDate: date,
    toDate: date,
  })) {
    addPeriod(null, occurrence.start_at);
    addPeriod(occurrence.shift_id, occurrence.end_at);
  }
  addPeriod(null, getShiftDateEndAt({ shifts, timezone, date }));
  return periods;
}

/** Returns the `period` that holds `timestamp`, and the `day` of periods that it belongs to. */
export function findTimelinePeriod({ shifts, timezone, timestamp }) {
  const { shift_date: date } = resolveShiftFields({ shifts, timezone, timestamp });
  const periods = listTimelinePeriods({ shifts, timezone, date });
  return {
    period: periods.find((period) => timestamp < period.end_at),
    day: { date, start_at: periods[0].start_at, end_at: periods[periods.length - 1].end_at },
  };
}
