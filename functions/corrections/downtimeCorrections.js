import {
  endDowntimeSchema,
  explainDowntimeSchema,
  retimeDowntimeSchema,
  voidDowntimeSchema,
} from '@shiftmark/domain';
import {
  assertPastTimes,
  createRecordRefusal,
  fetchReasonOfKind,
  resolveEndTime,
} from './correctionChecks.js';
import { defineCorrection } from './defineCorrection.js';

const collectionName = 'downtimeEvents';

/** A voided event always has an end, so `end_at == null` alone finds the open ones. */
export function planDowntimeVoid(downtime, now) {
  return { status: 'voided', end_at: downtime.end_at ?? Math.max(now, downtime.start_at) };
}

export const explainDowntime = defineCorrection(
  { collectionName, schema: explainDowntimeSchema, action: 'explain' },
  async (transaction, { record, data, plantRef }) => {
    const lookup = { plantRef, reasonId: data.reason_id, kind: 'downtime', field: 'reason_id' };
    const reason = await fetchReasonOfKind(transaction, lookup);
    return {
      reason_id: reason.id,
      // An edit of the remarks alone keeps the `planned` that the reason had at the time.
      planned: reason.id === record.reason_id ? record.planned : reason.planned,
      remarks: data.remarks ?? record.remarks,
    };
  },
);

export const retimeDowntime = defineCorrection(
  { collectionName, schema: retimeDowntimeSchema, action: 'retime' },
  (_, { record, data, now }) => {
    const times = { start_at: data.start_at, end_at: data.end_at };
    assertPastTimes(times, now);
    if (data.end_at === null && record.end_at !== null) {
      throw createRecordRefusal('endRequired', { field: 'end_at' });
    }
    return times;
  },
);

export const endDowntime = defineCorrection(
  { collectionName, schema: endDowntimeSchema, action: 'end' },
  (_, { record, data, now }) => {
    if (record.end_at !== null) throw createRecordRefusal('alreadyEnded');
    const ending = { startAt: record.start_at, endAt: data.end_at, field: 'end_at', now };
    return { end_at: resolveEndTime(ending) };
  },
);

export const voidDowntime = defineCorrection(
  { collectionName, schema: voidDowntimeSchema, action: 'void' },
  (_, { record, now }) => planDowntimeVoid(record, now),
);
