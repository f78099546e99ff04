import { decodeRollupDays, MINUTE_MS, mergeRollupUpdates } from '@shiftmark/domain';
import {
  handlePlantWrite,
  handleShiftWrite,
} from '../../../functions/performance/handleCalendarWrite.js';
import { rebuildPlantRollups } from '../../../functions/performance/rebuildPlantRollups.js';
import { countDocumentReads } from '../../../test-utils/documentReadCounter.js';
import { getRowValues } from '../../../test-utils/mondayReport.js';
import {
  buildDowntime,
  buildEntry,
  buildRunInterval,
  buildSession,
  EVENING,
  MONDAY,
  MORNING,
  NIGHT,
  toTime,
} from '../../../test-utils/performanceRecords.js';
import { createRollupPlant } from '../../../test-utils/rollupPlant.js';

const LATER = toTime('00:00', 7);

async function createPlant(shifts = [MORNING, EVENING, NIGHT]) {
  const plant = await createRollupPlant({ shifts });
  return {
    ...plant,
    async syncRecord(collectionName, record, now = LATER) {
      const deliver = await plant.writeRecord(collectionName, record);
      await deliver(now);
    },
    async fetchValues(field, overrides) {
      const request = { fromDate: MONDAY, toDate: MONDAY, groupBy: 'shift', now: LATER };
      return getRowValues(await plant.fetchReport({ ...request, ...overrides }), field);
    },
  };
}

test('an entry that syncs after the shift change reaches the shift that it was logged in', async () => {
  const plant = await createPlant();
  await plant.syncRecord('productionEntries', buildEntry('13:50', { good: 5 }), toTime('15:10'));
  expect(await plant.fetchValues('good')).toEqual({ morning: 5 });
});

test('an edit replaces the quantity', async () => {
  const plant = await createPlant();
  const entry = buildEntry('08:00', { good: 50 });
  await plant.syncRecord('productionEntries', entry);
  await plant.syncRecord('productionEntries', buildEntry('09:00', { good: 30 }));
  await plant.syncRecord('productionEntries', { ...entry, good: 5 });
  expect(await plant.fetchValues('good')).toEqual({ morning: 35 });
});

test('a re-timed entry leaves its earlier shift', async () => {
  const plant = await createPlant();
  const entry = buildEntry('13:00', { good: 50 });
  await plant.syncRecord('productionEntries', entry);
  await plant.syncRecord('productionEntries', { ...entry, recorded_at: toTime('15:00') });
  expect(await plant.fetchValues('good')).toEqual({ evening: 50 });
});

test('concurrent triggers lose no entry', async () => {
  const plant = await createPlant();
  const entries = ['07:00', '08:00', '15:00', '16:00'].map((time) => buildEntry(time, { good: 1 }));
  await Promise.all(entries.map((entry) => plant.syncRecord('productionEntries', entry)));
  expect(await plant.fetchValues('good')).toEqual({ morning: 2, evening: 2 });
});

test('a refresh that read earlier does not overwrite one that read later', () => {
  const reportWindow = { shift_id: 'morning', shift_date: MONDAY };
  const createUpdate = (readAt) => ({
    reportWindow,
    readAtField: 'output_read_at',
    fields: { output: [{ good: readAt }], output_read_at: readAt },
  });
  const [rollup] = mergeRollupUpdates([], [createUpdate(2), createUpdate(1)]);
  expect(rollup.output).toEqual([{ good: 2 }]);
});

test('a late entry moves the end of a timed-out session', async () => {
  const plant = await createPlant();
  const session = buildSession('06:00', toTime('12:00', 1), { close_reason: 'handover' });
  await plant.syncRecord('checkSessions', session);
  await plant.syncRecord('productionEntries', buildEntry('16:00', { session_id: session.id }));
  expect(await plant.fetchValues('planned_min')).toEqual({ morning: 450, evening: 450 });
});

test('an open stop reaches a later month in which nothing was written', async () => {
  const plant = await createPlant([MORNING]);
  await plant.syncRecord('downtimeEvents', buildDowntime('10:00', null), toTime('10:00'));
  const february = { fromDate: '2026-02-02', toDate: '2026-02-02', now: toTime('07:00', 28) };
  expect(await plant.fetchValues('unplanned_downtime_min', february)).toEqual({ morning: 60 });
});

test.each([
  ['is still signalling', '15:59', { morning: 450, evening: 112.5 }],
  ['fell silent', '13:00', { morning: 450 }],
])('an open run counts while its gateway %s', async (_, lastSignalTime, expected) => {
  const plant = await createPlant();
  const signal = { state: 'run', state_since: toTime('07:00'), ts: toTime(lastSignalTime) };
  await plant.setRecord('machines', { id: 'lathe', signal });
  await plant.syncRecord('runIntervals', buildRunInterval('07:00', null), toTime('07:00'));
  expect(await plant.fetchValues('planned_min', { now: toTime('16:00') })).toEqual(expected);
});

test("a finished shift keeps only its summary once the machine's next shift is written", async () => {
  const plant = await createPlant();
  await plant.syncRecord('checkSessions', buildSession('06:00', '13:58'), toTime('13:58'));
  await plant.syncRecord('checkSessions', buildSession('14:02', null), toTime('14:02'));
  const snapshot = await plant.plantRef.collection('rollups').doc('lathe_2026-01').get();
  expect(decodeRollupDays(snapshot.get('days'))[0]).toMatchObject({
    spans: null,
    time: [{ operator_id: null }, { operator_id: 'priya' }],
  });
});

describe('document reads', () => {
  test("a report's reads do not grow with the entries", async () => {
    const plant = await createPlant();
    await plant.syncRecord('productionEntries', buildEntry('07:00', { good: 1 }));
    const expectedCount = await countDocumentReads(() => plant.fetchValues('good'));
    for (const time of ['08:00', '09:00', '15:00']) {
      await plant.syncRecord('productionEntries', buildEntry(time, { good: 1 }));
    }
    expect(await countDocumentReads(() => plant.fetchValues('good'))).toBe(expectedCount);
  });

  test('a burst of entries is scanned by its first trigger only', async () => {
    const plant = await createPlant([MORNING]);
    const deliverers = [];
    for (let index = 0; index < 20; index += 1) {
      const entry = buildEntry(toTime('07:00') + index * MINUTE_MS, { good: 1 });
      deliverers.push(await plant.writeRecord('productionEntries', entry));
    }
    await deliverers[0](LATER);
    // The plant, its shift and the rollup.
    expect(await countDocumentReads(() => deliverers[1](LATER))).toBe(3);
  });

  test("a change of a session's job card reads nothing", async () => {
    const plant = await createPlant();
    const session = buildSession('06:00', null);
    await plant.syncRecord('checkSessions', session);
    const deliver = await plant.writeRecord('checkSessions', { ...session, job_card_id: 'card' });
    expect(await countDocumentReads(() => deliver(LATER))).toBe(0);
  });
});

describe('calendar changes', () => {
  test('a first shift takes over the time that was outside shifts', async () => {
    const plant = await createPlant([]);
    await plant.syncRecord('productionEntries', buildEntry('08:00', { good: 5 }));
    await plant.setRecord('shifts', MORNING);
    await handleShiftWrite({ plantRef: plant.plantRef, before: null, after: MORNING, now: LATER });
    expect(await plant.fetchValues('good')).toEqual({ morning: 5 });
  });

  test('a shift write in a deleted plant succeeds, so that it is not retried', async () => {
    const plant = await createPlant();
    await plant.syncRecord('productionEntries', buildEntry('08:00', { good: 5 }));
    await plant.plantRef.delete();
    const write = { plantRef: plant.plantRef, before: MORNING, after: null, now: LATER };
    await expect(handleShiftWrite(write)).resolves.toBeUndefined();
  });

  test('an edited shift leaves a past report alone, also after a rebuild', async () => {
    const plant = await createPlant([MORNING]);
    await plant.syncRecord('checkSessions', buildSession('06:00', '14:00'));
    await plant.setRecord('shifts', {
      ...MORNING,
      end_time: '12:00',
      valid_from: '2026-01-06',
      previous_versions: [{ ...MORNING, valid_to: MONDAY }],
    });
    await rebuildPlantRollups({ plantRef: plant.plantRef, now: LATER });
    expect(await plant.fetchValues('planned_min')).toEqual({ morning: 450 });
  });

  test('a corrected time zone moves entries to their shifts in that zone', async () => {
    const plant = await createPlant();
    await plant.syncRecord('productionEntries', buildEntry('13:30', { good: 5 }));
    const [before, after] = [{ timezone: 'UTC' }, { timezone: 'Europe/Berlin' }];
    await plant.plantRef.set(after);
    await handlePlantWrite({ plantRef: plant.plantRef, before, after, now: LATER });
    expect(await plant.fetchValues('good')).toEqual({ evening: 5 });
  });
});

test('a rebuild removes figures whose records are gone', async () => {
  const plant = await createPlant();
  const entry = buildEntry('08:00', { good: 5 });
  await plant.syncRecord('productionEntries', entry);
  await plant.writeRecord('productionEntries', entry, { isDelete: true });
  await rebuildPlantRollups({ plantRef: plant.plantRef, now: LATER });
  expect(await plant.fetchValues('good')).toEqual({});
});
