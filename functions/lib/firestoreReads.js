import { toRecord } from '@shiftmark/domain';
import { createRefusal } from './refusals.js';

const fetchSnapshot = (target, transaction) =>
  transaction ? transaction.get(target) : target.get();

export async function fetchRecords(query, transaction) {
  const snapshot = await fetchSnapshot(query, transaction);
  return snapshot.docs.map(toRecord);
}

/** Returns the record at `documentRef`, or null when it does not exist. */
export async function fetchRecord(documentRef, transaction) {
  return toRecord(await fetchSnapshot(documentRef, transaction));
}

/** Returns the record at `documentRef`, or refuses the call with `not-found`. */
export async function fetchRequiredRecord(documentRef, transaction) {
  const record = await fetchRecord(documentRef, transaction);
  if (!record) throw createRefusal('not-found', { key: 'common:errors.notFound' });
  return record;
}
