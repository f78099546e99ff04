import { kioskLabelSchema } from '@shiftmark/domain';
import { fetchRequiredRecord } from '../lib/firestoreReads.js';
import { defineRecordCallable } from './saveRecord.js';

export const renameKiosk = defineRecordCallable(
  kioskLabelSchema,
  async ({ transaction, plantRef, id, fields }) => {
    const kioskRef = plantRef.collection('kiosks').doc(id);
    await fetchRequiredRecord(kioskRef, transaction);
    transaction.update(kioskRef, fields);
  },
);
