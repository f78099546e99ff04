import { OPERATION_TYPES, toRecord } from '@shiftmark/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';
import { applyCardEvent } from './cardEvents.js';
import { getEventPlantRef, TRIGGER_OPTIONS } from './defineRecordTrigger.js';
import { refreshMachineStatus } from './machineStatus.js';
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
 * Triggers arrive in any order, but a machine's events must take effect in the order in which its
 * kiosk sent them. So each invocation applies all of the machine's pending events, oldest first.
 */
async function handleKioskEvent({ plantRef, event, now }) {
  const { machine_id: machineId, occurred_at: changedAt } = event;
  const pendingEvents = await fetchRecords(
    plantRef
      .collection('kioskEvents')
      .where('machine_id', '==', machineId)
      .where('applied_at', '==', null)
      .orderBy('received_at'),
  );
  for (const { id: eventId } of pendingEvents) await applyEventOnce({ plantRef, eventId, now });

  if (EVENT_APPLIERS[event.type] === applyCardEvent) {
    await refreshMachineStatus({ plantRef, machineId, now, changedAt });
  }
}

export const onKioskEventCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'plants/{plantId}/kioskEvents/{eventId}' },
  (event) =>
    handleKioskEvent({
      plantRef: getEventPlantRef(event),
      event: toRecord(event.data),
      now: Date.now(),
    }),
);
