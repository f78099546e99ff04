import { getNextBatch, MAX_BATCH_SIZE } from '@shiftmark/domain';
import { ITEM_STATUSES } from '../../../services/outbox/outboxItems.js';
import {
  diagnoseRefusal,
  isRefusalError,
  sendItems,
  sendReviewItem,
} from '../../../services/outbox/sendItems.js';
import {
  selectKioskTime,
  selectLocalReviewItems,
  selectPendingItems,
} from '../selectors/syncSelectors.js';
import { itemsChanged } from '../slices/outboxSlice.js';

/**
 * Sends the outbox one transaction at a time. `checkServer()` resolves to whether the kiosk is
 * active, and repairs event times on the way.
 */
export function createItemSender({ store, services, pairing, checkServer }) {
  const { firebase } = services;
  const getNow = () => selectKioskTime(store.getState(), services.clock.now());
  // The items of a refused batch, which are sent one by one to find the refused ones.
  let unbatchedIds = new Set();
  // Refused items that the review list refused too. They wait so that the rest can go.
  const postponedIds = new Set();
  // Items that were denied once with no cause to be found.
  const retriedIds = new Set();

  function changeItems(items, getChanges) {
    const changes = items.map((item, index) => [
      item.id,
      { ...getChanges(index), sent_at: getNow() },
    ]);
    store.dispatch(itemsChanged(Object.fromEntries(changes)));
  }

  function selectNextBatch(state) {
    const items = selectPendingItems(state).slice(0, MAX_BATCH_SIZE);
    if (unbatchedIds.has(items[0]?.id)) return [items[0]];
    return items.slice(0, getNextBatch(items.map((item) => item.operation)).length);
  }

  /** `permission-denied` has several causes, and only a definite refusal may go to review. */
  async function handleRefusal(item) {
    if (!(await checkServer())) return;
    const wasRepaired = selectPendingItems(store.getState())[0] !== item;
    if (wasRepaired) return;
    const changes = await diagnoseRefusal(firebase, pairing, item, getNow());
    // The server may have changed the lock between this transaction's read and its commit. The
    // rules then deny a write that fresh reads would plan differently, so it gets a second try.
    if (changes.review_cause === 'refused' && !retriedIds.has(item.id)) retriedIds.add(item.id);
    else changeItems([item], () => changes);
  }

  async function sendBatch(items) {
    try {
      const statuses = await sendItems(firebase, pairing, items);
      changeItems(items, (index) => ({ status: statuses[index] }));
    } catch (error) {
      if (!isRefusalError(error)) throw error;
      if (items.length === 1) await handleRefusal(items[0]);
      else unbatchedIds = new Set(items.map((item) => item.id));
    }
  }

  async function sendForReview(item) {
    try {
      const status = await sendReviewItem(firebase, pairing, item, getNow());
      changeItems([item], () => ({ status }));
    } catch (error) {
      if (!isRefusalError(error)) throw error;
      postponedIds.add(item.id);
    }
  }

  /** Resolves to false when there was nothing to send. */
  async function sendNext() {
    const state = store.getState();
    if (selectPendingItems(state).length > 0) {
      await sendBatch(selectNextBatch(state));
      return true;
    }
    const refusedItem = selectLocalReviewItems(state).find(
      (item) => item.status === ITEM_STATUSES.refused && !postponedIds.has(item.id),
    );
    if (refusedItem) await sendForReview(refusedItem);
    return Boolean(refusedItem);
  }

  return { sendNext, resumePostponed: () => postponedIds.clear() };
}
