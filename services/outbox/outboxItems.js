import { OPERATION_TYPES } from '@shiftmark/domain';

const ITEM_FORMAT_VERSION = 1;

/** The most unsent items that a kiosk holds, and the count from which it warns. */
export const OUTBOX_CAPACITY = 6000;
export const OUTBOX_WARNING_COUNT = 3000;

export const ITEM_STATUSES = {
  /** Not yet on the server. */
  pending: 'pending',
  /** Stored on the server, and kept until the cached server data is sure to show it. */
  acknowledged: 'acknowledged',
  /** Refused or damaged, and not yet in the server's review list. */
  refused: 'refused',
  /** In the server's review list. */
  inReview: 'in_review',
};

const UNSENT_STATUSES = [ITEM_STATUSES.pending, ITEM_STATUSES.refused];

export function createOutboxItem({ operation, sequence, pairing, clock, draftId = null }) {
  return {
    format_version: ITEM_FORMAT_VERSION,
    id: operation.client_id,
    plant_id: pairing.plant_id,
    machine_id: pairing.machine_id,
    status: ITEM_STATUSES.pending,
    operation: { ...operation, sequence },
    clock_offset_ms: clock.offset_ms,
    is_time_estimated: clock.is_estimated,
    draft_id: draftId,
  };
}

/** Stands for a row that could not be parsed, so that a supervisor learns of it. */
export function createDamagedItem(id, rawText) {
  return {
    format_version: ITEM_FORMAT_VERSION,
    id,
    plant_id: null,
    machine_id: null,
    status: ITEM_STATUSES.refused,
    operation: null,
    review_cause: 'damaged',
    raw_text: rawText,
  };
}

function isWellFormedOperation(operation, id) {
  return (
    operation?.client_id === id &&
    Object.values(OPERATION_TYPES).includes(operation.type) &&
    Number.isInteger(operation.sequence) &&
    Number.isInteger(operation.occurred_at) &&
    operation.payload instanceof Object
  );
}

/** Returns whether `item`, parsed from the row of `id`, is in the format that this code writes. */
export function isWellFormedItem(item, id) {
  if (item?.format_version !== ITEM_FORMAT_VERSION || item.id !== id) return false;
  if (!Object.values(ITEM_STATUSES).includes(item.status)) return false;
  if (item.operation === null) return !isPendingItem(item) && typeof item.raw_text === 'string';
  return (
    typeof item.plant_id === 'string' &&
    typeof item.machine_id === 'string' &&
    isWellFormedOperation(item.operation, id)
  );
}

export const isPendingItem = (item) => item.status === ITEM_STATUSES.pending;

export const isUnsentItem = (item) => UNSENT_STATUSES.includes(item.status);

export const isReviewItem = (item) =>
  item.status === ITEM_STATUSES.refused || item.status === ITEM_STATUSES.inReview;

/** A damaged item has lost its machine, so any pairing reports it. */
export function belongsToPairing(item, pairing) {
  if (item.operation === null) return true;
  return item.machine_id === pairing.machine_id && item.plant_id === pairing.plant_id;
}

export const getItemSequence = (item) => item.operation?.sequence ?? 0;
