import { decodeRollupDays, encodeRollupDays } from '@shiftmark/domain';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { fetchRecords } from '../lib/firestoreReads.js';
import { queryRecords } from './sourceRecords.js';

function getRollupRef({ plantRef, machineId, month }) {
  return plantRef.collection('rollups').doc(`${machineId}_${month}`);
}

/** Returns one machine's window rollups of a month, and the database's time of the read. */
export async function fetchMonthRollups(target) {
  const snapshot = await getRollupRef(target).get();
  return { rollups: decodeRollupDays(snapshot.get('days')), readAt: snapshot.readTime.toMillis() };
}

/** Replaces one machine's window rollups of a month with `transform(storedRollups)`, atomically. */
export function updateMonthRollups(target, transform) {
  const { plantRef, machineId, month } = target;
  const rollupRef = getRollupRef(target);
  return plantRef.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(rollupRef);
    const days = encodeRollupDays(transform(decodeRollupDays(snapshot.get('days'))));
    transaction.set(rollupRef, { machine_id: machineId, month, days });
    // Screens listen to this small document instead of the month's, to know when to ask again.
    transaction.set(plantRef.collection('rollupUpdates').doc(machineId), {
      machine_id: machineId,
      updated_at: FieldValue.serverTimestamp(),
    });
  });
}

/** Returns `{ machineId, rollups }` for each machine, with only `dates`, which are in `month`. */
export async function fetchRollupsOfDates({ plantRef, machineId, month, dates }) {
  const records = await fetchRecords(
    queryRecords(plantRef, 'rollups', machineId)
      .where('month', '==', month)
      .select('machine_id', ...dates.map((date) => new FieldPath('days', date))),
  );
  return records.map((record) => ({
    machineId: record.machine_id,
    rollups: decodeRollupDays(record.days),
  }));
}
