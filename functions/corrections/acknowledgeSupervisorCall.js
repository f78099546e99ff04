import { acknowledgeSupervisorCallSchema, OPERATION_TYPES } from '@shiftmark/domain';
import { createRefusal } from '../lib/refusals.js';
import { defineSupervisorAction } from './defineCorrection.js';

const collectionName = 'kioskEvents';

/** The first acknowledgement stands; a second one succeeds and changes nothing. */
export const acknowledgeSupervisorCall = defineSupervisorAction(
  { collectionName, schema: acknowledgeSupervisorCallSchema },
  (transaction, { record, caller, plantRef, now }) => {
    if (record.type !== OPERATION_TYPES.supervisorRequested) {
      throw createRefusal('not-found', { key: 'common:errors.notFound' });
    }
    if (record.acknowledged_at) return;
    transaction.update(plantRef.collection(collectionName).doc(record.id), {
      acknowledged_at: now,
      acknowledged_by: caller.uid,
      acknowledged_by_name: caller.display_name,
    });
  },
);
