import { MINUTE_MS } from '@shiftmark/domain';
import {
  checkInByFace,
  createEnrolledPlant,
  expectStoredRecords,
  logGoodParts,
  renderEntryForm,
  startDowntime,
} from '../../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../../test-utils/renderApp.jsx';
import { postTestSignals } from '../../../test-utils/testSignals.js';

/** Returns how many taps `performTask` made. Every control gives one haptic tap for a press. */
async function countTaps(app, performTask) {
  app.services.haptics.tap.mockClear();
  await performTask();
  return app.services.haptics.tap.mock.calls.length;
}

test('checking in takes 1 tap', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderKioskApp(plant);

  expect(await countTaps(app, () => checkInByFace(app))).toBe(1);
  await expectStoredRecords(plant, 'checkSessions', [{ method: 'face' }]);
});

test('logging the last good quantity again takes 1 tap', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);
  await logGoodParts(app, 48);

  expect(await countTaps(app, () => app.press('Log 48 good again'))).toBe(1);
  await expectStoredRecords(plant, 'productionEntries', [{ good: 48 }, { good: 48 }]);
});

test("taking the machine's count takes 2 taps", async () => {
  const plant = await createEnrolledPlant();
  const postCount = (partCount, ts) =>
    postTestSignals(plant, plant.machine.id, [{ state: 'run', partCount, ts }]);
  await postCount(500, Date.now() - 2 * MINUTE_MS);
  const app = await renderEntryForm(plant);
  await app.findByText('Machine counted 0');
  await postCount(504, Date.now());

  const tapCount = await countTaps(app, async () => {
    await app.press('Machine counted 4');
    await app.press('Submit');
  });

  expect(tapCount).toBe(2);
  await expectStoredRecords(plant, 'productionEntries', [{ good: 4 }]);
});

test('starting downtime takes 2 taps', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);

  expect(await countTaps(app, () => startDowntime(app))).toBe(2);
  await expectStoredRecords(plant, 'downtimeEvents', [{ end_at: null }]);
});

test('ending downtime takes 1 tap, also with the sheet closed', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);
  await startDowntime(app);
  await app.press('Close');

  expect(await countTaps(app, () => app.press('End downtime'))).toBe(1);
  await expectStoredRecords(plant, 'downtimeEvents', [{ end_at: expect.any(Number) }]);
});
