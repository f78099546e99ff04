import { EVENT_TIME_FIELDS, resolveShiftFields } from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { fetchPlantSchedule } from '../lib/plantCalendar.js';
import { getEffectiveChanges } from './recordUpdates.js';

/** Derives a new or re-timed record's shift again, since a kiosk's cached shifts may be old. */
export async function refreshShiftFields({ plantRef, collectionName, before, after }) {
  const timeField = EVENT_TIME_FIELDS[collectionName];
  if (!after || before?.[timeField] === after[timeField]) return;

  const schedule = await fetchPlantSchedule(plantRef);
  if (!schedule) return;
  const getChanges = (record) =>
    getEffectiveChanges(record, resolveShiftFields({ ...schedule, timestamp: record[timeField] }));
  const needsUpdate = (record) => Object.keys(getChanges(record)).length > 0;

  // A re-timed record is always read again: the trigger of an earlier edit may have run since.
  if (!before && !needsUpdate(after)) return;
  const recordRef = plantRef.collection(collectionName).doc(after.id);
  await plantRef.firestore.runTransaction(async (transaction) => {
    const record = await fetchRecord(recordRef, transaction);
    if (record && needsUpdate(record)) transaction.update(recordRef, getChanges(record));
  });
}
