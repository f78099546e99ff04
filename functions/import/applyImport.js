import { DAY_MS, splitIntoChunks, sumBy } from '@shiftmark/domain';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { createRefusal } from '../lib/refusals.js';
import { writeNewRecord } from '../setup/recordWrites.js';
import { planImport } from './planning/planImport.js';

const RECORDS_PER_BATCH = 200;
const MAX_ATTEMPTS = 3;

/** Each batch also stores the progress, so the app never shows more than has been written. */
async function commitWrites({ plantRef, importId, writeStages, now }) {
  const progressRef = plantRef.collection('imports').doc(importId);
  const progress = {
    written_count: 0,
    total_count: sumBy(writeStages, (writes) => writes.length),
    expires_at: Timestamp.fromMillis(now + DAY_MS),
  };

  for (const writes of writeStages.flatMap((stage) => splitIntoChunks(stage, RECORDS_PER_BATCH))) {
    const batch = plantRef.firestore.batch();
    for (const { collectionName, id, record, changes } of writes) {
      if (record) writeNewRecord(batch, plantRef, collectionName, id, record);
      else batch.update(plantRef.collection(collectionName).doc(id), changes);
    }
    progress.written_count += writes.length;
    await batch.set(progressRef, progress).commit();
  }
}

/**
 * Writes parsed `rows` and returns the counts of the first plan. When someone else takes one of
 * the keys meanwhile, that batch fails as a whole, and the rest is planned again.
 */
export async function applyImport({ plantRef, importId, kind, rows, now }) {
  let counts;
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    const plan = await planImport({ plantRef, kind, rows, now });
    counts ??= plan.counts;
    try {
      await commitWrites({ plantRef, importId, writeStages: plan.writeStages, now });
      return counts;
    } catch (error) {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    }
  }
  throw createRefusal('aborted', { key: 'import:errors.conflict' });
}
