import { compareText } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';
import { fetchOperatorSessions } from './openRecords.js';
import { updateRecord } from './recordUpdates.js';

const collectionName = 'checkSessions';

/** Returns the operator's open sessions, `session` and its two neighbours, by check-in time. */
async function fetchNeighbouringSessions({ plantRef, session, now }) {
  const { operator_id: operatorId, check_in_at: checkInAt } = session;
  const history = plantRef.collection(collectionName).where('operator_id', '==', operatorId);
  const earlier = history.where('check_in_at', '<', checkInAt).orderBy('check_in_at', 'desc');
  // A session dated in the future by a wrong clock must not end the present one.
  const later = history.where('check_in_at', '>', checkInAt).where('check_in_at', '<=', now);

  const groups = await Promise.all([
    fetchRecords(earlier.limit(1)),
    fetchRecords(later.orderBy('check_in_at').limit(1)),
    fetchOperatorSessions({ plantRef, operatorId }),
  ]);
  const sessionsById = new Map([session, ...groups.flat()].map((record) => [record.id, record]));
  return [...sessionsById.values()].sort(
    (first, second) => first.check_in_at - second.check_in_at || compareText(first.id, second.id),
  );
}

const isOpenAt = (session, timestamp) => (session.check_out_at ?? Infinity) > timestamp;

function endSessionAt({ plantRef, sessionId, movedAt }) {
  const sessionRef = plantRef.collection(collectionName).doc(sessionId);
  return plantRef.firestore.runTransaction(async (transaction) => {
    const record = await fetchRecord(sessionRef, transaction);
    // A time that a supervisor has set stands.
    const isCorrected = record?.check_out_at !== null && record?.revisions?.length > 0;
    if (!record || isCorrected || !isOpenAt(record, movedAt)) return;
    const changes = {
      check_out_at: movedAt,
      close_reason: 'machine_transfer',
      is_end_estimated: true,
    };
    await updateRecord(transaction, { plantRef, collectionName, record, changes });
  });
}

/**
 * Ends each of an operator's sessions around `session` where their next one, on another machine,
 * starts. The result is the same whichever kiosk syncs first.
 */
export async function closeTransferredSessions({ plantRef, session, now }) {
  const sessions = await fetchNeighbouringSessions({ plantRef, session, now });
  for (const [index, current] of sessions.entries()) {
    const next = sessions.slice(index + 1).find((other) => other.machine_id !== current.machine_id);
    if (next && isOpenAt(current, next.check_in_at)) {
      await endSessionAt({ plantRef, sessionId: current.id, movedAt: next.check_in_at });
    }
  }
}
