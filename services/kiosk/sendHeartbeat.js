import { getDoc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { getPlantDocumentRef } from '../outbox/kioskAccess.js';
import { withTimeout } from '../outbox/withTimeout.js';

/** Tells the server that the kiosk is there, and returns a clock sample for `calibrateClock`. */
export async function sendHeartbeat({ firebase, clock, appVersion }, pairing, counts) {
  const path = `kioskHeartbeats/${pairing.kiosk_uid}`;
  const heartbeatRef = getPlantDocumentRef(firebase, pairing, path);
  const heartbeat = {
    owner_uid: pairing.kiosk_uid,
    machine_id: pairing.machine_id,
    last_seen: serverTimestamp(),
    pending_count: counts.pendingCount,
    review_count: counts.reviewCount,
    ...(appVersion && { app_version: appVersion }),
  };

  const sentAt = clock.now();
  await withTimeout(setDoc(heartbeatRef, heartbeat));
  const receivedAt = clock.now();
  const snapshot = await withTimeout(getDoc(heartbeatRef));
  return { sentAt, receivedAt, serverTime: snapshot.get('last_seen').toMillis() };
}
