import { MINUTE_MS } from '../common/index.js';

/** A signal describes the machine for this long unless another one follows. */
export const SIGNAL_TIMEOUT_MS = 3 * MINUTE_MS;

const getEndAt = (interval) => interval.end_at ?? Infinity;

/**
 * Ends an open run interval whose machine has gone silent. The stored record is only closed by
 * the next signal. `machineSignal` is the machine's `signal` field.
 */
export function applySignalTimeout(interval, machineSignal, now) {
  const timeoutAt = Math.max(machineSignal?.ts ?? 0, interval.start_at) + SIGNAL_TIMEOUT_MS;
  return interval.end_at === null && timeoutAt <= now
    ? { ...interval, end_at: timeoutAt }
    : interval;
}

/** Whether the added signals only continue a run, which leaves the stored intervals as they are. */
function isUninterruptedRun({ affected, added }) {
  const hasNoGap = affected
    .slice(1)
    .every((signal, index) => signal.ts - affected[index].ts <= SIGNAL_TIMEOUT_MS);
  const isLatest = affected.at(-1) === added.at(-1);
  const hasPredecessor = affected[0] !== added[0];
  return isLatest && hasPredecessor && hasNoGap && affected.every(({ state }) => state === 'run');
}

export function affectsRunIntervals(signalWindow) {
  const hasRunSignal = signalWindow.affected.some(({ state }) => state === 'run');
  return hasRunSignal && !isUninterruptedRun(signalWindow);
}

function listRunSpans({ affected, endAt }) {
  return affected.flatMap((signal, index) => {
    if (signal.state !== 'run' || signal.ts >= endAt) return [];
    const next = affected[index + 1];
    const spanEnd = next ? Math.min(next.ts, signal.ts + SIGNAL_TIMEOUT_MS) : Infinity;
    return [{ start: signal.ts, end: spanEnd }];
  });
}

function listSpansOutsideWindow(intervals, { startAt, endAt }) {
  return intervals
    .flatMap((interval) => [
      { start: interval.start_at, end: Math.min(getEndAt(interval), startAt) },
      { start: Math.max(interval.start_at, endAt), end: getEndAt(interval) },
    ])
    .filter(({ start, end }) => start < end);
}

/**
 * Returns the `{ start_at, end_at }` intervals that replace `intervals`, the stored ones that
 * touch the window: unchanged outside it, and derived again from the signals inside it.
 */
export function rebuildRunIntervals(intervals, signalWindow) {
  const spans = [...listSpansOutsideWindow(intervals, signalWindow), ...listRunSpans(signalWindow)];
  spans.sort((first, second) => first.start - second.start);

  const joinedSpans = [];
  for (const span of spans) {
    const previous = joinedSpans.at(-1);
    if (previous?.end === span.start) previous.end = span.end;
    else joinedSpans.push(span);
  }
  return joinedSpans.map(({ start, end }) => ({
    start_at: start,
    end_at: end === Infinity ? null : end,
  }));
}
