import { closeKioskRecords, closeSession } from '../../../functions/records/closing.js';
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

test("a check-in sets the operator's last_check_in_at", async () => {
  await triggers.deliverAll();
  const operator = await plant.fetchRecord('operators', plant.operator.id);
  expect(operator.last_check_in_at).toBe(getTestTime(0));
});

test('an older check-in that syncs late leaves last_check_in_at as it is', async () => {
  await (await scenario.pairOtherKiosk()).send(build.checkIn({ minute: -60 }));
  await triggers.deliverAll();
  const operator = await plant.fetchRecord('operators', plant.operator.id);
  expect(operator.last_check_in_at).toBe(getTestTime(0));
});

test('a check-out ends the open downtime at the same time', async () => {
  const downtime = await kiosk.send(build.startDowntime({ session }));
  await kiosk.send(build.checkOut({ session, minute: 30 }));
  await triggers.deliverAll();
  expect(await scenario.fetchDowntime(downtime)).toMatchObject({ end_at: getTestTime(30) });
});

test.each(['deliverAll', 'deliverReversed'])(
  "a check-out ends the signal's stop that its operator classified (%s)",
  async (deliver) => {
    const downtime = await scenario.addSignalDowntime(10);
    await kiosk.send(build.classifyDowntime({ session, downtime, minute: 15 }));
    await kiosk.send(build.checkOut({ session, minute: 30 }));
    await triggers[deliver]();
    expect(await scenario.fetchDowntime(downtime)).toMatchObject({ end_at: getTestTime(30) });
  },
);

test('a check-out leaves the follow-on downtime open', async () => {
  await kiosk.send(build.checkOut({ session, minute: 30 }));
  const followOn = await kiosk.send(build.startDowntime({ session: null, minute: 30 }));
  await triggers.deliverAll();
  expect(await scenario.fetchDowntime(followOn)).toMatchObject({ end_at: null });
});

test('closing a closed session changes nothing', async () => {
  await kiosk.send(build.checkOut({ session, minute: 30 }));
  const closing = { sessionId: session.id, closedAt: getTestTime(10), closeReason: 'unpaired' };
  await closeSession({ plantRef: plant.ref, ...closing });
  await kiosk.send(build.checkOut({ session, minute: 20, closeReason: 'handover' }));
  await triggers.deliverAll();
  expect(await scenario.fetchSession(session)).toMatchObject({
    check_out_at: getTestTime(30),
    close_reason: 'operator',
  });
});

describe('a check-in on another machine', () => {
  let otherKiosk;
  beforeEach(async () => {
    otherKiosk = await scenario.pairOtherKiosk();
  });

  const transferredAt = (minute) => ({
    check_out_at: getTestTime(minute),
    close_reason: 'machine_transfer',
  });

  test.each(['deliverAll', 'deliverReversed'])(
    'closes the earlier session (%s)',
    async (deliver) => {
      await otherKiosk.send(build.checkIn({ minute: 60 }));
      await triggers[deliver]();
      expect(await scenario.fetchSession(session)).toMatchObject(transferredAt(60));
    },
  );

  test("frees the earlier machine's lock", async () => {
    await otherKiosk.send(build.checkIn({ minute: 60 }));
    await triggers.deliverAll();
    expect(await scenario.fetchLock()).toMatchObject({ open_session_id: null });
  });

  test('that is older but syncs later is the one closed', async () => {
    await triggers.deliverAll();
    const olderSession = await otherKiosk.send(build.checkIn({ minute: -60 }));
    await triggers.deliverAll();
    expect(await scenario.fetchSession(olderSession)).toMatchObject(transferredAt(0));
    expect(await scenario.fetchSession(session)).toMatchObject({ check_out_at: null });
  });

  test('shortens an earlier session that was checked out after it', async () => {
    await kiosk.send(build.checkOut({ session, minute: 120 }));
    await triggers.deliverAll();
    await otherKiosk.send(build.checkIn({ minute: 60 }));
    await triggers.deliverAll();
    expect(await scenario.fetchSession(session)).toMatchObject(transferredAt(60));
  });

  test('gives way to an earlier check-out that syncs late', async () => {
    await otherKiosk.send(build.checkIn({ minute: 60 }));
    await triggers.deliverAll();
    await kiosk.send(build.checkOut({ session, minute: 45 }));
    await triggers.deliverAll();
    expect(await scenario.fetchSession(session)).toMatchObject({
      check_out_at: getTestTime(45),
      close_reason: 'operator',
    });
  });

  test('does not lengthen a stop whose end syncs late', async () => {
    const downtime = await kiosk.send(build.startDowntime({ session, minute: 5 }));
    await otherKiosk.send(build.checkIn({ minute: 60 }));
    await triggers.deliverAll();
    await kiosk.send(build.endDowntime({ session, downtime, minute: 10 }));
    await triggers.deliverAll();
    expect(await scenario.fetchDowntime(downtime)).toMatchObject({ end_at: getTestTime(10) });
  });
});

describe('closing what a kiosk left open', () => {
  const closeAll = () =>
    closeKioskRecords({ plantRef: plant.ref, machineId: plant.machine.id, now: getTestTime(90) });

  test('closes its session as unpaired', async () => {
    await closeAll();
    expect(await scenario.fetchSession(session)).toMatchObject({
      check_out_at: getTestTime(90),
      close_reason: 'unpaired',
    });
  });

  test('ends its downtime', async () => {
    const downtime = await kiosk.send(build.startDowntime({ session: null }));
    await closeAll();
    expect(await scenario.fetchDowntime(downtime)).toMatchObject({ end_at: getTestTime(90) });
  });

  test("leaves a signal's downtime open", async () => {
    const downtime = await scenario.addSignalDowntime(5);
    await closeAll();
    expect(await scenario.fetchDowntime(downtime)).toMatchObject({ end_at: null });
  });

  test("lets the machine's next kiosk check in", async () => {
    await closeAll();
    const nextKiosk = await scenario.pairKiosk(plant.machine);
    const nextSession = await nextKiosk.send(build.checkIn({ minute: 100 }));
    expect(await scenario.fetchLock()).toMatchObject({
      owner_uid: nextKiosk.account.uid,
      open_session_id: nextSession.id,
    });
  });
});
