import { buildMachineRecord, machineSchema } from '@shiftmark/domain';
import { fetchRecords } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';
import { defineRecordCallable, saveRecord } from './saveRecord.js';

export const saveMachine = defineRecordCallable(machineSchema, (request) =>
  saveRecord(request, 'machines', {
    buildRecord: () => buildMachineRecord(request.fields, request.now),
  }),
);

export async function getMachineArchiveChanges({ transaction, plantRef }, machine, archived) {
  const kiosks = await fetchRecords(
    plantRef.collection('kiosks').where('machine_id', '==', machine.id).where('active', '==', true),
    transaction,
  );
  if (archived && kiosks.length > 0) {
    throw createRefusal('failed-precondition', { key: 'setup:refusals.machineHasKiosk' });
  }
  return { archived };
}
