import { SECOND_MS } from '@shiftmark/domain';
import { fireEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  createEnrolledPlant,
  expectStoredRecords,
  logGoodParts,
  renderEntryForm,
  typeDigits,
  typeQuantity,
  typeRemark,
} from '../../../test-utils/kioskDriver.js';

let plant;
let app;

beforeEach(async () => {
  plant = await createEnrolledPlant();
  app = await renderEntryForm(plant);
});

test('an empty form says why Submit is blocked', () => {
  expect(app.getByLabelText('Submit')).toBeDisabled();
  expect(app.getByText('Enter at least one quantity.')).toBeOnTheScreen();
});

test("the toast shows the card's updated total", async () => {
  await logGoodParts(app, 50);

  await logGoodParts(app, 12);

  expect(await app.findByText('Turning, WO-1042: 62 of 600 done')).toBeOnTheScreen();
});

test('a stepper never goes below 0', async () => {
  await app.press('Good: one less');
  await app.press('Good: one more');

  expect(await app.findByLabelText('Good 1')).toBeOnTheScreen();
});

test('holding a stepper repeats its step', async () => {
  fireEvent(app.getByLabelText('Rework: one more'), 'longPress');

  expect(await app.findByLabelText(/^Rework ([3-9]|\d\d+)$/)).toBeOnTheScreen();
  fireEvent(app.getByLabelText('Rework: one more'), 'pressOut');
});

test('the pad refuses 100000 and says why', async () => {
  await typeDigits(app, 100_000);

  await app.findByText('One entry can hold up to 99,999');
  expect(app.getByLabelText('Good 10,000')).toBeOnTheScreen();
});

test('the delete key removes the last digit', async () => {
  await typeDigits(app, 123);

  await app.press('Delete last digit');

  expect(await app.findByLabelText('Good 12')).toBeOnTheScreen();
});

test('a lost batch is saved with no good parts', async () => {
  await typeQuantity(app, 'Scrap', 2);
  await app.press('Out of tolerance', 'radio');

  await app.press('Submit');

  await expectStoredRecords(plant, 'productionEntries', [{ good: 0, scrap: 2 }]);
});

test('each kind of defect is asked for its own reason in turn', async () => {
  await typeQuantity(app, 'Rejected', 1);
  await typeQuantity(app, 'Rework', 2);
  await typeQuantity(app, 'Scrap', 3);

  await app.press('Out of tolerance', 'radio');
  await app.press('Surface defect', 'radio');
  await app.press('Burrs', 'radio');
  await app.press('Submit');

  const { reject, rework, scrap } = plant.reasons;
  await expectStoredRecords(plant, 'productionEntries', [
    { rejected: 1, rework: 2, scrap: 3, reason_ids: [reject.id, rework.id, scrap.id] },
  ]);
});

test('one of 30 reasons can be found by a search', async () => {
  const reasons = await Promise.all(
    Array.from({ length: 29 }, (_, index) =>
      plant.addRecord('reasons', { kind: 'scrap', label: `Fault ${index}` }),
    ),
  );
  await typeQuantity(app, 'Scrap', 2);
  await app.press('All 30');

  await app.type('Search', '27');
  fireEvent.press(app.getAllByLabelText('Fault 27').at(-1));
  await app.press('Submit');

  await expectStoredRecords(plant, 'productionEntries', [{ reason_ids: [reasons[27].id] }]);
});

test('the remark editor takes at most 250 characters', async () => {
  await app.press('Add a remark');

  const input = await app.findByLabelText('What should the supervisor know?');
  expect(input).toHaveProp('maxLength', 250);
});

test('a remark of 250 characters is saved with the entry', async () => {
  const remarks = 'x'.repeat(250);
  await typeRemark(app, remarks);

  await logGoodParts(app, 5);

  await expectStoredRecords(plant, 'productionEntries', [{ remarks }]);
});

test('two rapid taps on Submit save one entry', async () => {
  await typeDigits(app, 50);
  const button = app.getByLabelText('Submit');

  fireEvent.press(button);
  fireEvent.press(button);

  await app.findByText('Last entry: 50 good');
  await app.findByText('All saved');
  await expectStoredRecords(plant, 'productionEntries', [{ good: 50 }]);
});

describe('a quantity far beyond the cycle time', () => {
  beforeEach(async () => {
    await typeDigits(app, 500);
    await app.press('Submit');
    await app.findByText('Is 500 good right?');
  });

  test('stays in the form after "Change it"', async () => {
    await app.press('Change it');

    expect(await app.findByLabelText('Good 500')).toBeOnTheScreen();
  });

  test('is saved after a confirmation', async () => {
    await app.press('Yes, it’s right');

    await expectStoredRecords(plant, 'productionEntries', [{ good: 500 }]);
  });
});

test('Undo voids the last entry and keeps it in the audit trail', async () => {
  await logGoodParts(app, 50);

  await app.press(/^Undo · /);

  await app.findByLabelText('0 of 600 done');
  await expectStoredRecords(plant, 'productionEntries', [{ good: 50, status: 'voided' }]);
});

test('Undo takes back a repeated entry and leaves the first', async () => {
  await logGoodParts(app, 48);
  await app.press('Log 48 good again');
  await app.findByLabelText('96 of 600 done');

  await app.press(/^Undo · /);

  await expectStoredRecords(plant, 'productionEntries', [
    { good: 48, status: 'valid' },
    { good: 48, status: 'voided' },
  ]);
});

test('Undo ends after 60 seconds', async () => {
  await logGoodParts(app, 50);
  await app.findByLabelText(/^Undo · /);

  app.services.clock.advance(61 * SECOND_MS);

  expect(await app.findByLabelText('Undo')).toBeDisabled();
});

test('a failed disk write is reported and keeps the input', async () => {
  await typeDigits(app, 50);
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

  await app.press('Submit');

  await app.findByText('That wasn’t saved');
  expect(app.getByLabelText('Good 50')).toBeOnTheScreen();
  app.services.storage.multiSet.mockRestore();
});

test('every control has a label and a target of at least 56 points', () => {
  const controls = app.getAllByRole(/button|radio/, { disabled: false });

  expect(controls.length).toBeGreaterThan(25);
  for (const { props } of controls) {
    const { minWidth, minHeight } = StyleSheet.flatten(props.style);
    expect(props.accessibilityLabel).toBeTruthy();
    expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(56);
  }
});
