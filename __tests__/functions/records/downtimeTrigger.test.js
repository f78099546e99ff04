import { explainDowntime } from '../../../functions/corrections/index.js';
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

async function fetchDowntimeAfterTriggers(downtime) {
  await triggers.deliverReversed();
  return scenario.fetchDowntime(downtime);
}

describe('a reason tile', () => {
  test("classifies the whole of a signal's stop, under the operator", async () => {
    const downtime = await scenario.addSignalDowntime(10);
    const reason = plant.reasons.maintenance;
    await kiosk.send(build.classifyDowntime({ session, downtime, reason, minute: 15 }));
    expect(await fetchDowntimeAfterTriggers(downtime)).toMatchObject({
      start_at: getTestTime(10),
      reason_id: reason.id,
      planned: true,
      session_id: session.id,
      operator_id: plant.operator.id,
    });
  });

  test('that was tapped last decides the reason', async () => {
    const downtime = await kiosk.send(build.startDowntime({ session }));
    const { maintenance, breakdown } = plant.reasons;
    await kiosk.send(build.classifyDowntime({ session, downtime, reason: maintenance }));
    await kiosk.send(build.classifyDowntime({ session, downtime, reason: breakdown }));
    expect(await fetchDowntimeAfterTriggers(downtime)).toMatchObject({ reason_id: breakdown.id });
  });

  test("that syncs late does not replace a supervisor's later reason", async () => {
    const downtime = await scenario.addSignalDowntime(10);
    const reasonId = plant.reasons.maintenance.id;
    await scenario.correct(explainDowntime, downtime, { reason_id: reasonId });
    await kiosk.send(build.classifyDowntime({ session, downtime, minute: 15 }));
    expect(await fetchDowntimeAfterTriggers(downtime)).toMatchObject({ reason_id: reasonId });
  });
});

describe("ending a signal's stop at the kiosk", () => {
  test('closes it with the remarks', async () => {
    const downtime = await scenario.addSignalDowntime(10);
    await kiosk.send(build.endDowntime({ session, downtime, minute: 20, remarks: 'Jam cleared' }));
    expect(await fetchDowntimeAfterTriggers(downtime)).toMatchObject({
      end_at: getTestTime(20),
      remarks: 'Jam cleared',
    });
  });

  test("stands when the trigger of the kiosk's next stop runs first", async () => {
    const downtime = await scenario.addSignalDowntime(10);
    await kiosk.send(build.endDowntime({ session, downtime, minute: 20 }));
    await kiosk.send(build.startDowntime({ session, minute: 90 }));
    expect(await fetchDowntimeAfterTriggers(downtime)).toMatchObject({
      end_at: getTestTime(20),
      reason_id: null,
    });
  });

  test('keeps the end that a signal has already given it', async () => {
    const downtime = await scenario.addSignalDowntime(10, { end_at: getTestTime(25) });
    await kiosk.send(build.endDowntime({ session, downtime, minute: 20 }));
    expect(await fetchDowntimeAfterTriggers(downtime)).toMatchObject({ end_at: getTestTime(25) });
  });
});

describe("an offline kiosk's own stop", () => {
  const fetchOpenDowntime = async () =>
    (await plant.fetchRecords('downtimeEvents')).filter((event) => event.end_at === null);

  test("ends the signal's open event where it starts, and gives it the same reason", async () => {
    const signalEvent = await scenario.addSignalDowntime(10);
    await kiosk.send(build.startDowntime({ session, minute: 20 }));
    expect(await fetchDowntimeAfterTriggers(signalEvent)).toMatchObject({
      end_at: getTestTime(20),
      reason_id: plant.reasons.toolChange.id,
    });
  });

  test("is the only open one when the signal's started after it", async () => {
    await scenario.addSignalDowntime(30);
    const { id } = await kiosk.send(build.startDowntime({ session, minute: 20 }));
    await triggers.deliverAll();
    expect(await fetchOpenDowntime()).toMatchObject([{ id }]);
  });

  test("explains a closed signal event that it overlaps, and leaves that event's times", async () => {
    const signalEvent = await scenario.addSignalDowntime(10, { end_at: getTestTime(40) });
    await kiosk.send(build.startDowntime({ session, minute: 20 }));
    expect(await fetchDowntimeAfterTriggers(signalEvent)).toMatchObject({
      end_at: getTestTime(40),
      reason_id: plant.reasons.toolChange.id,
    });
  });

  test.each([
    ['before', true],
    ['after', false],
  ])(
    'is followed by a signal event while the machine stays down (trigger %s its end)',
    async (_, isEarly) => {
      const signal = { state: 'down', state_since: getTestTime(10), ts: getTestTime(60) };
      await plant.updateRecord('machines', plant.machine.id, { signal });
      await scenario.addSignalDowntime(10);
      const downtime = await kiosk.send(build.startDowntime({ session, minute: 20 }));
      if (isEarly) await triggers.deliverAll();
      await kiosk.send(build.endDowntime({ session, downtime, minute: 25 }));
      await triggers.deliverAll();
      await triggers.redeliverAll();
      expect(await fetchOpenDowntime()).toMatchObject([
        { source: 'signal', start_at: getTestTime(25) },
      ]);
    },
  );
});
