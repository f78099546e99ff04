import { MINUTE_MS } from '@shiftmark/domain';
import { fireEvent, within } from '@testing-library/react-native';
import {
  addApprover,
  APPROVAL_PIN,
  createEnrolledPlant,
  expectStoredRecords,
  logGoodParts,
  presentFace,
  renderCheckedInKiosk,
  renderEntryForm,
  typeDigits,
  typeQuantity,
} from '../../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../../test-utils/renderApp.jsx';

const WRONG_PIN = '111111';

async function renderPlannedHundred() {
  const plant = await createEnrolledPlant({ jobCardFields: { qty_planned: 100 } });
  const supervisor = await addApprover(plant);
  return { plant, supervisor, app: await renderEntryForm(plant) };
}

async function requestOverride(app) {
  await presentFace(app, null);
  await app.press('Supervisor check-in');
  await app.press(/^Priya Nair/);
}

test('an override works offline and records its approver', async () => {
  const plant = await createEnrolledPlant();
  const supervisor = await addApprover(plant);
  const app = await renderKioskApp(plant);
  await requestOverride(app);
  await app.findByLabelText('Dana Morris');
  app.device.setOnline(false);

  await typeDigits(app, APPROVAL_PIN);

  await app.findByText('Pick a job card');
  app.device.setOnline(true);
  await expectStoredRecords(plant, 'checkSessions', [
    { method: 'supervisor_override', approved_by: supervisor.uid },
  ]);
});

describe('the PIN pad', () => {
  let app;

  beforeEach(async () => {
    const plant = await createEnrolledPlant();
    await addApprover(plant);
    app = await renderKioskApp(plant);
    await requestOverride(app);
  });

  test('says how many tries are left after a wrong PIN', async () => {
    await typeDigits(app, WRONG_PIN);

    expect(await app.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  test('locks after five wrong PINs', async () => {
    await typeDigits(app, WRONG_PIN.repeat(5));

    await app.findByText('Too many tries. Try again in 5 min.');
    expect(app.getByLabelText('1')).toBeDisabled();
  });

  test('asks for the PIN again when the lockout ends', async () => {
    await typeDigits(app, WRONG_PIN.repeat(5));
    await app.findByText(/^Too many tries/);

    app.services.clock.advance(5 * MINUTE_MS);

    expect(await app.findByText('Type your approval PIN')).toBeOnTheScreen();
  });

  test('approves nobody when the try cannot be stored', async () => {
    await app.findByText('Type your approval PIN');
    jest
      .spyOn(app.services.secureStorage, 'setItem')
      .mockRejectedValue(new Error('Keystore error'));

    await typeDigits(app, APPROVAL_PIN);

    expect(await app.findByText('The PIN couldn’t be checked. Try again.')).toBeOnTheScreen();
  });
});

test('with 100 planned, 80 and 30 are accepted and 1 more needs approval', async () => {
  const { plant, supervisor, app } = await renderPlannedHundred();
  await logGoodParts(app, 80);
  await logGoodParts(app, 30);

  await typeQuantity(app, 'Good', 1);
  await app.press('Submit');
  await app.findByText('Type your approval PIN');
  // The entry form behind the dialog has a number pad too.
  const dialog = within(app.getByLabelText('A supervisor must approve this'));
  for (const digit of APPROVAL_PIN) fireEvent.press(dialog.getByLabelText(digit));

  await expectStoredRecords(plant, 'productionEntries', [
    { good: 80, approved_by: null },
    { good: 30, approved_by: null },
    { good: 1, approved_by: supervisor.uid },
  ]);
});

test('cancelling an approval keeps the quantity', async () => {
  const { app } = await renderPlannedHundred();
  await typeQuantity(app, 'Good', 111);
  await app.press('Submit');

  await app.press('Cancel');

  expect(await app.findByLabelText('Good 111')).toBeOnTheScreen();
});

test('"Call supervisor" raises an alert while working', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderCheckedInKiosk(plant);

  await app.press('Call supervisor');

  await app.findByLabelText('Supervisor called');
  await expectStoredRecords(plant, 'kioskEvents', [
    { type: 'supervisor_requested', operator_id: plant.operator.id },
  ]);
});
