import {
  advanceSignalCursor,
  affectsDowntime,
  affectsRunIntervals,
  createSignalWindow,
  deduplicateSignals,
  getCountHourStart,
  groupByKey,
  hasSignalStateChanged,
  listCountChanges,
  planSignalDowntime,
  rebuildRunIntervals,
  shouldPublishSignal,
  sumBy,
  toMachineSignal,
} from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { refreshMachineStatus } from '../records/machineStatus.js';
import { fetchSignalCursor, fetchSurroundingSignals, fetchTouchingRecords } from './signalReads.js';
import { createKeyRefusal } from './SignalRefusal.js';
import {
  writeMachineCounts,
  writeRawSignals,
  writeRunIntervals,
  writeSignalDowntime,
} from './signalWrites.js';

async function fetchSignalWindow(scope, cursor, signals) {
  const latest = cursor.recent_signals.at(-1);
  const isInOrder = !latest || signals[0].ts > latest.ts;
  const stored = isInOrder
    ? cursor.recent_signals
    : await fetchSurroundingSignals(scope, signals[0].ts, signals.at(-1).ts);
  return createSignalWindow(stored, signals);
}

/** Stores `signals`, which are in time order, with all that follows from them. */
async function applySignals(scope, signals) {
  const machineRef = scope.plantRef.collection('machines').doc(scope.machineId);
  const [machine, cursor] = await Promise.all([
    fetchRecord(machineRef, scope.transaction),
    fetchSignalCursor(scope),
  ]);
  if (!machine || machine.archived) throw createKeyRefusal('The machine is archived or deleted.');

  const signalWindow = await fetchSignalWindow(scope, cursor, signals);
  if (!signalWindow) return { storedCount: 0, changedSignal: null };

  const [storedIntervals, downtimeEvents] = await Promise.all([
    affectsRunIntervals(signalWindow) && fetchTouchingRecords(scope, 'runIntervals', signalWindow),
    affectsDowntime(signalWindow) && fetchTouchingRecords(scope, 'downtimeEvents', signalWindow),
  ]);
  const intervals = storedIntervals ? rebuildRunIntervals(storedIntervals, signalWindow) : [];
  if (storedIntervals) writeRunIntervals(scope, storedIntervals, intervals);
  if (downtimeEvents) writeSignalDowntime(scope, planSignalDowntime(downtimeEvents, signalWindow));

  const countChanges = listCountChanges(signalWindow, machine.ideal_cycle_sec);
  const nextCursor = advanceSignalCursor(cursor, {
    added: signalWindow.added,
    addedParts: sumBy(countChanges, (change) => change.parts),
    openRunStartAt: intervals.find((interval) => interval.end_at === null)?.start_at,
  });
  writeRawSignals(scope, signalWindow.added);
  writeMachineCounts(scope, countChanges, nextCursor);

  const signal = toMachineSignal(nextCursor);
  if (shouldPublishSignal(machine.signal, signal)) scope.transaction.update(machineRef, { signal });
  return {
    storedCount: signalWindow.added.length,
    changedSignal: hasSignalStateChanged(machine.signal, signal) ? signal : null,
  };
}

/**
 * Stores one machine's `signals` and returns how many were new. Each hour of signals has its own
 * transaction, which bounds what a late batch reads. A request that fails midway can be repeated.
 */
export async function ingestSignals({ plantRef, machineId, signals, now }) {
  const readings = signals.map(({ state, part_count, ts }) => ({ state, part_count, ts }));
  const hourGroups = groupByKey(deduplicateSignals(readings), ({ ts }) => getCountHourStart(ts));

  const results = [];
  for (const hourSignals of hourGroups.values()) {
    results.push(
      await plantRef.firestore.runTransaction((transaction) =>
        applySignals({ transaction, plantRef, machineId }, hourSignals),
      ),
    );
  }

  const changedSignal = results.findLast((result) => result.changedSignal)?.changedSignal;
  if (changedSignal) {
    const changedAt = Math.min(changedSignal.state_since, now);
    await refreshMachineStatus({ plantRef, machineId, now, changedAt });
  }
  return sumBy(results, (result) => result.storedCount);
}
