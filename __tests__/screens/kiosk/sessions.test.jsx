import { HOUR_MS, MINUTE_MS } from '@shiftmark/domain';
import { fireEvent } from '@testing-library/react-native';
import {
  addEnrolledColleague,
  checkInByFace,
  checkOut,
  COLLEAGUE_FACE,
  createEnrolledPlant,
  expectStoredRecords,
  logGoodParts,
  openJobCard,
  presentFace,
  renderEntryForm,
  startDowntime,
  typeQuantity,
  typeRemark,
} from '../../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../../test-utils/renderApp.jsx';

async function passInactivityTimeout(app) {
  // Offline, the server cannot correct the advanced clock.
  app.device.setOnline(false);
  await app.findByText('Offline');
  app.services.clock.advance(5 * MINUTE_MS);
  await app.findByText('Tap to continue');
}

function addOpenSession(plant, fields) {
  return plant.addRecord('checkSessions', {
    operator_id: plant.operator.id,
    machine_id: plant.machine.id,
    job_card_id: null,
    check_in_at: Date.now() - HOUR_MS,
    check_out_at: null,
    revisions: [],
    ...fields,
  });
}

test('after 5 minutes without a touch, Idle shows who is checked in and their card', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());

  await passInactivityTimeout(app);

  expect(app.getByText('Priya Nair')).toBeOnTheScreen();
  expect(app.getByText('Turning, WO-1042 · 0 of 600 done')).toBeOnTheScreen();
});

test('a touch restarts the 5 minutes', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await startDowntime(app);
  app.device.setOnline(false);
  app.services.clock.advance(4 * MINUTE_MS);

  fireEvent(app.getByLabelText('Tool change'), 'touchStart');
  app.services.clock.advance(4 * MINUTE_MS);

  // The timer's next ticks show that the inactivity check has run since.
  await app.findByText(/^08:(0[3-9]|[1-5]\d)$/);
  expect(app.queryByText('Tap to continue')).toBeNull();
});

test('the same face resumes the entry form with its draft', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await typeQuantity(app, 'Good', 42);
  await passInactivityTimeout(app);

  await presentFace(app);

  expect(await app.findByLabelText('Good 42')).toBeOnTheScreen();
});

test('the same face resumes a running stop with its remark', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await startDowntime(app);
  await typeRemark(app, 'Insert chipped');
  await app.press('Close');
  await app.findByText('All saved');
  await passInactivityTimeout(app);

  await presentFace(app);

  expect(await app.findByLabelText('Edit remark: Insert chipped')).toBeOnTheScreen();
});

test('the same face resumes the screen that was open', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await app.press('Check out');
  await app.findByText('Ready to check out, Priya?');
  await passInactivityTimeout(app);

  await presentFace(app);

  await app.press('Keep working');
  expect(await app.findByText('Submit')).toBeOnTheScreen();
});

test('another operator takes over after confirming the handover', async () => {
  const plant = await createEnrolledPlant();
  const colleague = await addEnrolledColleague(plant);
  const app = await (await renderEntryForm(plant)).restart();
  await presentFace(app, COLLEAGUE_FACE);
  await app.findByText('Priya Nair is still checked in');

  await app.press('Check out and take over');

  await expectStoredRecords(plant, 'checkSessions', [
    { operator_id: plant.operator.id, close_reason: 'handover' },
    { operator_id: colleague.id, check_out_at: null },
  ]);
});

test('an operator checked in elsewhere is told where, and can move', async () => {
  const plant = await createEnrolledPlant();
  const press = await plant.addRecord('machines', { code: 'PRS-01' });
  await addOpenSession(plant, { machine_id: press.id });
  const app = await renderKioskApp(plant);
  await presentFace(app);
  await app.findByText('You are checked in on PRS-01');

  await app.press('Move here');

  await expectStoredRecords(plant, 'checkSessions', [
    { machine_id: press.id, close_reason: 'machine_transfer' },
    { machine_id: plant.machine.id, check_out_at: null },
  ]);
});

test('a timed-out session is closed, and a new one starts', async () => {
  const plant = await createEnrolledPlant();
  const firstRun = await renderEntryForm(plant);
  const [{ id }] = await plant.fetchRecords('checkSessions');
  await plant.updateRecord('checkSessions', id, { check_in_at: Date.now() - 14 * HOUR_MS });
  await firstRun.findByText(/began at|Tap to check in/);
  const app = await firstRun.restart();

  await checkInByFace(app);

  await expectStoredRecords(plant, 'checkSessions', [
    { id, close_reason: 'inactivity_timeout' },
    { check_out_at: null },
  ]);
});

test("a supervisor's check-out returns the kiosk to Idle and says why", async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);
  const [{ id }] = await plant.fetchRecords('checkSessions');

  await plant.updateRecord('checkSessions', id, {
    check_out_at: Date.now(),
    close_reason: 'supervisor',
  });

  await app.findByText('A supervisor ended your session.');
  expect(app.getByText('Tap to check in')).toBeOnTheScreen();
});

test("a second operator resumes the card at the first one's total", async () => {
  const plant = await createEnrolledPlant();
  await addEnrolledColleague(plant);
  const app = await renderEntryForm(plant);
  await logGoodParts(app, 1);
  await checkOut(app);

  await checkInByFace(app, COLLEAGUE_FACE);
  await openJobCard(app, 'Turning, WO-1042, Paused, 1 of 600 done');

  expect(app.getByLabelText('1 of 600 done')).toBeOnTheScreen();
});

test("Check-out sums the session's quantities", async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await logGoodParts(app, 50);
  await logGoodParts(app, 12);

  await app.press('Check out');

  await app.findByText('Turning, WO-1042 will pause at 62 of 600.');
  expect(app.getByLabelText('Good 62')).toBeOnTheScreen();
});

test('Check-out warns about quantities that were not submitted', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await typeQuantity(app, 'Good', 7);

  await app.press('Check out');

  await app.findByText('Ready to check out, Priya?');
  expect(app.getByText('Not submitted: 7 good')).toBeOnTheScreen();
});

test("Idle shows the shift and the machine's totals", async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await logGoodParts(app, 50);

  await checkOut(app);

  expect(app.getByText('Morning shift')).toBeOnTheScreen();
  expect(app.getByLabelText('Good 50')).toBeOnTheScreen();
  expect(app.getByLabelText('Open job cards 1')).toBeOnTheScreen();
});
