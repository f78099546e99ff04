import { ADMIN_ROLES, documentId, isRecordArchived } from '@shiftmark/domain';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';
import { getUniqueKeyRef, writeNewRecord, writeRecordChanges } from './recordWrites.js';

const DUPLICATE_REFUSALS = {
  machines: { field: 'code', key: 'setup:duplicate.machine' },
  operators: { field: 'badge_no', key: 'setup:duplicate.operator' },
  workOrders: { field: 'number', key: 'setup:duplicate.workOrder' },
  jobCards: { field: 'operation', key: 'setup:duplicate.jobCard' },
  reasons: { field: 'label', key: 'setup:duplicate.reason' },
};

/**
 * Defines an admin's callable on the record `id` of one collection. `handler` runs in a transaction
 * and receives `{ id, fields, transaction }` beside the context of `defineCallable`. The client
 * chooses the id of a new record, so a repeated request updates it and creates no second one.
 */
export function defineRecordCallable(schema, handler) {
  return defineCallable(
    { roles: ADMIN_ROLES, schema: schema.shape({ id: documentId() }) },
    async ({ data: { id, ...fields }, ...context }) => {
      await context.firestore.runTransaction((transaction) =>
        handler({ ...context, id, fields, transaction }),
      );
      return { id };
    },
  );
}

async function assertKeyIsAvailable({ transaction, plantRef, id, fields }, collectionName) {
  const keyRef = getUniqueKeyRef(plantRef, collectionName, fields);
  const reservation = await fetchRecord(keyRef, transaction);
  if (!reservation || reservation.record_id === id) return;

  const holderRef = plantRef.collection(collectionName).doc(reservation.record_id);
  const isArchived = isRecordArchived(collectionName, await fetchRecord(holderRef, transaction));
  const { field, key } = DUPLICATE_REFUSALS[collectionName];
  throw createRefusal('already-exists', {
    field,
    key: isArchived ? 'setup:duplicate.archived' : key,
  });
}

/**
 * Creates the record as `buildRecord()` or updates it with `buildChanges(record)`, unless another
 * record has its unique key. It writes, so the caller's own reads must come first.
 */
export async function saveRecord(
  request,
  collectionName,
  { buildRecord, buildChanges = () => request.fields },
) {
  const { transaction, plantRef, id } = request;
  const record = await fetchRecord(plantRef.collection(collectionName).doc(id), transaction);
  await assertKeyIsAvailable(request, collectionName);

  if (record) {
    writeRecordChanges(transaction, plantRef, collectionName, record, buildChanges(record));
  } else {
    writeNewRecord(transaction, plantRef, collectionName, id, buildRecord());
  }
}
