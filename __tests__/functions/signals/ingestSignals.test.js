import { HOUR_MS, MINUTE_MS, SECOND_MS, sumMachineParts } from '@shiftmark/domain';
import { ingestSignals } from '../../../functions/signals/ingestSignals.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';
import { waitUntil } from '../../../test-utils/waitUntil.js';

const HOUR_START = Math.floor(Date.now() / HOUR_MS - 3) * HOUR_MS;
const toTime = (minute) => HOUR_START + minute * MINUTE_MS;
const createSignal = (state, minute, count = 0) => ({
  state,
  ts: toTime(minute),
  part_count: count,
});

async function setUpMachine() {
  const plant = await createWorkingPlant();
  const machineId = plant.machine.id;
  const sendBatch = (signals) =>
    ingestSignals({ plantRef: plant.ref, machineId, signals, now: Date.now() });

  return {
    plant,
    sendBatch,
    async sendEach(...signals) {
      for (const signal of signals) await sendBatch([signal]);
    },
    fetchMachine: () => plant.fetchRecord('machines', machineId),
    async fetchMinuteRanges(collectionName) {
      const toMinute = (time) => time && (time - HOUR_START) / MINUTE_MS;
      return (await plant.fetchRecords(collectionName))
        .map(({ start_at, end_at }) => [toMinute(start_at), toMinute(end_at)])
        .sort(([first], [second]) => first - second);
    },
    async fetchParts(startMinute, endMinute) {
      const period = { startAt: toTime(startMinute), endAt: toTime(endMinute) };
      return sumMachineParts(await plant.fetchRecords('machineCounts'), period);
    },
  };
}

test('down opens an unexplained downtime in the current shift', async () => {
  const { plant, sendEach } = await setUpMachine();
  await sendEach(createSignal('down', 1));

  await waitUntil(async () => {
    expect(await plant.fetchRecords('downtimeEvents')).toMatchObject([
      { source: 'signal', reason_id: null, end_at: null, shift_id: expect.any(String) },
    ]);
  });
});

test.each(['run', 'idle'])('%s closes a signal downtime', async (state) => {
  const { sendEach, fetchMinuteRanges } = await setUpMachine();
  await sendEach(createSignal('down', 1), createSignal('down', 2), createSignal(state, 5));
  expect(await fetchMinuteRanges('downtimeEvents')).toEqual([[1, 5]]);
});

test("a current signal sets the machine's status", async () => {
  const { sendBatch, fetchMachine } = await setUpMachine();
  await sendBatch([{ state: 'run', ts: Date.now(), part_count: 0 }]);
  expect((await fetchMachine()).status).toBe('running');
});

test('a late signal does not override a newer state', async () => {
  const { sendEach, fetchMachine } = await setUpMachine();
  await sendEach(createSignal('run', 10), createSignal('down', 5));
  expect((await fetchMachine()).signal).toMatchObject({ state: 'run', ts: toTime(10) });
});

test('a late down is stored as a closed downtime', async () => {
  const { sendEach, fetchMinuteRanges } = await setUpMachine();
  await sendEach(createSignal('run', 1), createSignal('run', 3), createSignal('down', 2));
  expect(await fetchMinuteRanges('downtimeEvents')).toEqual([[2, 3]]);
});

test('a late down splits the run interval', async () => {
  const { sendEach, fetchMinuteRanges } = await setUpMachine();
  await sendEach(createSignal('run', 1), createSignal('run', 3), createSignal('down', 2));
  expect(await fetchMinuteRanges('runIntervals')).toEqual([
    [1, 2],
    [3, null],
  ]);
});

test('a late down moves the time since which the machine has run', async () => {
  const { sendEach, fetchMachine } = await setUpMachine();
  await sendEach(createSignal('run', 1), createSignal('run', 3), createSignal('down', 2));
  expect((await fetchMachine()).signal.state_since).toBe(toTime(3));
});

test('a backlog over the hour that arrives after a live signal joins its run interval', async () => {
  const { sendEach, sendBatch, fetchMinuteRanges } = await setUpMachine();
  await sendEach(createSignal('run', 64));
  await sendBatch([62, 56, 60, 58].map((minute) => createSignal('run', minute)));
  expect(await fetchMinuteRanges('runIntervals')).toEqual([[56, null]]);
});

test('the part total continues over a counter reset', async () => {
  const { sendEach, fetchMachine } = await setUpMachine();
  await sendEach(...[500, 504, 0, 3].map((count, minute) => createSignal('run', minute, count)));
  expect((await fetchMachine()).signal.part_total).toBe(7);
});

test('a late reading moves parts to the hour that made them', async () => {
  const { sendEach, fetchParts } = await setUpMachine();
  await sendEach(createSignal('run', 50, 100), createSignal('run', 70, 140));
  await sendEach(createSignal('run', 59, 118));
  expect([await fetchParts(0, 60), await fetchParts(60, 120)]).toEqual([18, 22]);
});

test('counts and run intervals continue after the raw signals have expired', async () => {
  const { plant, sendEach, fetchParts, fetchMinuteRanges } = await setUpMachine();
  await sendEach(createSignal('run', 1, 100), createSignal('run', 2, 102));
  await plant.ref.firestore.recursiveDelete(plant.ref.collection('machineSignals'));
  await sendEach(createSignal('idle', 3, 105));

  expect(await fetchParts(0, 60)).toBe(5);
  expect(await fetchMinuteRanges('runIntervals')).toEqual([[1, 3]]);
});

test('an unchanged state does not rewrite the machine within 30 s', async () => {
  const { sendEach, fetchMachine } = await setUpMachine();
  const first = createSignal('run', 1);
  await sendEach(first, { ...first, ts: first.ts + 10 * SECOND_MS });
  expect((await fetchMachine()).signal.ts).toBe(first.ts);
});

test('the same batch sent twice at once is counted once', async () => {
  const { sendEach, sendBatch, fetchParts } = await setUpMachine();
  await sendEach(createSignal('run', 1, 100));
  const batch = [createSignal('run', 2, 102), createSignal('run', 3, 104)];
  // A gateway repeats a failed request. The emulator can fail the losing transaction for good.
  await Promise.all([1, 2].map(() => waitUntil(() => sendBatch(batch))));
  expect(await fetchParts(0, 60)).toBe(4);
});
