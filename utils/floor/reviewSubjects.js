import { OPERATION_TYPES, parseReviewOperation } from '@shiftmark/domain';

const FLAGGED_RECORD_KINDS = {
  productionEntries: { type: OPERATION_TYPES.entryRecorded, timeField: 'recorded_at' },
  checkSessions: { type: OPERATION_TYPES.sessionOpened, timeField: 'check_in_at' },
  downtimeEvents: { type: OPERATION_TYPES.downtimeStarted, timeField: 'start_at' },
};

// A kiosk's refused operation can hold anything, and `Intl` throws on a time that is not a date.
const toValidTime = (value) => (Number.isNaN(new Date(value).getTime()) ? null : value);

/**
 * Returns what a review item is about as `{ type, occurredAt, fields }`, whether a kiosk sent it or
 * the server flagged it. `type` is an operation type, or null when the item cannot be read.
 */
export function getReviewSubject(reviewItem) {
  if (reviewItem.source === 'server') {
    const { record } = reviewItem;
    const { type = record.type, timeField = 'occurred_at' } =
      FLAGGED_RECORD_KINDS[reviewItem.record_collection] ?? {};
    return { type, occurredAt: record[timeField], fields: record };
  }
  const operation = parseReviewOperation(reviewItem);
  if (!operation) return { type: null, occurredAt: null, fields: {} };
  return {
    type: operation.type,
    occurredAt: toValidTime(operation.occurred_at),
    fields: operation.payload,
  };
}
