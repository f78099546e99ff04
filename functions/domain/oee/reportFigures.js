import { MINUTE_MS } from '../common/index.js';
import { getTotalCount } from './outputSummary.js';
import { sumDowntimeMs } from './timeSummary.js';

const divideOrNull = (dividend, divisor) => (divisor > 0 ? dividend / divisor : null);

export function createSums() {
  return {
    breakMs: 0,
    plannedMs: 0,
    runMs: 0,
    plannedDowntimeMs: 0,
    unplannedDowntimeMs: 0,
    idealMs: 0,
    good: 0,
    rejected: 0,
    rework: 0,
    scrap: 0,
    occurrenceCount: 0,
  };
}

export function addTime(sums, time) {
  sums.breakMs += time.break_ms;
  sums.plannedMs += time.planned_ms;
  sums.runMs += time.run_ms;
  sums.plannedDowntimeMs += sumDowntimeMs(time.downtime, true);
  sums.unplannedDowntimeMs += sumDowntimeMs(time.downtime, false);
}

export function addOutput(sums, output) {
  sums.idealMs += output.ideal_ms;
  sums.good += output.good;
  sums.rejected += output.rejected;
  sums.rework += output.rework;
  sums.scrap += output.scrap;
}

/** Divides sums into a report's figures. Ratios are unrounded, and null when a divisor is 0. */
export function toFigures(sums) {
  const totalCount = getTotalCount(sums);
  const availability = divideOrNull(sums.runMs, sums.plannedMs);
  const performance = divideOrNull(Math.min(sums.idealMs, sums.runMs), sums.runMs);
  const quality = divideOrNull(sums.good, totalCount);
  const hasOee = ![availability, performance, quality].includes(null);

  return {
    planned_min: sums.plannedMs / MINUTE_MS,
    run_min: sums.runMs / MINUTE_MS,
    unplanned_downtime_min: sums.unplannedDowntimeMs / MINUTE_MS,
    planned_downtime_min: sums.plannedDowntimeMs / MINUTE_MS,
    break_min: sums.breakMs / MINUTE_MS,
    ideal_min: sums.idealMs / MINUTE_MS,
    good: sums.good,
    rejected: sums.rejected,
    rework: sums.rework,
    scrap: sums.scrap,
    availability,
    performance,
    quality,
    oee: hasOee ? availability * performance * quality : null,
    first_pass_yield: divideOrNull(sums.good, totalCount + sums.rework),
    is_performance_capped: sums.runMs > 0 && sums.idealMs > sums.runMs,
    occurrence_count: sums.occurrenceCount,
  };
}

/** Splits `planned_min` into the time that made good parts, and the loss of each OEE factor. */
export function splitPlannedTime(figures) {
  const netRunMin = Math.min(figures.ideal_min, figures.run_min);
  const productiveMin = netRunMin * (figures.quality ?? 0);
  return {
    productive: productiveMin,
    quality: netRunMin - productiveMin,
    speed: figures.run_min - netRunMin,
    downtime: figures.planned_min - figures.run_min,
  };
}
