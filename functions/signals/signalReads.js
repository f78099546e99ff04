import { EMPTY_SIGNAL_CURSOR, SIGNAL_CONTEXT_SIZE } from '@shiftmark/domain';
import { fetchRecords } from '../lib/firestoreReads.js';

/** Each function takes `scope`: the `{ transaction, plantRef, machineId }` of one ingest step. */
const queryMachineRecords = ({ plantRef, machineId }, collectionName) =>
  plantRef.collection(collectionName).where('machine_id', '==', machineId);

/** The cursor is kept in the machine's latest hourly count, which each signal writes anyway. */
export async function fetchSignalCursor(scope) {
  const query = queryMachineRecords(scope, 'machineCounts').orderBy('start_at', 'desc').limit(1);
  const [latestCount] = await fetchRecords(query, scope.transaction);
  return latestCount?.cursor ?? EMPTY_SIGNAL_CURSOR;
}

/** Returns the stored signals from `firstTs` to `lastTs`, with their neighbours on each side. */
export async function fetchSurroundingSignals(scope, firstTs, lastTs) {
  const signals = queryMachineRecords(scope, 'machineSignals');
  const queries = [
    signals.where('ts', '<', firstTs).orderBy('ts', 'desc').limit(SIGNAL_CONTEXT_SIZE),
    signals.where('ts', '>=', firstTs).where('ts', '<=', lastTs).orderBy('ts'),
    signals.where('ts', '>', lastTs).orderBy('ts').limit(SIGNAL_CONTEXT_SIZE),
  ];
  const results = await Promise.all(queries.map((query) => fetchRecords(query, scope.transaction)));
  return results.flat();
}

/** Returns the records of `collectionName` whose `start_at` to `end_at` touches the window. */
export async function fetchTouchingRecords(scope, collectionName, { startAt, endAt }) {
  const records = queryMachineRecords(scope, collectionName).where(
    'start_at',
    '<=',
    Math.min(endAt, Number.MAX_SAFE_INTEGER),
  );
  const queries = [
    records.where('end_at', '==', null),
    records.where('end_at', '>=', startAt).orderBy('end_at').orderBy('start_at'),
  ];
  const results = await Promise.all(queries.map((query) => fetchRecords(query, scope.transaction)));
  return results.flat();
}
