import { isDeepStrictEqual } from 'node:util';
import { getLockPath, INTERVAL_FIELDS } from '@shiftmark/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRecord } from '../lib/firestoreReads.js';

export function getPlantDocumentRef(plantRef, path) {
  return plantRef.firestore.doc(`${plantRef.path}/${path}`);
}

/**
 * Updates a record in `transaction`. When the update closes a session or a downtime event, it also
 * releases the machine's lock. That takes a read, so call it before the transaction's other writes.
 */
export async function updateRecord(transaction, { plantRef, collectionName, record, changes }) {
  const { endField, lockField } = INTERVAL_FIELDS[collectionName] ?? {};
  const setsEnd = typeof changes[endField] === 'number';

  if (setsEnd && record[endField] === null) {
    const lockRef = getPlantDocumentRef(plantRef, getLockPath(record.machine_id));
    const lock = await fetchRecord(lockRef, transaction);
    if (lock?.[lockField] === record.id) transaction.update(lockRef, { [lockField]: null });
  }
  transaction.update(plantRef.collection(collectionName).doc(record.id), {
    ...(setsEnd && record.is_end_estimated && { is_end_estimated: false }),
    ...changes,
  });
}

/** Returns the entries of `changes` that differ from `record`. */
export function getEffectiveChanges(record, changes) {
  return Object.fromEntries(
    Object.entries(changes).filter(([name, value]) => !isDeepStrictEqual(record[name], value)),
  );
}

/** `editor` is `{ uid, display_name }`. */
export function buildRevision({ action, editor, editReason, editedAt, previous = {} }) {
  return {
    action,
    previous,
    edited_by: editor.uid,
    edited_by_name: editor.display_name,
    edit_reason: editReason,
    edited_at: editedAt,
  };
}

function getEntryAuditFields(changes, { editor, editReason }) {
  return {
    edited_by: editor.uid,
    edit_reason: editReason,
    ...(changes.status === 'voided' && { voided_at: FieldValue.serverTimestamp() }),
  };
}

/**
 * Updates a record like `updateRecord`, and keeps the previous values in a revision.
 * `edit` is `{ action, editor, editReason, editedAt }`. Returns false when nothing would change.
 */
export async function reviseRecord(transaction, { edit, ...update }) {
  const { collectionName, record } = update;
  const changes = getEffectiveChanges(record, update.changes);
  const changedNames = Object.keys(changes);
  if (changedNames.length === 0) return false;

  const previous = Object.fromEntries(changedNames.map((name) => [name, record[name] ?? null]));
  await updateRecord(transaction, {
    ...update,
    changes: {
      ...changes,
      ...(collectionName === 'productionEntries' && getEntryAuditFields(changes, edit)),
      revisions: [...(record.revisions ?? []), buildRevision({ ...edit, previous })],
    },
  });
  return true;
}
