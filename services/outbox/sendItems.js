import {
  findRefusalCause,
  getKeyPath,
  getOperationReadPaths,
  getRefusalReadPaths,
  isValidOperation,
  planDamagedRowWrites,
  planOperationWrites,
  planReviewWrites,
} from '@shiftmark/domain';
import { getDoc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';
import { getPlantDocumentRef } from './kioskAccess.js';
import { ITEM_STATUSES } from './outboxItems.js';
import { withTimeout } from './withTimeout.js';

const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

// The outbox has its own backoff, and the SDK's retries would outlast its timeout.
const TRANSACTION_OPTIONS = { maxAttempts: 1 };

/** Returns whether `error` may be a definite refusal. Every other error is retried. */
export const isRefusalError = (error) => REFUSAL_CODES.includes(error?.code);

/** Returns the status that an idempotency key's `outcome` gives its item. */
const getSentStatus = (outcome) =>
  outcome === 'review' ? ITEM_STATUSES.inReview : ITEM_STATUSES.acknowledged;

async function readDocuments(paths, readPath) {
  const documents = await Promise.all(paths.map(readPath));
  return Object.fromEntries(paths.map((path, index) => [path, documents[index] ?? null]));
}

/** Reads `paths`, commits the writes of `planWrites(context)`, and returns the documents read. */
function commitPlan(firebase, pairing, paths, planWrites) {
  const getRef = (path) => getPlantDocumentRef(firebase, pairing, path);

  async function updateDocuments(transaction) {
    const readPath = async (path) => (await transaction.get(getRef(path))).data();
    const documents = await readDocuments(paths, readPath);
    const writes = planWrites({
      documents,
      ownerUid: pairing.kiosk_uid,
      machineId: pairing.machine_id,
      receivedAt: serverTimestamp(),
    });
    writes.forEach(({ path, method, fields }) => transaction[method](getRef(path), fields));
    return documents;
  }

  return withTimeout(runTransaction(firebase.liteFirestore, updateDocuments, TRANSACTION_OPTIONS));
}

/** Stores the operations of `items` in one transaction, and returns each item's new status. */
export async function sendItems(firebase, pairing, items) {
  const machineId = pairing.machine_id;
  const operations = items.map((item) => item.operation);
  if (!operations.every(isValidOperation)) {
    const error = new Error(`An operation of [${items.map((item) => item.id)}] is malformed.`);
    throw Object.assign(error, { code: 'invalid-argument' });
  }
  // Each read is a request, so a batch of entries reads no keys. Keys are create-only: if one
  // exists, the rules refuse the whole batch, and its entries are then sent one by one.
  const paths = operations.length === 1 ? getOperationReadPaths(operations[0], machineId) : [];
  const documents = await commitPlan(firebase, pairing, paths, (context) =>
    operations.flatMap((operation) => planOperationWrites(operation, context)),
  );
  return items.map((item) => getSentStatus(documents[getKeyPath(machineId, item.id)]?.outcome));
}

/** Puts a refused item on the review list, unless it is stored after all. Returns its new status. */
export async function sendReviewItem(firebase, pairing, item, now) {
  const keyPath = getKeyPath(pairing.machine_id, item.id);
  const documents = await commitPlan(firebase, pairing, [keyPath], (context) =>
    item.operation
      ? planReviewWrites(item.operation, { ...context, now, cause: item.review_cause })
      : planDamagedRowWrites({ id: item.id, rawText: item.raw_text }, { ...context, now }),
  );
  return getSentStatus(documents[keyPath]?.outcome ?? 'review');
}

/** Returns the changes for an item that an active kiosk could not store. */
export async function diagnoseRefusal(firebase, pairing, item, now) {
  const machineId = pairing.machine_id;
  const fetchDocument = async (path) =>
    (await withTimeout(getDoc(getPlantDocumentRef(firebase, pairing, path)))).data();

  const key = await fetchDocument(getKeyPath(machineId, item.id));
  if (key) return { status: getSentStatus(key.outcome) };

  // The rules deny the read of a missing entry, since it names no machine.
  const fetchReference = (path) =>
    fetchDocument(path).catch((error) => (isRefusalError(error) ? null : Promise.reject(error)));
  const paths = getRefusalReadPaths(item.operation, machineId);
  const documents = await readDocuments(paths, fetchReference);
  const cause = findRefusalCause(item.operation, { documents, machineId, now });
  return { status: ITEM_STATUSES.refused, review_cause: cause ?? 'refused' };
}
