import {
  buildOperationRecord,
  CLOSING_TYPES,
  getLockPath,
  INTERVAL_FIELDS,
  planLockWrite,
} from '@shiftmark/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';
import { fetchActiveKiosk } from '../pairing/activeKiosks.js';
import {
  buildRevision,
  getEffectiveChanges,
  getPlantDocumentRef,
  reviseRecord,
} from '../records/recordUpdates.js';
import { resolveEndTime } from './correctionChecks.js';

/** Ends the operation's session or stop, unless a kiosk or a supervisor has ended it since. */
export async function storeAcceptedClosing(transaction, { operation, edit, plantRef, now }) {
  const { collectionName, idField, detailField } = CLOSING_TYPES[operation.type];
  const { startField, endField } = INTERVAL_FIELDS[collectionName];
  const recordRef = plantRef.collection(collectionName).doc(operation.payload[idField]);
  const record = await fetchRecord(recordRef, transaction);
  if (record[endField] !== null && !record.is_end_estimated) return;

  const ending = { startAt: record[startField], endAt: operation.occurred_at, now };
  const changes = {
    [endField]: resolveEndTime({ ...ending, field: 'occurred_at' }),
    [detailField]: operation.payload[detailField],
  };
  await reviseRecord(transaction, { plantRef, collectionName, record, changes, edit });
}

/**
 * An accepted check-in or stop is stored open, for the machine's present kiosk to close, only when
 * nothing has followed it and the lock is free. Otherwise it ends where the next one starts.
 * Returns the fields to add to the record, having written the lock if it takes it.
 */
async function openOrEndInterval(transaction, { plantRef, collectionName, fields }) {
  const { startField, endField, lockField } = INTERVAL_FIELDS[collectionName];
  const { machine_id: machineId, client_id: id, [startField]: startAt } = fields;
  const laterRecords = plantRef
    .collection(collectionName)
    .where('machine_id', '==', machineId)
    .where(startField, '>', startAt);
  const lockPath = getLockPath(machineId);
  const lockRef = getPlantDocumentRef(plantRef, lockPath);

  const [[next], kiosk, lock] = await Promise.all([
    fetchRecords(laterRecords.orderBy(startField).limit(1), transaction),
    fetchActiveKiosk({ plantRef, machineId }, transaction),
    fetchRecord(lockRef, transaction),
  ]);
  if (next || !kiosk || lock?.[lockField]) {
    return {
      [endField]: next?.[startField] ?? startAt,
      is_end_estimated: true,
      ...(collectionName === 'checkSessions' && { close_reason: 'supervisor' }),
    };
  }
  const lockContext = { documents: { [lockPath]: lock }, ownerUid: kiosk.id, machineId };
  transaction.set(lockRef, planLockWrite({ [lockField]: id }, lockContext).fields);
  return { owner_uid: kiosk.id };
}

/** Creates the operation's record. Its first revision keeps the values that the kiosk sent. */
export async function storeAcceptedRecord(transaction, context) {
  const { operation, original, item, edit, plantRef } = context;
  const owner = { ownerUid: item.owner_uid, machineId: item.machine_id };
  const { collection: collectionName, fields } = buildOperationRecord(operation, owner);
  const previous = getEffectiveChanges(fields, buildOperationRecord(original, owner).fields);

  const intervalFields =
    INTERVAL_FIELDS[collectionName] &&
    (await openOrEndInterval(transaction, { plantRef, collectionName, fields }));
  transaction.create(plantRef.collection(collectionName).doc(item.id), {
    ...fields,
    ...intervalFields,
    ...(fields.revisions && { revisions: [buildRevision({ ...edit, previous })] }),
    received_at: FieldValue.serverTimestamp(),
  });
}
