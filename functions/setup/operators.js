import { addDeactivationTime, buildOperatorRecord, operatorSchema } from '@shiftmark/domain';
import { removeFaceData, UNENROLLED_FIELDS } from '../face/credentialChanges.js';
import { createRefusal } from '../lib/refusals.js';
import { fetchOperatorSessions } from '../records/openRecords.js';
import { defineRecordCallable, saveRecord } from './saveRecord.js';

export const saveOperator = defineRecordCallable(operatorSchema, (request) =>
  saveRecord(request, 'operators', {
    buildRecord: () => buildOperatorRecord(request.fields),
    buildChanges: (operator) => addDeactivationTime(operator, request.fields, request.now),
  }),
);

/** Archiving an operator also deletes their face template, which no longer has a purpose. */
export async function getOperatorArchiveChanges(request, operator, archived) {
  const { transaction, plantRef, now } = request;
  const changes = addDeactivationTime(operator, { archived }, now);
  if (!archived) return changes;

  const openSessions = await fetchOperatorSessions(
    { plantRef, operatorId: operator.id },
    transaction,
  );
  if (openSessions.length > 0) {
    throw createRefusal('failed-precondition', { key: 'setup:refusals.operatorCheckedIn' });
  }
  removeFaceData(transaction, plantRef, operator.id);
  return { ...changes, ...UNENROLLED_FIELDS };
}
