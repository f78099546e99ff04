import { deriveMachineStatus } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';
import { fetchOpenMachineRecords } from './openRecords.js';

async function fetchKioskSeenAt(plantRef, machineId) {
  const heartbeats = await fetchRecords(
    plantRef.collection('kioskHeartbeats').where('machine_id', '==', machineId),
  );
  return Math.max(0, ...heartbeats.map((heartbeat) => heartbeat.last_seen));
}

/**
 * Recomputes a machine's stored `status`, and writes it only when it has changed.
 * `changedAt` is the event time of the cause, which is earlier than `now` after a late sync.
 */
export async function refreshMachineStatus({ plantRef, machineId, now, changedAt = now }) {
  const machineRef = plantRef.collection('machines').doc(machineId);
  const kioskSeenAt = await fetchKioskSeenAt(plantRef, machineId);

  await plantRef.firestore.runTransaction(async (transaction) => {
    const machine = await fetchRecord(machineRef, transaction);
    if (!machine) return;
    const [[openSession], [openDowntime]] = await Promise.all(
      ['checkSessions', 'downtimeEvents'].map((collectionName) =>
        fetchOpenMachineRecords({ plantRef, collectionName, machineId }, transaction),
      ),
    );

    const { signal } = machine;
    const status = deriveMachineStatus({ signal, openSession, openDowntime, kioskSeenAt, now });
    if (status === machine.status) return;
    const statusAt = openDowntime?.start_at ?? Math.max(changedAt, machine.status_at ?? 0);
    transaction.update(machineRef, { status, status_at: Math.min(statusAt, now) });
  });
}
