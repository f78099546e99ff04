import { fireEvent, waitFor } from '@testing-library/react-native';
import {
  chooseOption,
  fillFields,
  pickHour,
  renderSetup,
  saveForm,
  submitMachineForm,
} from '../../../test-utils/setupScreens.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

const CYCLE_LABEL = 'Ideal cycle time (seconds)';

async function renderMachineForm(cycleText = '30') {
  const plant = await createTestPlant();
  const app = await renderSetup(plant);
  await app.press('Add first machine');
  await fillFields(app, { Code: 'CNC-04', Name: 'Lathe', [CYCLE_LABEL]: cycleText });
  return { plant, app };
}

test('saves a cycle time typed with a decimal comma', async () => {
  const { plant, app } = await renderMachineForm('12,5');
  await saveForm(app);
  expect(await plant.fetchRecords('machines')).toMatchObject([{ ideal_cycle_sec: 12.5 }]);
});

test('explains a cycle time of 0 beside its field', async () => {
  const { app } = await renderMachineForm('0');
  await app.press('Save');
  expect(await app.findByText('Enter a time above 0.')).toBeOnTheScreen();
});

test('creates one machine for a double tap on Save', async () => {
  const { plant, app } = await renderMachineForm();
  const saveButton = app.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await app.findByText('1 machine');
  expect(await plant.fetchRecords('machines')).toHaveLength(1);
});

test('keeps the form when saving fails offline, and saves it on the next try', async () => {
  const { plant, app } = await renderMachineForm();
  app.device.setOnline(false);
  await app.press('Save');
  await app.findByText(/Can’t reach the server/);

  app.device.setOnline(true);
  await saveForm(app);
  expect(await plant.fetchRecords('machines')).toMatchObject([{ code: 'CNC-04' }]);
});

test('keeps the form when the server refuses a duplicate code', async () => {
  const app = await renderSetup(await createTestPlant(), 'Machines');
  await app.press('Add first machine');
  await submitMachineForm(app);
  await app.press('Add machine');
  await fillFields(app, { Code: 'cnc-04', Name: 'Second lathe', [CYCLE_LABEL]: '20' });
  await app.press('Save');

  expect(await app.findByText('Another machine has this code.')).toBeOnTheScreen();
  expect(app.getByLabelText('Name')).toHaveDisplayValue('Second lathe');
});

test('asks before leaving a changed form, and keeps the input on "Keep editing"', async () => {
  const { app } = await renderMachineForm();
  await app.press('Back');
  await app.press('Keep editing');
  expect(app.getByLabelText('Code')).toHaveDisplayValue('CNC-04');
});

test('names the shift that a new one overlaps', async () => {
  const plant = await createTestPlant();
  await plant.addRecord('shifts');
  const app = await renderSetup(plant, 'Shifts');
  await app.press('Add shift');
  await app.type('Name', 'Night');
  await pickHour(app, 'Starts', 22);
  await pickHour(app, 'Ends', 7);
  await app.press('Save');
  expect(await app.findByText('Overlaps Morning (06:00 – 14:00).')).toBeOnTheScreen();
});

test('saves an operator’s language', async () => {
  const plant = await createTestPlant();
  await plant.addRecord('operators');
  const app = await renderSetup(plant, 'Operators');
  await app.press(/^Priya Nair, Badge/);
  await chooseOption(app, 'Language', 'Español');
  await saveForm(app);
  expect(await plant.fetchRecords('operators')).toMatchObject([{ language: 'es' }]);
});

test('opens the face enrolment after saving an operator who asked for it', async () => {
  const app = await renderSetup(await createTestPlant(), 'Operators');
  await app.press('Add first operator');
  await fillFields(app, { 'Full name': 'Priya Nair', 'Badge number': '00417' });
  await app.press('Enrol their face next', 'switch');
  await app.press('Save');
  expect(await app.findByText('Start captures')).toBeOnTheScreen();
});

test('saves a time zone found by its city', async () => {
  const plant = await createTestPlant();
  const app = await renderSetup(plant, 'Plant settings');
  await app.press('Time zone');
  await app.type('Search', 'hamburg');
  await app.press(/^Europe\/Berlin/, 'radio');
  await app.press('Save');
  await waitFor(async () => expect((await plant.ref.get()).get('timezone')).toBe('Europe/Berlin'));
});

describe('a new job card’s planned quantity', () => {
  async function renderFormOnFirstOrder() {
    const plant = await createTestPlant();
    await plant.addRecord('workOrders', { number: 'WO-1', qty_ordered: 600 });
    await plant.addRecord('workOrders', { number: 'WO-2', qty_ordered: 80 });
    const app = await renderSetup(plant, 'Job cards');
    await app.press('Add first job card');
    await chooseOption(app, 'Work order', /^WO-1/);
    await app.findByDisplayValue('600');
    return app;
  }

  test('follows the chosen work order', async () => {
    const app = await renderFormOnFirstOrder();
    await chooseOption(app, 'Work order', /^WO-2/);
    expect(app.getByLabelText('Planned quantity')).toHaveDisplayValue('80');
  });

  test('stays as typed when the work order changes', async () => {
    const app = await renderFormOnFirstOrder();
    await app.type('Planned quantity', '250');
    await chooseOption(app, 'Work order', /^WO-2/);
    expect(app.getByLabelText('Planned quantity')).toHaveDisplayValue('250');
  });
});
