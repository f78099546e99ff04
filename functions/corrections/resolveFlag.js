import { INTERVAL_FIELDS } from '@shiftmark/domain';
import { fetchRequiredRecord } from '../lib/firestoreReads.js';
import { reviseRecord } from '../records/recordUpdates.js';
import { planDowntimeVoid } from './downtimeCorrections.js';
import { planEntryMove } from './entryCorrections.js';
import { planSupervisorCheckOut } from './sessionCorrections.js';

const APPROVAL_CAUSES = ['over_plan', 'approver_inactive'];

async function fetchFlaggedRecord(transaction, { plantRef, item }) {
  const collectionName = item.record_collection;
  const recordRef = plantRef.collection(collectionName).doc(item.record_id);
  return { plantRef, collectionName, record: await fetchRequiredRecord(recordRef, transaction) };
}

/** A wrong clock offsets both ends of a session or a stop, so the duration is kept. */
function planIntervalMove({ collectionName, record }, { startAt, now }) {
  if (startAt === null) return {};
  const { startField, endField } = INTERVAL_FIELDS[collectionName];
  if (record[endField] === null) return { [startField]: startAt };
  const endAt = startAt + record[endField] - record[startField];
  return { [startField]: startAt, [endField]: Math.min(endAt, Math.max(now, startAt)) };
}

/** Keeps a record that the server flagged, with the job card or time that the supervisor chose. */
export async function acceptFlaggedRecord(transaction, { item, data, edit, plantRef, now }) {
  const target = await fetchFlaggedRecord(transaction, { plantRef, item });
  if (target.record.status === 'voided') return;

  const { job_card_id: jobCardId, occurred_at: occurredAt } = data;
  const entryMove = { plantRef, entry: target.record, jobCardId, recordedAt: occurredAt };
  const move =
    target.collectionName === 'productionEntries'
      ? await planEntryMove(transaction, entryMove)
      : planIntervalMove(target, { startAt: occurredAt, now });
  const approval = APPROVAL_CAUSES.includes(item.cause) && {
    approved_by: edit.editor.uid,
    approved_by_name: edit.editor.display_name,
  };
  await reviseRecord(transaction, { ...target, changes: { ...move, ...approval }, edit });
}

/** Voids a flagged entry or stop. A session cannot be voided, so an open one is checked out. */
export async function discardFlaggedRecord(transaction, { item, edit, plantRef, now }) {
  const target = await fetchFlaggedRecord(transaction, { plantRef, item });
  const { collectionName, record } = target;

  if (collectionName === 'productionEntries') {
    await reviseRecord(transaction, { ...target, changes: { status: 'voided' }, edit });
  } else if (collectionName === 'downtimeEvents') {
    await reviseRecord(transaction, { ...target, changes: planDowntimeVoid(record, now), edit });
  } else if (record.check_out_at === null) {
    const changes = planSupervisorCheckOut(record, { now });
    await reviseRecord(transaction, { ...target, changes, edit: { ...edit, action: 'check_out' } });
  }
}
