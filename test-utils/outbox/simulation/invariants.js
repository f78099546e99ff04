import { isDeepStrictEqual } from 'node:util';
import {
  addDaysToDate,
  buildOperationRecord,
  groupByKey,
  indexById,
  CLOSING_TYPES,
  parseReviewOperation,
  QUANTITY_FIELDS,
  sumEntryQuantities,
  toLocalDate,
  wasJobCardOpenAt,
} from '@shiftmark/domain';
import { fetchRecords } from '../../../functions/lib/firestoreReads.js';
import {
  selectOpenDowntime,
  selectOpenJobCards,
  selectOpenSession,
} from '../../../redux/kiosk/index.js';
import { DAMAGED_ROW_PREFIX } from '../../../services/outbox/outboxStorage.js';
import { fetchRawReport, fetchRollupReport } from '../../rollupPlant.js';

const KIOSK_COLLECTIONS = ['checkSessions', 'productionEntries', 'downtimeEvents', 'kioskEvents'];

/** Returns the plant's records by collection and id. */
export async function fetchServerState({ plant, stations }) {
  const server = { keys: {} };
  for (const name of [...KIOSK_COLLECTIONS, 'jobCards', 'reviewItems']) {
    server[name] = indexById(await plant.fetchRecords(name));
  }
  for (const { machineId } of stations) {
    const keysRef = plant.ref.collection(`machines/${machineId}/idempotencyKeys`);
    Object.assign(server.keys, indexById(await fetchRecords(keysRef)));
  }
  return server;
}

/** A closing of the kiosk's own record makes no document, so its key is the evidence. */
export function isOperationStored(server, operation) {
  const { collection } = buildOperationRecord(operation, {});
  if (server[collection][operation.client_id]) return true;
  const isClosing = operation.type in CLOSING_TYPES;
  return isClosing && server.keys[operation.client_id]?.outcome === 'stored';
}

function hasInjectedConflict({ ledger }, server, item) {
  const operation = parseReviewOperation(item);
  const isOnClosedCard = () =>
    !wasJobCardOpenAt(server.jobCards[operation.payload.job_card_id], operation.occurred_at);
  if (item.cause === 'damaged') return ledger.corruptedIds.has(item.id);
  if (item.cause === 'card_closed') return isOnClosedCard();
  // The undo of an entry that is itself under review.
  return item.cause === 'record_missing' && operation.payload.entry_id in server.reviewItems;
}

function findOperationViolations(server, { id, operation }) {
  const isStored = isOperationStored(server, operation);
  const isInReview = id in server.reviewItems;
  const entry = server.productionEntries[id];
  const isAltered =
    entry?.revisions.length === 0 &&
    QUANTITY_FIELDS.some((field) => entry[field] !== operation.payload[field]);
  return [
    !isStored && !isInReview && `${operation.type} ${id} is lost`,
    isStored && isInReview && `${operation.type} ${id} is both stored and in review`,
    isAltered && `entry ${id} has other quantities than were confirmed`,
  ];
}

/** What must hold as soon as every outbox is empty. Returns a sentence for each violation. */
export function findDeliveryViolations(simulation, server) {
  const { ledger, stations } = simulation;
  const isKnown = (id) => ledger.confirmed.has(id) || ledger.interruptedIds.has(id);
  const isSetAside = (id) =>
    stations.some(({ kiosk }) => kiosk.storage.rows.has(DAMAGED_ROW_PREFIX + id));
  return [
    ...[...ledger.confirmed.values()].flatMap((item) => findOperationViolations(server, item)),
    ...KIOSK_COLLECTIONS.flatMap((name) => Object.keys(server[name]))
      .filter((id) => !isKnown(id))
      .map((id) => `record ${id} is stored and was never confirmed`),
    ...Object.values(server.reviewItems)
      .filter((item) => !hasInjectedConflict(simulation, server, item))
      .map(
        (item) =>
          `review item ${item.id} (${item.cause}) has no injected conflict: ${item.operation_json}`,
      ),
    ...[...ledger.corruptedIds]
      .filter((id) => !isSetAside(id))
      .map((id) => `corrupted row ${id} was not set aside`),
  ].filter(Boolean);
}

function findDuplicates(records, field, description) {
  return [...groupByKey(records, (record) => record[field])]
    .filter(([, group]) => group.length > 1)
    .map(([id, group]) => `${field} ${id} has ${group.length} ${description}`);
}

function findTotalViolations(server, jobCards, owner) {
  const entries = Object.values(server.productionEntries);
  const entriesByCard = groupByKey(entries, (entry) => entry.job_card_id);
  return jobCards.flatMap((card) => {
    const sums = sumEntryQuantities(entriesByCard.get(card.id) ?? []);
    return QUANTITY_FIELDS.filter((field) => card[`qty_${field}`] !== sums[field]).map(
      (field) =>
        `${owner} has ${card[`qty_${field}`]} ${field} on card ${card.id}, not ${sums[field]}`,
    );
  });
}

/** What must hold once the triggers have run and the kiosks have heard of it. */
export function findConsistencyViolations({ stations }, server) {
  const sessions = Object.values(server.checkSessions).filter((item) => item.check_out_at === null);
  const stops = Object.values(server.downtimeEvents).filter((item) => item.end_at === null);

  function findKioskViolations({ kiosk, machineId }) {
    const findOwnId = (records) => records.find((record) => record.machine_id === machineId)?.id;
    return [
      kiosk.select(selectOpenSession)?.id !== findOwnId(sessions) &&
        `kiosk ${machineId} shows another session than the server`,
      kiosk.select(selectOpenDowntime)?.id !== findOwnId(stops) &&
        `kiosk ${machineId} shows another stop than the server`,
      ...findTotalViolations(server, kiosk.select(selectOpenJobCards), `kiosk ${machineId}`),
    ];
  }

  return [
    ...Object.values(server.kioskEvents)
      .filter((event) => event.applied_at === null)
      .map((event) => `${event.type} ${event.id} was not applied`),
    ...findTotalViolations(server, Object.values(server.jobCards), 'the server'),
    ...findDuplicates(sessions, 'machine_id', 'open sessions'),
    ...findDuplicates(sessions, 'operator_id', 'open sessions'),
    ...findDuplicates(stops, 'machine_id', 'open stops'),
    ...stations.flatMap(findKioskViolations),
  ].filter(Boolean);
}

/** The report that managers read from the rollups must equal the one computed from every record. */
export async function findReportViolations({ plant }) {
  const now = Date.now();
  const today = toLocalDate(now, 'UTC');
  const period = { fromDate: addDaysToDate(today, -2), toDate: today };
  const request = { plantRef: plant.ref, ...period, groupBy: 'machine', now };
  const [actual, expected] = [await fetchRollupReport(request), await fetchRawReport(request)];
  if (isDeepStrictEqual(actual, expected)) return [];
  return [
    `the rollups give ${JSON.stringify(actual.rows)}, and the records ${JSON.stringify(expected.rows)}`,
  ];
}
