import { createWindowCalendar } from '@shiftmark/domain';
import { fetchExportRecords } from '../../../services/api/exportReads.js';
import {
  buildDowntime,
  buildEntry,
  EVENING,
  MONDAY,
  MORNING,
  toTime,
} from '../../../test-utils/performanceRecords.js';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestFirebase } from '../../../test-utils/testFirebase.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

const calendar = createWindowCalendar({ shifts: [MORNING, EVENING], timezone: 'UTC' });
const COLLECTIONS = { entries: 'productionEntries', downtime: 'downtimeEvents' };

async function fetchExportedIds(kind, records, options) {
  const plant = await createTestPlant();
  await Promise.all(records.map((record) => plant.addRecord(COLLECTIONS[kind], record)));
  const firebase = await createTestFirebase({
    account: await createStaffAccount(plant, 'manager'),
  });
  const windows = calendar.listWindowsOfDates(MONDAY, '2026-01-06');
  const request = { kind, windows, filters: {}, ...options };
  return (await fetchExportRecords(firebase, plant.id, request)).map(({ id }) => id);
}

test('records with equal times survive page breaks', async () => {
  const entries = ['a', 'b', 'c'].map((id) => buildEntry('08:00', { id }));
  expect(await fetchExportedIds('entries', entries, { pageSize: 2 })).toEqual(['a', 'b', 'c']);
});

test("the report's filters apply", async () => {
  const entries = [
    buildEntry('08:00', { id: 'expected' }),
    buildEntry('15:00'),
    buildEntry('08:00', { operator_id: 'omar' }),
    buildEntry('08:00', { machine_id: 'press' }),
  ];
  const filters = { shift_id: 'morning', machine_id: 'lathe', operator_id: 'priya' };
  expect(await fetchExportedIds('entries', entries, { filters })).toEqual(['expected']);
});

test('downtime that overlaps the period is listed by its start, open or closed', async () => {
  const events = [
    buildDowntime(toTime('20:00', -1), toTime('21:00', -1)),
    buildDowntime(toTime('23:00', -1), '01:00', { id: 'overlapping' }),
    buildDowntime('09:00', null, { id: 'open', machine_id: 'press' }),
    buildDowntime('10:00', '10:05', { id: 'short' }),
  ];
  const ids = await fetchExportedIds('downtime', events, { pageSize: 1 });
  expect(ids).toEqual(['overlapping', 'open', 'short']);
});

test('an export above the limit is refused', async () => {
  const entries = [buildEntry('08:00'), buildEntry('09:00')];
  await expect(fetchExportedIds('entries', entries, { maxRecords: 1 })).rejects.toMatchObject({
    details: { key: 'performance:errors.exportTooLarge' },
  });
});
