import { ADMIN_ROLES, buildReasonRecord, reasonSchema } from '@shiftmark/domain';
import { array, object } from 'yup';
import { defineCallable } from '../lib/defineCallable.js';
import { createRefusal } from '../lib/refusals.js';
import { getUniqueKeyRef, writeNewRecord } from './recordWrites.js';
import { defineRecordCallable, saveRecord } from './saveRecord.js';

const MAX_REASONS_PER_CALL = 50;

export const saveReason = defineRecordCallable(reasonSchema, (request) =>
  saveRecord(request, 'reasons', {
    buildRecord: () => buildReasonRecord(request.fields),
    buildChanges(reason) {
      // Stored entries and downtime events rely on the kind of their reason.
      if (reason.kind === request.fields.kind) return request.fields;
      throw createRefusal('invalid-argument', { key: 'common:validation.invalid', field: 'kind' });
    },
  }),
);

/** Creates those of `reasons` that the plant does not have yet, and returns how many. */
export const addReasons = defineCallable(
  {
    roles: ADMIN_ROLES,
    schema: object({ reasons: array(reasonSchema).min(1).max(MAX_REASONS_PER_CALL).required() }),
  },
  ({ data: { reasons }, plantRef, firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const keyRefs = reasons.map((reason) => getUniqueKeyRef(plantRef, 'reasons', reason));
      const reservations = await transaction.getAll(...keyRefs);
      const isFirstWithKey = (index) =>
        keyRefs.findIndex((keyRef) => keyRef.isEqual(keyRefs[index])) === index;
      const newReasons = reasons.filter(
        (reason, index) => !reservations[index].exists && isFirstWithKey(index),
      );

      for (const reason of newReasons) {
        const { id } = plantRef.collection('reasons').doc();
        writeNewRecord(transaction, plantRef, 'reasons', id, buildReasonRecord(reason));
      }
      return { added_count: newReasons.length };
    }),
);

export function getReasonArchiveChanges(request, reason, archived) {
  return { active: !archived };
}
