import { createEnrolledPlant, renderEntryForm, tapControl } from '../../test-utils/kioskDriver.js';

test('a completed card leaves the list, and cannot be selected when a search finds it', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  await tapControl(app, 'Finish card');
  await tapControl(app, 'Finish anyway');
  await app.findByText('No open job cards');

  await tapControl(app, 'Search');
  await app.type('Search by work order, operation or product', 'WO-1042');

  expect(await app.findByLabelText(/^Turning, WO-1042, Completed/)).toBeDisabled();
});
