import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

/**
 * Creates the Firebase services of one app instance. Listeners use `firestore`. The outbox uses
 * `liteFirestore`, which fails fast when offline and keeps no write queue of its own.
 */
export function createFirebase({ config, appName, authPersistence }) {
  const app = initializeApp(config, appName);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
  };
}
