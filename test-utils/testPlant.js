import { randomUUID } from 'node:crypto';
import { FORMAT_VERSION } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../functions/lib/firestoreReads.js';
import { getAdminSdk } from './adminSdk.js';
import { RECORD_DEFAULTS } from './recordDefaults.js';

/** Creates an empty plant with a unique id, so that tests share the emulators without conflict. */
export async function createTestPlant(fields = {}) {
  const ref = getAdminSdk().firestore.doc(`plants/${randomUUID()}`);
  await ref.set({
    name: 'Northfield plant',
    timezone: 'UTC',
    match_threshold: 0.6,
    credentials_version: 0,
    format_version: FORMAT_VERSION,
    ...fields,
  });

  return {
    id: ref.id,
    ref,
    async addRecord(collectionName, { id = randomUUID(), ...overrides } = {}) {
      const recordFields = { ...RECORD_DEFAULTS[collectionName], ...overrides };
      await ref.collection(collectionName).doc(id).set(recordFields);
      return { id, ...recordFields };
    },
    updateRecord: (collectionName, id, changes) =>
      ref.collection(collectionName).doc(id).update(changes),
    fetchRecord: (collectionName, id) => fetchRecord(ref.collection(collectionName).doc(id)),
    fetchRecords: (collectionName) => fetchRecords(ref.collection(collectionName)),
  };
}

/** Creates a plant with three shifts around the clock, and one of each record that a kiosk needs. */
export async function createWorkingPlant(fields) {
  const plant = await createTestPlant(fields);
  const { addRecord } = plant;
  const [machine, operator, workOrder, ...shifts] = await Promise.all([
    addRecord('machines'),
    addRecord('operators'),
    addRecord('workOrders'),
    addRecord('shifts'),
    addRecord('shifts', { name: 'Evening', start_time: '14:00', end_time: '22:00' }),
    addRecord('shifts', { name: 'Night', start_time: '22:00', end_time: '06:00' }),
  ]);
  const [jobCard, toolChange, breakdown, maintenance, reject, rework, scrap] = await Promise.all([
    addRecord('jobCards', { work_order_id: workOrder.id, machine_id: machine.id }),
    addRecord('reasons'),
    addRecord('reasons', { label: 'Machine breakdown' }),
    addRecord('reasons', { label: 'Maintenance', planned: true }),
    addRecord('reasons', { kind: 'reject', label: 'Surface defect' }),
    addRecord('reasons', { kind: 'rework', label: 'Burrs' }),
    addRecord('reasons', { kind: 'scrap', label: 'Out of tolerance' }),
  ]);
  const reasons = { toolChange, breakdown, maintenance, reject, rework, scrap };
  return { ...plant, machine, operator, workOrder, shifts, jobCard, reasons };
}
