import { act } from '@testing-library/react-native';
import { callFunction } from '../../../services/api/callFunction.js';
import { createMemoryStorage } from '../../../test-utils/memoryStorage.js';
import { renderApp, renderKioskApp } from '../../../test-utils/renderApp.jsx';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestDevice } from '../../../test-utils/testDevice.jsx';
import { createTestFirebase } from '../../../test-utils/testFirebase.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';

async function createCode() {
  const plant = await createWorkingPlant();
  const firebase = await createTestFirebase({ account: await createStaffAccount(plant, 'admin') });
  const kioskFields = { machine_id: plant.machine.id, device_label: 'Lathe tablet' };
  return (await callFunction(firebase, 'createPairingCode', kioskFields)).code;
}

async function typePairingCode(code) {
  const app = await renderApp();
  await app.press(/Set up a kiosk/);
  await app.type('Pairing code', code);
  await app.press('Pair this tablet');
  return app;
}

test('a typed code turns the device into the machine’s kiosk', async () => {
  const app = await typePairingCode(await createCode());
  expect(await app.findByText('CNC-04')).toBeOnTheScreen();
});

test('a scanned code turns the device into the machine’s kiosk', async () => {
  const code = await createCode();
  const app = await renderApp();
  await app.press(/Set up a kiosk/);
  await app.press('Scan QR code');
  await act(async () => app.services.camera.showQrCode(code));
  expect(await app.findByText('CNC-04')).toBeOnTheScreen();
});

test('the kiosk’s tokens are in the secure store and not in plain storage', async () => {
  const app = await typePairingCode(await createCode());
  await app.findByText('CNC-04');
  const holdsToken = (storage) => [...storage.rows.values()].join('').includes('refreshToken');
  expect(holdsToken(app.services.secureStorage)).toBe(true);
  expect(holdsToken(app.services.storage)).toBe(false);
});

test('going back after "Pair again" leads to the sign-in screen', async () => {
  const plant = await createWorkingPlant();
  const app = await renderKioskApp(plant);
  await app.findByText('CNC-04');
  await plant.updateRecord('kiosks', app.account.uid, { active: false });
  await app.press('Pair again');
  await app.press('Back');
  expect(await app.findByText('Welcome back')).toBeOnTheScreen();
});

test('an unknown code says what to do', async () => {
  const app = await typePairingCode('7K2M-9QXA-4TTB');
  expect(await app.findByText(/wrong, used or expired/)).toBeOnTheScreen();
});

test('a failed read of the pairing record is reported, not taken for "not paired"', async () => {
  const storage = createMemoryStorage();
  const getItem = (key) =>
    key === 'shiftmark.kioskPairing'
      ? Promise.reject(new Error('I/O error'))
      : storage.getItem(key);
  const app = await renderApp({
    device: await createTestDevice({ storage: { ...storage, getItem } }),
  });
  expect(await app.findByText('Can’t read this device’s storage')).toBeOnTheScreen();
});
