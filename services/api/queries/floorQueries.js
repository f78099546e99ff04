import { INTERVAL_FIELDS, OPEN_CARD_STATUSES } from '@shiftmark/domain';

const RECENT_RECORD_LIMIT = 100;

const SPAN_FIELDS = {
  ...INTERVAL_FIELDS,
  runIntervals: { startField: 'start_at', endField: 'end_at' },
};

export const OPEN_SESSIONS_QUERY = {
  collection: 'checkSessions',
  where: [['check_out_at', '==', null]],
};

export const OPEN_DOWNTIME_QUERY = {
  collection: 'downtimeEvents',
  where: [['end_at', '==', null]],
};

export const HEARTBEATS_QUERY = { collection: 'kioskHeartbeats' };

export const ACTIVE_JOB_CARDS_QUERY = {
  collection: 'jobCards',
  where: [['status', '==', 'active']],
};

export const FINISHED_JOB_CARDS_QUERY = {
  collection: 'jobCards',
  where: [['completed_at', '>', 0]],
  orderBy: [['completed_at', 'desc']],
  limit: RECENT_RECORD_LIMIT,
};

export const OPEN_JOB_CARDS_QUERY = {
  collection: 'jobCards',
  where: [
    ['status', 'in', OPEN_CARD_STATUSES],
    ['work_order_status', '==', 'open'],
  ],
};

export const OPEN_SUPERVISOR_CALLS_QUERY = {
  collection: 'kioskEvents',
  where: [
    ['type', '==', 'supervisor_requested'],
    ['acknowledged_at', '==', null],
  ],
};

export const OPEN_REVIEW_ITEMS_QUERY = {
  collection: 'reviewItems',
  where: [['status', '==', 'open']],
};

export const RESOLVED_REVIEW_ITEMS_QUERY = {
  collection: 'reviewItems',
  where: [['resolved_at', '>', 0]],
  orderBy: [['resolved_at', 'desc']],
  limit: RECENT_RECORD_LIMIT,
};

export function createJobCardQuery(jobCardId) {
  return { collection: 'jobCards', where: [['__name__', '==', jobCardId]] };
}

export function createMachineEntriesQuery({ machineId, startAt, endAt }) {
  return {
    collection: 'productionEntries',
    where: [
      ['machine_id', '==', machineId],
      ['recorded_at', '>=', startAt],
      ['recorded_at', '<', endAt],
    ],
    orderBy: [['recorded_at', 'asc']],
  };
}

/** A machine's ended sessions, downtime or run intervals that overlap [startAt, endAt). */
export function createEndedSpansQuery(collection, { machineId, startAt, endAt }) {
  const { startField, endField } = SPAN_FIELDS[collection];
  return {
    collection,
    where: [
      ['machine_id', '==', machineId],
      [endField, '>', startAt],
      [startField, '<', endAt],
    ],
    orderBy: [
      [endField, 'asc'],
      [startField, 'asc'],
    ],
  };
}

/** A machine's open sessions, downtime or run intervals that started before `endAt`. */
export function createOpenSpansQuery(collection, { machineId, endAt }) {
  const { startField, endField } = SPAN_FIELDS[collection];
  return {
    collection,
    where: [
      ['machine_id', '==', machineId],
      [endField, '==', null],
      [startField, '<', endAt],
    ],
    orderBy: [[startField, 'asc']],
  };
}

/** One page of an operator's sessions, newest first. `cursor` is `[check_in_at, id]` or null. */
export function createOperatorSessionsQuery({ operatorId, startAt, endAt, cursor, pageSize }) {
  return {
    collection: 'checkSessions',
    where: [
      ['operator_id', '==', operatorId],
      ['check_in_at', '>=', startAt],
      ['check_in_at', '<', endAt],
    ],
    orderBy: [
      ['check_in_at', 'desc'],
      ['__name__', 'desc'],
    ],
    startAfter: cursor,
    limit: pageSize,
  };
}

/** The entries or downtime of up to 30 sessions. */
export function createSessionRecordsQuery(collection, sessionIds) {
  return { collection, where: [['session_id', 'in', sessionIds]] };
}
