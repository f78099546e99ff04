import { DAY_MS, MINUTE_MS } from '@shiftmark/domain';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { getPostSignalUrl, issueTestKey, postSignalBody } from '../../../test-utils/testSignals.js';

async function createConnectedMachine(fields) {
  const plant = await createTestPlant();
  const machine = await plant.addRecord('machines', fields);
  const key = await issueTestKey(plant, machine.id);
  const signal = { machineId: machine.id, state: 'idle', partCount: 500, ts: Date.now() };
  return { plant, machine, key, signal };
}

test('stores a signal that expires after 30 days', async () => {
  const { plant, machine, key, signal } = await createConnectedMachine();
  const response = await postSignalBody(key, signal);

  expect(response).toMatchObject({ status: 200, body: { stored: 1, duplicates: 0 } });
  expect(await plant.fetchRecords('machineSignals')).toMatchObject([
    {
      machine_id: machine.id,
      state: 'idle',
      part_count: 500,
      ts: signal.ts,
      expires_at: signal.ts + 30 * DAY_MS,
    },
  ]);
});

test('reads an ISO time with its offset', async () => {
  const { plant, key, signal } = await createConnectedMachine();
  const ts = new Date(signal.ts + 120 * MINUTE_MS).toISOString().replace('Z', '+02:00');
  await postSignalBody(key, { ...signal, ts });
  expect(await plant.fetchRecords('machineSignals')).toMatchObject([{ ts: signal.ts }]);
});

test('reads a body that has no Content-Type', async () => {
  const { key, signal } = await createConnectedMachine();
  // `fetch` adds a Content-Type for a string, and none for bytes.
  const response = await fetch(getPostSignalUrl(), {
    method: 'POST',
    headers: { Authorization: `Bearer ${key}` },
    body: Buffer.from(JSON.stringify(signal)),
  });
  expect(await response.json()).toEqual({ stored: 1, duplicates: 0 });
});

test('changes nothing when a time repeats', async () => {
  const { plant, key, signal } = await createConnectedMachine();
  await postSignalBody(key, signal);
  const response = await postSignalBody(key, { ...signal, state: 'down' });

  expect(response.body).toEqual({ stored: 0, duplicates: 1 });
  expect(await plant.fetchRecords('downtimeEvents')).toEqual([]);
});

test('stores a batch of 500', async () => {
  const { key, signal } = await createConnectedMachine();
  const batch = Array.from({ length: 500 }, (_, index) => ({ ...signal, ts: signal.ts - index }));
  expect((await postSignalBody(key, batch)).body).toEqual({ stored: 500, duplicates: 0 });
});

describe('answers 400 and names the field for', () => {
  test.each([
    ['a missing machineId', { machineId: undefined }, 'machineId'],
    ['an unknown state', { state: 'running' }, 'state'],
    ['a negative partCount', { partCount: -1 }, 'partCount'],
    ['a fractional partCount', { partCount: 1.5 }, 'partCount'],
    ['a partCount in quotes', { partCount: '5' }, 'partCount'],
    ['a missing ts', { ts: undefined }, 'ts'],
    ['a ts without an offset', { ts: new Date().toISOString().slice(0, -1) }, 'ts'],
    ['a ts in seconds', { ts: Math.floor(Date.now() / 1000) }, 'ts'],
    ['a ts in the future', { ts: Date.now() + DAY_MS }, 'ts'],
  ])('%s', async (description, fields, field) => {
    const { key, signal } = await createConnectedMachine();
    const response = await postSignalBody(key, { ...signal, ...fields });
    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  test.each(['{"state":', '[]', 'null', '"run"', ''])('the body %p', async (body) => {
    const { key } = await createConnectedMachine();
    expect(await postSignalBody(key, body)).toMatchObject({ status: 400, body: { field: 'body' } });
  });
});

test('stores nothing from a batch with one malformed signal', async () => {
  const { plant, key, signal } = await createConnectedMachine();
  const response = await postSignalBody(key, [signal, { ...signal, state: 'off' }]);

  expect(response.body.error).toBe('[1].state must be one of run, idle, down.');
  expect(await plant.fetchRecords('machineSignals')).toEqual([]);
});

describe('answers 401 for', () => {
  test.each([
    ['no key', null],
    ['a wrong key', 'smk_wrong'],
  ])('%s', async (description, key) => {
    const { signal } = await createConnectedMachine();
    expect((await postSignalBody(key, signal)).status).toBe(401);
  });

  test("another machine's key", async () => {
    const { plant, signal } = await createConnectedMachine();
    const otherMachine = await plant.addRecord('machines', { code: 'PRS-01' });
    const otherKey = await issueTestKey(plant, otherMachine.id);
    expect((await postSignalBody(otherKey, signal)).status).toBe(401);
  });

  test("the key of another plant's machine", async () => {
    const { signal } = await createConnectedMachine();
    const { key: foreignKey } = await createConnectedMachine();
    expect((await postSignalBody(foreignKey, signal)).status).toBe(401);
  });

  test('an archived machine', async () => {
    const { key, signal } = await createConnectedMachine({ archived: true });
    expect((await postSignalBody(key, signal)).status).toBe(401);
  });
});

test('answers 405 to GET', async () => {
  const response = await fetch(getPostSignalUrl());
  expect([response.status, response.headers.get('Allow')]).toEqual([405, 'POST']);
});

test('answers 413 to 501 signals', async () => {
  const { key, signal } = await createConnectedMachine();
  expect((await postSignalBody(key, Array(501).fill(signal))).status).toBe(413);
});

test('answers 413 to a body above 256 KiB', async () => {
  const { key, signal } = await createConnectedMachine();
  const response = await postSignalBody(key, { ...signal, note: 'x'.repeat(256 * 1024) });
  expect(response.status).toBe(413);
});
