import { buildJobCardRecord, jobCardSchema, OPEN_CARD_STATUSES } from '@shiftmark/domain';
import { object } from 'yup';
import { fetchRecord, fetchRequiredRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';
import { defineRecordCallable, saveRecord } from './saveRecord.js';

const ASSIGNMENT_COLLECTIONS = {
  machine_id: 'machines',
  shift_id: 'shifts',
  assigned_operator_id: 'operators',
};

const createStateRefusal = (key, field) => createRefusal('failed-precondition', { key, field });

/** A card may keep an assignment that was archived later, but may not be given one. */
async function assertAssignmentsExist({ transaction, plantRef, fields }, card) {
  for (const [field, collectionName] of Object.entries(ASSIGNMENT_COLLECTIONS)) {
    if (fields[field] === null || fields[field] === card?.[field]) continue;
    const recordRef = plantRef.collection(collectionName).doc(fields[field]);
    const record = await fetchRecord(recordRef, transaction);
    if (!record || record.archived) throw createStateRefusal('setup:refusals.choiceGone', field);
  }
}

export const saveJobCard = defineRecordCallable(jobCardSchema, async (request) => {
  const { transaction, plantRef, id, fields } = request;
  const card = await fetchRecord(plantRef.collection('jobCards').doc(id), transaction);
  const workOrderRef = plantRef.collection('workOrders').doc(fields.work_order_id);
  const workOrder = await fetchRecord(workOrderRef, transaction);

  if (card && card.work_order_id !== fields.work_order_id) {
    throw createStateRefusal('setup:refusals.workOrderFixed', 'work_order_id');
  }
  if (!card && workOrder?.status !== 'open') {
    throw createStateRefusal('setup:refusals.workOrderNotOpen', 'work_order_id');
  }
  await assertAssignmentsExist(request, card);
  await saveRecord(request, 'jobCards', {
    buildRecord: () => buildJobCardRecord(fields, workOrder),
  });
});

export const cancelJobCard = defineRecordCallable(
  object(),
  async ({ transaction, plantRef, id, now }) => {
    const cardRef = plantRef.collection('jobCards').doc(id);
    const card = await fetchRequiredRecord(cardRef, transaction);
    if (card.status === 'cancelled') return;
    if (card.status === 'completed') throw createStateRefusal('setup:refusals.jobCardCompleted');
    transaction.update(cardRef, { status: 'cancelled', cancelled_at: now });
  },
);

export function getJobCardArchiveChanges(request, card, archived) {
  if (archived && OPEN_CARD_STATUSES.includes(card.status)) {
    throw createStateRefusal('setup:refusals.jobCardOpen');
  }
  return { archived };
}
