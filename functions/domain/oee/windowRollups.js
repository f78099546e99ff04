// A window rollup is one machine's stored summary of one report window: the window's own fields,
// `output`, and either `time` or, while `time` can still change with the clock, the `spans` of the
// closed records. `output_read_at` and `time_read_at` say when each part's records were read.
import { groupByKey } from '../common/index.js';
import { getWindowKey } from './reportWindows.js';
import { summarizeTime } from './timeSummary.js';

export function toMonth(date) {
  return date.slice(0, 7);
}

/**
 * Encodes window rollups as a document's `days`: JSON text for each shift date. Text decodes far
 * faster than nested Firestore maps, and a short period can select its own dates.
 */
export function encodeRollupDays(rollups) {
  const rollupsByDate = groupByKey(rollups, (rollup) => rollup.shift_date);
  return Object.fromEntries(
    [...rollupsByDate].map(([date, dateRollups]) => [date, JSON.stringify(dateRollups)]),
  );
}

export function decodeRollupDays(days = {}) {
  return Object.values(days).flatMap((json) => JSON.parse(json));
}

export function createEmptyRollup(reportWindow) {
  return { ...reportWindow, output: [], output_read_at: 0, time: null, spans: [], time_read_at: 0 };
}

/**
 * Applies `updates`, each `{ reportWindow, readAtField, fields }`, to stored rollups. An update
 * that was read before the stored part is dropped, so refreshes may finish in any order.
 */
export function mergeRollupUpdates(storedRollups, updates) {
  const rollupsByKey = new Map(storedRollups.map((rollup) => [getWindowKey(rollup), rollup]));
  for (const { reportWindow, readAtField, fields } of updates) {
    const key = getWindowKey(reportWindow);
    const stored = rollupsByKey.get(key) ?? createEmptyRollup(reportWindow);
    if (fields[readAtField] >= stored[readAtField]) {
      rollupsByKey.set(key, { ...stored, ...reportWindow, ...fields });
    }
  }
  return [...rollupsByKey.values()];
}

/**
 * Replaces `spans` with the final `time` in each rollup that ends by `settledUntil`: the time of
 * the machine's earliest open record, or now, as known at `readAt`.
 */
export function settleRollups(rollups, { settledUntil, readAt }) {
  return rollups.map((rollup) => {
    const isFinal = rollup.end_at <= settledUntil && rollup.time_read_at <= readAt;
    if (rollup.time !== null || !isFinal) return rollup;
    return { ...rollup, time: summarizeTime(rollup, rollup.spans, rollup.end_at), spans: null };
  });
}

/** Returns a rollup's time summary at `now`, with the spans of the records that are still open. */
export function getRollupTime(rollup, openSpans, now) {
  return rollup.time ?? summarizeTime(rollup, [...rollup.spans, ...openSpans], now);
}
