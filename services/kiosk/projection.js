import { buildOperationRecord, OPERATION_TYPES, QUANTITY_FIELDS } from '@shiftmark/domain';
import { createIncrementalFold } from '../outbox/createIncrementalFold.js';

// An operation stays in the projection for a while after the server has stored it, since triggers
// and listeners lag. So each one below changes nothing once the server's data shows its effect.

const NO_CHANGES = {
  good: 0,
  rejected: 0,
  rework: 0,
  scrap: 0,
  wasStarted: false,
  completedAt: null,
};

function createRecord(operation, owner) {
  return { id: operation.client_id, ...buildOperationRecord(operation, owner).fields };
}

function addRecord(records, operation, owner) {
  if (records.has(operation.client_id)) return;
  records.set(operation.client_id, createRecord(operation, owner));
}

function updateRecord(records, id, changes) {
  if (records.has(id)) records.set(id, { ...records.get(id), ...changes });
}

function recordJobCardChanges({ jobCardChanges }, jobCardId, changes) {
  jobCardChanges.set(jobCardId, { ...(jobCardChanges.get(jobCardId) ?? NO_CHANGES), ...changes });
}

/** Returns whether a supervisor made the correction `action` after the operation happened. */
function wasCorrectedAfter(record, action, operation) {
  return Boolean(
    record?.revisions?.some(
      (revision) => revision.action === action && revision.edited_at >= operation.occurred_at,
    ),
  );
}

/** Adds `sign` times the entry to its card, unless the card's totals are from `storedAt` or later. */
function adjustTotals(projection, entry, { sign, storedAt }) {
  const totalsAt = projection.serverJobCards.get(entry.job_card_id)?.totals_at;
  if (storedAt && totalsAt && storedAt <= totalsAt) return;
  const current = projection.jobCardChanges.get(entry.job_card_id) ?? NO_CHANGES;
  const totals = QUANTITY_FIELDS.map((field) => [field, current[field] + sign * entry[field]]);
  recordJobCardChanges(projection, entry.job_card_id, Object.fromEntries(totals));
}

const APPLIERS = {
  [OPERATION_TYPES.sessionOpened](projection, operation, owner) {
    addRecord(projection.sessions, operation, owner);
  },
  [OPERATION_TYPES.sessionClosed]({ sessions }, { occurred_at: occurredAt, payload }) {
    if (sessions.get(payload.session_id)?.check_out_at !== null) return;
    const changes = { check_out_at: occurredAt, close_reason: payload.close_reason };
    updateRecord(sessions, payload.session_id, changes);
  },
  [OPERATION_TYPES.jobCardStarted](projection, { payload }) {
    updateRecord(projection.sessions, payload.session_id, { job_card_id: payload.job_card_id });
    recordJobCardChanges(projection, payload.job_card_id, { wasStarted: true });
  },
  [OPERATION_TYPES.jobCardPaused]({ sessions }, { payload }) {
    updateRecord(sessions, payload.session_id, { job_card_id: null });
  },
  [OPERATION_TYPES.jobCardCompleted](projection, operation) {
    const { session_id: sessionId, job_card_id: jobCardId } = operation.payload;
    updateRecord(projection.sessions, sessionId, { job_card_id: null });
    if (wasCorrectedAfter(projection.serverJobCards.get(jobCardId), 'reopen', operation)) return;
    recordJobCardChanges(projection, jobCardId, { completedAt: operation.occurred_at });
  },
  [OPERATION_TYPES.entryRecorded](projection, operation, owner) {
    const serverEntry = projection.serverEntries.get(operation.client_id);
    const entry = serverEntry ?? createRecord(operation, owner);
    if (!serverEntry) projection.entries.push(entry);
    adjustTotals(projection, entry, { sign: 1, storedAt: serverEntry?.received_at });
  },
  [OPERATION_TYPES.entryVoided](projection, { payload }) {
    const index = projection.entries.findLastIndex((entry) => entry.id === payload.entry_id);
    if (index === -1) return;
    const entry = projection.entries[index];
    projection.entries[index] = { ...entry, status: 'voided' };
    adjustTotals(projection, entry, { sign: -1, storedAt: entry.voided_at });
  },
  [OPERATION_TYPES.downtimeStarted](projection, operation, owner) {
    addRecord(projection.downtimeEvents, operation, owner);
  },
  [OPERATION_TYPES.downtimeClassified]({ downtimeEvents }, operation) {
    const { downtime_id: downtimeId, reason_id: reasonId, planned } = operation.payload;
    if (wasCorrectedAfter(downtimeEvents.get(downtimeId), 'explain', operation)) return;
    updateRecord(downtimeEvents, downtimeId, { reason_id: reasonId, planned });
  },
  [OPERATION_TYPES.downtimeEnded]({ downtimeEvents }, { occurred_at: occurredAt, payload }) {
    if (downtimeEvents.get(payload.downtime_id)?.end_at !== null) return;
    const changes = { end_at: occurredAt, remarks: payload.remarks };
    updateRecord(downtimeEvents, payload.downtime_id, changes);
  },
  [OPERATION_TYPES.supervisorRequested](projection, operation, owner) {
    addRecord(projection.supervisorCalls, operation, owner);
  },
};

function applyOperations(previous, operations, pairing) {
  const owner = { ownerUid: pairing.kiosk_uid, machineId: pairing.machine_id };
  const projection = {
    ...previous,
    sessions: new Map(previous.sessions),
    downtimeEvents: new Map(previous.downtimeEvents),
    supervisorCalls: new Map(previous.supervisorCalls),
    jobCardChanges: new Map(previous.jobCardChanges),
    entries: previous.entries.slice(),
  };
  operations.forEach((operation) => APPLIERS[operation.type](projection, operation, owner));
  return projection;
}

const foldOperations = createIncrementalFold(applyOperations);

/** Returns `serverView` with the `operations` of the kiosk of `pairing` applied. */
export function projectOperations(serverView, operations, pairing) {
  return pairing ? foldOperations(serverView, operations, pairing) : serverView;
}
