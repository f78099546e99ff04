import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, setLogLevel } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { createEmulatedFirebase } from '../dev/services/createEmulatedFirebase.js';
import { addTestCleanup } from './cleanups.js';

const getPort = (address) => Number(address.split(':')[1]);

export function getEmulatorPorts() {
  return {
    auth: getPort(process.env.FIREBASE_AUTH_EMULATOR_HOST),
    firestore: getPort(process.env.FIRESTORE_EMULATOR_HOST),
    functions: getPort(process.env.FUNCTIONS_EMULATOR_HOST),
  };
}

/** Creates the client SDK's services for the emulators, signed in as `account` when given. */
export async function createTestFirebase({
  account,
  ports = getEmulatorPorts(),
  authPersistence = inMemoryPersistence,
  appName = randomUUID(),
} = {}) {
  // Tests cut connections on purpose, and the SDK logs each one.
  setLogLevel('silent');
  const firebase = createEmulatedFirebase({
    projectId: process.env.GCLOUD_PROJECT,
    host: '127.0.0.1',
    ports,
    appName,
    authPersistence,
  });
  const { app } = firebase.auth;
  addTestCleanup(() => getApps().includes(app) && deleteApp(app));
  if (account) await signInWithCustomToken(firebase.auth, account.customToken);
  return firebase;
}
