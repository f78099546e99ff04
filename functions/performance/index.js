import { reportRequestSchema, STAFF_ROLES } from '@shiftmark/domain';
import { defineCallable } from '../lib/defineCallable.js';
import { definePlantTrigger, defineWriteTrigger } from '../lib/defineTrigger.js';
import { getPerformanceReport } from './getPerformanceReport.js';
import { handlePlantWrite, handleShiftWrite } from './handleCalendarWrite.js';
import { handleRecordWrite } from './handleRecordWrite.js';

const REBUILD_OPTIONS = { memory: '1GiB', timeoutSeconds: 540 };

function defineRollupTrigger(collectionName) {
  return defineWriteTrigger(collectionName, ({ committedAt, ...write }) =>
    // A delete has no commit time, so its refresh is never skipped.
    handleRecordWrite({ ...write, collectionName, writtenAt: committedAt?.toMillis() ?? Infinity }),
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

// One at a time, so that a rebuild with older shifts cannot finish after one with newer shifts.
export const rollUpShiftChange = defineWriteTrigger('shifts', handleShiftWrite, {
  ...REBUILD_OPTIONS,
  maxInstances: 1,
  concurrency: 1,
});

// A long history can exceed the timeout, and each retry would read all of it again.
export const rollUpTimezoneChange = definePlantTrigger(handlePlantWrite, {
  ...REBUILD_OPTIONS,
  retry: false,
});
