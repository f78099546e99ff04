import { OPEN_CARD_STATUSES, OPERATION_TYPES } from '@shiftmark/domain';

/** The queries that a kiosk keeps cached, by source name, whatever the time. */
export function createStandingQueries(pairing) {
  const isOwnMachine = ['machine_id', '==', pairing.machine_id];
  return {
    shifts: { collection: 'shifts' },
    operators: { collection: 'operators' },
    reasons: { collection: 'reasons' },
    openJobCards: {
      collection: 'jobCards',
      where: [
        ['work_order_status', '==', 'open'],
        ['status', 'in', OPEN_CARD_STATUSES],
      ],
    },
    openSessions: { collection: 'checkSessions', where: [['check_out_at', '==', null]] },
    openDowntime: { collection: 'downtimeEvents', where: [isOwnMachine, ['end_at', '==', null]] },
    openRunIntervals: { collection: 'runIntervals', where: [isOwnMachine, ['end_at', '==', null]] },
    reviewItems: { collection: 'reviewItems', where: [isOwnMachine, ['status', '==', 'open']] },
  };
}

/** The queries for what has happened since `startAt`, by source name. */
export function createHistoryQueries(pairing, startAt) {
  const isOwnMachine = ['machine_id', '==', pairing.machine_id];
  const createQuery = (collection, timeField, conditions) => ({
    collection,
    where: [...conditions, [timeField, '>=', startAt]],
    orderBy: [[timeField, 'asc']],
  });
  return {
    completedJobCards: createQuery('jobCards', 'completed_at', []),
    closedSessions: createQuery('checkSessions', 'check_out_at', [isOwnMachine]),
    endedDowntime: createQuery('downtimeEvents', 'end_at', [isOwnMachine]),
    endedRunIntervals: createQuery('runIntervals', 'end_at', [isOwnMachine]),
    entries: createQuery('productionEntries', 'recorded_at', [isOwnMachine]),
    supervisorCalls: createQuery('kioskEvents', 'occurred_at', [
      ['owner_uid', '==', pairing.kiosk_uid],
      ['type', '==', OPERATION_TYPES.supervisorRequested],
    ]),
  };
}

/** Every machine changes with each signal, so a kiosk reads the others' names and does not listen. */
export const MACHINES_QUERY = { collection: 'machines' };
