import { compareText } from '../common/index.js';

export const OPEN_CARD_STATUSES = ['pending', 'active', 'paused'];

const OVER_PLAN_LIMIT_PERCENT = 110;
const STATUS_RANKS = { active: 0, paused: 1, pending: 2, completed: 3, cancelled: 4 };
const LAST_DATE = '9999-12-31';

/** Whether an operator can pick the card. */
export function isJobCardOpen(jobCard) {
  return OPEN_CARD_STATUSES.includes(jobCard.status) && jobCard.work_order_status === 'open';
}

/** Whether the card had not been completed or cancelled at `timestamp`. */
export function wasJobCardOpenAt(jobCard, timestamp) {
  if (OPEN_CARD_STATUSES.includes(jobCard.status)) return true;
  const closedAt = jobCard.status === 'completed' ? jobCard.completed_at : jobCard.cancelled_at;
  return timestamp <= (closedAt ?? 0);
}

/** `isHeld`: an open session has the card. `wasStarted`: an operator has just opened it. */
export function deriveJobCardStatus(jobCard, { isHeld, wasStarted = false }) {
  if (!OPEN_CARD_STATUSES.includes(jobCard.status)) return jobCard.status;
  if (isHeld) return 'active';
  return jobCard.status === 'pending' && !wasStarted ? 'pending' : 'paused';
}

/** The largest total of good parts that needs no approval. */
export function getGoodQuantityLimit(jobCard) {
  return Math.floor((jobCard.qty_planned * OVER_PLAN_LIMIT_PERCENT) / 100);
}

export function needsOverPlanApproval({ jobCard, good }) {
  return good > 0 && jobCard.qty_good + good > getGoodQuantityLimit(jobCard);
}

export function getIdealCycleSec({ jobCard, machine }) {
  return jobCard.ideal_cycle_sec ?? machine.ideal_cycle_sec;
}

const CARD_FILTERS = {
  mine: (card, { operatorId }) => Boolean(operatorId) && card.assigned_operator_id === operatorId,
  machine: (card, { machineId, shiftId }) =>
    card.machine_id ? card.machine_id === machineId : Boolean(shiftId) && card.shift_id === shiftId,
  all: () => true,
};

/** Returns the open cards that match any of `filters`: 'mine', 'machine' or 'all'. */
export function filterJobCards(jobCards, { filters, ...context }) {
  return jobCards.filter(
    (card) => isJobCardOpen(card) && filters.some((name) => CARD_FILTERS[name](card, context)),
  );
}

/** Returns a sorted copy: active, paused, then by due date (none last) and `seq`. */
export function sortJobCards(jobCards) {
  return [...jobCards].sort(
    (first, second) =>
      STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
      compareText(first.due_date ?? LAST_DATE, second.due_date ?? LAST_DATE) ||
      first.seq - second.seq ||
      compareText(first.work_order_number, second.work_order_number),
  );
}
