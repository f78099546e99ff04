import { randomUUID } from 'node:crypto';
import {
  buildDowntimeClassifyOperation,
  buildEntryOperation,
  buildOperationRecord,
  entryValuesSchema,
} from '@shiftmark/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRecords } from '../../functions/lib/firestoreReads.js';

/**
 * Writes what the kiosk of `session` would, with the Admin SDK. The triggers then derive each
 * record's shift and the card's totals, as they do for a real kiosk.
 */
export function createSimulatedKiosk({ plantRef, machine, session }) {
  const owner = { ownerUid: session.owner_uid, machineId: machine.id };

  function storeOperation(buildOperation, details) {
    const operation = buildOperation({ id: randomUUID(), session, shift: null, ...details });
    const { collection, fields } = buildOperationRecord(operation, owner);
    const record = { ...fields, received_at: FieldValue.serverTimestamp() };
    return plantRef.collection(collection).doc(operation.client_id).set(record);
  }

  return {
    sendHeartbeat: () =>
      plantRef.collection('kioskHeartbeats').doc(owner.ownerUid).set({
        owner_uid: owner.ownerUid,
        machine_id: machine.id,
        last_seen: FieldValue.serverTimestamp(),
        pending_count: 0,
        review_count: 0,
      }),

    logGoodParts({ jobCard, good, now }) {
      const values = entryValuesSchema.cast({ good, rejected: 0, rework: 0, scrap: 0 });
      return storeOperation(buildEntryOperation, { jobCard, machine, values, now });
    },

    async explainOpenStop({ reason, now }) {
      const [downtime] = await fetchRecords(
        plantRef
          .collection('downtimeEvents')
          .where('machine_id', '==', machine.id)
          .where('end_at', '==', null),
      );
      if (!downtime || downtime.reason_id) return;
      await storeOperation(buildDowntimeClassifyOperation, { downtime, reason, now });
    },
  };
}
