// Report windows partition time. A window is a shift occurrence, or the part of a gap between
// shifts that lies in one local date (`shift_id: null`). Each record's time falls into windows.
import {
  addDaysToDate,
  listDatesInRange,
  listShiftOccurrences,
  toLocalDate,
  toTimestamp,
} from '../time/index.js';

export function getWindowKey(reportWindow) {
  return `${reportWindow.shift_date} ${reportWindow.shift_id ?? reportWindow.start_at}`;
}

function buildGapWindow(date, startAt, endAt) {
  return {
    shift_id: null,
    shift_date: date,
    start_at: startAt,
    end_at: endAt,
    planned_break_min: 0,
    break_start_at: null,
  };
}

function buildWindowsOfDate({ shifts, timezone, date }) {
  const fromDate = addDaysToDate(date, -1);
  const dayEndAt = toTimestamp(addDaysToDate(date, 1), '00:00', timezone);
  const windows = [];
  let coveredUntil = toTimestamp(date, '00:00', timezone);

  for (const occurrence of listShiftOccurrences({ shifts, timezone, fromDate, toDate: date })) {
    if (occurrence.start_at > coveredUntil) {
      windows.push(buildGapWindow(date, coveredUntil, occurrence.start_at));
    }
    if (occurrence.shift_date === date) windows.push(occurrence);
    coveredUntil = Math.max(coveredUntil, occurrence.end_at);
  }
  if (coveredUntil < dayEndAt) windows.push(buildGapWindow(date, coveredUntil, dayEndAt));
  return windows;
}

/** Creates the plant's window lookups, which list in time order and compute each date once. */
export function createWindowCalendar({ shifts, timezone }) {
  const windowsByDate = new Map();

  function getWindowsOfDate(date) {
    if (!windowsByDate.has(date)) {
      windowsByDate.set(date, buildWindowsOfDate({ shifts, timezone, date }));
    }
    return windowsByDate.get(date);
  }

  function listWindowsOfDates(fromDate, toDate) {
    return listDatesInRange(fromDate, toDate).flatMap(getWindowsOfDate);
  }

  /** `startAt` is inclusive and `endAt` exclusive. */
  function listWindowsBetween(startAt, endAt) {
    const fromDate = addDaysToDate(toLocalDate(startAt, timezone), -1);
    return listWindowsOfDates(fromDate, toLocalDate(endAt, timezone)).filter(
      (reportWindow) => reportWindow.start_at < endAt && reportWindow.end_at > startAt,
    );
  }

  return { timezone, listWindowsOfDates, listWindowsBetween };
}

/** Returns the time that `windows`, which are in time order and not empty, cover. */
export function getWindowBounds(windows) {
  return { startAt: windows[0].start_at, endAt: windows[windows.length - 1].end_at };
}

/** Returns the one of `windows`, which are in time order, that holds `timestamp`, or undefined. */
export function findWindowAt(windows, timestamp) {
  let lowIndex = 0;
  let highIndex = windows.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const reportWindow = windows[middleIndex];
    if (timestamp < reportWindow.start_at) highIndex = middleIndex - 1;
    else if (timestamp >= reportWindow.end_at) lowIndex = middleIndex + 1;
    else return reportWindow;
  }
  return undefined;
}
