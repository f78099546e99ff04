import { EARLIEST_EVENT_TIME } from './eventTimes.js';
import { buildOperationRecord } from './operationRecords.js';
import { OPERATION_TYPES } from './operations.js';

// A plan is a list of `{ path, method: 'set' | 'update', fields }` for one transaction, with paths
// relative to the plant. Its context is `{ documents, ownerUid, machineId, receivedAt }`:
// `documents` maps each read path to its data or null, and `receivedAt` is the SDK's server
// timestamp sentinel. A plan never refuses an operation; the security rules do.

const LOCK_FIELDS = {
  [OPERATION_TYPES.sessionOpened]: 'open_session_id',
  [OPERATION_TYPES.downtimeStarted]: 'open_downtime_id',
};

const CLOSINGS = {
  [OPERATION_TYPES.sessionClosed]: {
    getPath: (payload) => `checkSessions/${payload.session_id}`,
    getDetails: (payload) => ({ close_reason: payload.close_reason }),
    startField: 'check_in_at',
    endField: 'check_out_at',
    lockField: 'open_session_id',
  },
  [OPERATION_TYPES.downtimeEnded]: {
    getPath: (payload) => `downtimeEvents/${payload.downtime_id}`,
    getDetails: (payload) => ({ remarks: payload.remarks }),
    startField: 'start_at',
    endField: 'end_at',
    lockField: 'open_downtime_id',
  },
};

export function getKeyPath(machineId, clientId) {
  return `machines/${machineId}/idempotencyKeys/${clientId}`;
}

export function getLockPath(machineId) {
  return `machineLocks/${machineId}`;
}

/** Returns the paths that `planOperationWrites` needs in `documents`, the idempotency key first. */
export function getOperationReadPaths({ client_id: clientId, type, payload }, machineId) {
  const paths = [getKeyPath(machineId, clientId)];
  if (LOCK_FIELDS[type] || CLOSINGS[type]) paths.push(getLockPath(machineId));
  if (CLOSINGS[type]) paths.push(CLOSINGS[type].getPath(payload));
  return paths;
}

/** `outcome` is 'stored' or 'review'. One key serves both, so no operation has both outcomes. */
export function planKeyWrite(clientId, outcome, { ownerUid, machineId, receivedAt }) {
  const fields = { owner_uid: ownerUid, outcome, received_at: receivedAt };
  return { path: getKeyPath(machineId, clientId), method: 'set', fields };
}

function planLockWrite(changes, { documents, ownerUid, machineId }) {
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
  const lockField = LOCK_FIELDS[operation.type];
  if (!lockField) return [recordWrite];
  return [recordWrite, planLockWrite({ [lockField]: operation.client_id }, context)];
}

/** A record that the kiosk does not own, or that is closed already, gets a kiosk event instead. */
function planClosing(operation, context) {
  const { getPath, getDetails, startField, endField, lockField } = CLOSINGS[operation.type];
  const path = getPath(operation.payload);
  const record = context.documents[path];
  const isOwnOpenRecord = record?.owner_uid === context.ownerUid && record[endField] === null;
  if (!isOwnOpenRecord) return planCreation(operation, context);

  // A small clock correction can put the end before the start. A reset clock is left for the rules.
  const isClockReset = operation.occurred_at < EARLIEST_EVENT_TIME;
  const endAt = isClockReset
    ? operation.occurred_at
    : Math.max(operation.occurred_at, record[startField]);
  return [
    { path, method: 'update', fields: { [endField]: endAt, ...getDetails(operation.payload) } },
    planLockWrite({ [lockField]: null }, context),
  ];
}

/** Returns the writes that store `operation`, or none when its idempotency key exists. */
export function planOperationWrites(operation, context) {
  if (context.documents[getKeyPath(context.machineId, operation.client_id)]) return [];
  const planRecordWrites = CLOSINGS[operation.type] ? planClosing : planCreation;
  return [
    ...planRecordWrites(operation, context),
    planKeyWrite(operation.client_id, 'stored', context),
  ];
}
