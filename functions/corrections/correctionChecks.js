import { getIdealCycleSec, MINUTE_MS } from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';

// A time picker offers whole minutes, and a phone's clock may be slightly ahead.
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** Creates the refusal whose text is `records:errors.<name>`. */
export function createRecordRefusal(name, { code = 'failed-precondition', ...details } = {}) {
  return createRefusal(code, { key: `records:errors.${name}`, ...details });
}

/** Refuses the first of `times`, a map from field name to time or null, that is in the future. */
export function assertPastTimes(times, now) {
  for (const [field, timestamp] of Object.entries(times)) {
    if (timestamp > now + CLOCK_TOLERANCE_MS) {
      throw createRecordRefusal('futureTime', { code: 'invalid-argument', field });
    }
  }
}

/** Returns the time at which to end an open record: `endAt`, or now when it is null. */
export function resolveEndTime({ startAt, endAt, field, now }) {
  if (endAt === null) return Math.max(now, startAt);
  assertPastTimes({ [field]: endAt }, now);
  if (endAt < startAt) {
    throw createRefusal('invalid-argument', { key: 'records:validation.endBeforeStart', field });
  }
  return endAt;
}

export async function fetchReasonOfKind(transaction, { plantRef, reasonId, kind, field }) {
  const reason = await fetchRecord(plantRef.collection('reasons').doc(reasonId), transaction);
  if (reason?.kind !== kind) {
    throw createRecordRefusal('unknownReason', { code: 'invalid-argument', field });
  }
  return reason;
}

/** Returns the fields that move an entry of `machineId` to the job card `jobCardId`. */
export async function planCardMove(transaction, { plantRef, machineId, jobCardId }) {
  const [jobCard, machine] = await Promise.all([
    fetchRecord(plantRef.collection('jobCards').doc(jobCardId), transaction),
    fetchRecord(plantRef.collection('machines').doc(machineId), transaction),
  ]);
  if (!jobCard) {
    throw createRecordRefusal('unknownJobCard', { code: 'invalid-argument', field: 'job_card_id' });
  }
  return { job_card_id: jobCardId, ideal_cycle_sec: getIdealCycleSec({ jobCard, machine }) };
}
