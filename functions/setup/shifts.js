import {
  buildShiftRecord,
  findOverlappingShift,
  hasSameSchedule,
  planShiftEdit,
  planShiftEnd,
  planShiftStart,
  shiftSchema,
} from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';
import { defineRecordCallable } from './saveRecord.js';

async function fetchShiftContext({ transaction, plantRef, now }) {
  const plantShifts = await fetchRecords(plantRef.collection('shifts'), transaction);
  const { timezone } = await fetchRecord(plantRef, transaction);
  return { plantShifts, timezone, now };
}

function assertNoOverlap(schedule, otherShifts) {
  const currentShifts = otherShifts.filter((shift) => !shift.archived);
  const overlapping = findOverlappingShift(schedule, currentShifts);
  if (!overlapping) return;
  throw createRefusal('failed-precondition', {
    key: 'setup:validation.shiftOverlap',
    params: { name: overlapping.name, start: overlapping.start_time, end: overlapping.end_time },
    field: 'end_time',
  });
}

async function hasProductionHistory(plantRef) {
  const firstRecords = await Promise.all(
    ['checkSessions', 'runIntervals', 'downtimeEvents'].map((collectionName) =>
      fetchRecords(plantRef.collection(collectionName).limit(1)),
    ),
  );
  return firstRecords.flat().length > 0;
}

export const saveShift = defineRecordCallable(shiftSchema, async (request) => {
  const { transaction, plantRef, id, fields } = request;
  const { plantShifts, ...clock } = await fetchShiftContext(request);
  const shift = plantShifts.find((candidate) => candidate.id === id);
  const otherShifts = plantShifts.filter((candidate) => candidate.id !== id);
  const shiftRef = plantRef.collection('shifts').doc(id);

  if (shift && hasSameSchedule(shift, fields)) {
    transaction.update(shiftRef, { name: fields.name });
    return;
  }
  if (shift?.archived) {
    throw createRefusal('failed-precondition', { key: 'setup:refusals.shiftArchived' });
  }
  assertNoOverlap(fields, otherShifts);

  // Until the plant has history to protect, a corrected shift applies at once, like a new one.
  const versionFields =
    shift && (await hasProductionHistory(plantRef))
      ? planShiftEdit({ shift, schedule: fields, ...clock })
      : planShiftStart({ schedule: fields, plantShifts: otherShifts, ...clock });
  transaction.set(shiftRef, { ...buildShiftRecord(fields), ...versionFields });
});

export async function getShiftArchiveChanges(request, shift, archived) {
  const context = await fetchShiftContext(request);
  if (archived) return { archived, ...planShiftEnd({ shift, ...context }) };

  assertNoOverlap(shift, context.plantShifts);
  return { archived, ...planShiftStart({ shift, schedule: shift, ...context }) };
}
