import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebase } from '../../services/api/createFirebase.js';

/** Creates the app's Firebase services and points them at the emulators on `host`. */
export function createEmulatedFirebase({ projectId, host, ports, appName, authPersistence }) {
  const config = { projectId, apiKey: 'emulator-api-key', appId: 'emulator-app' };
  const firebase = createFirebase({ config, appName, authPersistence });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectLiteFirestoreEmulator(firebase.liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
