import { getGoodQuantityLimit, OPERATION_TYPES, sumBy } from '@shiftmark/domain';
import { fetchRecords } from '../lib/firestoreReads.js';
import { queryValidEntries } from './cardTotals.js';
import { flagRecord } from './reviewFlags.js';

const arrivedLater = (first, second) =>
  (first.received_at - second.received_at || first.recorded_at - second.recorded_at) > 0;

/** Returns the card's good total when `entry` arrived, or 0 when `entry` has been voided. */
function fetchGoodTotalAtArrival(plantRef, entry) {
  const pendingUndoQuery = plantRef
    .collection('kioskEvents')
    .where('type', '==', OPERATION_TYPES.entryVoided)
    .where('applied_at', '==', null);
  const entriesQuery = queryValidEntries(plantRef, entry.job_card_id).select(
    'good',
    'received_at',
    'recorded_at',
  );

  return plantRef.firestore.runTransaction(
    async (transaction) => {
      const pendingUndos = await fetchRecords(pendingUndoQuery, transaction);
      const undoneIds = new Set(pendingUndos.map((event) => event.entry_id));
      const entries = await fetchRecords(entriesQuery, transaction);
      const counted = entries.filter(
        (other) => !undoneIds.has(other.id) && !arrivedLater(other, entry),
      );
      return counted.some(({ id }) => id === entry.id) ? sumBy(counted, ({ good }) => good) : 0;
    },
    { readOnly: true },
  );
}

/**
 * Flags an unapproved entry that took its card over the limit, as when two offline kiosks pass it
 * together. Entries are read only then, so that a later approved entry never blames an earlier one.
 */
export async function flagOverPlanEntry({ plantRef, entry, jobCard, now }) {
  const limit = getGoodQuantityLimit(jobCard);
  if (entry.approved_by || entry.good === 0 || jobCard.qty_good <= limit) return;
  if ((await fetchGoodTotalAtArrival(plantRef, entry)) <= limit) return;
  const collectionName = 'productionEntries';
  await flagRecord({ plantRef, collectionName, record: entry, cause: 'over_plan', now });
}
