import { MINUTE_MS } from '@shiftmark/domain';
import { isUnsentItem, ITEM_STATUSES } from '../../../services/outbox/outboxItems.js';
import { readOutbox } from '../../../services/outbox/outboxStorage.js';
import { runExclusively } from '../actions/runExclusively.js';
import { selectPartBalance } from '../selectors/entrySelectors.js';
import { selectOpenSession } from '../selectors/projectionSelectors.js';
import {
  selectAdvancedClock,
  selectAllItems,
  selectKioskTime,
  selectServerReviewItems,
} from '../selectors/syncSelectors.js';
import { clearEntryDraft } from '../slices/entryDraftSlice.js';
import { clockAdvanced, partBaselineSet } from '../slices/kioskDeviceSlice.js';
import { itemsRetired, outboxLoaded } from '../slices/outboxSlice.js';

/** How long a sent item stays in the projection, for its triggers to run and the cache to follow. */
const SENT_ITEM_RETENTION_MS = 10 * MINUTE_MS;

/** Notes the time, which is what a later clock reset is detected against. */
export const recordClockReading = () => (dispatch, getState, services) => {
  dispatch(clockAdvanced(selectAdvancedClock(getState(), services.clock.now())));
};

/** Reads the outbox if that failed at the start. It stays unreadable until a read works. */
export const reloadUnreadOutbox = () => (dispatch, getState, services) =>
  runExclusively(getState, async () => {
    if (getState().outbox.isLoaded) return;
    const outbox = await readOutbox(services.storage).catch(() => null);
    if (outbox) dispatch(outboxLoaded(outbox));
  });

/** The app can be killed after an entry is on disk and before its draft is cleared. */
export const dropSubmittedDraft = () => (dispatch, getState) => {
  const { id } = getState().entryDraft;
  const isSubmitted = id && selectAllItems(getState()).some((item) => item.draft_id === id);
  if (isSubmitted) dispatch(clearEntryDraft());
};

function retireItems(dispatch, items) {
  if (items.length > 0) dispatch(itemsRetired(items.map((item) => item.id)));
}

/** Removes items sent long ago. Dispatch it only while the cache is current. */
export const retireSentItems = () => (dispatch, getState, services) => {
  const now = selectKioskTime(getState(), services.clock.now());
  const isExpired = (item) =>
    !isUnsentItem(item) && Math.abs(now - item.sent_at) >= SENT_ITEM_RETENTION_MS;
  retireItems(dispatch, selectAllItems(getState()).filter(isExpired));
};

/** Removes review items that the server's list shows, so that they go once they are resolved. */
export const retireListedReviewItems = () => (dispatch, getState) => {
  const listedItems = selectServerReviewItems(getState());
  if (listedItems.length === 0) return;
  const listedIds = new Set(listedItems.map((item) => item.id));
  const isListed = (item) => item.status === ITEM_STATUSES.inReview && listedIds.has(item.id);
  retireItems(dispatch, selectAllItems(getState()).filter(isListed));
};

/** Notes the machine's count once for each session. Dispatch it only while the cache is current. */
export const recordPartBaseline = () => (dispatch, getState) => {
  const state = getState();
  const session = selectOpenSession(state);
  if (!session || state.kioskDevice.partBaseline?.sessionId === session.id) return;
  dispatch(partBaselineSet({ sessionId: session.id, balance: selectPartBalance(state) }));
};
