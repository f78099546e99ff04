import { SECOND_MS, sumBy } from '../common/index.js';

const OUTLIER_RATE_FACTOR = 10;
const OUTLIER_ALLOWANCE_PARTS = 10;

/** Returns the parts made between two readings, or null when the step is an outlier. */
function measureStep(previous, current, idealCycleSec) {
  const isReset = current.part_count < previous.part_count;
  const parts = isReset ? current.part_count : current.part_count - previous.part_count;
  const idealParts = (current.ts - previous.ts) / SECOND_MS / idealCycleSec;
  return parts > OUTLIER_RATE_FACTOR * idealParts + OUTLIER_ALLOWANCE_PARTS ? null : parts;
}

export function sortSignals(signals) {
  return [...signals].sort((first, second) => first.ts - second.ts);
}

/** Returns `signals` in time order, keeping the first of those that share a `ts`. */
export function deduplicateSignals(signals) {
  return sortSignals(signals).filter(
    (signal, index, sorted) => signal.ts !== sorted[index - 1]?.ts,
  );
}

/** Returns `{ ts, parts }` for each accepted reading of a cumulative counter after the first. */
export function listPartSteps({ signals, idealCycleSec }) {
  const [baseline, ...readings] = deduplicateSignals(signals);
  const steps = [];
  let accepted = baseline;
  let outlier = null;

  for (const reading of readings) {
    const parts =
      measureStep(accepted, reading, idealCycleSec) ??
      (outlier && measureStep(outlier, reading, idealCycleSec));
    if (parts === null) {
      outlier = reading;
    } else {
      steps.push({ ts: reading.ts, parts });
      accepted = reading;
      outlier = null;
    }
  }
  return steps;
}

/** Returns the parts made according to `{ ts, part_count }` readings in any order. */
export function countSignalParts({ signals, idealCycleSec }) {
  return sumBy(listPartSteps({ signals, idealCycleSec }), (step) => step.parts);
}
