import { MINUTE_MS } from '@shiftmark/domain';
import {
  finishJobCard,
  selectAllItems,
  selectEntries,
  selectJobCard,
  selectJobCardLists,
  selectOpenSession,
  undoLastEntry,
} from '../../../redux/kiosk/index.js';
import { itemsChanged } from '../../../redux/kiosk/slices/outboxSlice.js';
import { retireSentItems } from '../../../redux/kiosk/sync/maintenanceActions.js';
import { startWork, submitEntry } from '../../../test-utils/outbox/kioskSteps.js';
import {
  createOfflineKiosk,
  createRecord,
  START_TIME,
} from '../../../test-utils/outbox/kioskStore.js';

const STORED_AT = START_TIME + 100;

let kiosk;
let storedEntry;
beforeEach(async () => {
  kiosk = await createOfflineKiosk();
  await startWork(kiosk, 'priya', 'turning');
  const { entry } = await submitEntry(kiosk, { good: 50 });
  storedEntry = { ...entry, received_at: STORED_AT };
});

const createCard = (fields) => createRecord('jobCards', 'turning', fields);
const getCard = () => kiosk.select(selectJobCard, 'turning');
const changeItem = (id, changes) => kiosk.dispatch(itemsChanged({ [id]: changes }));

describe("a card's total", () => {
  test('includes a stored entry that the trigger has not counted yet', () => {
    const card = createCard({ qty_good: 7, totals_at: STORED_AT - 1 });
    kiosk.receive({ entries: [storedEntry], openJobCards: [card] });
    expect(getCard().qty_good).toBe(57);
  });

  test('includes a counted entry once, even while its acknowledgement is missing', () => {
    const card = createCard({ qty_good: 50, totals_at: STORED_AT });
    kiosk.receive({ entries: [storedEntry], openJobCards: [card] });
    expect(getCard().qty_good).toBe(50);
  });

  test.each([
    ['before', { qty_good: 50, totals_at: STORED_AT }],
    ['after', { qty_good: 0, totals_at: STORED_AT + 9 }],
  ])('leaves out an undone entry %s the recount', async (_, cardFields) => {
    await kiosk.dispatch(undoLastEntry());
    const voidedEntry = { ...storedEntry, status: 'voided', voided_at: STORED_AT + 5 };
    kiosk.receive({ entries: [voidedEntry], openJobCards: [createCard(cardFields)] });
    expect(getCard().qty_good).toBe(0);
  });

  test('leaves out a refused entry', () => {
    changeItem(storedEntry.id, { status: 'refused' });
    expect(getCard().qty_good).toBe(0);
  });
});

test("a supervisor's edit replaces the kiosk's copy of the entry", () => {
  kiosk.receive({ entries: [{ ...storedEntry, good: 5 }] });
  expect(kiosk.select(selectEntries)).toMatchObject([{ good: 5 }]);
});

test('a session that the server closed is not opened again by its operation', () => {
  const session = kiosk.select(selectOpenSession);
  kiosk.receive({ closedSessions: [{ ...session, check_out_at: STORED_AT }] });
  expect(kiosk.select(selectOpenSession)).toBeNull();
});

test('a card that a supervisor reopened is not finished again by its operation', async () => {
  await kiosk.dispatch(finishJobCard());
  const revisions = [{ action: 'reopen', edited_at: STORED_AT }];
  kiosk.receive({ openJobCards: [createCard({ status: 'paused', revisions })] });
  expect(getCard().status).toBe('paused');
});

describe('retiring sent items', () => {
  function listItemIdsAfter(durationMs) {
    kiosk.clock.time += durationMs;
    kiosk.dispatch(retireSentItems());
    return kiosk.select(selectAllItems).map((item) => item.id);
  }

  test('keeps an acknowledged item for 9 minutes', () => {
    changeItem(storedEntry.id, { status: 'acknowledged', sent_at: START_TIME });
    expect(listItemIdsAfter(9 * MINUTE_MS)).toContain(storedEntry.id);
  });

  test('removes an acknowledged item after 10 minutes', () => {
    changeItem(storedEntry.id, { status: 'acknowledged', sent_at: START_TIME });
    expect(listItemIdsAfter(10 * MINUTE_MS)).not.toContain(storedEntry.id);
  });

  test('keeps a pending item', () => {
    expect(listItemIdsAfter(10 * MINUTE_MS)).toContain(storedEntry.id);
  });
});

test("the lists hold the operator's, the machine's and all open cards", () => {
  kiosk.receive({
    openJobCards: [
      createCard({ machine_id: 'lathe' }),
      createRecord('jobCards', 'assigned', { machine_id: 'mill', assigned_operator_id: 'priya' }),
      createRecord('jobCards', 'shift', { shift_id: 'morning', seq: 30 }),
      createRecord('jobCards', 'other', { machine_id: 'mill', seq: 40 }),
    ],
  });
  const { mine, machine, allOpen } = kiosk.select(selectJobCardLists, START_TIME);
  expect([mine, machine, allOpen].map((cards) => cards.map((card) => card.id))).toEqual([
    ['assigned'],
    ['turning', 'shift'],
    ['turning', 'assigned', 'shift', 'other'],
  ]);
});
