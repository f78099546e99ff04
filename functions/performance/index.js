import { reportRequestSchema, STAFF_ROLES, toRecord } from '@shiftmark/domain';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { defineCallable } from '../lib/defineCallable.js';
import { getPerformanceReport } from './getPerformanceReport.js';
import { handlePlantWrite, handleShiftWrite } from './handleCalendarWrite.js';
import { handleRecordWrite } from './handleRecordWrite.js';

const REBUILD_OPTIONS = { memory: '1GiB', timeoutSeconds: 540 };

function describeWrite(event) {
  const { before, after } = event.data;
  return {
    plantRef: getFirestore().doc(`plants/${event.params.plantId}`),
    before: toRecord(before),
    after: toRecord(after),
    // A delete has no commit time here, so its refresh is never skipped.
    writtenAt: after.exists ? after.updateTime.toMillis() : Infinity,
    now: Date.now(),
  };
}

function defineRollupTrigger(collectionName) {
  return onDocumentWritten(
    { document: `plants/{plantId}/${collectionName}/{recordId}`, retry: true },
    (event) => handleRecordWrite({ ...describeWrite(event), collectionName }),
  );
}

export const performance = defineCallable(
  {
    roles: STAFF_ROLES,
    schema: reportRequestSchema,
    options: { memory: '1GiB', timeoutSeconds: 120, concurrency: 10 },
  },
  async (context) => ({ ...(await getPerformanceReport(context)), computed_at: context.now }),
);

export const rollUpEntry = defineRollupTrigger('productionEntries');
export const rollUpSession = defineRollupTrigger('checkSessions');
export const rollUpDowntime = defineRollupTrigger('downtimeEvents');
export const rollUpRunInterval = defineRollupTrigger('runIntervals');

export const rollUpShiftChange = onDocumentWritten(
  { document: 'plants/{plantId}/shifts/{shiftId}', ...REBUILD_OPTIONS },
  (event) => handleShiftWrite(describeWrite(event)),
);

export const rollUpTimezoneChange = onDocumentUpdated(
  { document: 'plants/{plantId}', ...REBUILD_OPTIONS },
  (event) => handlePlantWrite(describeWrite(event)),
);
