import { computePerformanceReport } from '@shiftmark/domain';
import { EVENING, MONDAY, MORNING, NIGHT, toTime } from './performanceRecords.js';

/** Computes MONDAY's report by shift, a week later, for three 8-hour shifts with 30-minute breaks. */
export function computeMondayReport(overrides) {
  return computePerformanceReport({
    timezone: 'UTC',
    shifts: [MORNING, EVENING, NIGHT],
    sessions: [],
    entries: [],
    downtimeEvents: [],
    fromDate: MONDAY,
    toDate: MONDAY,
    groupBy: 'shift',
    now: toTime('00:00', 7),
    ...overrides,
  });
}

/** Maps each row's id to its `field`. */
export function getRowValues(report, field) {
  return Object.fromEntries(report.rows.map((row) => [row.id, row[field]]));
}
