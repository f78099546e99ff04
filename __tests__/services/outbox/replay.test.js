import { HOUR_MS, MINUTE_MS } from '@shiftmark/domain';
import { signOut } from 'firebase/auth';
import {
  checkOutOperator,
  selectActiveJobCard,
  selectAllItems,
  selectClockStatus,
  selectIsCacheReady,
  selectJobCard,
  selectReviewItems,
  selectSyncStatus,
  undoLastEntry,
} from '../../../redux/kiosk/index.js';
import { startWork, submitEntry } from '../../../test-utils/outbox/kioskSteps.js';
import { startSyncedKiosk } from '../../../test-utils/outbox/syncedKiosk.js';
import { createKioskAccount } from '../../../test-utils/testAccounts.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';
import { waitUntil } from '../../../test-utils/waitUntil.js';

let plant;
let kiosk;
beforeEach(async () => {
  plant = await createWorkingPlant();
  kiosk = await startSyncedKiosk(plant);
  await startWork(kiosk, plant.operator.id, plant.jobCard.id);
  await kiosk.waitUntilSent();
});
afterEach(() => kiosk.kill());

async function fetchEntries() {
  const entries = await plant.fetchRecords('productionEntries');
  return entries.sort((first, second) => first.good - second.good);
}

const fetchGoodQuantities = async () => (await fetchEntries()).map((entry) => entry.good);
const waitForAccess = (access) =>
  kiosk.waitFor((state) => selectSyncStatus(state).access === access);

async function submitOffline(...goodQuantities) {
  kiosk.setOnline(false);
  for (const good of goodQuantities) await submitEntry(kiosk, { good });
}

async function reconnect() {
  kiosk.setOnline(true);
  await kiosk.waitUntilSent();
}

test('entries queued offline are stored once and in order, over several batches', async () => {
  const quantities = Array.from({ length: 30 }, (_, index) => index + 1);
  await submitOffline(...quantities);
  await reconnect();
  const receivedTimes = (await fetchEntries()).map((entry) => entry.received_at);
  expect(await fetchGoodQuantities()).toEqual(quantities);
  expect(receivedTimes).toEqual([...receivedTimes].sort());
});

test.each(['request', 'reply'])('a lost %s stores each entry once', async (stage) => {
  await submitOffline(1, 2);
  const onFault = jest.fn();
  kiosk.failNextCommit({ stage, onFault });
  await reconnect();
  expect(onFault).toHaveBeenCalledTimes(1);
  expect(await fetchGoodQuantities()).toEqual([1, 2]);
  expect(kiosk.select(selectSyncStatus)).toMatchObject({ pendingCount: 0, reviewCount: 0 });
});

test("a card's total moves only with the operator's own actions", async () => {
  const totals = [];
  kiosk.subscribe(() => totals.push(kiosk.select(selectActiveJobCard).qty_good));
  const waitForServerTotal = (total) =>
    kiosk.waitFor((state) => state.kioskCache.sources.openJobCards[0].qty_good === total);

  await submitEntry(kiosk, { good: 50 });
  await waitForServerTotal(50);
  await submitEntry(kiosk, { good: 30 });
  await waitForServerTotal(80);
  await kiosk.dispatch(undoLastEntry());
  await waitForServerTotal(50);
  expect(totals.filter((total, index) => total !== totals[index - 1])).toEqual([0, 50, 80, 50]);
});

test('a restart with no network keeps the cache and the open session', async () => {
  kiosk.setOnline(false);
  await kiosk.flush();
  await kiosk.restart();
  await kiosk.waitFor((state) => selectSyncStatus(state).connection === 'offline');
  expect(kiosk.select(selectIsCacheReady)).toBe(true);
  expect(await submitEntry(kiosk, { good: 1 })).toMatchObject({ outcome: 'saved' });
});

test('the heartbeat reports an empty outbox after a drain', async () => {
  await submitOffline(1, 2);
  await reconnect();
  await waitUntil(async () => {
    const heartbeat = await plant.fetchRecord('kioskHeartbeats', kiosk.pairing.kiosk_uid);
    expect(heartbeat).toMatchObject({ machine_id: plant.machine.id, pending_count: 0 });
  });
});

test('the kiosk learns that its card was cancelled', async () => {
  await plant.updateRecord('jobCards', plant.jobCard.id, { status: 'cancelled' });
  await kiosk.waitFor((state) => selectActiveJobCard(state) === null);
  expect(kiosk.select(selectJobCard, plant.jobCard.id).status).toBe('cancelled');
});

describe('a refused entry', () => {
  beforeEach(async () => {
    await submitOffline(1);
    const cancelledAt = kiosk.clock.now();
    await plant.updateRecord('jobCards', plant.jobCard.id, {
      status: 'cancelled',
      cancelled_at: cancelledAt,
    });
    await submitEntry(kiosk, { good: 2 });
    await kiosk.dispatch(checkOutOperator());
    await reconnect();
  });

  test('goes to the review list with its cause, and blocks nothing', async () => {
    expect(await plant.fetchRecords('reviewItems')).toMatchObject([{ cause: 'card_closed' }]);
    expect(await fetchGoodQuantities()).toEqual([1]);
    expect(await plant.fetchRecords('checkSessions')).toMatchObject([{ close_reason: 'operator' }]);
  });

  test("leaves the kiosk's list once a supervisor resolves it", async () => {
    const [{ id }] = kiosk.select(selectReviewItems);
    await kiosk.waitFor((state) => !selectAllItems(state).some((item) => item.id === id));
    expect(kiosk.select(selectReviewItems)).toMatchObject([
      { id, operation: { payload: { good: 2 } } },
    ]);
    await plant.updateRecord('reviewItems', id, { status: 'discarded' });
    await kiosk.waitFor((state) => selectSyncStatus(state).reviewCount === 0);
  });
});

test('a revoked kiosk keeps its outbox, and sends it once paired again', async () => {
  await submitOffline(1, 2);
  await plant.updateRecord('kiosks', kiosk.pairing.kiosk_uid, { active: false });
  kiosk.setOnline(true);
  await waitForAccess('revoked');
  expect(kiosk.select(selectSyncStatus)).toMatchObject({ pendingCount: 2, reviewCount: 0 });

  const account = await createKioskAccount(plant, plant.machine.id);
  await kiosk.pair(account);
  await kiosk.waitUntilSent();
  expect(await fetchEntries()).toMatchObject([
    { owner_uid: account.uid },
    { owner_uid: account.uid },
  ]);
});

test('signing out pauses the queue and refuses nothing', async () => {
  await signOut(kiosk.firebase.auth);
  await submitEntry(kiosk, { good: 1 });
  await waitForAccess('signedOut');
  expect(kiosk.select(selectSyncStatus)).toMatchObject({ pendingCount: 1, reviewCount: 0 });

  await kiosk.pair(await createKioskAccount(plant, plant.machine.id));
  await kiosk.waitUntilSent();
  expect(await fetchGoodQuantities()).toEqual([1]);
});

describe('event times', () => {
  const expectRecordedNow = (entry) =>
    expect(Math.abs(entry.recorded_at - Date.now())).toBeLessThan(2 * MINUTE_MS);

  test('a tablet that boots in 2000 warns, and its entry gets the real time', async () => {
    kiosk.setOnline(false);
    await kiosk.flush();
    kiosk.clock.offsetMs = Date.UTC(2000, 0, 1) - Date.now();
    await kiosk.restart();
    expect(kiosk.select(selectClockStatus)).toBe('estimated');

    await submitEntry(kiosk, { good: 1 });
    await reconnect();
    expectRecordedNow((await fetchEntries())[0]);
    expect(kiosk.select(selectClockStatus)).toBe('corrected');
  });

  test('a clock that jumps ahead while online stores no future time', async () => {
    kiosk.clock.offsetMs = 3 * HOUR_MS;
    await submitEntry(kiosk, { good: 1 });
    await kiosk.waitUntilSent();
    expectRecordedNow((await fetchEntries())[0]);
  });
});
