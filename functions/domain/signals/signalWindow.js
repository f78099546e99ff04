import { sortSignals } from './partCounting.js';

/**
 * How many stored signals a window holds on each side of the added ones. Part counting needs
 * them to tell an outlier from a counter that moved.
 */
export const SIGNAL_CONTEXT_SIZE = 5;

/**
 * Describes the part of a machine's history that `incoming` signals change. `stored` holds the
 * stored signals between them and on each side. Returns null when all of them are repeats.
 * Only time from `startAt` to `endAt` is affected; `endAt` is Infinity when no later signal exists.
 */
export function createSignalWindow(stored, incoming) {
  const storedTimes = new Set(stored.map((signal) => signal.ts));
  const added = sortSignals(incoming.filter((signal) => !storedTimes.has(signal.ts)));
  if (added.length === 0) return null;

  const merged = sortSignals([...stored, ...added]);
  const firstIndex = merged.indexOf(added[0]);
  const lastIndex = merged.indexOf(added.at(-1));
  const affected = merged.slice(Math.max(firstIndex - 1, 0), lastIndex + 2);
  return {
    stored: sortSignals(stored),
    added,
    merged,
    affected,
    startAt: affected[0].ts,
    endAt: merged[lastIndex + 1]?.ts ?? Infinity,
  };
}
