import { isDeepStrictEqual } from 'node:util';
import {
  addDaysToDate,
  expandShiftVersions,
  listDatesInRange,
  listShiftOccurrences,
  MAX_REPORT_DAYS,
  toLocalDate,
} from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';
import { rebuildPlantRollups } from './rebuildPlantRollups.js';

async function hasRollups(plantRef) {
  const rollups = await fetchRecords(plantRef.collection('rollups').select().limit(1));
  return rollups.length > 0;
}

/** Returns the first date, up to tomorrow, on which two states of one shift occur differently. */
function findFirstChangedDate({ before, after, timezone, now }) {
  const listOccurrences = (shift, date) =>
    listShiftOccurrences({
      shifts: expandShiftVersions(shift ? [shift] : []),
      timezone,
      fromDate: date,
      toDate: date,
    });
  const today = toLocalDate(now, timezone);
  return listDatesInRange(addDaysToDate(today, -MAX_REPORT_DAYS), addDaysToDate(today, 1)).find(
    (date) => !isDeepStrictEqual(listOccurrences(before, date), listOccurrences(after, date)),
  );
}

/**
 * Rebuilds the dates whose windows a shift write has moved. An edit leaves earlier occurrences
 * alone, but a new shift takes over time that is already stored as "Outside shifts".
 */
export async function handleShiftWrite({ plantRef, before, after, now }) {
  const plant = await fetchRecord(plantRef);
  if (!plant || !(await hasRollups(plantRef))) return;
  const fromDate = findFirstChangedDate({ before, after, timezone: plant.timezone, now });
  if (fromDate) await rebuildPlantRollups({ plantRef, now, fromDate });
}

/** A corrected time zone moves every window. */
export async function handlePlantWrite({ plantRef, before, after, now }) {
  if (before.timezone === after.timezone || !(await hasRollups(plantRef))) return;
  await rebuildPlantRollups({ plantRef, now });
}
