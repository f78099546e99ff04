import { OPEN_CARD_STATUSES } from '@shiftmark/domain';

/** Finished cards accumulate without bound, so their lists hold only the latest by due date. */
const FINISHED_CARD_LIMIT = 2000;

const LATEST_CARDS = { orderBy: [['due_date', 'desc']], limit: FINISHED_CARD_LIMIT };

export const JOB_CARD_QUERIES = {
  open: {
    collection: 'jobCards',
    where: [
      ['work_order_status', '==', 'open'],
      ['status', 'in', OPEN_CARD_STATUSES],
    ],
  },
  finished: {
    collection: 'jobCards',
    where: [
      ['archived', '==', false],
      ['status', 'in', ['completed', 'cancelled']],
    ],
    ...LATEST_CARDS,
  },
  archived: { collection: 'jobCards', where: [['archived', '==', true]], ...LATEST_CARDS },
};

export const WORK_ORDER_QUERIES = {
  open: { collection: 'workOrders', where: [['status', '==', 'open']] },
  closed: {
    collection: 'workOrders',
    where: [
      ['status', '==', 'closed'],
      ['archived', '==', false],
    ],
  },
  archived: { collection: 'workOrders', where: [['archived', '==', true]] },
};

export const ACTIVE_KIOSKS_QUERY = { collection: 'kiosks', where: [['active', '==', true]] };
export const ALL_HEARTBEATS_QUERY = { collection: 'kioskHeartbeats' };
export const STAFF_USERS_QUERY = { collection: 'staffUsers' };

/** Tells whether `collection` has any record, for the cost of one read. */
export function createAnyRecordQuery(collection) {
  return { collection, limit: 1 };
}

export function createWorkOrderCardsQuery(workOrderId) {
  return { collection: 'jobCards', where: [['work_order_id', '==', workOrderId]] };
}
