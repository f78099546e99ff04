import { doc, getDoc } from 'firebase/firestore/lite';
import { withTimeout } from './withTimeout.js';

export function getPlantDocumentRef(firebase, pairing, path) {
  return doc(firebase.liteFirestore, `plants/${pairing.plant_id}/${path}`);
}

/** Waits for Auth to restore its user, and returns whether that is the paired kiosk. */
export async function isKioskSignedIn(firebase, pairing) {
  await withTimeout(firebase.auth.authStateReady());
  return firebase.auth.currentUser?.uid === pairing.kiosk_uid;
}

/** Returns 'active', 'revoked' or 'signedOut'. Rejects when the server cannot be asked. */
export async function fetchKioskAccess(firebase, pairing) {
  if (!(await isKioskSignedIn(firebase, pairing))) return 'signedOut';
  const kioskRef = getPlantDocumentRef(firebase, pairing, `kiosks/${pairing.kiosk_uid}`);
  const snapshot = await withTimeout(getDoc(kioskRef));
  return snapshot.data()?.active ? 'active' : 'revoked';
}
