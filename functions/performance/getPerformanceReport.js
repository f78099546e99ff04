import {
  assignSpansToWindows,
  createEmptyRollup,
  createReportBuilder,
  getRollupTime,
  getWindowBounds,
  getWindowKey,
  groupByKey,
  listDatesInRange,
  toMonth,
} from '@shiftmark/domain';
import { fetchPlantCalendar } from './plantCalendar.js';
import { fetchRollupsOfDates } from './rollupDocuments.js';
import { fetchOpenSpans } from './sourceRecords.js';

/** Returns a Map from each machine with open records to their spans by window key. */
async function fetchOpenSpansByMachine({ plantRef, machineId, calendar, windows, now }) {
  const spans = await fetchOpenSpans({ plantRef, machineId, ...getWindowBounds(windows), now });
  return new Map(
    [...groupByKey(spans, (span) => span.machine_id)].map(([spanMachineId, machineSpans]) => [
      spanMachineId,
      assignSpansToWindows({ spans: machineSpans, windows, calendar }),
    ]),
  );
}

/**
 * Builds the report of `data`, a `reportRequestSchema` value, from the rollups and the records that
 * are still open. It equals what `computePerformanceReport` gives for the raw records.
 */
export async function getPerformanceReport({ data, plantRef, now }) {
  const { from_date: fromDate, to_date: toDate, group_by: groupBy, filters = {} } = data;
  const { addSummary, buildReport } = createReportBuilder({ groupBy, filters });
  const calendar = await fetchPlantCalendar(plantRef);
  const windows = calendar.listWindowsOfDates(fromDate, toDate);
  if (windows.length === 0) return buildReport();

  const scope = { plantRef, machineId: filters.machine_id };
  const openSpansByMachine = await fetchOpenSpansByMachine({ ...scope, calendar, windows, now });

  function addRollup(machineId, rollup) {
    const key = getWindowKey(rollup);
    const openSpansByWindow = openSpansByMachine.get(machineId);
    const time = getRollupTime(rollup, openSpansByWindow?.get(key) ?? [], now);
    openSpansByWindow?.delete(key);
    addSummary({ ...rollup, machine_id: machineId, time });
  }

  // One month at a time bounds the memory of a year's report.
  for (const [month, dates] of groupByKey(listDatesInRange(fromDate, toDate), toMonth)) {
    for (const { machineId, rollups } of await fetchRollupsOfDates({ ...scope, month, dates })) {
      rollups.forEach((rollup) => addRollup(machineId, rollup));
    }
  }

  // An open record can have reached windows in which nothing has been written yet.
  for (const [machineId, remainingSpansByWindow] of openSpansByMachine) {
    windows
      .filter((reportWindow) => remainingSpansByWindow.has(getWindowKey(reportWindow)))
      .forEach((reportWindow) => addRollup(machineId, createEmptyRollup(reportWindow)));
  }
  return buildReport();
}
