import { MINUTE_MS } from '@shiftmark/domain';
import {
  createEnrolledPlant,
  expectStoredRecords,
  renderEntryForm,
  startDowntime,
} from '../../test-utils/kioskDriver.js';

test('a Tool change stop of 4 minutes is stored, and the machine returns from down', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);
  await startDowntime(app, 'Tool change');
  await expectStoredRecords(plant, 'machines', [{ status: 'down' }]);
  const [{ start_at: startAt }] = await plant.fetchRecords('downtimeEvents');

  app.services.clock.set(startAt + 4 * MINUTE_MS);
  await app.press('End downtime');

  const [downtime] = await expectStoredRecords(plant, 'downtimeEvents', [
    { reason_id: plant.reasons.toolChange.id, end_at: expect.any(Number) },
  ]);
  expect(Math.round((downtime.end_at - downtime.start_at) / MINUTE_MS)).toBe(4);
  await expectStoredRecords(plant, 'machines', [{ status: 'running' }]);
});
