import { fireEvent } from '@testing-library/react-native';
import { callFunction } from '../../../services/api/callFunction.js';
import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import {
  expectStoredFields,
  pressLabel,
  pressLabels,
  renderMachineDetail,
  submitCorrection,
} from '../../../test-utils/floorScreens.js';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestFirebase } from '../../../test-utils/testFirebase.js';

/** Opens Machine Detail with entries of 50 and 30. */
async function renderTwoEntries(role) {
  const plant = await createFloorPlant();
  const session = await plant.addSession();
  const entry = await plant.addEntry(session, { loggedAgo: 60, good: 50 });
  await plant.addEntry(session, { good: 30 });
  return { plant, entry, app: await renderMachineDetail(plant, role) };
}

async function renderEditForm() {
  const context = await renderTwoEntries();
  fireEvent(await context.app.findByLabelText(/^50 good/), 'longPress');
  await pressLabel(context.app, 'Edit entry');
  return context;
}

async function editAsColleague(plant, entry, values) {
  const account = await createStaffAccount(plant, 'supervisor', { display_name: 'Alex Novak' });
  const data = { id: entry.id, revision_count: 0, edit_reason: 'Recounted', ...values };
  await callFunction(await createTestFirebase({ account }), 'editEntry', data);
}

test('editing 50 to 5 beside 30 gives 35 everywhere, also after a reload, and keeps the original', async () => {
  const { app } = await renderEditForm();
  await app.type('Good', '5');
  await submitCorrection(app, 'Save changes', 'Typing mistake');

  expect(await app.findByText('35 of 600')).toBeOnTheScreen();
  expect(await app.findByText(/^OEE .* · 35 good$/)).toBeOnTheScreen();

  const reloadedApp = await app.restart();
  expect(await reloadedApp.findByLabelText(/^CNC-04, .*35 of 600/)).toBeOnTheScreen();
  expect(await reloadedApp.findByLabelText('Good 35')).toBeOnTheScreen();
  await pressLabels(reloadedApp, [/^CNC-04, /, /^5 good, Edited, .*was 50 good/]);
  expect(await reloadedApp.findByLabelText('Good changed from 50 to 5')).toBeOnTheScreen();
  expect(reloadedApp.getByText(/^Dana Morris · /)).toBeOnTheScreen();
  expect(reloadedApp.getByText('“Typing mistake”')).toBeOnTheScreen();
});

test('an edit needs a reason', async () => {
  const { app } = await renderEditForm();
  await app.type('Good', '5');
  await pressLabel(app, 'Save changes');
  expect(await app.findByText('Give a reason for the change.')).toBeOnTheScreen();
});

test('a fractional quantity is refused beside its field', async () => {
  const { app } = await renderEditForm();
  await app.type('Good', '1.5');
  await submitCorrection(app, 'Save changes');
  expect(await app.findByText('Enter a whole number from 0 to 99,999.')).toBeOnTheScreen();
});

test('added scrap is saved with its reason', async () => {
  const { app, plant, entry } = await renderEditForm();
  await app.type('Scrap', '2');
  await pressLabels(app, ['Scrap reason', 'Out of tolerance']);
  await submitCorrection(app, 'Save changes');
  await expectStoredFields(plant, 'productionEntries', entry, {
    scrap: 2,
    reason_ids: [plant.reasons.scrap.id],
    recorded_at: entry.recorded_at,
  });
});

test('a save without a connection says so and keeps the input', async () => {
  const { app } = await renderEditForm();
  await app.type('Good', '5');
  app.device.setOnline(false);
  await submitCorrection(app, 'Save changes');

  expect(await app.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  expect(app.getByLabelText('Good')).toHaveDisplayValue('5');
});

test('the second of two supervisors is told, and saves on top of the latest values', async () => {
  const { app, plant, entry } = await renderEditForm();
  await app.type('Reason for the change', 'Added a note');
  await editAsColleague(plant, entry, { good: 45 });

  expect(await app.findByText('Alex Novak changed this while you were editing')).toBeOnTheScreen();
  await pressLabel(app, 'Load latest values');
  await app.type('Remarks', 'Second pallet');
  await pressLabel(app, 'Save changes');
  await expectStoredFields(plant, 'productionEntries', entry, {
    good: 45,
    remarks: 'Second pallet',
    edit_reason: 'Added a note',
  });
});

test('an entry voided from its detail stays in the list and leaves the total', async () => {
  const { app } = await renderTwoEntries();
  await pressLabels(app, [/^50 good/, 'Void entry', 'Entered twice', 'Void this entry']);
  await app.findByText('This no longer counts in any total or report.');
  await pressLabel(app, 'Back');

  expect(await app.findByLabelText(/^50 good, Voided, .*Entered twice/)).toBeOnTheScreen();
  expect(await app.findByText('30 of 600')).toBeOnTheScreen();
});

test('a manager reads an entry and is offered no correction', async () => {
  const { app } = await renderTwoEntries('manager');
  await pressLabel(app, /^50 good/);
  await app.findByLabelText('Good 50');
  expect(app.queryByText(/^(Edit|Void) entry$/)).not.toBeOnTheScreen();
});
