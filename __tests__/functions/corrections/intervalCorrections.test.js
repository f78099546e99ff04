import { HOUR_MS } from '@shiftmark/domain';
import {
  acknowledgeSupervisorCall,
  checkOutOperator,
  endDowntime,
  explainDowntime,
  retimeDowntime,
  retimeSession,
  voidDowntime,
} from '../../../functions/corrections/index.js';
import { getTestTime } from '../../../test-utils/operationSender.js';
import { createRecordScenario, expectRefusal } from '../../../test-utils/recordScenario.js';
import { setUpRulesProject } from '../../../test-utils/rulesEnvironment.js';

const connectAs = setUpRulesProject();
let scenario, plant, kiosk, build, correct, session;

beforeEach(async () => {
  scenario = await createRecordScenario(connectAs);
  ({ plant, kiosk, build, correct } = scenario);
  session = await kiosk.send(build.checkIn());
});

describe('a downtime', () => {
  let downtime;
  beforeEach(async () => {
    downtime = await kiosk.send(build.startDowntime({ session, minute: 10 }));
    await scenario.triggers.deliverAll();
  });

  test('is explained with a reason and whether that is planned', async () => {
    const reasonId = plant.reasons.maintenance.id;
    await correct(explainDowntime, downtime, { reason_id: reasonId });
    expect(await scenario.fetchDowntime(downtime)).toMatchObject({
      reason_id: reasonId,
      planned: true,
      revisions: [{ previous: { reason_id: plant.reasons.toolChange.id, planned: false } }],
    });
  });

  test('cannot be explained with a scrap reason', async () => {
    const fields = { reason_id: plant.reasons.scrap.id };
    await expectRefusal(correct(explainDowntime, downtime, fields), 'unknownReason');
  });

  test.each([
    ['ended', endDowntime, {}],
    ['voided', voidDowntime, {}],
    ['re-timed with an end', retimeDowntime, { start_at: getTestTime(5), end_at: getTestTime(15) }],
  ])('that is %s frees the machine', async (_, callable, fields) => {
    await correct(callable, downtime, fields);
    expect(await scenario.fetchLock()).toMatchObject({ open_downtime_id: null });
    expect(await scenario.fetchMachine()).toMatchObject({ status: 'idle' });
  });

  test('stays open when only its start is re-timed', async () => {
    await correct(retimeDowntime, downtime, { start_at: getTestTime(5), end_at: null });
    expect(await scenario.fetchDowntime(downtime)).toMatchObject({
      start_at: getTestTime(5),
      end_at: null,
    });
  });

  test('is not reopened by a form that was filled in before the kiosk ended it', async () => {
    await kiosk.send(build.endDowntime({ session, downtime, minute: 14 }));
    const fields = { start_at: getTestTime(5), end_at: null };
    await expectRefusal(correct(retimeDowntime, downtime, fields), 'endRequired');
  });

  test.each([
    ['ending', endDowntime],
    ['re-timing', retimeDowntime],
  ])('refuses %s to before its start', async (_, callable) => {
    const fields = { start_at: getTestTime(10), end_at: getTestTime(5) };
    await expect(correct(callable, downtime, fields)).rejects.toMatchObject({
      details: { key: 'records:validation.endBeforeStart', field: 'end_at' },
    });
  });

  test('cannot end in the future', async () => {
    await expectRefusal(
      correct(endDowntime, downtime, { end_at: Date.now() + HOUR_MS }),
      'futureTime',
    );
  });

  test('cannot be ended twice', async () => {
    await kiosk.send(build.endDowntime({ session, downtime, minute: 14 }));
    await expectRefusal(correct(endDowntime, downtime), 'alreadyEnded');
  });

  test("keeps a supervisor's end when the kiosk's syncs late", async () => {
    await correct(endDowntime, downtime, { end_at: getTestTime(30) });
    await kiosk.send(build.endDowntime({ session, downtime, minute: 14 }));
    await scenario.triggers.deliverAll();
    expect(await scenario.fetchDowntime(downtime)).toMatchObject({ end_at: getTestTime(30) });
  });
});

describe("a supervisor's check-out", () => {
  const checkOut = () => correct(checkOutOperator, session, { check_out_at: getTestTime(30) });

  test('closes the session at the chosen time', async () => {
    await checkOut();
    expect(await scenario.fetchSession(session)).toMatchObject({
      check_out_at: getTestTime(30),
      close_reason: 'supervisor',
      revisions: [{ action: 'check_out' }],
    });
  });

  test("ends the session's downtime and frees the machine", async () => {
    await kiosk.send(build.startDowntime({ session }));
    await checkOut();
    expect(await scenario.fetchLock()).toMatchObject({
      open_session_id: null,
      open_downtime_id: null,
    });
  });

  test('pauses the card', async () => {
    await kiosk.send(build.startCard({ session }));
    await scenario.triggers.deliverAll();
    await checkOut();
    expect(await scenario.fetchCard()).toMatchObject({ status: 'paused' });
  });

  test('is refused after the operator has checked out', async () => {
    await kiosk.send(build.checkOut({ session }));
    await expectRefusal(checkOut(), 'alreadyCheckedOut');
  });
});

describe('re-timing a session', () => {
  beforeEach(async () => {
    await kiosk.send(build.checkOut({ session, minute: 30 }));
    const { id: operatorId } = await plant.addRecord('operators');
    await kiosk.send(build.checkIn({ operatorId, minute: 60 }));
  });

  const retimeTo = (checkInMinute, checkOutMinute) =>
    correct(retimeSession, session, {
      check_in_at: getTestTime(checkInMinute),
      check_out_at: getTestTime(checkOutMinute),
    });

  test('keeps the original times', async () => {
    await retimeTo(-10, 60);
    expect(await scenario.fetchSession(session)).toMatchObject({
      check_in_at: getTestTime(-10),
      check_out_at: getTestTime(60),
      revisions: [{ previous: { check_in_at: getTestTime(0), check_out_at: getTestTime(30) } }],
    });
  });

  test("into the machine's next session is refused", async () => {
    await expectRefusal(retimeTo(0, 61), 'sessionOverlap', { field: 'check_out_at' });
  });

  test("into the operator's session on another machine is refused", async () => {
    const otherKiosk = await scenario.pairOtherKiosk();
    const earlierSession = await otherKiosk.send(build.checkIn({ minute: -60 }));
    await otherKiosk.send(build.checkOut({ session: earlierSession, minute: -20 }));
    await expectRefusal(retimeTo(-30, 30), 'sessionOverlap', { field: 'check_in_at' });
  });
});

describe('acknowledging', () => {
  test('a call records who answered it', async () => {
    const call = await kiosk.send(build.callSupervisor({ session }));
    await correct(acknowledgeSupervisorCall, call);
    expect(await plant.fetchRecord('kioskEvents', call.id)).toMatchObject({
      acknowledged_at: expect.any(Number),
      acknowledged_by_name: 'Dana Morris',
    });
  });

  test('a call again keeps the first acknowledgement', async () => {
    const call = await kiosk.send(build.callSupervisor({ session }));
    await correct(acknowledgeSupervisorCall, call);
    const acknowledged = await plant.fetchRecord('kioskEvents', call.id);
    await correct(acknowledgeSupervisorCall, call);
    expect(await plant.fetchRecord('kioskEvents', call.id)).toEqual(acknowledged);
  });

  test('another kind of event is refused', async () => {
    const event = await kiosk.send(build.startCard({ session }));
    await expect(correct(acknowledgeSupervisorCall, event)).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});
