import { buildMachineRecord, machineSchema } from '@shiftmark/domain';
import { createRefusal } from '../lib/refusals.js';
import { fetchActiveKiosk } from '../pairing/activeKiosks.js';
import { defineRecordCallable, saveRecord } from './saveRecord.js';

export const saveMachine = defineRecordCallable(machineSchema, (request) =>
  saveRecord(request, 'machines', {
    buildRecord: () => buildMachineRecord(request.fields, request.now),
  }),
);

export async function getMachineArchiveChanges({ transaction, plantRef }, machine, archived) {
  if (archived && (await fetchActiveKiosk({ plantRef, machineId: machine.id }, transaction))) {
    throw createRefusal('failed-precondition', { key: 'setup:refusals.machineHasKiosk' });
  }
  return { archived };
}
