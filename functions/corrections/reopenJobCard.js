import { reopenJobCardSchema } from '@shiftmark/domain';
import { fetchCardSessions } from '../records/openRecords.js';
import { createRecordRefusal } from './correctionChecks.js';
import { defineCorrection } from './defineCorrection.js';

export const reopenJobCard = defineCorrection(
  { collectionName: 'jobCards', schema: reopenJobCardSchema, action: 'reopen' },
  async (transaction, { record, plantRef }) => {
    if (record.status !== 'completed') throw createRecordRefusal('cardNotCompleted');
    const sessions = await fetchCardSessions({ plantRef, jobCardId: record.id }, transaction);
    const status = sessions.length > 0 ? 'active' : 'paused';
    return { status, completed_at: null, archived: false };
  },
);
