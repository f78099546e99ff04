import {
  DEFECT_FIELDS,
  DEFECT_REASON_KINDS,
  editEntrySchema,
  toEntryFields,
  voidEntrySchema,
} from '@shiftmark/domain';
import { assertPastTimes, fetchReasonOfKind, planCardMove } from './correctionChecks.js';
import { defineCorrection } from './defineCorrection.js';

const collectionName = 'productionEntries';

async function assertDefectReasons(transaction, { plantRef, data }) {
  for (const quantityField of DEFECT_FIELDS.filter((name) => data[name] > 0)) {
    const field = `${quantityField}_reason_id`;
    const kind = DEFECT_REASON_KINDS[quantityField];
    await fetchReasonOfKind(transaction, { plantRef, reasonId: data[field], kind, field });
  }
}

/** Returns the changes for another job card or time. A null argument keeps the entry's own. */
export async function planEntryMove(transaction, { plantRef, entry, jobCardId, recordedAt }) {
  const changes = recordedAt === null ? {} : { recorded_at: recordedAt };
  if (jobCardId === null || jobCardId === entry.job_card_id) return changes;
  const move = { plantRef, machineId: entry.machine_id, jobCardId };
  return { ...changes, ...(await planCardMove(transaction, move)) };
}

export const editEntry = defineCorrection(
  { collectionName, schema: editEntrySchema, action: 'edit' },
  async (transaction, { record: entry, data, plantRef, now }) => {
    const { job_card_id: jobCardId, recorded_at: recordedAt } = data;
    if (recordedAt !== entry.recorded_at) assertPastTimes({ recorded_at: recordedAt }, now);
    await assertDefectReasons(transaction, { plantRef, data });
    const move = await planEntryMove(transaction, { plantRef, entry, jobCardId, recordedAt });
    return { ...toEntryFields(data), ...move };
  },
);

export const voidEntry = defineCorrection(
  { collectionName, schema: voidEntrySchema, action: 'void' },
  () => ({ status: 'voided' }),
);
