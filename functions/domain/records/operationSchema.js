import { array, boolean, number, object, string } from 'yup';
import { documentId, integerBetween, isoDate } from '../common/index.js';
import { findEntryProblem, MAX_QUANTITY, MAX_REMARKS_LENGTH, toEntryValues } from './entries.js';
import { KIOSK_CLOSE_REASONS, OPERATION_TYPES } from './operations.js';

// firestore.rules checks the same shapes when a kiosk writes. These schemas check an operation that
// comes back from the review list, which the server writes without the rules.

const id = documentId();
const nullableId = documentId().nullable();
const quantity = integerBetween(0, MAX_QUANTITY);
const remarks = string().defined().max(MAX_REMARKS_LENGTH);

const sessionFields = { session_id: id, operator_id: id };
const nullableSessionFields = { session_id: nullableId, operator_id: nullableId };
const shiftFields = { shift_id: nullableId, shift_date: isoDate().nullable() };
const reasonFields = { reason_id: id, planned: boolean().required() };
const approvalFields = {
  approved_by: nullableId,
  approved_by_name: string().defined().nullable().max(120),
};
const jobCardPayload = object({ ...sessionFields, job_card_id: id });

const PAYLOAD_SCHEMAS = {
  [OPERATION_TYPES.sessionOpened]: object({
    operator_id: id,
    method: string().required().oneOf(['face', 'supervisor_override']),
    match_score: number().defined().nullable().min(0.6).max(1),
    ...shiftFields,
    ...approvalFields,
  }).test((payload) => (payload.match_score ?? payload.approved_by) !== null),
  [OPERATION_TYPES.sessionClosed]: object({
    ...sessionFields,
    close_reason: string().required().oneOf(KIOSK_CLOSE_REASONS),
  }),
  [OPERATION_TYPES.entryRecorded]: object({
    ...sessionFields,
    job_card_id: id,
    good: quantity,
    rejected: quantity,
    rework: quantity,
    scrap: quantity,
    reason_ids: array(id).required().max(3),
    remarks,
    ideal_cycle_sec: number().required().positive(),
    ...shiftFields,
    ...approvalFields,
  }).test(
    (payload) => Array.isArray(payload.reason_ids) && !findEntryProblem(toEntryValues(payload)),
  ),
  [OPERATION_TYPES.entryVoided]: object({ ...sessionFields, entry_id: id }),
  [OPERATION_TYPES.downtimeStarted]: object({
    ...nullableSessionFields,
    job_card_id: nullableId,
    ...reasonFields,
    ...shiftFields,
  }),
  [OPERATION_TYPES.downtimeClassified]: object({
    ...sessionFields,
    downtime_id: id,
    ...reasonFields,
  }),
  [OPERATION_TYPES.downtimeEnded]: object({ ...nullableSessionFields, downtime_id: id, remarks }),
  [OPERATION_TYPES.jobCardStarted]: jobCardPayload,
  [OPERATION_TYPES.jobCardPaused]: jobCardPayload,
  [OPERATION_TYPES.jobCardCompleted]: jobCardPayload,
  [OPERATION_TYPES.supervisorRequested]: object({
    ...nullableSessionFields,
    cause: string().required().max(40),
  }),
};

/** Whether `value` has the envelope of an operation. Its payload may still be invalid. */
export function hasOperationEnvelope(value) {
  return (
    Object.values(OPERATION_TYPES).includes(value?.type) &&
    id.isValidSync(value.client_id, { strict: true }) &&
    Number.isInteger(value.occurred_at) &&
    object().required().isValidSync(value.payload, { strict: true })
  );
}

/** Whether `operation` has exactly the fields and value ranges of its type. */
export function isValidOperation(operation) {
  return (
    hasOperationEnvelope(operation) &&
    PAYLOAD_SCHEMAS[operation.type].noUnknown().isValidSync(operation.payload, { strict: true })
  );
}
