import { createSelector } from '@reduxjs/toolkit';
import { isPlausibleTime, parseReviewOperation } from '@shiftmark/domain';
import { advanceClock, getClockStatus } from '../../../services/kiosk/correctedClock.js';
import { OUTBOX_CAPACITY, OUTBOX_WARNING_COUNT } from '../../../services/outbox/outboxItems.js';
import { summarizeItems } from '../../../services/outbox/summarizeItems.js';
import { createSourceSelector, selectPairing } from './cacheSelectors.js';

/** The clock at `deviceTime`. Before the first reading, the pairing's time is the last one known. */
export function selectAdvancedClock(state, deviceTime) {
  const { clock } = state.kioskDevice;
  const lastTime = clock.last_time ?? selectPairing(state)?.paired_at ?? null;
  return advanceClock({ ...clock, last_time: lastTime }, deviceTime);
}

export const selectKioskTime = (state, deviceTime) =>
  selectAdvancedClock(state, deviceTime).last_time;

export const selectClockStatus = (state) => getClockStatus(state.kioskDevice.clock);
export const selectConnection = (state) => state.kioskConnection.connection;

/** Whether the clock has been reset, or has moved far, since the server last confirmed it. */
export function selectIsClockInDoubt(state) {
  const { clock, lastServerContactAt } = state.kioskDevice;
  return clock.is_estimated || !isPlausibleTime(clock.last_time, lastServerContactAt);
}

export function selectIsKioskRevoked(state) {
  const pairing = selectPairing(state);
  return pairing !== null && state.kioskDevice.revokedKioskUid === pairing.kiosk_uid;
}

function selectAccess(state) {
  if (selectIsKioskRevoked(state)) return 'revoked';
  return state.kioskConnection.isSignedOut ? 'signedOut' : 'active';
}

export const selectAllItems = (state) => state.outbox.items;

const selectSummary = createSelector([selectAllItems, selectPairing], summarizeItems);

export const selectPendingItems = (state) => selectSummary(state).pendingItems;
export const selectLocalReviewItems = (state) => selectSummary(state).reviewItems;
export const selectProjectedOperations = (state) => selectSummary(state).projectedOperations;

export const selectPendingOperations = createSelector(selectPendingItems, (items) =>
  items.map((item) => item.operation),
);

export const selectServerReviewItems = createSourceSelector('reviewItems');

/** What this machine's kiosks could not store, until a supervisor resolves it. */
export const selectReviewItems = createSelector(
  [selectServerReviewItems, selectLocalReviewItems, (state) => state.outbox.unreadableIds],
  (serverItems, items, unreadableIds) => {
    const reviewItems = new Map();
    for (const item of serverItems.filter(({ source }) => source === 'kiosk')) {
      const operation = parseReviewOperation(item);
      reviewItems.set(item.id, { id: item.id, cause: item.cause, operation });
    }
    for (const { id, review_cause: cause, operation } of items) {
      if (!reviewItems.has(id)) reviewItems.set(id, { id, cause: cause ?? 'refused', operation });
    }
    for (const id of unreadableIds) reviewItems.set(id, { id, cause: 'damaged', operation: null });
    return [...reviewItems.values()];
  },
);

export function selectStorageStatus(state) {
  if (!state.outbox.isLoaded) return 'unreadable';
  const { unsentCount } = selectSummary(state);
  if (unsentCount >= OUTBOX_CAPACITY) return 'full';
  return unsentCount >= OUTBOX_WARNING_COUNT ? 'nearlyFull' : 'ok';
}

export const selectSyncStatus = createSelector(
  [
    selectConnection,
    (state) => selectPendingItems(state).length,
    (state) => selectReviewItems(state).length,
    (state) => selectSummary(state).heldCount,
    selectStorageStatus,
    selectAccess,
  ],
  (connection, pendingCount, reviewCount, heldCount, storage, access) => ({
    connection,
    pendingCount,
    reviewCount,
    heldCount,
    storage,
    capacity: OUTBOX_CAPACITY,
    access,
  }),
);
