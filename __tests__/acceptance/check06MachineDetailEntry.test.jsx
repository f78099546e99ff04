import { toLocalTime } from '@shiftmark/domain';
import { createFloorPlant } from '../../test-utils/floorPlant.js';
import { renderMachineDetail } from '../../test-utils/floorScreens.js';
import { startWork, submitEntry } from '../../test-utils/outbox/kioskSteps.js';
import { startSyncedKiosk } from '../../test-utils/outbox/syncedKiosk.js';

test('a saved entry shows its operator, machine, shift, card and time on Machine Detail', async () => {
  const plant = await createFloorPlant();
  const kiosk = await startSyncedKiosk(plant);
  await startWork(kiosk, plant.operator.id, plant.jobCard.id);
  const { entry } = await submitEntry(kiosk, {
    good: 50,
    scrap: 2,
    reasonIds: { scrap: plant.reasons.scrap.id },
  });

  const app = await renderMachineDetail(plant, 'supervisor');

  const row = await app.findByLabelText(/^50 good · 2 scrap, .*WO-1042/);
  expect(row).toHaveTextContent(/Priya Nair · CNC-04 · Morning/);
  expect(row).toHaveTextContent(/WO-1042 · Turning · Out of tolerance/);
  expect(row).toHaveTextContent(toLocalTime(entry.recorded_at, plant.timezone), { exact: false });
});
