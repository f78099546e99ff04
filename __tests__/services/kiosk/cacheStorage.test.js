import {
  selectIsCacheReady,
  selectOpenJobCards,
  selectOperators,
} from '../../../redux/kiosk/index.js';
import {
  createOfflineKiosk,
  createRecord,
  PAIRING,
} from '../../../test-utils/outbox/kioskStore.js';

const createRecords = (collectionName, count) =>
  Array.from({ length: count }, (_, index) => createRecord(collectionName, `record-${index}`));

let kiosk;
beforeEach(async () => {
  const sources = {
    operators: createRecords('operators', 1000),
    openJobCards: createRecords('jobCards', 2000),
  };
  kiosk = await createOfflineKiosk({ sources });
});

test('a restart restores 1,000 operators and 2,000 cards', async () => {
  await kiosk.restart();
  expect(kiosk.select(selectOperators)).toHaveLength(1000);
  expect(kiosk.select(selectOpenJobCards)).toHaveLength(2000);
});

test("no row comes near Android's limit of 2 MB", () => {
  const rowLengths = [...kiosk.storage.rows.values()].map((text) => text.length);
  expect(Math.max(...rowLengths)).toBeLessThan(100_000);
});

test('one changed card rewrites one row', async () => {
  const cards = kiosk.select((state) => state.kioskCache.sources.openJobCards);
  const multiSet = jest.spyOn(kiosk.storage, 'multiSet');
  kiosk.receive({ openJobCards: [{ ...cards[0], qty_good: 1 }, ...cards.slice(1)] });
  await kiosk.flush();
  expect(multiSet.mock.calls.flat(2)).toHaveLength(1);
});

test('a shorter list leaves no old cards behind', async () => {
  kiosk.receive({ openJobCards: createRecords('jobCards', 3) });
  await kiosk.flush();
  await kiosk.restart();
  expect(kiosk.select(selectOpenJobCards)).toHaveLength(3);
});

test('a damaged row makes the cache incomplete rather than short of records', async () => {
  kiosk.storage.rows.set('kiosk-cache/operators/3', '{"sco');
  await kiosk.restart();
  expect(kiosk.select(selectIsCacheReady)).toBe(false);
});

test('a failed read does not erase the cache', async () => {
  kiosk.storageFaults.readFailureCount = Infinity;
  await kiosk.restart();
  await kiosk.flush();
  kiosk.storageFaults.readFailureCount = 0;
  await kiosk.restart();
  expect(kiosk.select(selectIsCacheReady)).toBe(true);
});

test("another plant's kiosk sees none of it", async () => {
  await kiosk.restart({ ...PAIRING, plant_id: 'other-plant' });
  expect(kiosk.select(selectOperators)).toEqual([]);
});
