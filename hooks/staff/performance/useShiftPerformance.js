import { indexById, resolveShiftOccurrence, SECOND_MS, toLocalDate } from '@shiftmark/domain';
import { useMemo } from 'react';
import { useNow } from '../../common/useNow.js';
import { useReportQuery } from './useReportQuery.js';
import { useShiftCalendar } from './useShiftCalendar.js';

const NO_ROWS = [];

/**
 * Returns the figures of one shift occurrence, by machine, for the plant or for `machineId`.
 * Without `occurrence` it is the one in progress, or between shifts today's "Outside shifts" time.
 */
export function useShiftPerformance({ machineId, occurrence: chosenOccurrence } = {}) {
  const calendar = useShiftCalendar();
  const now = useNow(15 * SECOND_MS);
  const occurrence = chosenOccurrence ?? resolveShiftOccurrence({ ...calendar, timestamp: now });
  const date = occurrence?.shift_date ?? toLocalDate(now, calendar.timezone);

  const { status, report, error, retry } = useReportQuery({
    fromDate: date,
    toDate: date,
    groupBy: 'machine',
    filters: { shift_id: occurrence?.shift_id ?? null, machine_id: machineId },
  });
  const rows = report?.rows ?? NO_ROWS;
  const rowsByMachineId = useMemo(() => indexById(rows), [rows]);

  return { status, error, retry, occurrence, total: report?.total ?? null, rows, rowsByMachineId };
}
