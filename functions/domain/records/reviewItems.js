import { hasOperationEnvelope } from './operationSchema.js';
import { getKeyPath, planKeyWrite } from './writePlans.js';

export const REVIEW_CAUSES = [
  'impossible_time',
  'machine_occupied',
  'downtime_open',
  'session_missing',
  'record_missing',
  'card_missing',
  'card_closed',
  'undo_expired',
  'invalid_data',
  'refused',
  'damaged',
  'over_plan',
  'operator_inactive',
  'approver_inactive',
];

// Rules cannot bound a nested map, so a review item holds its operation as JSON text.
const MAX_OPERATION_JSON_LENGTH = 4000;

function planReviewItemWrites(id, cause, text, context) {
  const { documents, ownerUid, machineId, receivedAt, now } = context;
  if (documents[getKeyPath(machineId, id)]) return [];
  const fields = {
    owner_uid: ownerUid,
    client_id: id,
    machine_id: machineId,
    received_at: receivedAt,
    source: 'kiosk',
    cause,
    status: 'open',
    created_at: Math.round(now),
    operation_json: text.slice(0, MAX_OPERATION_JSON_LENGTH),
  };
  return [
    { path: `reviewItems/${id}`, method: 'set', fields },
    planKeyWrite(id, 'review', context),
  ];
}

/** Returns the writes that put a refused operation on the review list. See `planOperationWrites`. */
export function planReviewWrites(operation, { cause, ...context }) {
  const { client_id: clientId, type, occurred_at: occurredAt, payload } = operation;
  const text = JSON.stringify({ client_id: clientId, type, occurred_at: occurredAt, payload });
  return planReviewItemWrites(clientId, cause, text, context);
}

/** Returns the writes that put an outbox row that could not be parsed on the review list. */
export function planDamagedRowWrites({ id, rawText }, context) {
  return planReviewItemWrites(id, 'damaged', rawText, context);
}

/** Returns a review item's operation, or null for a server's flag or unreadable text. */
export function parseReviewOperation(reviewItem) {
  if (reviewItem.source !== 'kiosk' || reviewItem.cause === 'damaged') return null;
  try {
    const operation = JSON.parse(reviewItem.operation_json);
    return hasOperationEnvelope(operation) ? operation : null;
  } catch {
    return null;
  }
}
