import { OPERATION_TYPES } from './operations.js';

export const MAX_BATCH_SIZE = 25;

// The rules may read 20 documents for a transaction, and a repeated read is cached. For entries
// they read the kiosk's own document and each distinct session and job card.
const MAX_REFERENCED_DOCUMENTS = 8;

/** Returns the leading operations that may share a transaction: one, or consecutive entries. */
export function getNextBatch(operations) {
  const referencedIds = new Set();
  const entries = [];
  for (const operation of operations.slice(0, MAX_BATCH_SIZE)) {
    if (operation.type !== OPERATION_TYPES.entryRecorded) break;
    referencedIds.add(operation.payload.session_id).add(operation.payload.job_card_id);
    if (referencedIds.size > MAX_REFERENCED_DOCUMENTS) break;
    entries.push(operation);
  }
  return entries.length > 0 ? entries : operations.slice(0, 1);
}
