import {
  checkOutOperator,
  selectAllItems,
  selectEntryDraft,
  selectPendingOperations,
  selectReviewItems,
  selectSyncStatus,
} from '../../../redux/kiosk/index.js';
import { itemsEnqueued, itemsRetired } from '../../../redux/kiosk/slices/outboxSlice.js';
import { reloadUnreadOutbox } from '../../../redux/kiosk/sync/maintenanceActions.js';
import { OUTBOX_CAPACITY, OUTBOX_WARNING_COUNT } from '../../../services/outbox/outboxItems.js';
import { DAMAGED_ROW_PREFIX, ITEM_ROW_PREFIX } from '../../../services/outbox/outboxStorage.js';
import { getRetryDelay } from '../../../services/outbox/retryDelay.js';
import { startWork, submitEntry } from '../../../test-utils/outbox/kioskSteps.js';
import { createOfflineKiosk, PAIRING } from '../../../test-utils/outbox/kioskStore.js';

let kiosk;
let entryId;
beforeEach(async () => {
  kiosk = await createOfflineKiosk();
  await startWork(kiosk, 'priya', 'facing');
  entryId = (await submitEntry(kiosk, { good: 1 })).entry.id;
});

const getPendingTypes = () => kiosk.select(selectPendingOperations).map(({ type }) => type);
const ALL_TYPES = ['session_opened', 'job_card_started', 'entry_recorded'];

test('a confirmed operation survives the app being killed at once, in order', async () => {
  await kiosk.restart();
  expect(getPendingTypes()).toEqual(ALL_TYPES);
});

test('a failed write refuses the entry and keeps its draft', async () => {
  await kiosk.flush();
  kiosk.storageFaults.writeFailureCount = 1;
  expect(await submitEntry(kiosk, { good: 9 })).toMatchObject({ cause: 'storageFailed' });
  expect(getPendingTypes()).toEqual(ALL_TYPES);
  expect(kiosk.select(selectEntryDraft).good).toBe(9);
});

test('a retired item has its row removed', async () => {
  await kiosk.flush();
  kiosk.dispatch(itemsRetired([entryId]));
  await kiosk.flush();
  expect(kiosk.storage.rows.has(ITEM_ROW_PREFIX + entryId)).toBe(false);
});

test("another machine's kiosk holds the items and does not send them", async () => {
  await kiosk.restart({ ...PAIRING, machine_id: 'mill' });
  expect(kiosk.select(selectSyncStatus)).toMatchObject({ pendingCount: 0, heldCount: 3 });
});

describe('when storage cannot be read at the start', () => {
  beforeEach(async () => {
    kiosk.storageFaults.readFailureCount = Infinity;
    await kiosk.restart();
    await kiosk.flush();
  });

  test('the kiosk says so', () => {
    expect(kiosk.select(selectSyncStatus).storage).toBe('unreadable');
  });

  test('a later read finds every operation', async () => {
    kiosk.storageFaults.readFailureCount = 0;
    await kiosk.dispatch(reloadUnreadOutbox());
    expect(getPendingTypes()).toEqual(ALL_TYPES);
  });
});

test('a row that cannot be read is counted and left in place', async () => {
  const { getItem, rows } = kiosk.storage;
  const rowKey = ITEM_ROW_PREFIX + entryId;
  const rejectRead = () => Promise.reject(new Error('Row too big to fit into CursorWindow'));
  kiosk.storage.multiGet = rejectRead;
  kiosk.storage.getItem = (key) => (key === rowKey ? rejectRead() : getItem(key));
  await kiosk.restart();
  await kiosk.flush();
  expect(kiosk.select(selectSyncStatus)).toMatchObject({ pendingCount: 2, reviewCount: 1 });
  expect(rows.has(rowKey)).toBe(true);
});

test.each(['{"format_version":1,"id', 'null', '{"format_version":2}'])(
  'the row %s is set aside and listed for review, and the others load',
  async (text) => {
    kiosk.storage.rows.set(ITEM_ROW_PREFIX + entryId, text);
    await kiosk.restart();
    expect(kiosk.storage.rows.get(DAMAGED_ROW_PREFIX + entryId)).toBe(text);
    expect(kiosk.select(selectReviewItems)).toMatchObject([{ id: entryId, cause: 'damaged' }]);
    expect(getPendingTypes()).toEqual(ALL_TYPES.slice(0, 2));
  },
);

describe('capacity', () => {
  function fillOutbox(itemCount) {
    const items = kiosk.select(selectAllItems);
    const lastItem = items.at(-1);
    const copies = Array.from({ length: itemCount - items.length }, (_, index) => {
      const id = `copy-${index}`;
      const operation = { ...lastItem.operation, client_id: id, sequence: 10 + index };
      return { ...lastItem, id, operation };
    });
    kiosk.dispatch(itemsEnqueued(copies));
  }

  test('5,000 operations survive a restart', async () => {
    fillOutbox(4999);
    await submitEntry(kiosk, { good: 1 });
    await kiosk.flush();
    await kiosk.restart();
    expect(kiosk.select(selectSyncStatus).pendingCount).toBe(5000);
  });

  test('the kiosk warns at half of it', () => {
    fillOutbox(OUTBOX_WARNING_COUNT);
    expect(kiosk.select(selectSyncStatus).storage).toBe('nearlyFull');
  });

  test('a full outbox refuses an entry', async () => {
    fillOutbox(OUTBOX_CAPACITY);
    expect(await submitEntry(kiosk, { good: 1 })).toMatchObject({ cause: 'storageFull' });
  });

  test('a full outbox still takes a check-out', async () => {
    fillOutbox(OUTBOX_CAPACITY);
    expect(await kiosk.dispatch(checkOutOperator())).toMatchObject({ outcome: 'saved' });
  });
});

test('the retry delay doubles, is jittered, and stops at 30 seconds', () => {
  const delays = [
    getRetryDelay(1, 1),
    getRetryDelay(2, 1),
    getRetryDelay(2, 0),
    getRetryDelay(99, 1),
  ];
  expect(delays).toEqual([500, 1000, 500, 30_000]);
});
