import { INTERVAL_FIELDS } from '@shiftmark/domain';
import { fetchRecords } from '../lib/firestoreReads.js';

/** Returns the open sessions or downtime events whose `field` equals `value`. */
function fetchOpenRecords({ plantRef, collectionName, field, value }, transaction) {
  const query = plantRef
    .collection(collectionName)
    .where(field, '==', value)
    .where(INTERVAL_FIELDS[collectionName].endField, '==', null);
  return fetchRecords(query, transaction);
}

export function fetchOpenMachineRecords({ plantRef, collectionName, machineId }, transaction) {
  const filter = { field: 'machine_id', value: machineId };
  return fetchOpenRecords({ plantRef, collectionName, ...filter }, transaction);
}

/** Returns the open sessions that have the job card. */
export function fetchCardSessions({ plantRef, jobCardId }, transaction) {
  const filter = { field: 'job_card_id', value: jobCardId };
  return fetchOpenRecords({ plantRef, collectionName: 'checkSessions', ...filter }, transaction);
}

/** Returns the open sessions of the operator. */
export function fetchOperatorSessions({ plantRef, operatorId }, transaction) {
  const filter = { field: 'operator_id', value: operatorId };
  return fetchOpenRecords({ plantRef, collectionName: 'checkSessions', ...filter }, transaction);
}

/** Returns the open downtime events of the session that had started by `closedAt`. */
export async function fetchSessionDowntime({ plantRef, sessionId, closedAt }, transaction) {
  const events = await fetchOpenRecords(
    { plantRef, collectionName: 'downtimeEvents', field: 'session_id', value: sessionId },
    transaction,
  );
  return events.filter((event) => event.start_at <= closedAt);
}
