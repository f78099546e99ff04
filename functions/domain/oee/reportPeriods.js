import { object, string } from 'yup';
import { createMessage, documentId, INVALID_MESSAGE, isoDate } from '../common/index.js';
import {
  addDaysToDate,
  countDatesInRange,
  findLatestOccurrence,
  resolveShiftFields,
} from '../time/index.js';
import { GROUPING_FIELDS } from './reportBuilder.js';

export const MAX_REPORT_DAYS = 366;

const PRESET_DAY_COUNTS = { shift: 1, today: 1, week: 7, month: 30 };

/**
 * Returns the `{ fromDate, toDate, shiftId }` of 'shift', 'today', 'week' or 'month'. The last day
 * is the date of the shift in progress, so a night shift is still "today" after midnight. 'shift'
 * is the latest occurrence, of `shiftId` when that is given.
 */
export function resolvePresetPeriod({ preset, shifts, timezone, shiftId, now }) {
  if (preset === 'shift') {
    const candidates = shifts.filter((shift) => shiftId === undefined || shift.id === shiftId);
    const latest = findLatestOccurrence({ shifts: candidates, timezone, timestamp: now });
    if (latest) {
      return { fromDate: latest.shift_date, toDate: latest.shift_date, shiftId: latest.shift_id };
    }
  }
  const toDate = resolveShiftFields({ shifts, timezone, timestamp: now }).shift_date;
  return { fromDate: addDaysToDate(toDate, 1 - PRESET_DAY_COUNTS[preset]), toDate, shiftId };
}

/** Returns the period of the same length that ends the day before `fromDate`. */
export function getPreviousPeriod({ fromDate, toDate }) {
  return {
    fromDate: addDaysToDate(fromDate, -countDatesInRange(fromDate, toDate)),
    toDate: addDaysToDate(fromDate, -1),
  };
}

const reportDateSchema = isoDate().matches(/^2\d{3}-/, { message: INVALID_MESSAGE });

/** Returns a Yup test of the period's day count. An invalid date passes, and fails its own test. */
function createDayCountTest(isAllowed) {
  return (toDate, { parent }) =>
    ![parent.from_date, toDate].every((date) => reportDateSchema.isValidSync(date)) ||
    isAllowed(countDatesInRange(parent.from_date, toDate));
}

export const reportPeriodSchema = object({
  from_date: reportDateSchema,
  to_date: reportDateSchema
    .test(
      'order',
      createMessage('performance:errors.periodOrder'),
      createDayCountTest((dayCount) => dayCount >= 1),
    )
    .test(
      'length',
      createMessage('performance:errors.periodLength', { max: MAX_REPORT_DAYS }),
      createDayCountTest((dayCount) => dayCount <= MAX_REPORT_DAYS),
    ),
});

export const reportRequestSchema = reportPeriodSchema.shape({
  group_by: string().oneOf(Object.keys(GROUPING_FIELDS), INVALID_MESSAGE).required(INVALID_MESSAGE),
  filters: object({
    shift_id: documentId().optional().nullable(),
    machine_id: documentId().optional(),
    operator_id: documentId().optional().nullable(),
  }),
});
