import { INTERVAL_FIELDS, MAX_REVISION_COUNT } from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { reviseRecord, updateRecord } from './recordUpdates.js';

// Kiosk events that change a record which the kiosk may not write itself.

async function buildOperatorEdit(transaction, { plantRef, event, action, editReason }) {
  const operatorRef = plantRef.collection('operators').doc(event.operator_id);
  const operator = await fetchRecord(operatorRef, transaction);
  const editor = { uid: event.operator_id, display_name: operator?.full_name ?? null };
  return { action, editor, editReason, editedAt: event.occurred_at };
}

export async function applyEntryVoid(transaction, { plantRef, event }) {
  const collectionName = 'productionEntries';
  const entryRef = plantRef.collection(collectionName).doc(event.entry_id);
  const record = await fetchRecord(entryRef, transaction);
  if (!record) return;
  const undo = { plantRef, event, action: 'undo', editReason: 'operator_undo' };
  const edit = await buildOperatorEdit(transaction, undo);
  const changes = { status: 'voided' };
  await reviseRecord(transaction, { plantRef, collectionName, record, changes, edit });
}

export async function applyDowntimeClassification(transaction, { plantRef, event }) {
  const collectionName = 'downtimeEvents';
  const downtimeRef = plantRef.collection(collectionName).doc(event.downtime_id);
  const record = await fetchRecord(downtimeRef, transaction);
  if (!record || record.status === 'voided') return;
  const wasExplainedSince = record.revisions.some(
    (revision) => revision.action === 'explain' && revision.edited_at > event.occurred_at,
  );
  if (wasExplainedSince || record.revisions.length >= MAX_REVISION_COUNT) return;

  const classification = { plantRef, event, action: 'classify', editReason: null };
  const edit = await buildOperatorEdit(transaction, classification);
  const changes = { reason_id: event.reason_id, planned: event.planned };
  if (record.source === 'signal' && !record.session_id) {
    Object.assign(changes, { session_id: event.session_id, operator_id: event.operator_id });
  }
  await reviseRecord(transaction, { plantRef, collectionName, record, changes, edit });
}

/** Returns the end that `event` gives `record`: it ends an open one, or precedes an estimate. */
function findEndTime(record, event, collectionName) {
  const { startField, endField } = INTERVAL_FIELDS[collectionName];
  const endAt = Math.max(event.occurred_at, record[startField]);
  const replacesEstimate = record.is_end_estimated && endAt <= record[endField];
  return record[endField] === null || replacesEstimate ? endAt : null;
}

export async function applyDowntimeEnd(transaction, { plantRef, event }) {
  const collectionName = 'downtimeEvents';
  const downtimeRef = plantRef.collection(collectionName).doc(event.downtime_id);
  const record = await fetchRecord(downtimeRef, transaction);
  if (!record) return;

  const endAt = findEndTime(record, event, collectionName);
  const addsRemarks = Boolean(event.remarks) && !record.remarks;
  if (endAt === null && !addsRemarks) return;
  const changes = {
    ...(endAt !== null && { end_at: endAt }),
    ...(addsRemarks && { remarks: event.remarks }),
  };
  await updateRecord(transaction, { plantRef, collectionName, record, changes });
}

export async function applySessionClose(transaction, { plantRef, event }) {
  const collectionName = 'checkSessions';
  const sessionRef = plantRef.collection(collectionName).doc(event.session_id);
  const record = await fetchRecord(sessionRef, transaction);
  const endAt = record && findEndTime(record, event, collectionName);
  if (endAt === null) return;
  const changes = { check_out_at: endAt, close_reason: event.close_reason };
  await updateRecord(transaction, { plantRef, collectionName, record, changes });
}
