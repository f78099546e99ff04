import { documentId, SUPERVISING_ROLES } from '@shiftmark/domain';
import { object } from 'yup';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRequiredRecord } from '../lib/firestoreReads.js';
import { removeFaceData, UNENROLLED_FIELDS } from './credentialChanges.js';

/** Deletes an operator's template and consent record. The operator and their history remain. */
export const deleteFaceData = defineCallable(
  { roles: SUPERVISING_ROLES, schema: object({ operator_id: documentId() }), maxBytes: 512 },
  async ({ data, plantRef, firestore }) => {
    const operatorRef = plantRef.collection('operators').doc(data.operator_id);
    await firestore.runTransaction(async (transaction) => {
      await fetchRequiredRecord(operatorRef, transaction);
      transaction.update(operatorRef, UNENROLLED_FIELDS);
      removeFaceData(transaction, plantRef, data.operator_id);
    });
  },
);
