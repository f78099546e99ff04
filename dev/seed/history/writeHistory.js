import { splitIntoChunks } from '@shiftmark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { writeNewRecord } from '../../../functions/setup/recordWrites.js';

const RECORDS_PER_BATCH = 250;
const CONCURRENT_BATCH_COUNT = 4;

function addReceivedAt(record) {
  const sentAt = record.recorded_at ?? record.start_at ?? record.check_in_at;
  return sentAt ? { ...record, received_at: Timestamp.fromMillis(sentAt) } : record;
}

/** Creates the records of `history`, which is `{ [collectionName]: records }`. */
export async function writeHistory(plantRef, history) {
  const writes = Object.entries(history).flatMap(([collectionName, records]) =>
    records.map((record) => ({ collectionName, record })),
  );

  function commitBatch(batchWrites) {
    const batch = plantRef.firestore.batch();
    for (const { collectionName, record } of batchWrites) {
      const { id, ...fields } = addReceivedAt(record);
      writeNewRecord(batch, plantRef, collectionName, id, fields);
    }
    return batch.commit();
  }

  const batches = splitIntoChunks(writes, RECORDS_PER_BATCH);
  for (const concurrentBatches of splitIntoChunks(batches, CONCURRENT_BATCH_COUNT)) {
    await Promise.all(concurrentBatches.map(commitBatch));
  }
}
