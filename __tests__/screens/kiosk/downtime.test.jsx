import { MINUTE_MS } from '@shiftmark/domain';
import {
  createEnrolledPlant,
  expectStoredRecords,
  renderCheckedInKiosk,
  startDowntime,
  typeRemark,
} from '../../../test-utils/kioskDriver.js';
import { postTestSignals } from '../../../test-utils/testSignals.js';

async function renderRunningStop() {
  const plant = await createEnrolledPlant();
  const app = await renderCheckedInKiosk(plant);
  await startDowntime(app, 'Tool change');
  return { plant, app };
}

async function requestCheckOut(app) {
  await app.press('Close');
  await app.press('Check out');
  await app.press('Confirm');
  await app.findByText('Is the machine still down?');
}

test('downtime needs no job card', async () => {
  const { plant } = await renderRunningStop();

  await expectStoredRecords(plant, 'downtimeEvents', [{ job_card_id: null, end_at: null }]);
});

test('tapping another tile changes the reason of the running stop', async () => {
  const { plant, app } = await renderRunningStop();

  await app.press('Machine breakdown', 'radio');

  await expectStoredRecords(plant, 'downtimeEvents', [
    { reason_id: plant.reasons.breakdown.id, end_at: null },
  ]);
});

test('a remark is saved when the stop ends', async () => {
  const { plant, app } = await renderRunningStop();
  await typeRemark(app, 'Insert chipped');

  await app.press('End downtime');

  await expectStoredRecords(plant, 'downtimeEvents', [{ remarks: 'Insert chipped' }]);
});

test('65 minutes into a stop, a restarted kiosk shows 1:05:00', async () => {
  const { plant, app } = await renderRunningStop();
  const [downtime] = await expectStoredRecords(plant, 'downtimeEvents', [{ end_at: null }]);
  app.device.setOnline(false);
  jest.spyOn(app.services.clock, 'now').mockReturnValue(downtime.start_at + 65 * MINUTE_MS);

  const restartedApp = await app.restart();

  expect(await restartedApp.findByText('1:05:00')).toBeOnTheScreen();
});

test('"No" to "Is the machine still down?" ends the stop at check-out', async () => {
  const { plant, app } = await renderRunningStop();
  await requestCheckOut(app);

  await app.press('No, it can run');

  const [session] = await expectStoredRecords(plant, 'checkSessions', [
    { close_reason: 'operator' },
  ]);
  await expectStoredRecords(plant, 'downtimeEvents', [{ end_at: session.check_out_at }]);
});

test('"Yes" to "Is the machine still down?" opens a follow-on stop with no session', async () => {
  const { plant, app } = await renderRunningStop();
  await requestCheckOut(app);

  await app.press('Yes, still down');

  await expectStoredRecords(plant, 'downtimeEvents', [
    { end_at: expect.any(Number) },
    { reason_id: plant.reasons.toolChange.id, session_id: null, end_at: null },
  ]);
});

test.each([
  ['is still open', []],
  ['has ended', [{ state: 'run', minutesAgo: 1 }]],
])("the kiosk asks for the reason of a signal's stop that %s", async (_, laterSignals) => {
  const plant = await createEnrolledPlant();
  const app = await renderCheckedInKiosk(plant);
  const signals = [{ state: 'down', minutesAgo: 2.5 }, ...laterSignals].map(
    ({ state, minutesAgo }) => ({ state, ts: Date.now() - minutesAgo * MINUTE_MS }),
  );
  await postTestSignals(plant, plant.machine.id, signals);

  await app.press('Give reason');
  await app.press('Machine breakdown', 'radio');

  await expectStoredRecords(plant, 'downtimeEvents', [
    { source: 'signal', reason_id: plant.reasons.breakdown.id },
  ]);
});
