import { createIncrementalFold } from './createIncrementalFold.js';
import { belongsToPairing, isPendingItem, isReviewItem, isUnsentItem } from './outboxItems.js';

const EMPTY_SUMMARY = {
  pendingItems: [],
  reviewItems: [],
  projectedOperations: [],
  unsentCount: 0,
  heldCount: 0,
};

function addItems(summary, items, pairing) {
  const isOwnItem = (item) => belongsToPairing(item, pairing);
  const ownItems = items.filter(isOwnItem);
  const unsentItems = items.filter(isUnsentItem);
  const projectedItems = ownItems.filter((item) => item.operation && !isReviewItem(item));
  return {
    pendingItems: summary.pendingItems.concat(ownItems.filter(isPendingItem)),
    reviewItems: summary.reviewItems.concat(ownItems.filter(isReviewItem)),
    projectedOperations: summary.projectedOperations.concat(
      projectedItems.map((item) => item.operation),
    ),
    unsentCount: summary.unsentCount + unsentItems.length,
    heldCount: summary.heldCount + unsentItems.filter((item) => !isOwnItem(item)).length,
  };
}

const foldItems = createIncrementalFold(addItems);

/**
 * Sorts the outbox by what each item means to the kiosk of `pairing`, oldest first. The projected
 * operations are the pending and acknowledged ones. Held items were saved for another machine.
 */
export function summarizeItems(items, pairing) {
  return pairing ? foldItems(EMPTY_SUMMARY, items, pairing) : EMPTY_SUMMARY;
}
