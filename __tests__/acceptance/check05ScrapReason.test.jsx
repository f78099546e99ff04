import { fireEvent } from '@testing-library/react-native';
import {
  createEnrolledPlant,
  expectStoredRecords,
  renderEntryForm,
  typeQuantity,
} from '../../test-utils/kioskDriver.js';

test('good 50 and scrap 2 cannot be submitted until a scrap reason is chosen', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);
  await typeQuantity(app, 'Good', 50);
  await typeQuantity(app, 'Scrap', 2);

  expect(await app.findByText('Choose a reason for the scrap.')).toBeOnTheScreen();
  expect(app.getByLabelText('Submit')).toBeDisabled();
  fireEvent.press(app.getByLabelText('Submit'));

  await app.press('Out of tolerance', 'radio');
  await app.press('Submit');
  await expectStoredRecords(plant, 'productionEntries', [
    { good: 50, scrap: 2, reason_ids: [plant.reasons.scrap.id] },
  ]);
});
