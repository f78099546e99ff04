import { addDaysToDate, getWindowKey, splitIntoChunks, toLocalDate } from '@shiftmark/domain';
import { fetchRecords } from '../lib/firestoreReads.js';
import { fetchPlantCalendar } from '../lib/plantCalendar.js';
import { groupWindowsByMonth, ROLLUP_PARTS } from './refreshRollups.js';
import { fetchMonthRollups, updateMonthRollups } from './rollupDocuments.js';
import { TIME_SOURCES } from './sourceRecords.js';

const CONCURRENT_MACHINE_COUNT = 8;

const DATED_SOURCES = [
  { collection: 'productionEntries', startField: 'recorded_at' },
  ...Object.values(TIME_SOURCES),
];

/** Returns the first shift date that can have a record or a rollup, or undefined when none has. */
async function fetchFirstDate(plantRef, timezone) {
  const fetchFirstValues = async (collectionName, field) => {
    const records = await fetchRecords(plantRef.collection(collectionName).orderBy(field).limit(1));
    return records.map((record) => record[field]);
  };
  const [months, ...startTimes] = await Promise.all([
    fetchFirstValues('rollups', 'month'),
    ...DATED_SOURCES.map((source) => fetchFirstValues(source.collection, source.startField)),
  ]);
  const dates = [
    ...months.map((month) => `${month}-01`),
    ...startTimes.flat().map((startAt) => addDaysToDate(toLocalDate(startAt, timezone), -1)),
  ];
  return dates.sort()[0];
}

async function rebuildMachineRollups(scope, windows) {
  const windowKeys = new Set(windows.map(getWindowKey));
  const isObsolete = (rollup) =>
    rollup.shift_date >= windows[0].shift_date &&
    rollup.shift_date <= windows.at(-1).shift_date &&
    !windowKeys.has(getWindowKey(rollup));

  for (const [month, monthWindows] of groupWindowsByMonth(windows)) {
    const target = { ...scope, month };
    const { readAt } = await fetchMonthRollups(target);
    const [applyOutput, applyTime] = await Promise.all(
      [ROLLUP_PARTS.output, ROLLUP_PARTS.time].map((part) =>
        part.fetchUpdates(scope, { windows: monthWindows, readAt }),
      ),
    );
    await updateMonthRollups(target, (rollups) =>
      applyTime(applyOutput(rollups.filter((rollup) => !isObsolete(rollup)))),
    );
  }
}

/**
 * Recomputes every machine's rollups from the records, from `fromDate` or else from the first
 * record. It is safe while kiosks are writing. Returns `{ machineCount, fromDate, toDate }`, or
 * null when the plant has no records.
 */
export async function rebuildPlantRollups({ plantRef, now, fromDate: requestedFromDate }) {
  const calendar = await fetchPlantCalendar(plantRef);
  if (!calendar) throw new Error(`The plant document "${plantRef.path}" does not exist.`);

  const firstDate = await fetchFirstDate(plantRef, calendar.timezone);
  if (!firstDate) return null;
  const fromDate = requestedFromDate > firstDate ? requestedFromDate : firstDate;
  // A kiosk whose clock is fast can date a record up to a day ahead.
  const toDate = addDaysToDate(toLocalDate(now, calendar.timezone), 1);
  const windows = calendar.listWindowsOfDates(fromDate, toDate);

  const machines = await fetchRecords(plantRef.collection('machines').select());
  for (const machineChunk of splitIntoChunks(machines, CONCURRENT_MACHINE_COUNT)) {
    await Promise.all(
      machineChunk.map((machine) =>
        rebuildMachineRollups({ plantRef, machineId: machine.id, calendar, now }, windows),
      ),
    );
  }
  return { machineCount: machines.length, fromDate, toDate };
}
