import { HOUR_MS, MINUTE_MS } from '../common/index.js';
import { listPartSteps } from './partCounting.js';

/** Returns the `start_at` of the `machineCounts` record, one for each UTC hour, that holds `ts`. */
export function getCountHourStart(ts) {
  return ts - (ts % HOUR_MS);
}

/**
 * Returns `{ hourStart, minute, parts }` for each minute whose count the added signals change.
 * A late reading moves parts to an earlier minute, so `parts` can be negative.
 */
export function listCountChanges(signalWindow, idealCycleSec) {
  const partsByMinuteStart = new Map();
  function addSteps(signals, sign) {
    for (const { ts, parts } of listPartSteps({ signals, idealCycleSec })) {
      const minuteStart = ts - (ts % MINUTE_MS);
      partsByMinuteStart.set(
        minuteStart,
        (partsByMinuteStart.get(minuteStart) ?? 0) + sign * parts,
      );
    }
  }
  addSteps(signalWindow.merged, 1);
  addSteps(signalWindow.stored, -1);

  return [...partsByMinuteStart]
    .filter(([, parts]) => parts !== 0)
    .map(([minuteStart, parts]) => ({
      hourStart: getCountHourStart(minuteStart),
      minute: (minuteStart % HOUR_MS) / MINUTE_MS,
      parts,
    }));
}

/** Sums the parts of `machineCounts` records in the minutes that start in [startAt, endAt). */
export function sumMachineParts(machineCounts, { startAt, endAt }) {
  let total = 0;
  for (const record of machineCounts) {
    for (const [minute, parts] of Object.entries(record.parts_by_minute ?? {})) {
      const minuteStart = record.start_at + Number(minute) * MINUTE_MS;
      if (minuteStart >= startAt && minuteStart < endAt) total += parts;
    }
  }
  return total;
}
