import { getUniqueKey, groupByKey, splitIntoChunks, toRecord } from '@shiftmark/domain';
import { fetchRecords } from '../../lib/firestoreReads.js';
import { getUniqueKeyRef } from '../../setup/recordWrites.js';

const DOCUMENTS_PER_READ = 500;

async function fetchExistingRecords(firestore, refs) {
  const chunks = await Promise.all(
    splitIntoChunks(refs, DOCUMENTS_PER_READ).map((chunk) => firestore.getAll(...chunk)),
  );
  return chunks.flat().map(toRecord).filter(Boolean);
}

/**
 * Returns a Map from unique key to `{ workOrder, cards }` for those of `numbers` that exist.
 * Only open work orders come with their cards, so the plant's closed history is not read.
 */
export async function fetchExistingWorkOrders(plantRef, numbers) {
  const { firestore } = plantRef;
  const reservations = await fetchExistingRecords(
    firestore,
    numbers.map((number) => getUniqueKeyRef(plantRef, 'workOrders', { number })),
  );
  if (reservations.length === 0) return new Map();

  const [workOrders, cards] = await Promise.all([
    fetchExistingRecords(
      firestore,
      reservations.map(({ record_id: id }) => plantRef.collection('workOrders').doc(id)),
    ),
    fetchRecords(plantRef.collection('jobCards').where('work_order_status', '==', 'open')),
  ]);
  const cardsByWorkOrderId = groupByKey(cards, (card) => card.work_order_id);
  return new Map(
    workOrders.map((workOrder) => [
      getUniqueKey('workOrders', workOrder),
      { workOrder, cards: cardsByWorkOrderId.get(workOrder.id) ?? [] },
    ]),
  );
}
