import {
  createEnrolledPlant,
  expectStoredRecords,
  logGoodParts,
  renderEntryForm,
} from '../../test-utils/kioskDriver.js';

test('two entries made in airplane mode show as 2 pending, then reach the server once', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);
  app.device.setOnline(false);

  await logGoodParts(app, 50);
  await logGoodParts(app, 30);
  expect(await app.findByText('Offline · 2 pending')).toBeOnTheScreen();
  expect(await plant.fetchRecords('productionEntries')).toEqual([]);

  app.device.setOnline(true);
  await app.findByText('All saved');
  await expectStoredRecords(plant, 'productionEntries', [{ good: 50 }, { good: 30 }]);
});
