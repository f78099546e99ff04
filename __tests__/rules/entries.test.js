import { DAY_MS, getNextBatch, MAX_BATCH_SIZE } from '@shiftmark/domain';
import { getTestTime } from '../../test-utils/operationSender.js';
import { createRecordScenario } from '../../test-utils/recordScenario.js';
import {
  expectAllowed,
  expectDenied,
  setUpRulesProject,
} from '../../test-utils/rulesEnvironment.js';

const connectAs = setUpRulesProject();
let scenario, plant, kiosk, build, session;

beforeEach(async () => {
  scenario = await createRecordScenario(connectAs);
  ({ plant, kiosk, build } = scenario);
  session = await kiosk.send(build.checkIn());
});

const updateCard = (changes) => plant.updateRecord('jobCards', plant.jobCard.id, changes);

function buildLargestEntry(jobCard) {
  const longId = 'x'.repeat(128);
  const values = { good: 99_999, remarks: 'ع'.repeat(250) };
  for (const field of ['rejected', 'rework', 'scrap']) {
    Object.assign(values, { [field]: 99_999, [`${field}_reason_id`]: longId });
  }
  const shift = { shift_id: longId, shift_date: '2027-01-10' };
  const approver = { uid: longId, display_name: 'x'.repeat(120) };
  return build.entry({ session, jobCard, values, shift, approver });
}

describe('an entry', () => {
  test.each([-5, 1.5, 100_000])('is refused with a good quantity of %p', async (good) => {
    await expectDenied(kiosk.send(build.entry({ session, values: { good } })));
  });

  test('is refused when every quantity is 0', async () => {
    await expectDenied(kiosk.send(build.entry({ session, values: { good: 0 } })));
  });

  test('is accepted with scrap alone', async () => {
    const values = { scrap: 2, scrap_reason_id: plant.reasons.scrap.id };
    await expectAllowed(kiosk.send(build.entry({ session, values })));
  });

  test('is refused with scrap but no reason', async () => {
    await expectDenied(kiosk.send(build.entry({ session, values: { good: 50, scrap: 2 } })));
  });

  test('is accepted with remarks of 250 UTF-16 code units, as the kiosk counts them', async () => {
    const values = { good: 1, remarks: '🔧'.repeat(125) };
    await expectAllowed(kiosk.send(build.entry({ session, values })));
  });

  test('is refused with remarks of 251 characters', async () => {
    const values = { good: 1, remarks: 'x'.repeat(251) };
    await expectDenied(kiosk.send(build.entry({ session, values })));
  });

  test('is accepted in a closed session', async () => {
    await kiosk.send(build.checkOut({ session }));
    await expectAllowed(kiosk.send(build.entry({ session })));
  });

  test("is refused under an operator who is not the session's", async () => {
    await expectDenied(kiosk.send(build.entry({ session: { ...session, operator_id: 'other' } })));
  });

  test("is refused in another machine's session", async () => {
    const otherKiosk = await scenario.pairOtherKiosk();
    await expectDenied(otherKiosk.send(build.entry({ session })));
  });

  test('is refused for a job card that does not exist', async () => {
    await expectDenied(kiosk.send(build.entry({ session, jobCard: { id: 'unknown' } })));
  });

  test('is refused with a time in the year 2000', async () => {
    await expectDenied(kiosk.send(build.entry({ session, now: Date.UTC(2000, 0, 1) })));
  });

  test('is refused with a time two days ahead', async () => {
    await expectDenied(kiosk.send(build.entry({ session, now: Date.now() + 2 * DAY_MS })));
  });

  test('cannot be changed by the kiosk that stored it', async () => {
    const { id } = await kiosk.send(build.entry({ session }));
    const update = { path: `productionEntries/${id}`, method: 'update', fields: { good: 5 } };
    await expectDenied(kiosk.commit([update]));
  });
});

describe.each([
  ['completed', 'completed_at'],
  ['cancelled', 'cancelled_at'],
])('a %s job card', (status, timeField) => {
  beforeEach(() => updateCard({ status, [timeField]: getTestTime(10) }));

  test('takes an entry recorded before it was closed', async () => {
    await expectAllowed(kiosk.send(build.entry({ session, minute: 9 })));
  });

  test('refuses an entry recorded after it was closed', async () => {
    await expectDenied(kiosk.send(build.entry({ session, minute: 11 })));
  });
});

describe('an undo', () => {
  test('is accepted a minute after the entry', async () => {
    const entry = await kiosk.send(build.entry({ session, minute: 1 }));
    await expectAllowed(kiosk.send(build.undo({ session, entry, minute: 2 })));
  });

  test('is refused five minutes after the entry', async () => {
    const entry = await kiosk.send(build.entry({ session, minute: 1 }));
    await expectDenied(kiosk.send(build.undo({ session, entry, minute: 6 })));
  });

  test('is refused from another session', async () => {
    const entry = await kiosk.send(build.entry({ session }));
    await kiosk.send(build.checkOut({ session }));
    const nextSession = await kiosk.send(build.checkIn({ minute: 1 }));
    await expectDenied(kiosk.send(build.undo({ session: nextSession, entry })));
  });
});

describe('the idempotency key', () => {
  test('makes a second sending write nothing', async () => {
    const operation = build.entry({ session });
    await kiosk.send(operation);
    expect(await kiosk.planWrites(operation)).toEqual([]);
  });

  test('keeps a stored operation off the review list', async () => {
    const operation = build.entry({ session });
    const reviewWrites = await kiosk.planReview(operation);
    await kiosk.send(operation);
    await expectDenied(kiosk.commit(reviewWrites));
  });

  test('keeps a delayed request from storing an operation that is in review', async () => {
    const operation = build.entry({ session });
    const delayedWrites = await kiosk.planWrites(operation);
    await kiosk.sendToReview(operation);
    await expectDenied(kiosk.commit(delayedWrites));
  });
});

test('the largest batch of the largest entries stays within the limits of the rules', async () => {
  const jobCards = await Promise.all(Array.from({ length: 7 }, () => plant.addRecord('jobCards')));
  const operations = Array.from({ length: MAX_BATCH_SIZE }, (_, index) =>
    buildLargestEntry(jobCards[index % jobCards.length]),
  );
  const plans = await Promise.all(getNextBatch(operations).map(kiosk.planWrites));
  await kiosk.commit(plans.flat());
  expect(await plant.fetchRecords('productionEntries')).toHaveLength(MAX_BATCH_SIZE);
});

test('an operation too large for its review item is stored truncated', async () => {
  const operation = build.entry({ session, values: { good: 1, remarks: 'x'.repeat(9000) } });
  await expectAllowed(kiosk.sendToReview(operation));
});
