import { buildWorkOrderRecord, getCopiedWorkOrderFields, workOrderSchema } from '@shiftmark/domain';
import { object, string } from 'yup';
import { fetchRecord, fetchRecords, fetchRequiredRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';
import { defineRecordCallable, saveRecord } from './saveRecord.js';

function fetchJobCards({ transaction, plantRef, id }) {
  return fetchRecords(
    plantRef.collection('jobCards').where('work_order_id', '==', id),
    transaction,
  );
}

function copyToJobCards({ transaction, plantRef }, workOrder, cards) {
  const copiedFields = getCopiedWorkOrderFields(workOrder);
  for (const card of cards) {
    transaction.update(plantRef.collection('jobCards').doc(card.id), copiedFields);
  }
}

export const saveWorkOrder = defineRecordCallable(workOrderSchema, async (request) => {
  const { transaction, plantRef, id, fields } = request;
  const workOrder = await fetchRecord(plantRef.collection('workOrders').doc(id), transaction);
  const cards = workOrder ? await fetchJobCards(request) : [];
  await saveRecord(request, 'workOrders', { buildRecord: () => buildWorkOrderRecord(fields) });
  copyToJobCards(request, { ...workOrder, ...fields }, cards);
});

/** Closing takes the order's cards off the kiosks. They keep their status, so reopening undoes it. */
export const setWorkOrderStatus = defineRecordCallable(
  object({ status: string().oneOf(['open', 'closed']).required() }),
  async (request) => {
    const { transaction, plantRef, id, fields } = request;
    const workOrderRef = plantRef.collection('workOrders').doc(id);
    const workOrder = await fetchRequiredRecord(workOrderRef, transaction);
    const cards = await fetchJobCards(request);

    const activeCard = cards.find((card) => card.status === 'active');
    if (fields.status === 'closed' && activeCard) {
      throw createRefusal('failed-precondition', {
        key: 'setup:refusals.workOrderInProgress',
        params: { operation: activeCard.operation },
      });
    }
    const archived = workOrder.archived && fields.status === 'closed';
    transaction.update(workOrderRef, { status: fields.status, archived });
    copyToJobCards(request, { ...workOrder, ...fields }, cards);
  },
);

export function getWorkOrderArchiveChanges(request, workOrder, archived) {
  if (archived && workOrder.status === 'open') {
    throw createRefusal('failed-precondition', { key: 'setup:refusals.workOrderOpen' });
  }
  return { archived };
}
