import { getUniqueKey } from '@shiftmark/domain';
import { computeSha256 } from '../lib/sha256.js';

/**
 * Returns the document that reserves the unique key of `record`, or null when its collection has
 * no key. The id is a hash because a key may hold characters that a document id may not.
 */
export function getUniqueKeyRef(plantRef, collectionName, record) {
  const key = getUniqueKey(collectionName, record);
  if (key === null) return null;
  const hash = computeSha256(`${collectionName}\n${key}`);
  return plantRef.collection('uniqueKeys').doc(hash);
}

/**
 * Adds the creation of `record` and of its key's reservation to `writer`, a batch or a transaction.
 * If the key is taken, the commit fails with ALREADY_EXISTS and writes nothing.
 */
export function writeNewRecord(writer, plantRef, collectionName, id, record) {
  writer.create(plantRef.collection(collectionName).doc(id), record);
  const keyRef = getUniqueKeyRef(plantRef, collectionName, record);
  if (keyRef) writer.create(keyRef, { record_id: id });
}

/** Adds an update of `record` to `writer`, and moves the reservation if `changes` alter its key. */
export function writeRecordChanges(writer, plantRef, collectionName, record, changes) {
  writer.update(plantRef.collection(collectionName).doc(record.id), changes);
  const previousKeyRef = getUniqueKeyRef(plantRef, collectionName, record);
  const keyRef = getUniqueKeyRef(plantRef, collectionName, { ...record, ...changes });
  if (!keyRef || keyRef.isEqual(previousKeyRef)) return;
  writer.delete(previousKeyRef);
  writer.create(keyRef, { record_id: record.id });
}
