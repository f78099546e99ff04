import {
  CLOSING_TYPES,
  findRefusalCause,
  getRefusalReadPaths,
  isValidOperation,
  OPERATION_TYPES,
  parseReviewOperation,
} from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { getPlantDocumentRef } from '../records/recordUpdates.js';
import { assertPastTimes, createRecordRefusal, planCardMove } from './correctionChecks.js';
import { storeAcceptedClosing, storeAcceptedRecord } from './storeAcceptedOperation.js';

async function applyFixes(transaction, { operation, item, data, plantRef }) {
  const fixed = { ...operation, occurred_at: data.occurred_at ?? operation.occurred_at };
  const { payload } = operation;
  const jobCardId = data.job_card_id;
  if (!jobCardId || !('job_card_id' in payload) || jobCardId === payload.job_card_id) return fixed;

  const move = await planCardMove(transaction, { plantRef, machineId: item.machine_id, jobCardId });
  const isEntry = operation.type === OPERATION_TYPES.entryRecorded;
  return { ...fixed, payload: { ...payload, ...(isEntry ? move : { job_card_id: jobCardId }) } };
}

async function fetchDocuments(transaction, plantRef, paths) {
  const records = await Promise.all(
    paths.map((path) => fetchRecord(getPlantDocumentRef(plantRef, path), transaction)),
  );
  return Object.fromEntries(paths.map((path, index) => [path, records[index]]));
}

/** Output and downtime that really happened are kept even when their check-in is lost for good. */
async function canOmitSession(transaction, { operation, plantRef }) {
  const { entryRecorded, downtimeStarted, downtimeEnded } = OPERATION_TYPES;
  if (![entryRecorded, downtimeStarted, downtimeEnded].includes(operation.type)) return false;
  const checkInItemRef = plantRef.collection('reviewItems').doc(operation.payload.session_id);
  const checkInItem = await fetchRecord(checkInItemRef, transaction);
  return checkInItem?.status !== 'open' || !parseReviewOperation(checkInItem);
}

/** A supervisor overrules a closed card, a held lock and a late undo, but no missing reference. */
async function assertAcceptable(transaction, { operation, item, plantRef, now }) {
  const { machine_id: machineId } = item;
  const paths = getRefusalReadPaths(operation, machineId);
  const documents = await fetchDocuments(transaction, plantRef, paths);

  const { session_id: sessionId, operator_id: operatorId } = operation.payload;
  const sessionPath = `checkSessions/${sessionId}`;
  if (
    documents[sessionPath] === null &&
    (await canOmitSession(transaction, { operation, plantRef }))
  ) {
    documents[sessionPath] = { machine_id: machineId, operator_id: operatorId };
  }

  switch (findRefusalCause(operation, { documents, machineId, now })) {
    case 'impossible_time':
      throw createRecordRefusal('timeRequired', { field: 'occurred_at' });
    case 'session_missing':
      throw createRecordRefusal('sessionRequired');
    case 'record_missing':
      throw createRecordRefusal('recordRequired');
    case 'card_missing':
      throw createRecordRefusal('unknownJobCard', { field: 'job_card_id' });
    default:
      assertPastTimes({ occurred_at: operation.occurred_at }, now);
  }
}

/** Stores the operation of a kiosk's review item, with the supervisor's fixes. */
export async function acceptOperation(transaction, context) {
  const original = parseReviewOperation(context.item);
  if (!isValidOperation(original) || original.client_id !== context.item.id) {
    throw createRecordRefusal('cannotAccept');
  }
  const operation = await applyFixes(transaction, { ...context, operation: original });
  await assertAcceptable(transaction, { ...context, operation });

  const store = CLOSING_TYPES[operation.type] ? storeAcceptedClosing : storeAcceptedRecord;
  await store(transaction, { ...context, operation, original });
}
