import { SECOND_MS } from '@shiftmark/domain';
import {
  checkOutOperator,
  finishJobCard,
  pauseJobCard,
  repeatLastEntry,
  selectActiveJobCard,
  selectEntries,
  selectEntryDraft,
  selectJobCard,
  selectUnloggedPartCount,
  startJobCard,
  submitEntryDraft,
  undoLastEntry,
  updateEntryDraft,
} from '../../../redux/kiosk/index.js';
import { connectionChanged } from '../../../redux/kiosk/slices/kioskConnectionSlice.js';
import {
  dropSubmittedDraft,
  recordPartBaseline,
} from '../../../redux/kiosk/sync/maintenanceActions.js';
import { checkIn, startWork, submitEntry } from '../../../test-utils/outbox/kioskSteps.js';
import { createOfflineKiosk, createRecord } from '../../../test-utils/outbox/kioskStore.js';

let kiosk;
beforeEach(async () => {
  kiosk = await createOfflineKiosk();
  await startWork(kiosk, 'priya', 'turning');
});

const getGoodQuantities = () => kiosk.select(selectEntries).map((entry) => entry.good);

describe('Submit', () => {
  test('returns the entry and the new totals of the card', async () => {
    await submitEntry(kiosk, { good: 20 });
    expect(await submitEntry(kiosk, { good: 30 })).toMatchObject({
      outcome: 'saved',
      entry: { good: 30, operator_id: 'priya', machine_id: 'lathe', shift_id: 'morning' },
      jobCard: { qty_good: 50 },
    });
  });

  test('saves one entry for two rapid taps', async () => {
    kiosk.dispatch(updateEntryDraft({ good: 50 }));
    await Promise.all([1, 2].map(() => kiosk.dispatch(submitEntryDraft())));
    expect(getGoodQuantities()).toEqual([50]);
  });

  test.each([{ good: -5 }, { good: 1.5 }, { good: 100_000 }, { good: 50, scrap: 2 }])(
    'refuses %j',
    async (values) => {
      expect(await submitEntry(kiosk, values)).toMatchObject({ cause: 'invalidEntry' });
    },
  );

  test('accepts exactly 110% of the plan, and asks for approval above it', async () => {
    await submitEntry(kiosk, { good: 80 });
    await submitEntry(kiosk, { good: 30 });
    expect(await submitEntry(kiosk, { good: 1 })).toMatchObject({ cause: 'approvalRequired' });
    expect(getGoodQuantities()).toEqual([80, 30]);
  });

  test('records the approver of an entry over the plan', async () => {
    const approver = { uid: 'dana', display_name: 'Dana Morris' };
    const { entry } = await submitEntry(kiosk, { good: 200 }, { approver });
    expect(entry.approved_by).toBe('dana');
  });

  test('keeps the draft when the card was cancelled', async () => {
    const cancelledCard = createRecord('jobCards', 'turning', { status: 'cancelled' });
    kiosk.receive({ openJobCards: [], watchedJobCard: [cancelledCard] });
    expect(await submitEntry(kiosk, { good: 7 })).toMatchObject({ cause: 'cardClosed' });
    expect(kiosk.select(selectEntryDraft).good).toBe(7);
  });
});

describe('the draft', () => {
  beforeEach(() => kiosk.dispatch(updateEntryDraft({ good: 12 })));

  test('survives a restart', async () => {
    await kiosk.flush();
    await kiosk.restart();
    expect(kiosk.select(selectEntryDraft).good).toBe(12);
  });

  test('is hidden from the next operator', async () => {
    await checkIn(kiosk, 'omar', { isHandoverConfirmed: true });
    expect(kiosk.select(selectEntryDraft).good).toBe(0);
  });

  test('is dropped when the app was killed right after its entry was saved', async () => {
    await kiosk.flush();
    await kiosk.dispatch(submitEntryDraft());
    await kiosk.restart();
    expect(kiosk.select(selectEntryDraft).good).toBe(12);
    kiosk.dispatch(dropSubmittedDraft());
    expect(kiosk.select(selectEntryDraft).good).toBe(0);
  });
});

describe('repeat and undo', () => {
  beforeEach(() => submitEntry(kiosk, { good: 10 }));

  test('two rapid taps on repeat log one entry', async () => {
    await Promise.all([1, 2].map(() => kiosk.dispatch(repeatLastEntry())));
    expect(getGoodQuantities()).toEqual([10, 10]);
  });

  test('a later tap on repeat logs another entry', async () => {
    await kiosk.dispatch(repeatLastEntry());
    kiosk.clock.time += 2 * SECOND_MS;
    await kiosk.dispatch(repeatLastEntry());
    expect(getGoodQuantities()).toEqual([10, 10, 10]);
  });

  test('two taps on undo void only the last entry', async () => {
    await submitEntry(kiosk, { good: 5 });
    await Promise.all([1, 2].map(() => kiosk.dispatch(undoLastEntry())));
    expect(kiosk.select(selectActiveJobCard).qty_good).toBe(10);
  });

  test('undo is refused after 60 seconds', async () => {
    kiosk.clock.time += 61 * SECOND_MS;
    expect(await kiosk.dispatch(undoLastEntry())).toMatchObject({ cause: 'undoExpired' });
  });
});

describe('job cards', () => {
  const getStatus = (id) => kiosk.select(selectJobCard, id).status;

  test('picking another card pauses the first', async () => {
    await kiosk.dispatch(startJobCard('facing'));
    expect([getStatus('turning'), getStatus('facing')]).toEqual(['paused', 'active']);
  });

  test('pausing leaves the session without a card', async () => {
    await kiosk.dispatch(pauseJobCard());
    expect(kiosk.select(selectActiveJobCard)).toBeNull();
  });

  test('a finished card cannot be started again', async () => {
    await kiosk.dispatch(finishJobCard());
    expect(await kiosk.dispatch(startJobCard('turning'))).toMatchObject({ cause: 'cardClosed' });
  });

  test('the next operator resumes a card with its total', async () => {
    await submitEntry(kiosk, { good: 1 });
    await kiosk.dispatch(checkOutOperator());
    await startWork(kiosk, 'omar', 'turning');
    expect(kiosk.select(selectActiveJobCard)).toMatchObject({ status: 'active', qty_good: 1 });
  });
});

describe("the machine's count", () => {
  const receivePartTotal = (partTotal) =>
    kiosk.receive({
      machine: [createRecord('machines', 'lathe', { signal: { part_total: partTotal } })],
    });

  beforeEach(() => {
    kiosk.dispatch(connectionChanged('online'));
    receivePartTotal(1000);
    kiosk.dispatch(recordPartBaseline());
    receivePartTotal(1052);
  });

  test('offers the parts that the session has not logged', async () => {
    await submitEntry(kiosk, { good: 30, scrap: 2, reasonIds: { scrap: 'tolerance' } });
    expect(kiosk.select(selectUnloggedPartCount)).toBe(20);
  });

  test('is not offered offline, when it is out of date', () => {
    kiosk.dispatch(connectionChanged('offline'));
    expect(kiosk.select(selectUnloggedPartCount)).toBeNull();
  });
});
