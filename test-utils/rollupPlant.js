import { randomUUID } from 'node:crypto';
import { computePerformanceReport, expandShiftVersions, toRecord } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../functions/lib/firestoreReads.js';
import { getPerformanceReport } from '../functions/performance/getPerformanceReport.js';
import { handleRecordWrite } from '../functions/performance/handleRecordWrite.js';
import { getAdminSdk } from './adminSdk.js';

/** Converts the versions of shifts to stored shifts, each with its last version as the current. */
function toShiftRecords(shifts) {
  const records = {};
  for (const shift of shifts) {
    const { previous_versions: earlier = [], ...previous } = records[shift.id] ?? {};
    records[shift.id] = { ...shift, previous_versions: previous.id ? [...earlier, previous] : [] };
  }
  return Object.values(records);
}

/** Computes a report from every raw record of a plant. */
export async function fetchRawReport({ plantRef, ...request }) {
  const collectionNames = [
    'shifts',
    'checkSessions',
    'productionEntries',
    'downtimeEvents',
    'runIntervals',
  ];
  const [{ timezone }, shifts, sessions, entries, downtimeEvents, runIntervals] = await Promise.all(
    [
      fetchRecord(plantRef),
      ...collectionNames.map((name) => fetchRecords(plantRef.collection(name))),
    ],
  );
  return computePerformanceReport({
    timezone,
    shifts: expandShiftVersions(shifts),
    sessions,
    entries,
    downtimeEvents,
    runIntervals,
    ...request,
  });
}

export function fetchRollupReport({ plantRef, fromDate, toDate, groupBy, filters, now }) {
  const data = { from_date: fromDate, to_date: toDate, group_by: groupBy, filters };
  return getPerformanceReport({ data, plantRef, now });
}

/**
 * Creates a plant outside `plants/`, where no deployed trigger runs. The caller delivers each write
 * to the rollup handler itself, and so decides the order, the repeats and the clock.
 */
export async function createRollupPlant({ timezone = 'UTC', shifts, machineIds = ['lathe'] }) {
  const plantRef = getAdminSdk().firestore.doc(`untriggeredPlants/${randomUUID()}`);
  const setRecord = (collectionName, { id, ...fields }) =>
    plantRef.collection(collectionName).doc(id).set(fields);
  await Promise.all([
    plantRef.set({ timezone }),
    ...toShiftRecords(shifts).map((shift) => setRecord('shifts', shift)),
    ...machineIds.map((id) => setRecord('machines', { id, signal: null })),
  ]);

  /** Stores `record`, or deletes it, and returns a function that delivers this write at `now`. */
  async function writeRecord(collectionName, record, { isDelete = false } = {}) {
    const recordRef = plantRef.collection(collectionName).doc(record.id);
    const before = toRecord(await recordRef.get());
    const { writeTime } = await (isDelete ? recordRef.delete() : setRecord(collectionName, record));
    const write = {
      plantRef,
      collectionName,
      before,
      after: isDelete ? null : record,
      writtenAt: isDelete ? Infinity : writeTime.toMillis(),
    };
    return (now) => handleRecordWrite({ ...write, now });
  }

  const fetchReport = (request) => fetchRollupReport({ plantRef, ...request });
  return { plantRef, setRecord, writeRecord, fetchReport };
}
