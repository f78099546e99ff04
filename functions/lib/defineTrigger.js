import { toRecord } from '@shiftmark/domain';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';

// Triggers arrive late, in any order and more than once, and a failed one is retried. So a handler
// must tolerate repeats, and the records that it receives may be out of date.

const PLANT_PATH = 'plants/{plantId}';

const getRecordPath = (collectionName) => `${PLANT_PATH}/${collectionName}/{recordId}`;

const getPlantRef = (event) => getFirestore().doc(`plants/${event.params.plantId}`);

/** `before` and `after` are records or null. `committedAt` is a Timestamp, or null for a delete. */
function describeWrite(event) {
  return {
    plantRef: getPlantRef(event),
    before: toRecord(event.data.before),
    after: toRecord(event.data.after),
    committedAt: event.data.after.updateTime ?? null,
    now: Date.now(),
  };
}

/** Calls `handler({ plantRef, before, after, committedAt, now })` for each write to a record. */
export function defineWriteTrigger(collectionName, handler, options = {}) {
  return onDocumentWritten(
    { document: getRecordPath(collectionName), retry: true, ...options },
    (event) => handler(describeWrite(event)),
  );
}

/** Calls `handler({ plantRef, record, now })` for each new record. */
export function defineCreateTrigger(collectionName, handler) {
  return onDocumentCreated({ document: getRecordPath(collectionName), retry: true }, (event) =>
    handler({ plantRef: getPlantRef(event), record: toRecord(event.data), now: Date.now() }),
  );
}

/** Like `defineWriteTrigger`, for each update of the plant document. */
export function definePlantTrigger(handler, options = {}) {
  return onDocumentUpdated({ document: PLANT_PATH, retry: true, ...options }, (event) =>
    handler(describeWrite(event)),
  );
}
