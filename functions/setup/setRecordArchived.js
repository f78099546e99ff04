import { isRecordArchived } from '@shiftmark/domain';
import { boolean, object, string } from 'yup';
import { fetchRequiredRecord } from '../lib/firestoreReads.js';
import { getJobCardArchiveChanges } from './jobCards.js';
import { getMachineArchiveChanges } from './machines.js';
import { getOperatorArchiveChanges } from './operators.js';
import { getReasonArchiveChanges } from './reasons.js';
import { defineRecordCallable } from './saveRecord.js';
import { getShiftArchiveChanges } from './shifts.js';
import { getWorkOrderArchiveChanges } from './workOrders.js';

// Each returns the record's changed fields, or throws a refusal when its state forbids the change.
const ARCHIVE_HANDLERS = {
  machines: getMachineArchiveChanges,
  shifts: getShiftArchiveChanges,
  operators: getOperatorArchiveChanges,
  workOrders: getWorkOrderArchiveChanges,
  jobCards: getJobCardArchiveChanges,
  reasons: getReasonArchiveChanges,
};

/** Archives or restores a master data record. Nothing is deleted, so reports keep their names. */
export const setRecordArchived = defineRecordCallable(
  object({
    collection: string().oneOf(Object.keys(ARCHIVE_HANDLERS)).required(),
    archived: boolean().required(),
  }),
  async (request) => {
    const { transaction, plantRef, id, fields } = request;
    const recordRef = plantRef.collection(fields.collection).doc(id);
    const record = await fetchRequiredRecord(recordRef, transaction);
    if (isRecordArchived(fields.collection, record) === fields.archived) return;

    const changes = await ARCHIVE_HANDLERS[fields.collection](request, record, fields.archived);
    transaction.update(recordRef, changes);
  },
);
