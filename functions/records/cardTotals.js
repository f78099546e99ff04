import { QUANTITY_FIELDS, toRecord } from '@shiftmark/domain';
import { AggregateField } from 'firebase-admin/firestore';

const TOTAL_AGGREGATES = Object.fromEntries(
  QUANTITY_FIELDS.map((field) => [`qty_${field}`, AggregateField.sum(field)]),
);

export function queryValidEntries(plantRef, jobCardId) {
  return plantRef
    .collection('productionEntries')
    .where('job_card_id', '==', jobCardId)
    .where('status', '==', 'valid');
}

/**
 * Recomputes a job card's totals from its entries, and returns the card, or null when it is gone.
 * One aggregation costs a read for each 1,000 entries. It is skipped when the stored totals were
 * read after `committedAt`, the Timestamp of the entry's write, so a batch is summed once.
 */
export async function refreshCardTotals({ plantRef, jobCardId, committedAt }) {
  // Only an entry written past the rules lacks a card. Throwing would retry its trigger for days.
  if (!jobCardId) return null;
  const cardRef = plantRef.collection('jobCards').doc(jobCardId);
  return plantRef.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(cardRef);
    if (!snapshot.exists) return null;
    if (committedAt && snapshot.get('totals_at') > committedAt) return toRecord(snapshot);

    // The card's lock orders concurrent recounts. The sum stays outside the transaction, where it
    // would lock the entries against the kiosks' writes.
    const sums = await queryValidEntries(plantRef, jobCardId).aggregate(TOTAL_AGGREGATES).get();
    transaction.update(cardRef, { ...sums.data(), totals_at: sums.readTime });
    return { ...toRecord(snapshot), ...sums.data() };
  });
}
