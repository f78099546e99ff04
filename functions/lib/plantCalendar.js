import { createWindowCalendar, expandShiftVersions } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from './firestoreReads.js';

/** Returns `{ shifts, timezone }` with every shift version, or null when the plant does not exist. */
export async function fetchPlantSchedule(plantRef) {
  const [plant, shiftRecords] = await Promise.all([
    fetchRecord(plantRef),
    fetchRecords(plantRef.collection('shifts')),
  ]);
  if (!plant?.timezone) return null;
  return { shifts: expandShiftVersions(shiftRecords), timezone: plant.timezone };
}

/** Returns the plant's window calendar, or null when the plant does not exist. */
export async function fetchPlantCalendar(plantRef) {
  const schedule = await fetchPlantSchedule(plantRef);
  return schedule && createWindowCalendar(schedule);
}
