import { sample, shuffledSubarray } from 'fast-check';
import { getTestTime } from '../../../test-utils/operationSender.js';
import { createRecordScenario } from '../../../test-utils/recordScenario.js';
import { setUpRulesProject } from '../../../test-utils/rulesEnvironment.js';

const connectAs = setUpRulesProject();

/** Sends a shift with a handover and a move to another machine, and delivers no trigger. */
async function sendShift(scenario) {
  const { plant, kiosk, build } = scenario;
  const { id: jobCardId } = await plant.addRecord('jobCards');
  const { id: operatorId } = await plant.addRecord('operators');

  const first = await kiosk.send(build.checkIn());
  await kiosk.send(build.startCard({ session: first }));
  await kiosk.send(build.entry({ session: first, values: { good: 50 }, minute: 10 }));
  const entry = await kiosk.send(build.entry({ session: first, values: { good: 7 }, minute: 20 }));
  await kiosk.send(build.undo({ session: first, entry, minute: 20 }));
  const downtime = await kiosk.send(build.startDowntime({ session: first, minute: 30 }));
  await kiosk.send(build.classifyDowntime({ session: first, downtime, minute: 31 }));
  await kiosk.send(build.endDowntime({ session: first, downtime, minute: 34 }));
  await kiosk.send(build.checkOut({ session: first, minute: 40, closeReason: 'handover' }));

  const second = await kiosk.send(build.checkIn({ operatorId, minute: 40 }));
  await kiosk.send(build.startCard({ session: second, jobCardId, minute: 41 }));
  await kiosk.send(build.startCard({ session: second, minute: 42 }));
  await kiosk.send(build.entry({ session: second, values: { good: 30 }, minute: 50 }));
  await (await scenario.pairOtherKiosk()).send(build.checkIn({ operatorId, minute: 60 }));
  return { second, downtime, jobCardId };
}

const shuffleWithSeed = (seed) => (calls) =>
  sample(shuffledSubarray(calls, { minLength: calls.length }), { seed, numRuns: 1 })[0];

const shuffleTwice = (seed) => (calls) => shuffleWithSeed(seed)([...calls, ...calls]);

/**
 * After a lock timeout the emulator answers with this error, which the SDK does not retry. Cloud
 * Functions delivers a failed trigger again, and so does this function.
 */
function runWithRedelivery(call) {
  const isLockTimeout = (error) => error.message.includes('Transaction is invalid or closed');
  return Promise.resolve(call.run()).catch((error) =>
    isLockTimeout(error) ? runWithRedelivery(call) : Promise.reject(error),
  );
}

const runConcurrently = (calls) => [{ run: () => Promise.all(calls.map(runWithRedelivery)) }];

test.each([
  ['shuffled and repeated with seed 1', shuffleTwice(1)],
  ['shuffled and repeated with seed 2', shuffleTwice(2)],
  ['shuffled and repeated with seed 3', shuffleTwice(3)],
  ['run concurrently', runConcurrently],
])('triggers that are %s give the same state', async (_, reorder) => {
  const scenario = await createRecordScenario(connectAs);
  const { second, downtime, jobCardId } = await sendShift(scenario);
  await scenario.triggers.deliverAll({ reorder });

  expect({
    card: await scenario.fetchCard(),
    otherCard: await scenario.plant.fetchRecord('jobCards', jobCardId),
    session: await scenario.fetchSession(second),
    downtime: await scenario.fetchDowntime(downtime),
    machine: await scenario.fetchMachine(),
    lock: await scenario.fetchLock(),
  }).toMatchObject({
    card: { qty_good: 80, status: 'paused' },
    otherCard: { qty_good: 0, status: 'paused' },
    session: { check_out_at: getTestTime(60), close_reason: 'machine_transfer' },
    downtime: { end_at: getTestTime(34), reason_id: scenario.plant.reasons.breakdown.id },
    machine: { status: 'idle' },
    lock: { open_session_id: null, open_downtime_id: null },
  });
});
