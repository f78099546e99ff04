import { isNotVoided } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../lib/firestoreReads.js';
import { writeSignalDowntime } from '../signals/signalWrites.js';
import { fetchOpenMachineRecords } from './openRecords.js';

const collectionName = 'downtimeEvents';

const getEndAt = (event) => event.end_at ?? Infinity;

/** Returns the machine's other valid downtime events that are open or end after `stop` starts. */
async function fetchLaterEndingEvents(plantRef, stop, transaction) {
  const closedQuery = plantRef
    .collection(collectionName)
    .where('machine_id', '==', stop.machine_id)
    .where('end_at', '>', stop.start_at)
    .orderBy('end_at')
    .limit(20);
  const groups = await Promise.all([
    fetchOpenMachineRecords({ plantRef, collectionName, machineId: stop.machine_id }, transaction),
    fetchRecords(closedQuery, transaction),
  ]);
  return groups.flat().filter((event) => event.id !== stop.id && isNotVoided(event));
}

/** Returns the changes to a signal's event that an operator's `stop` meets, or null for none. */
function planSignalEventChanges(event, stop) {
  if (event.source !== 'signal' || event.start_at >= getEndAt(stop)) return null;
  const needsReason =
    !event.reason_id && (event.start_at <= stop.start_at || event.end_at === null);
  const changes = {
    ...(needsReason && { reason_id: stop.reason_id, planned: stop.planned }),
    ...(event.end_at === null && { end_at: Math.max(event.start_at, stop.start_at) }),
  };
  return Object.keys(changes).length > 0 ? changes : null;
}

/** Returns when a signal's event should resume after `stop`, if the machine still signals down. */
function findResumeTime({ stop, signal, events }) {
  if (stop.end_at === null || signal?.state !== 'down' || signal.ts <= stop.end_at) return null;
  if (events.some((event) => event.end_at === null)) return null;
  const resumeAt = Math.max(stop.end_at, signal.state_since, ...events.map(getEndAt));
  return resumeAt <= signal.ts ? resumeAt : null;
}

/**
 * Reconciles a stop that an offline kiosk logged with the downtime that signals opened meanwhile.
 * The signal's event ends where the operator's starts, and gets its reason. If the machine has
 * signalled down since the operator's stop ended, a new signal event covers that time.
 */
export function reconcileSignalDowntime({ plantRef, downtimeId }) {
  const collectionRef = plantRef.collection(collectionName);
  return plantRef.firestore.runTransaction(async (transaction) => {
    const stop = await fetchRecord(collectionRef.doc(downtimeId), transaction);
    if (stop?.status !== 'valid') return;
    const events = await fetchLaterEndingEvents(plantRef, stop, transaction);
    const machineRef = plantRef.collection('machines').doc(stop.machine_id);
    const machine = stop.end_at === null ? null : await fetchRecord(machineRef, transaction);

    const updatedEvents = events.map((event) => {
      const changes = planSignalEventChanges(event, stop);
      if (changes) transaction.update(collectionRef.doc(event.id), changes);
      return { ...event, ...changes };
    });

    const resumeAt = findResumeTime({ stop, signal: machine?.signal, events: updatedEvents });
    if (resumeAt === null) return;
    const resumed = {
      source: 'signal',
      start_at: resumeAt,
      end_at: null,
      reason_id: null,
      planned: false,
    };
    writeSignalDowntime(
      { transaction, plantRef, machineId: stop.machine_id },
      { created: [resumed], retimed: [] },
    );
  });
}
