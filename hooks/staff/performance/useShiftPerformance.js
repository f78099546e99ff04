import { resolveShiftOccurrence, SECOND_MS, toLocalDate } from '@shiftmark/domain';
import { useNow } from '../../common/useNow.js';
import { useReportQuery } from './useReportQuery.js';
import { useShiftCalendar } from './useShiftCalendar.js';

/**
 * Returns the `{ status, total, retry }` of one shift occurrence, for the plant or for `machineId`.
 * Without `occurrence` it is the one in progress, or between shifts today's "Outside shifts" time.
 */
export function useShiftPerformance({ machineId, occurrence: selectedOccurrence } = {}) {
  const calendar = useShiftCalendar();
  const now = useNow(15 * SECOND_MS);
  const occurrence = selectedOccurrence ?? resolveShiftOccurrence({ ...calendar, timestamp: now });
  const date = occurrence?.shift_date ?? toLocalDate(now, calendar.timezone);

  const { status, report, retry } = useReportQuery({
    fromDate: date,
    toDate: date,
    groupBy: 'machine',
    filters: { shift_id: occurrence?.shift_id ?? null, machine_id: machineId },
  });
  return { status, total: report?.total ?? null, retry };
}
