import { getWindowBounds, indexById, splitIntoChunks, sumBy } from '@shiftmark/domain';
import { fetchCount, fetchQuery } from './firestoreReads.js';
import {
  createClosedDowntimeExportQuery,
  createEntryExportQuery,
  createJobCardsByIdQuery,
  createOpenDowntimeExportQuery,
} from './queries/performanceQueries.js';

const MAX_EXPORT_RECORDS = 50_000;
const PAGE_SIZE = 1000;
const IDS_PER_QUERY = 30;

const EXPORT_SOURCES = {
  entries: {
    createQueries: [createEntryExportQuery],
    getInterval: (entry) => [entry.recorded_at, entry.recorded_at + 1],
  },
  downtime: {
    createQueries: [createClosedDowntimeExportQuery, createOpenDowntimeExportQuery],
    getInterval: (event) => [event.start_at, event.end_at ?? Infinity],
  },
};

async function assertWithinLimit(firebase, plantId, descriptors, maxRecords) {
  const counts = await Promise.all(
    descriptors.map((descriptor) => fetchCount(firebase, plantId, descriptor)),
  );
  const recordCount = sumBy(counts, (count) => count);
  if (recordCount <= maxRecords) return;
  throw Object.assign(new Error(`The export has ${recordCount} records; max is ${maxRecords}.`), {
    details: { key: 'performance:errors.exportTooLarge', params: { max: maxRecords } },
  });
}

/** The document id is the last sort key, so that records with equal times survive a page break. */
async function fetchAllPages(firebase, plantId, descriptor, pageSize) {
  const orderBy = [...descriptor.orderBy, ['__name__', 'asc']];
  const records = [];
  let page;
  do {
    const last = records[records.length - 1];
    const startAfter = last && [...descriptor.orderBy.map(([field]) => last[field]), last.id];
    const pageDescriptor = { ...descriptor, orderBy, startAfter, limit: pageSize };
    page = await fetchQuery(firebase, plantId, pageDescriptor);
    records.push(...page);
  } while (page.length === pageSize);
  return records;
}

async function attachJobCards(firebase, plantId, records) {
  const jobCardIds = [...new Set(records.map((record) => record.job_card_id).filter(Boolean))];
  const pages = await Promise.all(
    splitIntoChunks(jobCardIds, IDS_PER_QUERY).map((ids) =>
      fetchQuery(firebase, plantId, createJobCardsByIdQuery(ids)),
    ),
  );
  const jobCardsById = indexById(pages.flat());
  return records.map((record) => ({ ...record, jobCard: jobCardsById[record.job_card_id] }));
}

/**
 * Reads the 'entries' or the 'downtime' that overlap report `windows` and pass a report's `filters`,
 * in time order and each with its `jobCard`. More than `maxRecords` are refused before any is read.
 */
export async function fetchExportRecords(
  firebase,
  plantId,
  { kind, windows, filters, maxRecords = MAX_EXPORT_RECORDS, pageSize = PAGE_SIZE },
) {
  const { createQueries, getInterval } = EXPORT_SOURCES[kind];
  const { shift_id: shiftId, machine_id: machineId, operator_id: operatorId } = filters;
  const shiftWindows = windows.filter(
    (window) => shiftId === undefined || window.shift_id === shiftId,
  );
  if (shiftWindows.length === 0) return [];

  const scope = { machineId, operatorId, ...getWindowBounds(shiftWindows) };
  const descriptors = createQueries.map((createQuery) => createQuery(scope));
  await assertWithinLimit(firebase, plantId, descriptors, maxRecords);
  const recordLists = await Promise.all(
    descriptors.map((descriptor) => fetchAllPages(firebase, plantId, descriptor, pageSize)),
  );

  function passesFilters(record) {
    if (operatorId !== undefined && record.operator_id !== operatorId) return false;
    if (shiftId === undefined) return true;
    const [startAt, endAt] = getInterval(record);
    return shiftWindows.some((window) => window.start_at < endAt && window.end_at > startAt);
  }
  const records = recordLists.flat().filter(passesFilters);
  records.sort((first, second) => getInterval(first)[0] - getInterval(second)[0]);
  return attachJobCards(firebase, plantId, records);
}
