import { MINUTE_MS } from '@shiftmark/domain';
import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import {
  expectStoredFields,
  pickPlantTime,
  pressButtons,
  renderMachineDetail,
  selectOption,
  submitCorrection,
} from '../../../test-utils/floorScreens.js';
import { renderStaffApp } from '../../../test-utils/renderApp.jsx';

const toWholeMinute = (timestamp) => timestamp - (timestamp % MINUTE_MS);

async function renderStop(fields) {
  const plant = await createFloorPlant();
  const event = await plant.addDowntime(fields);
  return { plant, event, app: await renderMachineDetail(plant) };
}

async function renderEndedStopDetail() {
  const context = await renderStop({ startedAgo: 60, endedAgo: 30 });
  await context.app.press('Downtime · 1', 'tab');
  await context.app.press(/^Unexplained, /);
  return context;
}

async function renderSessionDetail(fields) {
  const plant = await createFloorPlant();
  const session = await plant.addSession(fields);
  const app = await renderMachineDetail(plant);
  await app.press('Check-ins · 1', 'tab');
  await app.press(/^Priya Nair, .*Face match 87%/);
  return { plant, session, app };
}

test('an unexplained stop gets a reason', async () => {
  const { app, plant, event } = await renderStop();
  await app.press('Explain stop');
  await selectOption(app, 'Downtime reason', 'Maintenance');
  await submitCorrection(app, 'Save reason');
  await expectStoredFields(plant, 'downtimeEvents', event, {
    reason_id: plant.reasons.maintenance.id,
    planned: true,
  });
});

test('an open stop is ended now', async () => {
  const { app, plant, event } = await renderStop();
  await app.press('End stop');
  await submitCorrection(app, 'End this stop');
  await expectStoredFields(plant, 'downtimeEvents', event, { end_at: expect.any(Number) });
});

test("a stop's start is picked in the plant's time zone, and its end keeps its seconds", async () => {
  const { app, plant, event } = await renderEndedStopDetail();
  const startAt = toWholeMinute(plant.getTimeAgo(90));
  await app.press('Correct time');
  await pickPlantTime(app, plant, 'Start time', startAt);
  await submitCorrection(app, 'Save changes');
  await expectStoredFields(plant, 'downtimeEvents', event, {
    start_at: startAt,
    end_at: event.end_at,
  });
});

test('an end before the start is refused', async () => {
  const { app, plant } = await renderEndedStopDetail();
  await app.press('Correct time');
  await pickPlantTime(app, plant, 'End time', plant.getTimeAgo(90));
  await submitCorrection(app, 'Save changes');
  expect(await app.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('a stop is voided', async () => {
  const { app, plant, event } = await renderEndedStopDetail();
  await app.press('Void stop');
  await submitCorrection(app, 'Void this stop');
  await expectStoredFields(plant, 'downtimeEvents', event, { status: 'voided' });
});

test('an operator is checked out at an earlier time', async () => {
  const { app, plant, session } = await renderSessionDetail();
  const checkOutAt = toWholeMinute(plant.getTimeAgo(45));
  await app.press('Check out');
  await pickPlantTime(app, plant, 'Check-out time', checkOutAt);
  await submitCorrection(app, 'Check operator out');
  await expectStoredFields(plant, 'checkSessions', session, {
    check_out_at: checkOutAt,
    close_reason: 'supervisor',
  });
});

test('a corrected check-in time shows in the history', async () => {
  const { app, plant } = await renderSessionDetail({ endedAgo: 10 });
  await app.press('Correct time');
  await pickPlantTime(app, plant, 'Check-in time', plant.getTimeAgo(180));
  await submitCorrection(app, 'Save changes');
  expect(
    await app.findByLabelText(/^Check-in changed from \d\d:\d\d to \d\d:\d\d$/),
  ).toBeOnTheScreen();
});

test('a finished card is reopened', async () => {
  const plant = await createFloorPlant();
  await plant.updateRecord('jobCards', plant.jobCard.id, {
    status: 'completed',
    completed_at: plant.getTimeAgo(5),
  });
  const app = await renderStaffApp(plant, 'supervisor');
  await app.press(/^Job cards/);
  await app.press('Recently finished', 'tab');
  await pressButtons(app, [/^WO-1042/, 'Reopen card']);
  await submitCorrection(app, 'Reopen this card');
  await expectStoredFields(plant, 'jobCards', plant.jobCard, {
    status: 'paused',
    completed_at: null,
  });
});
