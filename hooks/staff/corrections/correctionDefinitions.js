import {
  acceptReviewItemSchema,
  checkOutOperatorSchema,
  discardReviewItemSchema,
  editEntrySchema,
  endDowntimeSchema,
  explainDowntimeSchema,
  isNotVoided,
  reopenJobCardSchema,
  retimeDowntimeSchema,
  retimeSessionSchema,
  toEntryValues,
  voidDowntimeSchema,
  voidEntrySchema,
} from '@shiftmark/domain';
import { getReviewSubject } from '../../../utils/floor/reviewSubjects.js';

const isUnresolved = (reviewItem) => reviewItem.status === 'open';

/**
 * Each correction, keyed by the name of its callable, in the order that menus list them.
 * `isAvailable(record)` says whether it applies, and `getValues(record)` gives its form's own
 * fields. `suggestions` name reasons under `floor:corrections.suggestions`. A null time means now
 * for an end or check-out, and unchanged for a review item.
 */
export const CORRECTIONS = {
  editEntry: {
    collection: 'productionEntries',
    icon: 'create-outline',
    schema: editEntrySchema,
    suggestions: ['typingMistake', 'recounted', 'wrongCard'],
    isAvailable: isNotVoided,
    getValues: (entry) => ({
      ...toEntryValues(entry),
      job_card_id: entry.job_card_id,
      recorded_at: entry.recorded_at,
    }),
  },
  voidEntry: {
    collection: 'productionEntries',
    icon: 'ban-outline',
    isDestructive: true,
    schema: voidEntrySchema,
    suggestions: ['enteredTwice', 'loggedByMistake'],
    isAvailable: isNotVoided,
  },
  explainDowntime: {
    collection: 'downtimeEvents',
    icon: 'chatbubble-ellipses-outline',
    schema: explainDowntimeSchema,
    suggestions: ['askedOperator', 'seenOnFloor'],
    isAvailable: isNotVoided,
    getValues: (event) => ({ reason_id: event.reason_id, remarks: event.remarks }),
  },
  endDowntime: {
    collection: 'downtimeEvents',
    icon: 'play-outline',
    schema: endDowntimeSchema,
    suggestions: ['operatorForgot', 'seenOnFloor'],
    isAvailable: (event) => event.end_at === null,
    getValues: () => ({ end_at: null }),
  },
  retimeDowntime: {
    collection: 'downtimeEvents',
    icon: 'time-outline',
    schema: retimeDowntimeSchema,
    suggestions: ['loggedLate', 'operatorForgot'],
    isAvailable: isNotVoided,
    getValues: (event) => ({ start_at: event.start_at, end_at: event.end_at }),
  },
  voidDowntime: {
    collection: 'downtimeEvents',
    icon: 'ban-outline',
    isDestructive: true,
    schema: voidDowntimeSchema,
    suggestions: ['loggedByMistake', 'falseSignal'],
    isAvailable: isNotVoided,
  },
  checkOutOperator: {
    collection: 'checkSessions',
    icon: 'log-out-outline',
    schema: checkOutOperatorSchema,
    suggestions: ['operatorForgot', 'leftEarly'],
    isAvailable: (session) => session.check_out_at === null,
    getValues: () => ({ check_out_at: null }),
  },
  retimeSession: {
    collection: 'checkSessions',
    icon: 'time-outline',
    schema: retimeSessionSchema,
    suggestions: ['loggedLate', 'operatorForgot'],
    isAvailable: () => true,
    getValues: (session) => ({
      check_in_at: session.check_in_at,
      check_out_at: session.check_out_at,
    }),
  },
  reopenJobCard: {
    collection: 'jobCards',
    icon: 'refresh-outline',
    schema: reopenJobCardSchema,
    suggestions: ['finishedByMistake', 'morePartsNeeded'],
    isAvailable: (jobCard) => jobCard.status === 'completed',
  },
  acceptReviewItem: {
    collection: 'reviewItems',
    icon: 'checkmark-outline',
    isReasonOptional: true,
    schema: acceptReviewItemSchema,
    suggestions: ['askedOperator', 'recounted'],
    isAvailable: (item) => isUnresolved(item) && getReviewSubject(item).isAcceptable,
    getValues: (item) => ({
      job_card_id: null,
      // The time of arrival is the nearest known time to an event with a wrong clock.
      occurred_at: item.cause === 'impossible_time' ? (item.received_at ?? item.created_at) : null,
    }),
  },
  discardReviewItem: {
    collection: 'reviewItems',
    icon: 'trash-outline',
    isDestructive: true,
    schema: discardReviewItemSchema,
    suggestions: ['enteredTwice', 'loggedByMistake'],
    isAvailable: isUnresolved,
  },
};
