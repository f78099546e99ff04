import { groupByKey } from '../common/index.js';
import { summarizeOutputByWindow } from './outputSummary.js';
import { createReportBuilder } from './reportBuilder.js';
import { createWindowCalendar, getWindowKey } from './reportWindows.js';
import { assignSpansToWindows, toDowntimeSpans, toRunSpans, toSessionSpans } from './timeSpans.js';
import { summarizeTime } from './timeSummary.js';

/**
 * Computes the report of the shift dates `fromDate` to `toDate` from raw records. It defines the
 * figures that the rollups reproduce. Returns `{ rows, total, days, downtime_reasons,
 * defect_reasons }`; see docs/oee.md.
 */
export function computePerformanceReport({
  timezone,
  shifts,
  sessions,
  entries,
  downtimeEvents,
  runIntervals = [],
  fromDate,
  toDate,
  groupBy,
  filters,
  now,
}) {
  const { addSummary, buildReport } = createReportBuilder({ groupBy, filters });
  const calendar = createWindowCalendar({ shifts, timezone });
  const windows = calendar.listWindowsOfDates(fromDate, toDate);
  if (windows.length === 0) return buildReport();

  const spans = [
    ...toSessionSpans({ sessions, entries, downtimeEvents, now }),
    ...toDowntimeSpans(downtimeEvents, now),
    ...toRunSpans(runIntervals, now),
  ];
  const spansByMachine = groupByKey(spans, (span) => span.machine_id);
  const entriesByMachine = groupByKey(entries, (entry) => entry.machine_id);

  for (const machineId of new Set([...spansByMachine.keys(), ...entriesByMachine.keys()])) {
    const spansByWindow = assignSpansToWindows({
      spans: spansByMachine.get(machineId) ?? [],
      windows,
      calendar,
    });
    const outputByWindow = summarizeOutputByWindow({
      entries: entriesByMachine.get(machineId) ?? [],
      windows,
    });
    for (const reportWindow of windows) {
      const key = getWindowKey(reportWindow);
      addSummary({
        ...reportWindow,
        machine_id: machineId,
        time: summarizeTime(reportWindow, spansByWindow.get(key) ?? [], now),
        output: outputByWindow.get(key) ?? [],
      });
    }
  }
  return buildReport();
}
