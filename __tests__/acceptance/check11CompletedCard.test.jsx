import { createEnrolledPlant, renderEntryForm } from '../../test-utils/kioskDriver.js';

test('a completed card leaves the list, and cannot be selected when a search finds it', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await app.press('Finish card');
  await app.press('Finish anyway');
  await app.findByText('No open job cards');

  await app.press('Search');
  await app.type('Search by work order, operation or product', 'WO-1042');

  expect(await app.findByLabelText(/^Turning, WO-1042, Completed/)).toBeDisabled();
});
