import { createWindowCalendar, expandShiftVersions } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';

/** Returns the plant's window calendar, or null when the plant does not exist. */
export async function fetchPlantCalendar(plantRef) {
  const [plant, shiftRecords] = await Promise.all([
    fetchRecord(plantRef),
    fetchRecords(plantRef.collection('shifts')),
  ]);
  if (!plant?.timezone) return null;
  const shifts = expandShiftVersions(shiftRecords);
  return createWindowCalendar({ shifts, timezone: plant.timezone });
}
