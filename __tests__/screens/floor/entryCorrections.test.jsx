import { fireEvent } from '@testing-library/react-native';
import { callFunction } from '../../../services/api/callFunction.js';
import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import {
  expectStoredFields,
  pressButtons,
  renderMachineDetail,
  selectOption,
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
  await context.app.press('Edit entry');
  return context;
}

async function editAsColleague(plant, entry, values) {
  const account = await createStaffAccount(plant, 'supervisor', { display_name: 'Alex Novak' });
  const data = { id: entry.id, revision_count: 0, edit_reason: 'Recounted', ...values };
  await callFunction(await createTestFirebase({ account }), 'editEntry', data);
}

describe('editing 50 to 5 beside an entry of 30', () => {
  async function renderEditedEntry() {
    const { app } = await renderEditForm();
    await app.type('Good', '5');
    await submitCorrection(app, 'Save changes', 'Typing mistake');
    await app.findByLabelText(/^5 good, Edited, .*was 50 good/);
    return app;
  }

  test('gives a total of 35 on Machine Detail', async () => {
    const app = await renderEditedEntry();
    expect(await app.findByText('35 of 600')).toBeOnTheScreen();
    expect(await app.findByText(/^OEE .* · 35 good$/)).toBeOnTheScreen();
  });

  test('gives a total of 35 on Live after a restart', async () => {
    const app = await (await renderEditedEntry()).restart();
    expect(await app.findByLabelText(/^CNC-04, .*35 of 600/)).toBeOnTheScreen();
    expect(await app.findByLabelText('Good 35')).toBeOnTheScreen();
  });

  test('keeps the original value, the editor and the reason in the history', async () => {
    const app = await renderEditedEntry();
    await app.press(/^5 good, Edited/);
    expect(await app.findByLabelText('Good changed from 50 to 5')).toBeOnTheScreen();
    expect(app.getByText(/^Dana Morris · /)).toBeOnTheScreen();
    expect(app.getByText('“Typing mistake”')).toBeOnTheScreen();
  });
});

test('an edit needs a reason', async () => {
  const { app } = await renderEditForm();
  await app.type('Good', '5');
  await app.press('Save changes');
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
  await selectOption(app, 'Scrap reason', 'Out of tolerance');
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
  await app.press('Load latest values');
  await app.type('Remarks', 'Second pallet');
  await app.press('Save changes');
  await expectStoredFields(plant, 'productionEntries', entry, {
    good: 45,
    remarks: 'Second pallet',
    edit_reason: 'Added a note',
  });
});

test('an entry voided from its detail stays in the list and leaves the total', async () => {
  const { app } = await renderTwoEntries();
  await pressButtons(app, [/^50 good/, 'Void entry']);
  await app.press('Entered twice', 'radio');
  await app.press('Void this entry');
  await app.findByText('This no longer counts in any total or report.');
  await app.press('Back');

  expect(await app.findByLabelText(/^50 good, Voided, .*Entered twice/)).toBeOnTheScreen();
  expect(await app.findByText('30 of 600')).toBeOnTheScreen();
});

test('a manager reads an entry and is offered no correction', async () => {
  const { app } = await renderTwoEntries('manager');
  await app.press(/^50 good/);
  await app.findByLabelText('Good 50');
  expect(app.queryByText(/^(Edit|Void) entry$/)).not.toBeOnTheScreen();
});
