// Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, so the process's time zone never matters.
import { DAY_MS } from '../common/index.js';

export function toUtcMidnight(date) {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDaysToDate(date, dayCount) {
  return new Date(toUtcMidnight(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Counts the dates from `fromDate` to `toDate`, both included. */
export function countDatesInRange(fromDate, toDate) {
  return (toUtcMidnight(toDate) - toUtcMidnight(fromDate)) / DAY_MS + 1;
}

/** Lists the dates from `fromDate` to `toDate`, both included. */
export function listDatesInRange(fromDate, toDate) {
  const length = Math.max(0, countDatesInRange(fromDate, toDate));
  return Array.from({ length }, (_, index) => addDaysToDate(fromDate, index));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(toUtcMidnight(date)).getUTCDay() || 7;
}
