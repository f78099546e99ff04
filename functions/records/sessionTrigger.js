import { fetchRecord } from '../lib/firestoreReads.js';
import { refreshCardStatus } from './cardStatus.js';
import { closeSessionDowntime } from './closing.js';
import { refreshMachineStatus } from './machineStatus.js';
import { closeTransferredSessions } from './machineTransfer.js';
import { applyPendingEvents } from './pendingEvents.js';
import { flagRecord, flagTimeAndApprover, isNewFromKiosk, wasActiveAt } from './reviewFlags.js';
import { refreshShiftFields } from './shiftAttribution.js';

const collectionName = 'checkSessions';

/** Advances the operator's `last_check_in_at`, and returns the operator, or null. */
function recordCheckIn({ plantRef, session, now }) {
  const operatorRef = plantRef.collection('operators').doc(session.operator_id);
  const checkInAt = Math.min(session.check_in_at, session.received_at ?? now);
  return plantRef.firestore.runTransaction(async (transaction) => {
    const operator = await fetchRecord(operatorRef, transaction);
    if (operator && checkInAt > (operator.last_check_in_at ?? 0)) {
      transaction.update(operatorRef, { last_check_in_at: checkInAt });
    }
    return operator;
  });
}

async function handleCheckIn(write) {
  const { plantRef, after: session, now } = write;
  if (session.check_out_at === null) {
    await closeTransferredSessions({ plantRef, session, now });
    const { machine_id: machineId, check_in_at: changedAt } = session;
    await refreshMachineStatus({ plantRef, machineId, now, changedAt });
  }

  const operator = await recordCheckIn({ plantRef, session, now });
  if (!isNewFromKiosk(write)) return;
  const flag = { plantRef, collectionName, record: session, now };
  await flagTimeAndApprover(flag);
  if (!wasActiveAt(operator, session.check_in_at)) {
    await flagRecord({ ...flag, cause: 'operator_inactive' });
  }
}

async function handleCheckOut({ plantRef, after: session, now }) {
  const { machine_id: machineId, job_card_id: jobCardId, check_out_at: closedAt } = session;
  await applyPendingEvents({ plantRef, machineId, now });
  await closeSessionDowntime({ plantRef, sessionId: session.id, closedAt });
  if (jobCardId) await refreshCardStatus({ plantRef, jobCardId });
  await refreshMachineStatus({ plantRef, machineId, now, changedAt: closedAt });
}

export async function handleSessionWrite(write) {
  const { before, after } = write;
  if (!after) return;
  if (!before) await handleCheckIn(write);
  else if (before.check_out_at === null && after.check_out_at !== null) await handleCheckOut(write);
  await refreshShiftFields({ ...write, collectionName });
}
