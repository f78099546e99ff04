import {
  checkInByFace,
  createEnrolledPlant,
  expectStoredRecords,
} from '../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../test-utils/renderApp.jsx';

test('an enrolled operator who faces the kiosk gets a face session scoring at least 0.60', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderKioskApp(plant);

  await checkInByFace(app);

  const [session] = await expectStoredRecords(plant, 'checkSessions', [
    { operator_id: plant.operator.id, machine_id: plant.machine.id, method: 'face' },
  ]);
  expect(session.match_score).toBeGreaterThanOrEqual(0.6);
});
