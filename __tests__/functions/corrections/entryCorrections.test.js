import { HOUR_MS } from '@shiftmark/domain';
import { editEntry, reopenJobCard, voidEntry } from '../../../functions/corrections/index.js';
import { createRecordScenario, expectRefusal } from '../../../test-utils/recordScenario.js';
import { setUpRulesProject } from '../../../test-utils/rulesEnvironment.js';
import { runCallableAs } from '../../../test-utils/testAccounts.js';

const connectAs = setUpRulesProject();
let scenario, plant, kiosk, build, correct, session, entry;

beforeEach(async () => {
  scenario = await createRecordScenario(connectAs);
  ({ plant, kiosk, build, correct } = scenario);
  session = await kiosk.send(build.checkIn());
  entry = await kiosk.send(build.entry({ session, values: { good: 50 } }));
  await kiosk.send(build.entry({ session, values: { good: 30 } }));
  await scenario.triggers.deliverAll();
});

describe('editing an entry', () => {
  test('from 50 to 5 beside an entry of 30 makes the total 35', async () => {
    await correct(editEntry, entry, { good: 5 });
    expect(await scenario.fetchCard()).toMatchObject({ qty_good: 35 });
  });

  test('keeps the original value, the editor and the reason', async () => {
    await correct(editEntry, entry, { good: 5 });
    const { revisions } = await scenario.fetchEntry(entry);
    expect(revisions).toEqual([
      {
        action: 'edit',
        previous: { good: 50 },
        edited_by: scenario.supervisor.uid,
        edited_by_name: 'Dana Morris',
        edit_reason: 'Miscounted',
        edited_at: expect.any(Number),
      },
    ]);
  });

  test('to another card moves its quantity', async () => {
    const { id } = await plant.addRecord('jobCards');
    await correct(editEntry, entry, { good: 50, job_card_id: id });
    expect(await scenario.fetchCard()).toMatchObject({ qty_good: 30 });
    expect(await plant.fetchRecord('jobCards', id)).toMatchObject({ qty_good: 50 });
  });

  test("to another card takes that card's cycle time", async () => {
    const { id } = await plant.addRecord('jobCards', { ideal_cycle_sec: 12 });
    await correct(editEntry, entry, { good: 50, job_card_id: id });
    expect(await scenario.fetchEntry(entry)).toMatchObject({ ideal_cycle_sec: 12 });
  });

  test('to another time moves it to that shift', async () => {
    const { shift_id: shiftId, recorded_at: recordedAt } = await scenario.fetchEntry(entry);
    await correct(editEntry, entry, { good: 50, recorded_at: recordedAt - 8 * HOUR_MS });
    const shiftIds = plant.shifts.map(({ id }) => id);
    const previousShiftId = shiftIds.at(shiftIds.indexOf(shiftId) - 1);
    expect(await scenario.fetchEntry(entry)).toMatchObject({ shift_id: previousShiftId });
  });

  test.each([
    ['good', { good: -5 }],
    ['good', { good: 1.5 }],
    ['good', { good: 100_000 }],
    ['good', { good: 0 }],
    ['scrap_reason_id', { good: 5, scrap: 2 }],
    ['edit_reason', { good: 5, edit_reason: '  ' }],
    ['remarks', { good: 5, remarks: 'x'.repeat(251) }],
    ['recorded_at', { good: 5, recorded_at: Date.now() + 5 * HOUR_MS }],
    ['job_card_id', { good: 5, job_card_id: 'unknown' }],
  ])('refuses and names an invalid %s (case %#)', async (field, fields) => {
    await expect(correct(editEntry, entry, fields)).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field },
    });
  });

  test('refuses a reason of another kind', async () => {
    const fields = { scrap: 2, scrap_reason_id: plant.reasons.toolChange.id };
    await expectRefusal(correct(editEntry, entry, fields), 'unknownReason');
  });

  test('refuses an edit that changes nothing', async () => {
    await expectRefusal(correct(editEntry, entry, { good: 50 }), 'unchanged');
  });

  test('tells the second of two concurrent editors who was first', async () => {
    const editTo = (good) => {
      const data = { id: entry.id, revision_count: 0, edit_reason: 'Miscounted', good };
      return runCallableAs(scenario.supervisor, editEntry, data);
    };
    const results = await Promise.allSettled([editTo(5), editTo(6)]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'aborted', details: { params: { name: 'Dana Morris' } } } },
    ]);
  });
});

describe('voiding an entry', () => {
  test('takes it out of the total', async () => {
    await correct(voidEntry, entry);
    expect(await scenario.fetchCard()).toMatchObject({ qty_good: 30 });
  });

  test('keeps its values, with the reason', async () => {
    await correct(voidEntry, entry);
    expect(await scenario.fetchEntry(entry)).toMatchObject({
      good: 50,
      status: 'voided',
      edited_by: scenario.supervisor.uid,
      edit_reason: 'Miscounted',
    });
  });

  test('prevents further edits', async () => {
    await correct(voidEntry, entry);
    await expectRefusal(correct(editEntry, entry, { good: 5, revision_count: 1 }), 'voided');
  });

  test('that does not exist is refused', async () => {
    await expect(correct(voidEntry, { id: 'unknown' })).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('reopening a job card', () => {
  test('lets it take entries again', async () => {
    await kiosk.send(build.finishCard({ session, minute: 5 }));
    await scenario.triggers.deliverAll();
    await correct(reopenJobCard, plant.jobCard);
    await kiosk.send(build.entry({ session, values: { good: 1 }, minute: 10 }));
    await scenario.triggers.deliverAll();
    expect(await scenario.fetchCard()).toMatchObject({ status: 'paused', qty_good: 81 });
  });

  test('that an admin cancelled is refused', async () => {
    await plant.updateRecord('jobCards', plant.jobCard.id, { status: 'cancelled' });
    await expectRefusal(correct(reopenJobCard, plant.jobCard), 'cardNotCompleted');
  });
});
