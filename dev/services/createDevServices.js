import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createAuthStorage } from '../../services/api/createAuthStorage.js';
import { createDeviceServices } from '../../services/device/createDeviceServices.js';
import { BROWSER_STAND_INS } from './browserStandIns.jsx';
import { createDevFaceServices } from './createDevFaceServices.js';
import { createEmulatedFirebase } from './createEmulatedFirebase.js';
import { createPrefixedStorage } from './createPrefixedStorage.js';

const IS_BROWSER = Platform.OS === 'web';

/** The emulators start empty on each run, so what devices stored in an earlier run is removed. */
async function removeEarlierRuns(storage, runPrefix) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.startsWith('dev.') && !key.startsWith(runPrefix)),
  );
}

/** Returns the services of the demo device `deviceName`, which has its own storage and sign-in. */
export async function createDevServices(deviceName) {
  const { runId, ...emulators } = JSON.parse(process.env.EXPO_PUBLIC_EMULATORS);
  const device = createDeviceServices();
  const prefix = `dev.${runId}.${deviceName}.`;
  await removeEarlierRuns(device.storage, `dev.${runId}.`);

  const secureStorage = createPrefixedStorage(
    IS_BROWSER ? device.storage : device.secureStorage,
    `${prefix}secure.`,
  );
  const authPersistence = IS_BROWSER
    ? browserLocalPersistence
    : getReactNativePersistence(createAuthStorage(secureStorage));
  return {
    ...device,
    ...(IS_BROWSER ? BROWSER_STAND_INS : {}),
    ...createDevFaceServices(),
    storage: createPrefixedStorage(device.storage, `${prefix}storage.`),
    secureStorage,
    firebase: createEmulatedFirebase({ ...emulators, appName: prefix, authPersistence }),
  };
}
