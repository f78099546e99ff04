import { renderSetup } from '../../../test-utils/setupScreens.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { issueTestKey, postSignalBody } from '../../../test-utils/testSignals.js';

async function openSignalKey({ hasKey }) {
  const plant = await createTestPlant();
  const machine = await plant.addRecord('machines');
  const key = hasKey ? await issueTestKey(plant, machine.id) : null;
  const app = await renderSetup(plant, 'Machines');
  await app.press(/^CNC-04/);
  await app.press(/^Machine signals/);
  const signal = { machineId: machine.id, state: 'run', partCount: 0, ts: Date.now() };
  return { app, key, signal };
}

test('a copied new key lets the machine signal, and the screen shows the signal', async () => {
  const { app, signal } = await openSignalKey({ hasKey: false });
  await app.press('Create key');
  await app.press('Copy “Key”');
  const [[copiedKey]] = app.services.clipboard.copyText.mock.calls;

  await postSignalBody(copiedKey, signal);
  expect(await app.findByText('Receiving signals')).toBeOnTheScreen();
});

test('an existing key is not shown again', async () => {
  const { app } = await openSignalKey({ hasKey: true });
  await app.findByText('Waiting for the first signal');
  expect(app.queryByText(/^smk_/)).toBeNull();
});

test('a key is removed after a confirmation', async () => {
  const { app, key, signal } = await openSignalKey({ hasKey: true });
  await app.press(/^Remove key/);
  await app.press('Remove');
  await app.findByText('Connect this machine');
  expect((await postSignalBody(key, signal)).status).toBe(401);
});
