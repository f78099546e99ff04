const UNIQUE_KEY_PARTS = {
  machines: (machine) => [normalizeKeyText(machine.code)],
  operators: (operator) => [normalizeKeyText(operator.badge_no)],
  workOrders: (workOrder) => [normalizeKeyText(workOrder.number)],
  jobCards: (card) => [card.work_order_id, card.seq, normalizeKeyText(card.operation)],
  reasons: (reason) => [reason.kind, normalizeKeyText(reason.label)],
};

/** Folds letter case, surrounding and repeated whitespace, and Unicode compatibility forms. */
export function normalizeKeyText(text) {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the key that no two records of the collection may share, or null when it has none. */
export function getUniqueKey(collectionName, record) {
  return UNIQUE_KEY_PARTS[collectionName]?.(record).join('\n') ?? null;
}
