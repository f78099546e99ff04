import { MAX_REVISION_COUNT, SUPERVISING_ROLES } from '@shiftmark/domain';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRequiredRecord } from '../lib/firestoreReads.js';
import { reviseRecord } from '../records/recordUpdates.js';
import { createRecordRefusal } from './correctionChecks.js';

/**
 * Defines a supervisor's callable that changes the document `data.id` of `collectionName`. It calls
 * `handler(transaction, { record, data, caller, plantRef, now })` in one transaction.
 */
export function defineSupervisorAction({ collectionName, schema }, handler) {
  return defineCallable({ roles: SUPERVISING_ROLES, schema }, async ({ firestore, ...call }) => {
    const recordRef = call.plantRef.collection(collectionName).doc(call.data.id);
    await firestore.runTransaction(async (transaction) => {
      const record = await fetchRequiredRecord(recordRef, transaction);
      await handler(transaction, { ...call, record });
    });
    return {};
  });
}

function assertCorrectable({ revisions = [], status }, expectedRevisionCount) {
  if (revisions.length !== expectedRevisionCount) {
    const params = { name: revisions.at(-1)?.edited_by_name ?? '' };
    throw createRecordRefusal('conflict', { code: 'aborted', params });
  }
  if (status === 'voided') throw createRecordRefusal('voided');
  if (revisions.length >= MAX_REVISION_COUNT) throw createRecordRefusal('tooManyRevisions');
}

/**
 * Defines a correction. It refuses a record that has changed since the caller saw it, applies the
 * changes that `planChanges(transaction, context)` returns, and keeps the previous values.
 */
export function defineCorrection({ collectionName, schema, action }, planChanges) {
  return defineSupervisorAction({ collectionName, schema }, async (transaction, context) => {
    const { record, data, caller, plantRef, now } = context;
    assertCorrectable(record, data.revision_count);

    const changes = await planChanges(transaction, context);
    const edit = { action, editor: caller, editReason: data.edit_reason, editedAt: now };
    const revision = { plantRef, collectionName, record, changes, edit };
    if (!(await reviseRecord(transaction, revision))) throw createRecordRefusal('unchanged');
  });
}
