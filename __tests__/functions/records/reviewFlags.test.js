import { DAY_MS, HOUR_MS } from '@shiftmark/domain';
import { getTestTime } from '../../../test-utils/operationSender.js';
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
const getApprover = () => ({ uid: scenario.supervisor.uid, display_name: 'Dana Morris' });

async function fetchFlagsAfterTriggers() {
  await triggers.deliverReversed();
  const items = await plant.fetchRecords('reviewItems');
  return items.map((item) => [item.cause, item.record_id]);
}

const deactivate = (collectionName, id, minute) =>
  plant.updateRecord(collectionName, id, { active: false, deactivated_at: getTestTime(minute) });

describe('a deactivated operator', () => {
  test('is flagged for a later check-in', async () => {
    await deactivate('operators', plant.operator.id, -5);
    expect(await fetchFlagsAfterTriggers()).toEqual([['operator_inactive', session.id]]);
  });

  test('is not flagged for an earlier check-in that syncs late', async () => {
    await deactivate('operators', plant.operator.id, 5);
    expect(await fetchFlagsAfterTriggers()).toEqual([]);
  });
});

test('an archived operator is flagged for a later check-in', async () => {
  const changes = { archived: true, deactivated_at: getTestTime(-5) };
  await plant.updateRecord('operators', plant.operator.id, changes);
  expect(await fetchFlagsAfterTriggers()).toEqual([['operator_inactive', session.id]]);
});

describe('an approval', () => {
  test('by a deactivated supervisor is flagged', async () => {
    await deactivate('staffUsers', scenario.supervisor.uid, 0);
    const entry = await sendGood(5, { approver: getApprover() });
    expect(await fetchFlagsAfterTriggers()).toEqual([['approver_inactive', entry.id]]);
  });

  test('by a manager is flagged', async () => {
    await plant.updateRecord('staffUsers', scenario.supervisor.uid, { role: 'manager' });
    const entry = await sendGood(5, { approver: getApprover() });
    expect(await fetchFlagsAfterTriggers()).toEqual([['approver_inactive', entry.id]]);
  });

  test('of a check-in by an unknown account is flagged', async () => {
    await kiosk.send(build.checkOut({ session }));
    const approver = { uid: 'unknown', display_name: 'Nobody' };
    const override = await kiosk.send(build.checkIn({ approver, minute: 2 }));
    expect(await fetchFlagsAfterTriggers()).toEqual([['approver_inactive', override.id]]);
  });
});

describe('a card planned for 100', () => {
  beforeEach(() => plant.updateRecord('jobCards', plant.jobCard.id, { qty_planned: 100 }));

  test('is not flagged at exactly 110', async () => {
    await sendGood(80);
    await sendGood(30);
    expect(await fetchFlagsAfterTriggers()).toEqual([]);
  });

  test('is not flagged when the entry that passes 110 is approved', async () => {
    await sendGood(80);
    await sendGood(30);
    await sendGood(1, { approver: getApprover() });
    expect(await fetchFlagsAfterTriggers()).toEqual([]);
  });

  test('is not flagged for an entry that replaces an undone one', async () => {
    const entry = await sendGood(100);
    await kiosk.send(build.undo({ session, entry }));
    await sendGood(100);
    expect(await fetchFlagsAfterTriggers()).toEqual([]);
  });

  test('keeps the entries of two offline kiosks that together pass 110, and flags the later', async () => {
    const otherKiosk = await scenario.pairOtherKiosk();
    const { id: operatorId } = await plant.addRecord('operators');
    const otherSession = await otherKiosk.send(build.checkIn({ operatorId }));
    await sendGood(60);
    const laterEntry = await otherKiosk.send(
      build.entry({ session: otherSession, values: { good: 60 } }),
    );
    expect(await fetchFlagsAfterTriggers()).toEqual([['over_plan', laterEntry.id]]);
    expect(await scenario.fetchCard()).toMatchObject({ qty_good: 120 });
  });
});

test.each([
  ['two hours ahead', 2 * HOUR_MS],
  ['60 days old', -60 * DAY_MS],
])('an entry dated %s is flagged', async (_, offsetMs) => {
  const entry = await sendGood(5, { now: Date.now() + offsetMs });
  expect(await fetchFlagsAfterTriggers()).toEqual([['impossible_time', entry.id]]);
});

test('a repeated trigger does not reopen a resolved flag', async () => {
  await sendGood(5, { now: Date.now() + 2 * HOUR_MS });
  await triggers.deliverAll();
  const [item] = await plant.fetchRecords('reviewItems');
  await plant.updateRecord('reviewItems', item.id, { status: 'accepted' });
  await triggers.redeliverAll();
  expect(await plant.fetchRecords('reviewItems')).toMatchObject([{ status: 'accepted' }]);
});
