import { SECOND_MS } from '../common/index.js';
import { SIGNAL_TIMEOUT_MS } from './runIntervals.js';
import { SIGNAL_CONTEXT_SIZE } from './signalWindow.js';
import { deduplicateSignals } from './partCounting.js';

/** Each write of a machine is a read for every listener, so an unchanged state waits this long. */
const PUBLISH_INTERVAL_MS = 30 * SECOND_MS;

/** The cursor of a machine that has never signalled. */
export const EMPTY_SIGNAL_CURSOR = { recent_signals: [], state_since: null, part_total: 0 };

/**
 * Returns the cursor after the `added` signals, which made `addedParts` parts. A cursor holds
 * what the next signal needs from the earlier ones, so that a signal in order reads none of them.
 * `openRunStartAt` is the start of the open run interval, which a late signal can move.
 */
export function advanceSignalCursor(cursor, { added, addedParts, openRunStartAt }) {
  let latest = cursor.recent_signals.at(-1);
  let stateSince = cursor.state_since;
  for (const signal of added) {
    if (latest && signal.ts < latest.ts) continue;
    const isSameState =
      latest?.state === signal.state && signal.ts - latest.ts <= SIGNAL_TIMEOUT_MS;
    if (!isSameState) stateSince = signal.ts;
    latest = signal;
  }

  const signals = deduplicateSignals([...cursor.recent_signals, ...added]);
  return {
    recent_signals: signals.slice(-SIGNAL_CONTEXT_SIZE),
    state_since: openRunStartAt ?? stateSince,
    part_total: cursor.part_total + addedParts,
  };
}

/** Returns the value of a machine's `signal` field for `cursor`. */
export function toMachineSignal(cursor) {
  const { state, ts } = cursor.recent_signals.at(-1);
  return { state, ts, state_since: cursor.state_since, part_total: cursor.part_total };
}

export function hasSignalStateChanged(published, current) {
  return published?.state !== current.state || published.state_since !== current.state_since;
}

/** Whether a machine's `signal` field, which holds `published`, is to be set to `current`. */
export function shouldPublishSignal(published, current) {
  if (hasSignalStateChanged(published, current)) return true;
  const isCorrection = current.ts === published.ts && current.part_total !== published.part_total;
  return isCorrection || current.ts - published.ts >= PUBLISH_INTERVAL_MS;
}
