import { GROUPING_FIELDS, groupByKey, HOUR_MS, MINUTE_MS } from '@shiftmark/domain';
import * as fc from 'fast-check';
import { rebuildPlantRollups } from '../../../functions/performance/rebuildPlantRollups.js';
import {
  MACHINE_IDS,
  PROPERTY_PERIOD,
  PROPERTY_SEED,
  reportInputArbitrary,
} from '../../../test-utils/performanceArbitraries.js';
import { createRollupPlant, fetchRawReport } from '../../../test-utils/rollupPlant.js';

// Shrinking a failure would replay hundreds of plants against the emulator.
const OPTIONS = { seed: PROPERTY_SEED, numRuns: 8, endOnFailure: true };
const delays = fc.infiniteStream(fc.constantFrom(0, 0, MINUTE_MS, 3 * HOUR_MS, 20 * HOUR_MS));

/** Returns the states that each record passes through, each as `{ dueAt, record, isDelete }`. */
function listLifecycles({ sessions, entries, downtimeEvents, runIntervals }) {
  const listStates = (record, startField, endField, openFields) => [
    { dueAt: record[startField], record: { ...record, [endField]: null, ...openFields } },
    ...(record[endField] === null ? [] : [{ dueAt: record[endField], record }]),
  ];
  const listEntryStates = (entry) => [
    {
      dueAt: entry.recorded_at,
      record: { ...entry, good: 1, status: 'valid', recorded_at: entry.recorded_at - 5 * HOUR_MS },
    },
    { dueAt: entry.recorded_at, record: entry },
  ];
  const listRunStates = (record, index) => [
    { dueAt: record.end_at, record },
    ...(index === 1 ? [{ dueAt: record.end_at, record, isDelete: true }] : []),
  ];
  return {
    checkSessions: sessions.map((session) =>
      listStates(session, 'check_in_at', 'check_out_at', { close_reason: null }),
    ),
    downtimeEvents: downtimeEvents.map((event) =>
      listStates(event, 'start_at', 'end_at', { status: 'valid' }),
    ),
    productionEntries: entries.map(listEntryStates),
    runIntervals: runIntervals.map(listRunStates),
  };
}

/** Lists the writes up to `input.now`. Each is synced late, and its trigger runs late, and twice. */
function listWrites(input, drawDelay) {
  const writes = [];
  for (const [collectionName, lifecycles] of Object.entries(listLifecycles(input))) {
    for (const states of lifecycles) {
      let writeAt = 0;
      for (const state of states) {
        writeAt = Math.max(writeAt, state.dueAt) + drawDelay();
        const deliveryTimes = [writeAt + drawDelay(), writeAt + drawDelay()];
        writes.push({ ...state, collectionName, writeAt, deliveryTimes });
      }
    }
  }
  return writes.filter(({ writeAt }) => writeAt <= input.now);
}

/** Applies writes in time order. Triggers that are due at the same time run in reverse order. */
async function replayWrites(plant, writes, now) {
  const writesByTime = groupByKey(writes, ({ writeAt }) => writeAt);
  const deliveriesByTime = groupByKey(
    writes.flatMap((write) => write.deliveryTimes.map((time) => ({ write, time }))),
    ({ time }) => Math.min(time, now),
  );
  const times = [...new Set([...writesByTime.keys(), ...deliveriesByTime.keys()])].sort();
  const deliverers = new Map();

  for (const time of times) {
    for (const write of writesByTime.get(time) ?? []) {
      deliverers.set(write, await plant.writeRecord(write.collectionName, write.record, write));
    }
    for (const { write } of (deliveriesByTime.get(time) ?? []).reverse()) {
      await deliverers.get(write)(time);
    }
  }
}

/** Also compares later, when open records have grown or timed out without another write. */
async function expectRollupsToEqualRawReport(plant, lastWriteAt) {
  for (const [index, groupBy] of Object.keys(GROUPING_FIELDS).entries()) {
    const request = { ...PROPERTY_PERIOD, groupBy, now: lastWriteAt + index * 9 * HOUR_MS };
    const expected = await fetchRawReport({ plantRef: plant.plantRef, ...request });
    expect(await plant.fetchReport(request)).toEqual(expected);
  }
}

test('rollups equal the raw report, however writes and triggers are delayed, reordered and repeated', async () => {
  const property = fc.asyncProperty(reportInputArbitrary, delays, async (input, delayStream) => {
    const plant = await createRollupPlant({ ...input, machineIds: MACHINE_IDS });
    const writes = listWrites(input, () => delayStream.next().value);
    await replayWrites(plant, writes, input.now);
    await expectRollupsToEqualRawReport(plant, input.now);
  });
  await fc.assert(property, OPTIONS);
}, 300_000);

test('rebuilt rollups equal the raw report', async () => {
  const property = fc.asyncProperty(reportInputArbitrary, async (input) => {
    const plant = await createRollupPlant({ ...input, machineIds: MACHINE_IDS });
    for (const { collectionName, record } of listWrites(input, () => 0)) {
      await plant.setRecord(collectionName, record);
    }
    await rebuildPlantRollups({ plantRef: plant.plantRef, now: input.now });
    await expectRollupsToEqualRawReport(plant, input.now);
  });
  await fc.assert(property, OPTIONS);
}, 300_000);
