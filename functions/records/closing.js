import { getLockPath, INTERVAL_FIELDS } from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { fetchOpenMachineRecords, fetchSessionDowntime } from './openRecords.js';
import { getPlantDocumentRef, updateRecord } from './recordUpdates.js';

// An end that the server chooses is marked `is_end_estimated`. The kiosk may have been offline
// when the record really ended, and its earlier time then replaces the estimate.

function closeRecord({ plantRef, collectionName, id, endAt, details }) {
  const { startField, endField } = INTERVAL_FIELDS[collectionName];
  return plantRef.firestore.runTransaction(async (transaction) => {
    const record = await fetchRecord(plantRef.collection(collectionName).doc(id), transaction);
    if (record?.[endField] !== null) return;
    const changes = {
      [endField]: Math.max(endAt, record[startField]),
      is_end_estimated: true,
      ...details,
    };
    await updateRecord(transaction, { plantRef, collectionName, record, changes });
  });
}

/** Ends an open downtime event and releases the machine's lock. A closed one is left as it is. */
function closeDowntime({ plantRef, downtimeId, endAt }) {
  return closeRecord({ plantRef, collectionName: 'downtimeEvents', id: downtimeId, endAt });
}

/** Closes an open session and releases the machine's lock. Its trigger ends its downtime. */
export function closeSession({ plantRef, sessionId, closedAt, closeReason }) {
  return closeRecord({
    plantRef,
    collectionName: 'checkSessions',
    id: sessionId,
    endAt: closedAt,
    details: { close_reason: closeReason },
  });
}

export async function closeSessionDowntime({ plantRef, sessionId, closedAt }) {
  for (const event of await fetchSessionDowntime({ plantRef, sessionId, closedAt })) {
    await closeDowntime({ plantRef, downtimeId: event.id, endAt: closedAt });
  }
}

/**
 * Closes what a machine's revoked kiosk left open, and deletes the lock that it owned, so that the
 * next kiosk can create its own. A signal's downtime stays open.
 */
export async function closeKioskRecords({ plantRef, machineId, now }) {
  const [sessions, downtimeEvents] = await Promise.all(
    ['checkSessions', 'downtimeEvents'].map((collectionName) =>
      fetchOpenMachineRecords({ plantRef, collectionName, machineId }),
    ),
  );
  for (const event of downtimeEvents.filter(({ source }) => source === 'operator')) {
    await closeDowntime({ plantRef, downtimeId: event.id, endAt: now });
  }
  for (const { id: sessionId } of sessions) {
    await closeSession({ plantRef, sessionId, closedAt: now, closeReason: 'unpaired' });
  }
  await getPlantDocumentRef(plantRef, getLockPath(machineId)).delete();
}
