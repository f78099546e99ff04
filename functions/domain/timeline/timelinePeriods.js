import { createWindowCalendar } from '../oee/index.js';
import { resolveShiftFields } from '../time/index.js';

/**
 * Divides all the time whose `shift_date` is `date` into `{ shift_id, shift_date, start_at, end_at }`
 * periods, in time order: its shift occurrences, and the gaps around them with a null `shift_id`.
 */
export function listTimelinePeriods({ shifts, timezone, date }) {
  return createWindowCalendar({ shifts, timezone })
    .listWindowsOfDates(date, date)
    .map(({ shift_id, shift_date, start_at, end_at }) => ({
      shift_id,
      shift_date,
      start_at,
      end_at,
    }));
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
