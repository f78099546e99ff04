import {
  EVENT_TIME_FIELDS,
  isValidOperation,
  OPERATION_TYPES,
  parseReviewOperation,
  QUANTITY_FIELDS,
} from '@shiftmark/domain';

const TYPES_BY_COLLECTION = {
  productionEntries: OPERATION_TYPES.entryRecorded,
  checkSessions: OPERATION_TYPES.sessionOpened,
  downtimeEvents: OPERATION_TYPES.downtimeStarted,
};

// `Intl` throws on a number outside the range of dates.
const toValidTime = (value) => (Number.isNaN(new Date(value).getTime()) ? null : value);

/** Returns the fields of an invalid `payload` that are safe to display. */
function pickDisplayableFields(payload) {
  const quantities = QUANTITY_FIELDS.filter((field) => Number.isFinite(payload[field]));
  return {
    ...Object.fromEntries(quantities.map((field) => [field, payload[field]])),
    operator_id: typeof payload.operator_id === 'string' ? payload.operator_id : null,
  };
}

/**
 * Returns what a review item is about as `{ type, occurredAt, fields, isAcceptable }`, whether a
 * kiosk sent it or the server flagged it. `type` is an operation type, or null if it is unreadable.
 */
export function getReviewSubject(reviewItem) {
  if (reviewItem.source === 'server') {
    const { record, record_collection: collection } = reviewItem;
    return {
      type: TYPES_BY_COLLECTION[collection],
      occurredAt: record[EVENT_TIME_FIELDS[collection]],
      fields: record,
      isAcceptable: true,
    };
  }

  const operation = parseReviewOperation(reviewItem);
  if (!operation) return { type: null, occurredAt: null, fields: {}, isAcceptable: false };
  const isAcceptable = isValidOperation(operation);
  return {
    type: operation.type,
    occurredAt: toValidTime(operation.occurred_at),
    fields: isAcceptable ? operation.payload : pickDisplayableFields(operation.payload),
    isAcceptable,
  };
}
