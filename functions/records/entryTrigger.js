import { QUANTITY_FIELDS } from '@shiftmark/domain';
import { refreshCardTotals } from './cardTotals.js';
import { flagOverPlanEntry } from './overPlanFlag.js';
import { flagTimeAndApprover, isNewFromKiosk } from './reviewFlags.js';
import { refreshShiftFields } from './shiftAttribution.js';

const collectionName = 'productionEntries';
const TOTALLED_FIELDS = [...QUANTITY_FIELDS, 'status', 'job_card_id'];

async function refreshAffectedCards({ plantRef, before, after, committedAt, now }) {
  if (TOTALLED_FIELDS.every((field) => before?.[field] === after?.[field])) return;
  if (before && before.job_card_id !== after?.job_card_id) {
    await refreshCardTotals({ plantRef, jobCardId: before.job_card_id, committedAt });
  }
  if (!after) return;

  const jobCard = await refreshCardTotals({ plantRef, jobCardId: after.job_card_id, committedAt });
  if (jobCard && isNewFromKiosk({ before, after })) {
    await flagOverPlanEntry({ plantRef, entry: after, jobCard, now });
  }
}

export async function handleEntryWrite(write) {
  const { plantRef, after, now } = write;
  await Promise.all([
    refreshAffectedCards(write),
    refreshShiftFields({ ...write, collectionName }),
    isNewFromKiosk(write) && flagTimeAndApprover({ plantRef, collectionName, record: after, now }),
  ]);
}
