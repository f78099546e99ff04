import { EARLIEST_EVENT_TIME, INTERVAL_FIELDS } from './eventTimes.js';
import { buildOperationRecord } from './operationRecords.js';
import { OPERATION_TYPES } from './operations.js';

// A plan is a list of `{ path, method: 'set' | 'update', fields }` for one transaction, with paths
// relative to the plant. Its context is `{ documents, ownerUid, machineId, receivedAt }`:
// `documents` maps each read path to its data or null, and `receivedAt` is the SDK's server
// timestamp sentinel. A plan never refuses an operation; the security rules do.

const OPENING_TYPES = [OPERATION_TYPES.sessionOpened, OPERATION_TYPES.downtimeStarted];

/** For each closing operation: the payload fields with the record's id and the detail to store. */
export const CLOSING_TYPES = {
  [OPERATION_TYPES.sessionClosed]: {
    collectionName: 'checkSessions',
    idField: 'session_id',
    detailField: 'close_reason',
  },
  [OPERATION_TYPES.downtimeEnded]: {
    collectionName: 'downtimeEvents',
    idField: 'downtime_id',
    detailField: 'remarks',
  },
};

function getClosedRecordPath({ type, payload }) {
  const { collectionName, idField } = CLOSING_TYPES[type];
  return `${collectionName}/${payload[idField]}`;
}

export function getKeyPath(machineId, clientId) {
  return `machines/${machineId}/idempotencyKeys/${clientId}`;
}

export function getLockPath(machineId) {
  return `machineLocks/${machineId}`;
}

/** Returns the paths that `planOperationWrites` needs in `documents`, the idempotency key first. */
export function getOperationReadPaths(operation, machineId) {
  const { client_id: clientId, type } = operation;
  const paths = [getKeyPath(machineId, clientId)];
  if (OPENING_TYPES.includes(type) || CLOSING_TYPES[type]) paths.push(getLockPath(machineId));
  if (CLOSING_TYPES[type]) paths.push(getClosedRecordPath(operation));
  return paths;
}

/** `outcome` is 'stored' or 'review'. One key serves both, so no operation has both outcomes. */
export function planKeyWrite(clientId, outcome, { ownerUid, machineId, receivedAt }) {
  const fields = { owner_uid: ownerUid, outcome, received_at: receivedAt };
  return { path: getKeyPath(machineId, clientId), method: 'set', fields };
}

export function planLockWrite(changes, { documents, ownerUid, machineId }) {
  const path = getLockPath(machineId);
  const fields = {
    owner_uid: ownerUid,
    open_session_id: documents[path]?.open_session_id ?? null,
    open_downtime_id: documents[path]?.open_downtime_id ?? null,
    ...changes,
  };
  return { path, method: 'set', fields };
}

function planCreation(operation, context) {
  const { collection, fields } = buildOperationRecord(operation, context);
  const recordWrite = {
    path: `${collection}/${operation.client_id}`,
    method: 'set',
    fields: { ...fields, received_at: context.receivedAt },
  };
  const lockField = INTERVAL_FIELDS[collection]?.lockField;
  if (!lockField) return [recordWrite];
  return [recordWrite, planLockWrite({ [lockField]: operation.client_id }, context)];
}

/** A record that the kiosk does not own, or that is closed already, gets a kiosk event instead. */
function planClosing(operation, context) {
  const { collectionName, detailField } = CLOSING_TYPES[operation.type];
  const { startField, endField, lockField } = INTERVAL_FIELDS[collectionName];
  const path = getClosedRecordPath(operation);
  const record = context.documents[path];
  const isOwnOpenRecord = record?.owner_uid === context.ownerUid && record[endField] === null;
  if (!isOwnOpenRecord) return planCreation(operation, context);

  // A small clock correction can put the end before the start. A reset clock is left for the rules.
  const isClockReset = operation.occurred_at < EARLIEST_EVENT_TIME;
  const endAt = isClockReset
    ? operation.occurred_at
    : Math.max(operation.occurred_at, record[startField]);
  const fields = { [endField]: endAt, [detailField]: operation.payload[detailField] };
  return [{ path, method: 'update', fields }, planLockWrite({ [lockField]: null }, context)];
}

/** Returns the writes that store `operation`, or none when its idempotency key exists. */
export function planOperationWrites(operation, context) {
  if (context.documents[getKeyPath(context.machineId, operation.client_id)]) return [];
  const planRecordWrites = CLOSING_TYPES[operation.type] ? planClosing : planCreation;
  return [
    ...planRecordWrites(operation, context),
    planKeyWrite(operation.client_id, 'stored', context),
  ];
}
