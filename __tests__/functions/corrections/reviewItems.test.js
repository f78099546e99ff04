import { HOUR_MS } from '@shiftmark/domain';
import { acceptReviewItem, discardReviewItem } from '../../../functions/corrections/index.js';
import { getTestTime } from '../../../test-utils/operationSender.js';
import { createRecordScenario, expectRefusal } from '../../../test-utils/recordScenario.js';
import { setUpRulesProject } from '../../../test-utils/rulesEnvironment.js';

const connectAs = setUpRulesProject();
let scenario, plant, kiosk, build, session;

beforeEach(async () => {
  scenario = await createRecordScenario(connectAs);
  ({ plant, kiosk, build } = scenario);
  session = await kiosk.send(build.checkIn());
});

const YEAR_2000 = Date.UTC(2000, 0, 1);

const accept = (item, fields) => scenario.correct(acceptReviewItem, item, fields);
const discard = (item, fields) => scenario.correct(discardReviewItem, item, fields);

describe('a refused entry', () => {
  test('is stored and counted when accepted', async () => {
    await accept(await kiosk.sendToReview(build.entry({ session })));
    expect(await scenario.fetchCard()).toMatchObject({ qty_good: 50 });
  });

  test('is stored on a completed card when a supervisor accepts it there', async () => {
    await plant.updateRecord('jobCards', plant.jobCard.id, {
      status: 'completed',
      completed_at: 0,
    });
    await accept(await kiosk.sendToReview(build.entry({ session }), 'card_closed'));
    expect(await scenario.fetchCard()).toMatchObject({ status: 'completed', qty_good: 50 });
  });

  test('is stored once when accepted twice', async () => {
    const item = await kiosk.sendToReview(build.entry({ session }));
    await accept(item);
    await expectRefusal(accept(item), 'alreadyResolved', { params: { name: 'Dana Morris' } });
  });

  test('is not stored when discarded', async () => {
    const item = await kiosk.sendToReview(build.entry({ session }));
    await discard(item, { edit_reason: 'Logged twice' });
    expect(await plant.fetchRecords('productionEntries')).toEqual([]);
    expect(await plant.fetchRecord('reviewItems', item.id)).toMatchObject({
      status: 'discarded',
      resolution_reason: 'Logged twice',
    });
  });

  test('is not discarded without a reason', async () => {
    const item = await kiosk.sendToReview(build.entry({ session }));
    await expect(discard(item, { edit_reason: '' })).rejects.toMatchObject({
      details: { field: 'edit_reason' },
    });
  });

  test('from the year 2000 needs a time', async () => {
    const item = await kiosk.sendToReview(build.entry({ session, now: YEAR_2000 }));
    await expectRefusal(accept(item), 'timeRequired', { field: 'occurred_at' });
  });

  test("from the year 2000 takes the chosen time and keeps the kiosk's", async () => {
    const item = await kiosk.sendToReview(build.entry({ session, now: YEAR_2000 }));
    await accept(item, { occurred_at: getTestTime(5) });
    expect(await scenario.fetchEntry(item)).toMatchObject({
      recorded_at: getTestTime(5),
      revisions: [{ action: 'accept', previous: { recorded_at: YEAR_2000 } }],
    });
  });

  test('for a missing card needs another card', async () => {
    const item = await kiosk.sendToReview(build.entry({ session, jobCard: { id: 'deleted' } }));
    await expectRefusal(accept(item), 'unknownJobCard', { field: 'job_card_id' });
  });

  test('for a missing card is counted on the chosen one', async () => {
    const item = await kiosk.sendToReview(build.entry({ session, jobCard: { id: 'deleted' } }));
    await accept(item, { job_card_id: plant.jobCard.id });
    expect(await scenario.fetchCard()).toMatchObject({ qty_good: 50 });
  });

  test.each([
    ['an invalid quantity', { good: -5 }],
    ['a field that its type does not have', { status: 'voided' }],
    ['a path in an id', { job_card_id: '../other/card' }],
  ])('with %s cannot be accepted', async (_, fields) => {
    const operation = build.entry({ session });
    const item = await kiosk.sendToReview({
      ...operation,
      payload: { ...operation.payload, ...fields },
    });
    await expectRefusal(accept(item), 'cannotAccept');
  });

  test("cannot be accepted into another machine's session", async () => {
    const otherKiosk = await scenario.pairOtherKiosk();
    await expectRefusal(
      accept(await otherKiosk.sendToReview(build.entry({ session }))),
      'sessionRequired',
    );
  });
});

describe('a refused check-in', () => {
  let checkIn;
  beforeEach(async () => {
    checkIn = await kiosk.sendToReview(build.checkIn({ minute: -60 }), 'machine_occupied');
  });

  test('is accepted as ending where the next session starts', async () => {
    await accept(checkIn);
    expect(await scenario.fetchSession(checkIn)).toMatchObject({ check_out_at: getTestTime(0) });
    expect(await scenario.fetchLock()).toMatchObject({ open_session_id: session.id });
  });

  test('gets its real end when its check-out is accepted', async () => {
    const checkOut = await kiosk.sendToReview(build.checkOut({ session: checkIn, minute: -20 }));
    await accept(checkIn);
    await accept(checkOut);
    expect(await scenario.fetchSession(checkIn)).toMatchObject({
      check_out_at: getTestTime(-20),
      close_reason: 'operator',
    });
  });

  test('is accepted as open on a free machine, and the kiosk can close it', async () => {
    await kiosk.send(build.checkOut({ session }));
    await accept(checkIn, { occurred_at: getTestTime(10) });
    await kiosk.send(build.checkOut({ session: checkIn, minute: 20 }));
    expect(await scenario.fetchSession(checkIn)).toMatchObject({ check_out_at: getTestTime(20) });
  });

  test('must be resolved before its entries are accepted', async () => {
    await expectRefusal(
      accept(await kiosk.sendToReview(build.entry({ session: checkIn }))),
      'sessionRequired',
    );
  });

  test('that is discarded does not cost its entries', async () => {
    await discard(checkIn);
    await accept(await kiosk.sendToReview(build.entry({ session: checkIn })));
    expect(await scenario.fetchCard()).toMatchObject({ qty_good: 50 });
  });
});

test('a refused stop is accepted as closed while another is open', async () => {
  const openStop = await kiosk.send(build.startDowntime({ session, minute: 5 }));
  const item = await kiosk.sendToReview(
    build.startDowntime({ session, minute: 10 }),
    'downtime_open',
  );
  await accept(item);
  expect(await scenario.fetchDowntime(item)).toMatchObject({ end_at: getTestTime(10) });
  expect(await scenario.fetchLock()).toMatchObject({ open_downtime_id: openStop.id });
});

test('a late undo voids its entry when accepted', async () => {
  const entry = await kiosk.send(build.entry({ session }));
  await accept(
    await kiosk.sendToReview(build.undo({ session, entry, minute: 30 }), 'undo_expired'),
  );
  expect(await scenario.fetchEntry(entry)).toMatchObject({ status: 'voided' });
});

describe("a server's flag", () => {
  async function sendFlagged(operation) {
    const record = await kiosk.send(operation);
    await scenario.triggers.deliverAll();
    const [item] = await plant.fetchRecords('reviewItems');
    return { record, item };
  }

  const sendOverPlanEntry = () => sendFlagged(build.entry({ session, values: { good: 700 } }));

  test('over the plan is accepted as approved by the supervisor', async () => {
    const { record, item } = await sendOverPlanEntry();
    await accept(item);
    expect(await scenario.fetchEntry(record)).toMatchObject({
      approved_by: scenario.supervisor.uid,
    });
  });

  test('on an entry voids it when discarded', async () => {
    await discard((await sendOverPlanEntry()).item);
    expect(await scenario.fetchCard()).toMatchObject({ qty_good: 0 });
  });

  test('on a stop moves both of its ends to the chosen time', async () => {
    const startAt = Date.now() + 5 * HOUR_MS;
    const { record: downtime, item } = await sendFlagged(
      build.startDowntime({ session, now: startAt }),
    );
    await kiosk.send(build.endDowntime({ session, downtime, now: startAt + HOUR_MS }));
    await accept(item, { occurred_at: getTestTime(10) });
    expect(await scenario.fetchDowntime(downtime)).toMatchObject({
      start_at: getTestTime(10),
      end_at: getTestTime(70),
    });
  });

  test('on an open session checks the operator out when discarded', async () => {
    await plant.updateRecord('operators', plant.operator.id, { active: false });
    await discard((await sendFlagged(build.startCard({ session }))).item);
    expect(await scenario.fetchSession(session)).toMatchObject({ close_reason: 'supervisor' });
  });
});
