import { createSignalKey, revokeSignalKey } from '../../../functions/signals/index.js';
import { getAdminSdk } from '../../../test-utils/adminSdk.js';
import { createStaffAccount, runCallableAs } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { postSignalBody } from '../../../test-utils/testSignals.js';

async function setUpMachine() {
  const plant = await createTestPlant();
  const machine = await plant.addRecord('machines');
  const account = await createStaffAccount(plant, 'admin');
  const signal = { machineId: machine.id, state: 'idle', partCount: 0, ts: Date.now() };
  return {
    plant,
    machine,
    call: (callable) => runCallableAs(account, callable, { machine_id: machine.id }),
    getPostStatus: async (key) => (await postSignalBody(key, signal)).status,
  };
}

test('a new key lets the machine post', async () => {
  const { call, getPostStatus } = await setUpMachine();
  const { key } = await call(createSignalKey);
  expect(await getPostStatus(key)).toBe(200);
});

test('the key is stored only as a hash', async () => {
  const { plant, machine, call } = await setUpMachine();
  const { key } = await call(createSignalKey);

  const keysRef = getAdminSdk().firestore.collection('signalKeys');
  const { docs } = await keysRef.where('plant_id', '==', plant.id).get();
  const stored = [docs[0].id, docs[0].data(), await plant.fetchRecord('machines', machine.id)];
  expect(JSON.stringify(stored)).not.toContain(key);
});

test('a replaced key stops working', async () => {
  const { call, getPostStatus } = await setUpMachine();
  const { key } = await call(createSignalKey);
  await call(createSignalKey);
  expect(await getPostStatus(key)).toBe(401);
});

test('a revoked key stops working', async () => {
  const { call, getPostStatus } = await setUpMachine();
  const { key } = await call(createSignalKey);
  await call(revokeSignalKey);
  expect(await getPostStatus(key)).toBe(401);
});

test('a machine whose key is revoked shows that it has none', async () => {
  const { plant, machine, call } = await setUpMachine();
  await call(createSignalKey);
  await call(revokeSignalKey);
  expect((await plant.fetchRecord('machines', machine.id)).has_signal_key).toBe(false);
});

test("an admin cannot create a key for another plant's machine", async () => {
  const { machine } = await setUpMachine();
  const otherAdmin = await createStaffAccount(await createTestPlant(), 'admin');
  const call = runCallableAs(otherAdmin, createSignalKey, { machine_id: machine.id });
  await expect(call).rejects.toMatchObject({ code: 'not-found' });
});
