import { array, object, string } from 'yup';
import {
  createMessage,
  INVALID_MESSAGE,
  nullWhenEmpty,
  REQUIRED_MESSAGE,
  requiredText,
  scalarNumber,
} from '../common/index.js';
import { toMinuteOfDay } from '../time/index.js';
import { typedInteger } from './numberSchemas.js';

export const DAY_MINUTES = 24 * 60;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEK_MINUTES = 7 * DAY_MINUTES;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const wrapAround = (minutes, period) => ((minutes % period) + period) % period;

/** Returns the wall-clock minutes from `startTime` to the next `endTime`, across midnight too. */
function getMinutesBetween(startTime, endTime) {
  return wrapAround(toMinuteOfDay(endTime) - toMinuteOfDay(startTime), DAY_MINUTES);
}

export function getShiftLengthMinutes(shift) {
  return getMinutesBetween(shift.start_time, shift.end_time);
}

function listWeeklyStarts(shift) {
  return shift.weekdays.map((weekday) => weekday * DAY_MINUTES + toMinuteOfDay(shift.start_time));
}

function startsDuring(shift, otherShift) {
  const otherLength = getShiftLengthMinutes(otherShift);
  return listWeeklyStarts(shift).some((start) =>
    listWeeklyStarts(otherShift).some(
      (otherStart) => wrapAround(start - otherStart, WEEK_MINUTES) < otherLength,
    ),
  );
}

/** Returns the first of `otherShifts` that shares a minute of the week with `shift`, or null. */
export function findOverlappingShift(shift, otherShifts) {
  const overlaps = (other) => startsDuring(shift, other) || startsDuring(other, shift);
  return otherShifts.find(overlaps) ?? null;
}

function timeOfDay() {
  return string().matches(TIME_PATTERN, INVALID_MESSAGE).required(REQUIRED_MESSAGE);
}

/** Returns a Yup test that applies `isValid(shift)` once the shift has two distinct, valid times. */
function createShiftTest(isValid) {
  return (value, { parent: shift }) => {
    const hasTimes = TIME_PATTERN.test(shift.start_time) && TIME_PATTERN.test(shift.end_time);
    return !hasTimes || shift.start_time === shift.end_time || isValid(shift);
  };
}

const isBreakShorterThanShift = (shift) => shift.planned_break_min < getShiftLengthMinutes(shift);

function isBreakInsideShift(shift) {
  if (!TIME_PATTERN.test(shift.break_start_time)) return true;
  const breakOffset = getMinutesBetween(shift.start_time, shift.break_start_time);
  return breakOffset + shift.planned_break_min <= getShiftLengthMinutes(shift);
}

export const shiftSchema = object({
  name: requiredText(40),
  start_time: timeOfDay(),
  end_time: timeOfDay().test(
    'differsFromStart',
    createMessage('setup:validation.sameTimes'),
    (endTime, { parent }) => !endTime || endTime !== parent.start_time,
  ),
  planned_break_min: typedInteger(0, DAY_MINUTES).test(
    'shorterThanShift',
    createMessage('setup:validation.breakTooLong'),
    createShiftTest(isBreakShorterThanShift),
  ),
  break_start_time: nullWhenEmpty(timeOfDay()).test(
    'insideShift',
    createMessage('setup:validation.breakOutsideShift'),
    createShiftTest(isBreakInsideShift),
  ),
  weekdays: array(scalarNumber().oneOf(ISO_WEEKDAYS, INVALID_MESSAGE).required(INVALID_MESSAGE))
    .transform((weekdays) => (Array.isArray(weekdays) ? [...new Set(weekdays)].sort() : weekdays))
    .min(1, createMessage('setup:validation.noWeekday'))
    .default(() => ISO_WEEKDAYS),
});

/** Lists the parts of `shifts` that fall on an ISO `weekday`, in minutes after its midnight. */
export function listWeekdaySpans(shifts, weekday) {
  const previousWeekday = weekday === 1 ? 7 : weekday - 1;
  return shifts.flatMap((shift) => {
    const startMinute = toMinuteOfDay(shift.start_time);
    const endMinute = startMinute + getShiftLengthMinutes(shift);
    const spans = [];
    if (shift.weekdays.includes(previousWeekday) && endMinute > DAY_MINUTES) {
      spans.push({ shift, startMinute: 0, endMinute: endMinute - DAY_MINUTES });
    }
    if (shift.weekdays.includes(weekday)) {
      spans.push({ shift, startMinute, endMinute: Math.min(endMinute, DAY_MINUTES) });
    }
    return spans;
  });
}
