import { signInWithCustomToken } from 'firebase/auth';
import { createStore } from '../../redux/createStore.js';
import { writeKioskPairing } from '../../services/kioskPairingStorage.js';
import { createDevServices } from '../services/createDevServices.js';
import { DEMO_DEVICES } from './demoDevices.js';

/** Signs in as the test account that the screenshot runner put on the page. */
async function prepareTestAccount({ services }) {
  const { customToken, pairing } = globalThis.shiftmarkTestAccount;
  await signInWithCustomToken(services.firebase.auth, customToken);
  if (pairing) await writeKioskPairing(services.storage, pairing);
}

/** Returns the props of `App` for a demo device, signed in or paired. */
export async function launchDevice(deviceName) {
  const services = await createDevServices(deviceName);
  const app = { services, ...createStore(services) };
  const prepare = globalThis.shiftmarkTestAccount
    ? prepareTestAccount
    : DEMO_DEVICES[deviceName].prepare;

  await services.firebase.auth.authStateReady();
  if (!services.firebase.auth.currentUser) await prepare(app);
  // For the browser console and the screenshot runner.
  globalThis.shiftmark = app;
  return app;
}
