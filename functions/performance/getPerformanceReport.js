import {
  assignSpansToWindows,
  createEmptyRollup,
  createReportBuilder,
  getRollupTime,
  getWindowBounds,
  getWindowKey,
  groupByKey,
  listDatesInRange,
  splitIntoChunks,
  toMonth,
} from '@shiftmark/domain';
import { fetchPlantCalendar } from '../lib/plantCalendar.js';
import { fetchRollupsOfDates } from './rollupDocuments.js';
import { fetchOpenSpans } from './sourceRecords.js';

// Reading a few months at a time bounds the memory of a year's report.
const MONTHS_PER_BATCH = 2;

/** Returns the period's `windows`, and a Map from machine to its open records' spans by window key. */
async function fetchOpenState({ plantRef, machineId, fromDate, toDate, now }) {
  const calendar = await fetchPlantCalendar(plantRef);
  const windows = calendar.listWindowsOfDates(fromDate, toDate);
  if (windows.length === 0) return { windows, openSpansByMachine: new Map() };

  const spans = await fetchOpenSpans({ plantRef, machineId, ...getWindowBounds(windows), now });
  const openSpansByMachine = new Map(
    [...groupByKey(spans, (span) => span.machine_id)].map(([spanMachineId, machineSpans]) => [
      spanMachineId,
      assignSpansToWindows({ spans: machineSpans, windows, calendar }),
    ]),
  );
  return { windows, openSpansByMachine };
}

async function fetchRollupBatch(scope, months) {
  const fetches = months.map(([month, dates]) => fetchRollupsOfDates({ ...scope, month, dates }));
  return (await Promise.all(fetches)).flat();
}

/**
 * Builds the report of `data`, a `reportRequestSchema` value, from the rollups and the records that
 * are still open. It equals what `computePerformanceReport` gives for the raw records.
 */
export async function getPerformanceReport({ data, plantRef, now }) {
  const { from_date: fromDate, to_date: toDate, group_by: groupBy, filters = {} } = data;
  const { addSummary, buildReport } = createReportBuilder({ groupBy, filters });
  const scope = { plantRef, machineId: filters.machine_id };
  const months = [...groupByKey(listDatesInRange(fromDate, toDate), toMonth)];
  const [firstMonths, ...laterMonthBatches] = splitIntoChunks(months, MONTHS_PER_BATCH);
  const [{ windows, openSpansByMachine }, firstBatch] = await Promise.all([
    fetchOpenState({ ...scope, fromDate, toDate, now }),
    fetchRollupBatch(scope, firstMonths),
  ]);

  function addRollup(machineId, rollup) {
    const key = getWindowKey(rollup);
    const openSpansByWindow = openSpansByMachine.get(machineId);
    const time = getRollupTime(rollup, openSpansByWindow?.get(key) ?? [], now);
    openSpansByWindow?.delete(key);
    addSummary({ ...rollup, machine_id: machineId, time });
  }

  function addBatch(batch) {
    for (const { machineId, rollups } of batch) {
      rollups.forEach((rollup) => addRollup(machineId, rollup));
    }
  }

  addBatch(firstBatch);
  for (const batchMonths of laterMonthBatches) addBatch(await fetchRollupBatch(scope, batchMonths));

  // An open record can have reached windows in which nothing has been written yet.
  for (const [machineId, remainingSpansByWindow] of openSpansByMachine) {
    windows
      .filter((reportWindow) => remainingSpansByWindow.has(getWindowKey(reportWindow)))
      .forEach((reportWindow) => addRollup(machineId, createEmptyRollup(reportWindow)));
  }
  return buildReport();
}
