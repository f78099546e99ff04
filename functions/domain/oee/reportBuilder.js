import { MINUTE_MS } from '../common/index.js';
import { addOutput, addTime, createSums, toFigures } from './reportFigures.js';

/** Each grouping, with the field that identifies its rows and filters by them. */
export const GROUPING_FIELDS = {
  shift: 'shift_id',
  machine: 'machine_id',
  operator: 'operator_id',
};

function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}

/** Lists a Map's `[key, value]` pairs by key, with a null key last. */
function listSortedPairs(map) {
  const keys = [...map.keys()].filter((key) => key !== null).sort();
  return [...keys, ...(map.has(null) ? [null] : [])].map((key) => [key, map.get(key)]);
}

function listLargestFirst(map, field) {
  const items = listSortedPairs(map).map(([, item]) => item);
  return items.sort((first, second) => second[field] - first[field]);
}

/**
 * Creates the accumulator of one report. `filters` may hold `shift_id`, `machine_id` and
 * `operator_id`: an absent field keeps all, and null keeps "Outside shifts" or "No operator".
 */
export function createReportBuilder({ groupBy, filters = {} }) {
  const groupField = GROUPING_FIELDS[groupBy];
  if (!groupField) {
    throw new RangeError(`groupBy is "${groupBy}"; expected shift, machine or operator.`);
  }
  const totalSums = createSums();
  const sumsByRow = new Map();
  const sumsByDate = new Map();
  const downtimeByReason = new Map();
  const defectsByReason = new Map();

  const passesFilter = (item, field) =>
    filters[field] === undefined || filters[field] === item[field];

  function listTargetSums(summary, part) {
    const rowId = (groupBy === 'operator' ? part : summary)[groupField];
    return [
      totalSums,
      getOrCreate(sumsByRow, rowId, createSums),
      getOrCreate(sumsByDate, summary.shift_date, createSums),
    ];
  }

  function addDowntimeReason(item) {
    const key = `${item.reason_id} ${item.planned}`;
    getOrCreate(downtimeByReason, key, () => ({ ...item, duration_ms: 0 })).duration_ms +=
      item.duration_ms;
  }

  function addDefectReason(item) {
    const key = `${item.field} ${item.reason_id}`;
    getOrCreate(defectsByReason, key, () => ({ ...item, count: 0 })).count += item.count;
  }

  /** Adds one machine's window: `{ machine_id, shift_id, shift_date, time, output }`. */
  function addSummary(summary) {
    if (!passesFilter(summary, 'shift_id') || !passesFilter(summary, 'machine_id')) return;
    const selectParts = (parts) => parts.filter((part) => passesFilter(part, 'operator_id'));

    const sumsWithTime = new Set();
    for (const time of selectParts(summary.time)) {
      for (const sums of listTargetSums(summary, time)) {
        addTime(sums, time);
        sumsWithTime.add(sums);
      }
      time.downtime.forEach(addDowntimeReason);
    }
    if (summary.shift_id !== null) {
      for (const sums of sumsWithTime) sums.occurrenceCount += 1;
    }

    for (const output of selectParts(summary.output)) {
      for (const sums of listTargetSums(summary, output)) addOutput(sums, output);
      output.defects.forEach(addDefectReason);
    }
  }

  function buildReport() {
    return {
      rows: listSortedPairs(sumsByRow).map(([id, sums]) => ({ id, ...toFigures(sums) })),
      total: toFigures(totalSums),
      days: listSortedPairs(sumsByDate).map(([date, sums]) => ({ date, ...toFigures(sums) })),
      downtime_reasons: listLargestFirst(downtimeByReason, 'duration_ms').map(
        ({ duration_ms: durationMs, ...item }) => ({
          ...item,
          duration_min: durationMs / MINUTE_MS,
        }),
      ),
      defect_reasons: listLargestFirst(defectsByReason, 'count'),
    };
  }

  return { addSummary, buildReport };
}
