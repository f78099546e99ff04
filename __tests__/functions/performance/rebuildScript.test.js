import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { addDaysToDate, toLocalDate } from '@shiftmark/domain';
import { buildEntry } from '../../../test-utils/performanceRecords.js';
import { fetchRollupReport } from '../../../test-utils/rollupPlant.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';
import { waitUntil } from '../../../test-utils/waitUntil.js';

const runRebuild = (...options) =>
  promisify(execFile)(process.execPath, [
    'scripts/rebuildRollups.js',
    ...['--project', process.env.GCLOUD_PROJECT, ...options],
  ]);

test('restores rollups that were deleted', async () => {
  const plant = await createWorkingPlant();
  const now = Date.now();
  await plant.addRecord(
    'productionEntries',
    buildEntry(now, { machine_id: plant.machine.id, good: 5 }),
  );
  const today = toLocalDate(now, 'UTC');
  const request = { fromDate: addDaysToDate(today, -1), toDate: today, groupBy: 'shift', now };
  const expectGood = async (good) =>
    expect((await fetchRollupReport({ plantRef: plant.ref, ...request })).total.good).toBe(good);
  await waitUntil(() => expectGood(5));
  await plant.ref.firestore.recursiveDelete(plant.ref.collection('rollups'));

  await runRebuild('--plant', plant.id);

  await expectGood(5);
});

test.each([
  [['--plant', 'missing'], 'has no plant "missing"'],
  [['--plant', 'any', '--from', 'May'], '--from must be a date.'],
])('refuses %j', async (options, expectedMessage) => {
  await expect(runRebuild(...options)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
