import { saveShift, setRecordArchived } from '../../../functions/setup/index.js';
import { RECORD_DEFAULTS } from '../../../test-utils/recordDefaults.js';
import {
  countFulfilled,
  createAdministeredPlant,
  expectRefusal,
} from '../../../test-utils/setupFixtures.js';

const MORNING = RECORD_DEFAULTS.shifts;
const DAY = { ...MORNING, name: 'Day', start_time: '09:00', end_time: '17:00' };

async function createPlantWithHistory() {
  const { plant, call } = await createAdministeredPlant();
  const shift = await plant.addRecord('shifts');
  const machine = await plant.addRecord('machines');
  const startAt = Date.now() - 60_000;
  await plant.addRecord('runIntervals', {
    machine_id: machine.id,
    start_at: startAt,
    end_at: startAt + 1000,
    part_count: 0,
  });
  return { plant, call, shift };
}

test('names the shift that a new one overlaps', async () => {
  const { call } = await createAdministeredPlant();
  await call(saveShift, MORNING);
  await expectRefusal(call(saveShift, DAY), {
    key: 'setup:validation.shiftOverlap',
    params: { name: 'Morning' },
  });
});

test('stores one of two overlapping shifts that are saved at once', async () => {
  const { call } = await createAdministeredPlant();
  expect(await countFulfilled([call(saveShift, MORNING), call(saveShift, DAY)])).toBe(1);
});

test('keeps the earlier version of an edited shift', async () => {
  const { plant, call, shift } = await createPlantWithHistory();
  await call(saveShift, { ...shift, start_time: '07:00' });
  expect(await plant.fetchRecord('shifts', shift.id)).toMatchObject({
    start_time: '07:00',
    previous_versions: [{ start_time: '06:00' }],
  });
});

test('renames a shift without adding a version', async () => {
  const { plant, call, shift } = await createPlantWithHistory();
  await call(saveShift, { ...shift, name: 'Early' });
  expect(await plant.fetchRecord('shifts', shift.id)).toEqual({ ...shift, name: 'Early' });
});

test('replaces a shift outright while the plant has no history', async () => {
  const { plant, call } = await createAdministeredPlant();
  const shift = await plant.addRecord('shifts');
  await call(saveShift, { ...shift, start_time: '07:00' });
  expect((await plant.fetchRecord('shifts', shift.id)).previous_versions).toEqual([]);
});

test('gives an archived shift a last date', async () => {
  const { plant, call, shift } = await createPlantWithHistory();
  await call(setRecordArchived, { collection: 'shifts', id: shift.id, archived: true });
  expect((await plant.fetchRecord('shifts', shift.id)).valid_to).toMatch(/^\d{4}-\d\d-\d\d$/);
});

test('refuses to restore a shift whose hours another has taken', async () => {
  const { plant, call } = await createAdministeredPlant();
  const { id } = await plant.addRecord('shifts', { archived: true });
  await call(saveShift, DAY);
  await expectRefusal(call(setRecordArchived, { collection: 'shifts', id, archived: false }), {
    key: 'setup:validation.shiftOverlap',
  });
});
