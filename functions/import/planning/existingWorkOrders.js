import { getUniqueKey, groupByKey, splitIntoChunks, toRecord } from '@shiftmark/domain';
import { fetchRecords } from '../../lib/firestoreReads.js';
import { getUniqueKeyRef } from '../../setup/recordWrites.js';

const MAX_IN_FILTER_VALUES = 30;
const DOCUMENTS_PER_READ = 500;

async function fetchExistingRecords(firestore, refs) {
  const chunks = await Promise.all(
    splitIntoChunks(refs, DOCUMENTS_PER_READ).map((chunk) => firestore.getAll(...chunk)),
  );
  return chunks.flat().map(toRecord).filter(Boolean);
}

/**
 * Returns a Map from unique key to `{ workOrder, cards }` for those of `numbers` that exist.
 * The reads grow with the file, not with the plant's history.
 */
export async function fetchExistingWorkOrders(plantRef, numbers) {
  const { firestore } = plantRef;
  const reservations = await fetchExistingRecords(
    firestore,
    numbers.map((number) => getUniqueKeyRef(plantRef, 'workOrders', { number })),
  );
  const ids = reservations.map((reservation) => reservation.record_id);

  const [workOrders, ...cardChunks] = await Promise.all([
    fetchExistingRecords(
      firestore,
      ids.map((id) => plantRef.collection('workOrders').doc(id)),
    ),
    ...splitIntoChunks(ids, MAX_IN_FILTER_VALUES).map((chunk) =>
      fetchRecords(plantRef.collection('jobCards').where('work_order_id', 'in', chunk)),
    ),
  ]);
  const cardsByWorkOrderId = groupByKey(cardChunks.flat(), (card) => card.work_order_id);
  return new Map(
    workOrders.map((workOrder) => [
      getUniqueKey('workOrders', workOrder),
      { workOrder, cards: cardsByWorkOrderId.get(workOrder.id) ?? [] },
    ]),
  );
}
