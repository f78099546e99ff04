import { reopenJobCard } from '../../../functions/corrections/index.js';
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

async function fetchCardStatusAfterTriggers() {
  await triggers.deliverAll();
  return (await scenario.fetchCard()).status;
}

test('a card becomes active when an operator opens it', async () => {
  await kiosk.send(build.startCard({ session }));
  expect(await fetchCardStatusAfterTriggers()).toBe('active');
});

test('the session gets the card that the operator opened', async () => {
  await kiosk.send(build.startCard({ session }));
  await triggers.deliverAll();
  expect(await scenario.fetchSession(session)).toMatchObject({ job_card_id: plant.jobCard.id });
});

test('a card is paused when the operator picks another', async () => {
  const { id: jobCardId } = await plant.addRecord('jobCards');
  await kiosk.send(build.startCard({ session }));
  await kiosk.send(build.startCard({ session, jobCardId }));
  expect(await fetchCardStatusAfterTriggers()).toBe('paused');
});

test('a card is paused when the operator checks out', async () => {
  await kiosk.send(build.startCard({ session }));
  await triggers.deliverAll();
  await kiosk.send(build.checkOut({ session }));
  expect(await fetchCardStatusAfterTriggers()).toBe('paused');
});

test('a card whose start is applied after the check-out is paused, not pending', async () => {
  await kiosk.send(build.startCard({ session }));
  await kiosk.send(build.checkOut({ session }));
  expect(await fetchCardStatusAfterTriggers()).toBe('paused');
});

test('a card stays active while another open session has it', async () => {
  const otherKiosk = await scenario.pairOtherKiosk();
  const { id: operatorId } = await plant.addRecord('operators');
  const otherSession = await otherKiosk.send(build.checkIn({ operatorId }));
  await otherKiosk.send(build.startCard({ session: otherSession }));
  await kiosk.send(build.startCard({ session }));
  await kiosk.send(build.pauseCard({ session }));
  expect(await fetchCardStatusAfterTriggers()).toBe('active');
});

test('a finished card is completed at the time of the tap', async () => {
  await kiosk.send(build.startCard({ session }));
  await kiosk.send(build.finishCard({ session, minute: 30 }));
  await triggers.deliverAll();
  expect(await scenario.fetchCard()).toMatchObject({
    status: 'completed',
    completed_at: getTestTime(30),
  });
});

test('a cancelled card stays cancelled when an offline kiosk finishes it', async () => {
  await plant.updateRecord('jobCards', plant.jobCard.id, { status: 'cancelled' });
  await kiosk.send(build.startCard({ session }));
  await kiosk.send(build.finishCard({ session }));
  expect(await fetchCardStatusAfterTriggers()).toBe('cancelled');
});

test('events take effect in the order sent when their triggers run in reverse', async () => {
  await kiosk.send(build.startCard({ session }));
  await kiosk.send(build.pauseCard({ session }));
  await triggers.deliverReversed();
  expect(await scenario.fetchSession(session)).toMatchObject({ job_card_id: null });
});

test('a repeated trigger does not complete a reopened card again', async () => {
  await kiosk.send(build.finishCard({ session }));
  await triggers.deliverAll();
  await scenario.correct(reopenJobCard, plant.jobCard);
  await triggers.redeliverAll();
  expect(await scenario.fetchCard()).toMatchObject({ status: 'paused', completed_at: null });
});

describe('the stored machine status', () => {
  async function fetchMachineAfterTriggers() {
    await triggers.deliverReversed();
    return scenario.fetchMachine();
  }

  test('is idle in a session without a card', async () => {
    expect(await fetchMachineAfterTriggers()).toMatchObject({ status: 'idle' });
  });

  test('is running in a session with a card', async () => {
    await kiosk.send(build.startCard({ session }));
    expect(await fetchMachineAfterTriggers()).toMatchObject({ status: 'running' });
  });

  test("is down since the stop's own start", async () => {
    await kiosk.send(build.startDowntime({ session, minute: 20 }));
    expect(await fetchMachineAfterTriggers()).toMatchObject({
      status: 'down',
      status_at: getTestTime(20),
    });
  });

  test('returns from down when the stop ends', async () => {
    await kiosk.send(build.startCard({ session }));
    const downtime = await kiosk.send(build.startDowntime({ session, minute: 20 }));
    await triggers.deliverAll();
    await kiosk.send(build.endDowntime({ session, downtime, minute: 24 }));
    expect(await fetchMachineAfterTriggers()).toMatchObject({
      status: 'running',
      status_at: getTestTime(24),
    });
  });
});
