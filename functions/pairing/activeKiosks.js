import { fetchRecords } from '../lib/firestoreReads.js';

/** Returns the machine's active kiosk, or null. Pairing keeps a machine to at most one. */
export async function fetchActiveKiosk({ plantRef, machineId }, transaction) {
  const query = plantRef
    .collection('kiosks')
    .where('machine_id', '==', machineId)
    .where('active', '==', true);
  const [kiosk = null] = await fetchRecords(query, transaction);
  return kiosk;
}
