import { UNDO_WINDOW_MS } from './entries.js';
import { isStorableTime } from './eventTimes.js';
import { wasJobCardOpenAt } from './jobCards.js';
import { OPERATION_TYPES } from './operations.js';
import { isValidOperation } from './operationSchema.js';
import { getLockPath } from './writePlans.js';

// The rules allow twice the kiosk's window, since its clock may be corrected after the entry.
const MAX_UNDO_DELAY_MS = 2 * UNDO_WINDOW_MS;

function getReferencePaths({ type, payload }, machineId) {
  // A downtime's job card is only a label, so the rules do not check it.
  const needsJobCard = payload.job_card_id && type !== OPERATION_TYPES.downtimeStarted;
  const needsSession = payload.session_id && type !== OPERATION_TYPES.supervisorRequested;
  const needsLock = [OPERATION_TYPES.sessionOpened, OPERATION_TYPES.downtimeStarted].includes(type);
  return {
    session: needsSession && `checkSessions/${payload.session_id}`,
    jobCard: needsJobCard && `jobCards/${payload.job_card_id}`,
    target:
      (payload.entry_id && `productionEntries/${payload.entry_id}`) ||
      (payload.downtime_id && `downtimeEvents/${payload.downtime_id}`),
    lock: needsLock && getLockPath(machineId),
  };
}

/** Returns the paths that `findRefusalCause` needs in `documents`. */
export function getRefusalReadPaths(operation, machineId) {
  if (!isValidOperation(operation)) return [];
  return Object.values(getReferencePaths(operation, machineId)).filter(Boolean);
}

/**
 * Returns the one of REVIEW_CAUSES for which the security rules refuse `operation`, or null when
 * `documents` show none. The rules answer only `permission-denied`, so this repeats their checks.
 */
export function findRefusalCause(operation, { documents, machineId, now }) {
  if (!isValidOperation(operation)) return 'invalid_data';
  const { type, occurred_at: occurredAt, payload } = operation;
  if (!isStorableTime(occurredAt, now)) return 'impossible_time';

  const paths = getReferencePaths(operation, machineId);
  const session = documents[paths.session];
  const isOwnSession =
    session?.machine_id === machineId && session.operator_id === payload.operator_id;
  if (paths.session && !isOwnSession) return 'session_missing';

  const target = documents[paths.target];
  if (paths.target && target?.machine_id !== machineId) return 'record_missing';

  const jobCard = documents[paths.jobCard];
  if (paths.jobCard && !jobCard) return 'card_missing';

  const lock = documents[paths.lock];
  switch (type) {
    case OPERATION_TYPES.sessionOpened:
      return lock?.open_session_id ? 'machine_occupied' : null;
    case OPERATION_TYPES.downtimeStarted:
      return lock?.open_downtime_id ? 'downtime_open' : null;
    case OPERATION_TYPES.entryRecorded:
      return wasJobCardOpenAt(jobCard, occurredAt) ? null : 'card_closed';
    case OPERATION_TYPES.entryVoided:
      return occurredAt - target.recorded_at > MAX_UNDO_DELAY_MS ? 'undo_expired' : null;
    default:
      return null;
  }
}
