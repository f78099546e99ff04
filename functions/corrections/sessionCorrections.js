import { checkOutOperatorSchema, retimeSessionSchema } from '@shiftmark/domain';
import { fetchRecords } from '../lib/firestoreReads.js';
import { assertPastTimes, createRecordRefusal, resolveEndTime } from './correctionChecks.js';
import { defineCorrection } from './defineCorrection.js';

const collectionName = 'checkSessions';

/** Whether another session with the same `field` overlaps `startAt` to `endAt`. */
async function hasOverlap(transaction, { plantRef, session, field, startAt, endAt }) {
  if (startAt >= endAt) return false;
  const query = plantRef
    .collection(collectionName)
    .where(field, '==', session[field])
    .where('check_in_at', '<', endAt)
    .orderBy('check_in_at', 'desc')
    .limit(2);
  const latestSessions = await fetchRecords(query, transaction);
  return latestSessions.some(
    (other) => other.id !== session.id && (other.check_out_at ?? Infinity) > startAt,
  );
}

/** Checks only the time that the session gains, so an existing overlap can still be reduced. */
async function assertNoNewOverlap(transaction, { plantRef, session, data, now }) {
  const endAt = data.check_out_at ?? now;
  const gainedIntervals = {
    check_in_at: { startAt: data.check_in_at, endAt: Math.min(session.check_in_at, endAt) },
    check_out_at: { startAt: Math.max(session.check_out_at ?? now, data.check_in_at), endAt },
  };
  for (const [timeField, interval] of Object.entries(gainedIntervals)) {
    for (const field of ['machine_id', 'operator_id']) {
      if (await hasOverlap(transaction, { plantRef, session, field, ...interval })) {
        throw createRecordRefusal('sessionOverlap', { field: timeField });
      }
    }
  }
}

export function planSupervisorCheckOut(session, { checkOutAt = null, now }) {
  const ending = { startAt: session.check_in_at, endAt: checkOutAt, field: 'check_out_at', now };
  return { check_out_at: resolveEndTime(ending), close_reason: 'supervisor' };
}

export const checkOutOperator = defineCorrection(
  { collectionName, schema: checkOutOperatorSchema, action: 'check_out' },
  (_, { record, data, now }) => {
    if (record.check_out_at !== null) throw createRecordRefusal('alreadyCheckedOut');
    return planSupervisorCheckOut(record, { checkOutAt: data.check_out_at, now });
  },
);

export const retimeSession = defineCorrection(
  { collectionName, schema: retimeSessionSchema, action: 'retime' },
  async (transaction, { record: session, data, plantRef, now }) => {
    const times = { check_in_at: data.check_in_at, check_out_at: data.check_out_at };
    assertPastTimes(times, now);
    if (data.check_out_at === null && session.check_out_at !== null) {
      throw createRecordRefusal('endRequired', { field: 'check_out_at' });
    }
    await assertNoNewOverlap(transaction, { plantRef, session, data, now });

    const setsCheckOut = data.check_out_at !== session.check_out_at;
    return setsCheckOut ? { ...times, close_reason: session.close_reason ?? 'supervisor' } : times;
  },
);
