import { OPERATION_TYPES } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';
import { applyCardEvent } from './cardEvents.js';
import {
  applyDowntimeClassification,
  applyDowntimeEnd,
  applyEntryVoid,
  applySessionClose,
} from './recordEvents.js';

// A call for a supervisor changes no other record, so it has no applier.
const EVENT_APPLIERS = {
  [OPERATION_TYPES.jobCardStarted]: applyCardEvent,
  [OPERATION_TYPES.jobCardPaused]: applyCardEvent,
  [OPERATION_TYPES.jobCardCompleted]: applyCardEvent,
  [OPERATION_TYPES.entryVoided]: applyEntryVoid,
  [OPERATION_TYPES.downtimeClassified]: applyDowntimeClassification,
  [OPERATION_TYPES.downtimeEnded]: applyDowntimeEnd,
  [OPERATION_TYPES.sessionClosed]: applySessionClose,
};

function applyEventOnce({ plantRef, eventId, now }) {
  const eventRef = plantRef.collection('kioskEvents').doc(eventId);
  return plantRef.firestore.runTransaction(async (transaction) => {
    const event = await fetchRecord(eventRef, transaction);
    if (event?.applied_at !== null) return;
    await EVENT_APPLIERS[event.type]?.(transaction, { plantRef, event });
    transaction.update(eventRef, { applied_at: now });
  });
}

/**
 * Applies all of a machine's pending kiosk events, oldest first. Triggers arrive in any order, so
 * each one whose result depends on the kiosk's earlier events calls this first.
 */
export async function applyPendingEvents({ plantRef, machineId, now }) {
  const pendingEvents = await fetchRecords(
    plantRef
      .collection('kioskEvents')
      .where('machine_id', '==', machineId)
      .where('applied_at', '==', null)
      .orderBy('received_at'),
  );
  for (const { id: eventId } of pendingEvents) await applyEventOnce({ plantRef, eventId, now });
}
