import { Timestamp } from 'firebase-admin/firestore';
import { refreshCardTotals } from '../../../functions/records/cardTotals.js';
import { createRecordScenario } from '../../../test-utils/recordScenario.js';
import { setUpRulesProject } from '../../../test-utils/rulesEnvironment.js';

const connectAs = setUpRulesProject();
let scenario, plant, kiosk, build, triggers, session;

beforeEach(async () => {
  scenario = await createRecordScenario(connectAs);
  ({ plant, kiosk, build, triggers } = scenario);
  session = await kiosk.send(build.checkIn());
});

const sendGood = (good, fields) =>
  kiosk.send(build.entry({ session, values: { good }, ...fields }));

test('a card totals each quantity of its entries', async () => {
  const { reject, rework, scrap } = plant.reasons;
  const reasonIds = {
    rejected_reason_id: reject.id,
    rework_reason_id: rework.id,
    scrap_reason_id: scrap.id,
  };
  const values = { good: 50, rejected: 3, rework: 2, scrap: 1, ...reasonIds };
  await kiosk.send(build.entry({ session, values }));
  await sendGood(30);
  await triggers.deliverAll();
  expect(await scenario.fetchCard()).toMatchObject({
    qty_good: 80,
    qty_rejected: 3,
    qty_rework: 2,
    qty_scrap: 1,
  });
});

test('repeated triggers do not count an entry twice', async () => {
  await sendGood(50);
  await triggers.deliverAll();
  await triggers.redeliverAll();
  expect(await scenario.fetchCard()).toMatchObject({ qty_good: 50 });
});

test("a second operator who resumes a card sees the first one's total", async () => {
  await kiosk.send(build.startCard({ session }));
  await sendGood(1);
  await kiosk.send(build.checkOut({ session }));
  const { id: operatorId } = await plant.addRecord('operators');
  const nextSession = await kiosk.send(build.checkIn({ operatorId, minute: 2 }));
  await kiosk.send(build.startCard({ session: nextSession, minute: 3 }));
  await triggers.deliverReversed();
  expect(await scenario.fetchCard()).toMatchObject({ qty_good: 1, status: 'active' });
});

test('an undo takes its entry out of the totals', async () => {
  await sendGood(50);
  const entry = await sendGood(30);
  await triggers.deliverAll();
  await kiosk.send(build.undo({ session, entry }));
  await triggers.deliverAll();
  expect(await scenario.fetchCard()).toMatchObject({ qty_good: 50 });
});

test('an undone entry keeps its values and names the operator', async () => {
  const entry = await sendGood(30);
  await kiosk.send(build.undo({ session, entry }));
  await triggers.deliverAll();
  expect(await scenario.fetchEntry(entry)).toMatchObject({
    good: 30,
    status: 'voided',
    revisions: [{ action: 'undo', edited_by_name: 'Priya Nair', previous: { status: 'valid' } }],
  });
});

test('totals_at tells a kiosk that an entry and its void are counted', async () => {
  const entry = await sendGood(30);
  await kiosk.send(build.undo({ session, entry }));
  await triggers.deliverAll();
  const { received_at: receivedAt, voided_at: voidedAt } = await scenario.fetchEntry(entry);
  expect((await scenario.fetchCard()).totals_at).toBeGreaterThanOrEqual(
    Math.max(receivedAt, voidedAt),
  );
});

test('a write that the stored totals already include causes no recount', async () => {
  await sendGood(50);
  await triggers.deliverAll();
  const { totals_at: totalsAt } = await scenario.fetchCard();
  const committedAt = Timestamp.fromMillis(totalsAt - 1);
  await refreshCardTotals({ plantRef: plant.ref, jobCardId: plant.jobCard.id, committedAt });
  expect(await scenario.fetchCard()).toMatchObject({ totals_at: totalsAt });
});

describe('shift attribution', () => {
  const getYesterday = () => new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);

  test('an entry logged at 13:50 and synced later belongs to the morning shift', async () => {
    const [morning, evening] = plant.shifts;
    const date = getYesterday();
    const shift = { shift_id: evening.id, shift_date: date };
    const entry = await sendGood(5, { now: Date.parse(`${date}T13:50Z`), shift });
    await triggers.deliverAll();
    expect(await scenario.fetchEntry(entry)).toMatchObject({
      shift_id: morning.id,
      shift_date: date,
    });
  });

  test('a session gets its shift from its check-in time', async () => {
    await kiosk.send(build.checkOut({ session }));
    const date = getYesterday();
    const lateSession = await kiosk.send(build.checkIn({ now: Date.parse(`${date}T23:00Z`) }));
    await triggers.deliverAll();
    expect(await scenario.fetchSession(lateSession)).toMatchObject({
      shift_id: plant.shifts[2].id,
      shift_date: date,
    });
  });
});
