import { getCountHourStart, SIGNAL_RETENTION_MS } from '@shiftmark/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

/** Each function takes `scope`: the `{ transaction, plantRef, machineId }` of one ingest step. */
const getTimedRef = ({ plantRef, machineId }, collectionName, time) =>
  plantRef.collection(collectionName).doc(`${machineId}_${time}`);

export function writeRawSignals(scope, signals) {
  for (const signal of signals) {
    scope.transaction.set(getTimedRef(scope, 'machineSignals', signal.ts), {
      ...signal,
      machine_id: scope.machineId,
      expires_at: Timestamp.fromMillis(signal.ts + SIGNAL_RETENTION_MS),
    });
  }
}

/**
 * Adds `countChanges` to the hourly counts, and stores `cursor` in the latest one. A repeated
 * request cannot count twice, since the same transaction stores the signals.
 */
export function writeMachineCounts(scope, countChanges, cursor) {
  const fieldsByHour = new Map([[getCountHourStart(cursor.recent_signals.at(-1).ts), { cursor }]]);
  for (const { hourStart, minute, parts } of countChanges) {
    const fields = fieldsByHour.get(hourStart) ?? {};
    fields.parts_by_minute = { ...fields.parts_by_minute, [minute]: FieldValue.increment(parts) };
    fieldsByHour.set(hourStart, fields);
  }
  for (const [hourStart, fields] of fieldsByHour) {
    scope.transaction.set(
      getTimedRef(scope, 'machineCounts', hourStart),
      { machine_id: scope.machineId, start_at: hourStart, ...fields },
      { merge: true },
    );
  }
}

/** Replaces `storedIntervals` with `intervals`, writing only the differences. */
export function writeRunIntervals(scope, storedIntervals, intervals) {
  const getRef = (interval) => getTimedRef(scope, 'runIntervals', interval.start_at);
  const findSameStart = (others, { start_at }) =>
    others.find((other) => other.start_at === start_at);

  for (const stored of storedIntervals) {
    if (!findSameStart(intervals, stored)) {
      scope.transaction.delete(scope.plantRef.collection('runIntervals').doc(stored.id));
    }
  }
  for (const interval of intervals) {
    const stored = findSameStart(storedIntervals, interval);
    if (stored?.end_at !== interval.end_at) {
      scope.transaction.set(getRef(interval), { machine_id: scope.machineId, ...interval });
    }
  }
}

/** Writes a plan of `planSignalDowntime`. The downtime trigger fills in each event's shift. */
export function writeSignalDowntime({ transaction, plantRef, machineId }, { created, retimed }) {
  const eventsRef = plantRef.collection('downtimeEvents');
  for (const { id, ...times } of retimed) transaction.update(eventsRef.doc(id), times);

  for (const event of created) {
    const eventRef = eventsRef.doc();
    transaction.create(eventRef, {
      ...event,
      client_id: eventRef.id,
      owner_uid: null,
      machine_id: machineId,
      session_id: null,
      operator_id: null,
      job_card_id: null,
      shift_id: null,
      shift_date: null,
      remarks: '',
      status: 'valid',
      revisions: [],
      received_at: FieldValue.serverTimestamp(),
    });
  }
}
