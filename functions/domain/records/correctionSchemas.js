import { object } from 'yup';
import {
  createMessage,
  documentId,
  integerBetween,
  INVALID_MESSAGE,
  nullWhenEmpty,
  optionalText,
  REQUIRED_MESSAGE,
  requiredText,
  scalarNumber,
} from '../common/index.js';
import { entryValuesSchema, MAX_REMARKS_LENGTH } from './entries.js';
import { EARLIEST_EVENT_TIME } from './eventTimes.js';

export const MAX_EDIT_REASON_LENGTH = 250;

/** Keeps a record with its revisions far below Firestore's limit of 1 MiB. */
export const MAX_REVISION_COUNT = 200;

const eventTime = scalarNumber()
  .typeError(INVALID_MESSAGE)
  .integer(INVALID_MESSAGE)
  .min(EARLIEST_EVENT_TIME, createMessage('records:validation.timeTooEarly'))
  .required(REQUIRED_MESSAGE);

const optionalEventTime = nullWhenEmpty(eventTime);

const createEndTimeSchema = (startField) =>
  optionalEventTime.test(
    'isAfterStart',
    createMessage('records:validation.endBeforeStart'),
    (endAt, { parent }) => endAt === null || endAt >= parent[startField],
  );

/** `revision_count` is the length of `revisions` in the record that the supervisor was shown. */
const correctionSchema = object({
  id: documentId(),
  revision_count: integerBetween(0, Number.MAX_SAFE_INTEGER),
  edit_reason: requiredText(MAX_EDIT_REASON_LENGTH),
});

export const editEntrySchema = correctionSchema.concat(entryValuesSchema).shape({
  job_card_id: nullWhenEmpty(documentId()),
  recorded_at: optionalEventTime,
});

export const voidEntrySchema = correctionSchema;

export const explainDowntimeSchema = correctionSchema.shape({
  reason_id: documentId(),
  // Absent remarks keep the stored ones.
  remarks: optionalText(MAX_REMARKS_LENGTH).default(undefined),
});

export const retimeDowntimeSchema = correctionSchema.shape({
  start_at: eventTime,
  end_at: createEndTimeSchema('start_at'),
});

export const endDowntimeSchema = correctionSchema.shape({ end_at: optionalEventTime });

export const voidDowntimeSchema = correctionSchema;

export const checkOutOperatorSchema = correctionSchema.shape({ check_out_at: optionalEventTime });

export const retimeSessionSchema = correctionSchema.shape({
  check_in_at: eventTime,
  check_out_at: createEndTimeSchema('check_in_at'),
});

export const reopenJobCardSchema = correctionSchema;

export const acceptReviewItemSchema = object({
  id: documentId(),
  edit_reason: optionalText(MAX_EDIT_REASON_LENGTH),
  job_card_id: nullWhenEmpty(documentId()),
  occurred_at: optionalEventTime,
});

export const discardReviewItemSchema = correctionSchema.omit(['revision_count']);

export const acknowledgeSupervisorCallSchema = correctionSchema.pick(['id']);
