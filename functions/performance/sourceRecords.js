import {
  applySignalTimeout,
  canSessionTimeOut,
  INTERVAL_FIELDS,
  QUANTITY_FIELDS,
  toDowntimeSpans,
  toRunSpans,
  toSessionSpans,
} from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';

/** The collections whose records cover time. A record is open while its end is null. */
export const TIME_SOURCES = {
  sessions: { collection: 'checkSessions', ...INTERVAL_FIELDS.checkSessions },
  downtimeEvents: { collection: 'downtimeEvents', ...INTERVAL_FIELDS.downtimeEvents },
  runIntervals: { collection: 'runIntervals', startField: 'start_at', endField: 'end_at' },
};

/** Returns the query of a collection's records: one machine's, or all when `machineId` is absent. */
export function queryRecords(plantRef, collectionName, machineId) {
  const collection = plantRef.collection(collectionName);
  return machineId ? collection.where('machine_id', '==', machineId) : collection;
}

function fetchClosedRecords(source, { plantRef, machineId, startAt, endAt }) {
  return fetchRecords(
    queryRecords(plantRef, source.collection, machineId)
      .where(source.endField, '>', startAt)
      .where(source.startField, '<', endAt)
      .orderBy(source.endField)
      .orderBy(source.startField),
  );
}

function fetchOpenRecords(source, { plantRef, machineId, endAt }) {
  return fetchRecords(
    queryRecords(plantRef, source.collection, machineId)
      .where(source.endField, '==', null)
      .where(source.startField, '<', endAt),
  );
}

/** Reads what `getLastActivityAt` needs of one session: its latest entry and its downtime. */
async function fetchSessionActivity(plantRef, session) {
  const querySessionRecords = (name) =>
    plantRef.collection(name).where('session_id', '==', session.id);
  const [entries, downtimeEvents] = await Promise.all([
    fetchRecords(
      querySessionRecords('productionEntries')
        .where('status', '==', 'valid')
        .orderBy('recorded_at', 'desc')
        .limit(1),
    ),
    fetchRecords(querySessionRecords('downtimeEvents')),
  ]);
  return { entries, downtimeEvents };
}

async function buildSpans({ plantRef, now }, [sessions, downtimeEvents, runIntervals]) {
  const activities = await Promise.all(
    sessions
      .filter((session) => canSessionTimeOut({ session, now }))
      .map((session) => fetchSessionActivity(plantRef, session)),
  );
  return [
    ...toSessionSpans({
      sessions,
      entries: activities.flatMap((activity) => activity.entries),
      downtimeEvents: activities.flatMap((activity) => activity.downtimeEvents),
      now,
    }),
    ...toDowntimeSpans(downtimeEvents, now),
    ...toRunSpans(runIntervals, now),
  ];
}

/** Returns the spans of closed records in `scope`: `{ plantRef, machineId, startAt, endAt, now }`. */
export async function fetchClosedSpans(scope) {
  const fetches = Object.values(TIME_SOURCES).map((source) => fetchClosedRecords(source, scope));
  return buildSpans(scope, await Promise.all(fetches));
}

/** A machine's `signal` gives both its open run interval and when that times out, in one read. */
async function fetchOpenRunIntervals({ plantRef, machineId, endAt, now }) {
  const machinesRef = plantRef.collection('machines');
  const machines = machineId
    ? [await fetchRecord(machinesRef.doc(machineId))]
    : await fetchRecords(
        machinesRef.where('signal.state', '==', 'run').where('signal.state_since', '<', endAt),
      );
  return machines
    .filter((machine) => machine?.signal?.state === 'run')
    .map(({ id, signal }) =>
      applySignalTimeout(
        { machine_id: id, start_at: signal.state_since, end_at: null },
        signal,
        now,
      ),
    );
}

/** Returns the spans of the open records that started before `scope.endAt`. */
export async function fetchOpenSpans(scope) {
  const fetches = [
    fetchOpenRecords(TIME_SOURCES.sessions, scope),
    fetchOpenRecords(TIME_SOURCES.downtimeEvents, scope),
    fetchOpenRunIntervals(scope),
  ];
  return buildSpans(scope, await Promise.all(fetches));
}

/** Returns the time up to which no open record can change the machine's time: at most `now`. */
export async function fetchSettledUntil({ plantRef, machineId, now }) {
  const startTimes = await Promise.all(
    Object.values(TIME_SOURCES).map(async (source) => {
      const records = await fetchOpenRecords(source, { plantRef, machineId, endAt: now });
      return records.map((record) => record[source.startField]);
    }),
  );
  return Math.min(now, ...startTimes.flat());
}

export const SUMMARIZED_ENTRY_FIELDS = [
  'recorded_at',
  'operator_id',
  'status',
  ...QUANTITY_FIELDS,
  'reason_ids',
  'ideal_cycle_sec',
];

export function fetchEntries({ plantRef, machineId, startAt, endAt }) {
  return fetchRecords(
    queryRecords(plantRef, 'productionEntries', machineId)
      .where('recorded_at', '>=', startAt)
      .where('recorded_at', '<', endAt)
      .select(...SUMMARIZED_ENTRY_FIELDS),
  );
}
