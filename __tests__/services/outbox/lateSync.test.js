import { addDaysToDate, toLocalDate, toTimestamp } from '@shiftmark/domain';
import { clockCalibrated } from '../../../redux/kiosk/slices/kioskDeviceSlice.js';
import { startWork, submitEntry } from '../../../test-utils/outbox/kioskSteps.js';
import { startSyncedKiosk } from '../../../test-utils/outbox/syncedKiosk.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';

test('an entry logged at 13:50 and synced after 14:00 belongs to the morning shift', async () => {
  const plant = await createWorkingPlant();
  const kiosk = await startSyncedKiosk(plant);
  const yesterday = addDaysToDate(toLocalDate(Date.now(), 'UTC'), -1);
  const loggedAt = toTimestamp(yesterday, '13:50', 'UTC');

  // The emulators' clock cannot be moved, so the kiosk is put back to its last contact yesterday.
  kiosk.setOnline(false);
  kiosk.clock.offsetMs = loggedAt - Date.now();
  kiosk.dispatch(clockCalibrated({ offset_ms: 0, last_time: loggedAt, is_estimated: false }));
  await startWork(kiosk, plant.operator.id, plant.jobCard.id);
  await submitEntry(kiosk, { good: 10 });

  kiosk.clock.offsetMs = 0;
  kiosk.setOnline(true);
  await kiosk.waitUntilSent();
  expect(await plant.fetchRecords('productionEntries')).toMatchObject([
    { shift_id: plant.shifts[0].id, shift_date: yesterday },
  ]);
});
