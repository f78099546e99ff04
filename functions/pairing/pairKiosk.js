import { randomUUID } from 'node:crypto';
import { pairKioskSchema } from '@shiftmark/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { fetchRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';
import { assertSizeLimit, createRateGuard, parseRequestData } from '../lib/requestLimits.js';
import { closeKioskRecords } from '../records/closing.js';
import { fetchActiveKiosk } from './activeKiosks.js';
import { getPairingCodeRef } from './pairingCodes.js';

const MAX_BYTES = 1024;
const ATTEMPTS_PER_MINUTE = 20;
const countAttempt = createRateGuard(ATTEMPTS_PER_MINUTE);

const createCodeRefusal = () =>
  createRefusal('not-found', { key: 'auth:pairing.unknownCode', field: 'code' });

/** Uses up `code`, and replaces the machine's active kiosk with a new one, in one transaction. */
function redeemPairingCode(firestore, code, now) {
  return firestore.runTransaction(async (transaction) => {
    const codeRef = getPairingCodeRef(firestore, code);
    const grant = await fetchRecord(codeRef, transaction);
    if (!grant || grant.expires_at < now) throw createCodeRefusal();

    const { plant_id, machine_id, device_label } = grant;
    const plantRef = firestore.doc(`plants/${plant_id}`);
    const machine = await fetchRecord(plantRef.collection('machines').doc(machine_id), transaction);
    if (!machine || machine.archived) throw createCodeRefusal();

    const kiosksRef = plantRef.collection('kiosks');
    const previousKiosk = await fetchActiveKiosk({ plantRef, machineId: machine_id }, transaction);
    const pairing = { kiosk_uid: randomUUID(), plant_id, machine_id, paired_at: now };
    const claims = { role: 'kiosk', plant_id, machine_id };
    // Signed before the commit, so that a missing IAM role does not revoke the working kiosk.
    const token = await getAuth().createCustomToken(pairing.kiosk_uid, claims);

    transaction.delete(codeRef);
    if (previousKiosk) transaction.update(kiosksRef.doc(previousKiosk.id), { active: false });
    transaction.create(kiosksRef.doc(pairing.kiosk_uid), {
      machine_id,
      device_label,
      paired_at: now,
      active: true,
    });
    return { token, pairing };
  });
}

/** Exchanges a pairing code for a kiosk's custom token. The caller has no account yet. */
export const pairKiosk = onCall({ maxInstances: 1 }, async (request) => {
  assertSizeLimit(request.data, MAX_BYTES);
  await countAttempt(request.rawRequest.ip ?? 'unknown');
  const { code } = await parseRequestData(pairKioskSchema, request.data);

  const firestore = getFirestore();
  const now = Date.now();
  const { token, pairing } = await redeemPairingCode(firestore, code, now);
  const plantRef = firestore.doc(`plants/${pairing.plant_id}`);
  await closeKioskRecords({ plantRef, machineId: pairing.machine_id, now });
  return { token, pairing };
});
