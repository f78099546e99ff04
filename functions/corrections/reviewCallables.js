import { acceptReviewItemSchema, discardReviewItemSchema } from '@shiftmark/domain';
import { acceptOperation } from './acceptOperation.js';
import { assertPastTimes, createRecordRefusal } from './correctionChecks.js';
import { defineSupervisorAction } from './defineCorrection.js';
import { acceptFlaggedRecord, discardFlaggedRecord } from './resolveFlag.js';

const collectionName = 'reviewItems';

/** Defines a callable that runs `resolve` on an open review item, then gives it `status`. */
function defineResolution({ schema, status, action }, resolve) {
  return defineSupervisorAction({ collectionName, schema }, async (transaction, context) => {
    const { record: item, data, caller, plantRef, now } = context;
    if (item.status !== 'open') {
      const params = { name: item.resolved_by_name };
      throw createRecordRefusal('alreadyResolved', { code: 'aborted', params });
    }

    const edit = { action, editor: caller, editReason: data.edit_reason, editedAt: now };
    await resolve(transaction, { item, data, edit, plantRef, now });
    transaction.update(plantRef.collection(collectionName).doc(item.id), {
      status,
      resolved_by: caller.uid,
      resolved_by_name: caller.display_name,
      resolved_at: now,
      resolution_reason: data.edit_reason,
    });
  });
}

export const acceptReviewItem = defineResolution(
  { schema: acceptReviewItemSchema, status: 'accepted', action: 'accept' },
  (transaction, context) => {
    assertPastTimes({ occurred_at: context.data.occurred_at }, context.now);
    const accept = context.item.source === 'kiosk' ? acceptOperation : acceptFlaggedRecord;
    return accept(transaction, context);
  },
);

export const discardReviewItem = defineResolution(
  { schema: discardReviewItemSchema, status: 'discarded', action: 'void' },
  async (transaction, context) => {
    if (context.item.source === 'server') await discardFlaggedRecord(transaction, context);
  },
);
