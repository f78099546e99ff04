import { toRecord } from '@shiftmark/domain';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

/** A failed invocation is delivered again, so every handler must tolerate repeats. */
export const TRIGGER_OPTIONS = { retry: true, maxInstances: 20 };

export function getEventPlantRef(event) {
  return getFirestore().doc(`plants/${event.params.plantId}`);
}

/**
 * Calls `handler({ plantRef, before, after, committedAt, now })` for each write to a plant's
 * `collectionName`. `before` and `after` are records or null, and may be out of date by then.
 */
export function defineRecordTrigger(collectionName, handler) {
  const document = `plants/{plantId}/${collectionName}/{recordId}`;
  return onDocumentWritten({ ...TRIGGER_OPTIONS, document }, (event) =>
    handler({
      plantRef: getEventPlantRef(event),
      before: toRecord(event.data.before),
      after: toRecord(event.data.after),
      committedAt: event.data.after.updateTime ?? null,
      now: Date.now(),
    }),
  );
}
