import { randomBytes } from 'node:crypto';
import { fetchRecord, fetchRequiredRecord } from '../lib/firestoreReads.js';
import { computeSha256 } from '../lib/sha256.js';

const KEY_PREFIX = 'smk_';
const KEY_BYTE_COUNT = 32;

/** A key has 256 random bits, so a fast hash without a salt is enough to store it. */
export function hashSignalKey(key) {
  return computeSha256(key);
}

/** Returns the `{ plant_id, machine_id }` that a key belongs to, or null for an unknown key. */
export function fetchKeyOwner(firestore, keyHash) {
  return fetchRecord(firestore.doc(`signalKeys/${keyHash}`));
}

/** Makes `key` the only key of a machine. A null `key` leaves the machine without one. */
export async function replaceSignalKey({ plantRef, machineId, key, now }) {
  const { firestore } = plantRef;
  const machineRef = plantRef.collection('machines').doc(machineId);
  const keysRef = firestore.collection('signalKeys');

  await firestore.runTransaction(async (transaction) => {
    await fetchRequiredRecord(machineRef, transaction);
    const previousKeys = await transaction.get(
      keysRef.where('plant_id', '==', plantRef.id).where('machine_id', '==', machineId),
    );
    previousKeys.forEach((snapshot) => transaction.delete(snapshot.ref));
    if (key) {
      const owner = { plant_id: plantRef.id, machine_id: machineId, created_at: now };
      transaction.create(keysRef.doc(hashSignalKey(key)), owner);
    }
    transaction.update(machineRef, { has_signal_key: key !== null });
  });
}

/** Gives a machine a new key and returns it. Only its hash is stored. */
export async function issueSignalKey({ plantRef, machineId, now }) {
  const key = KEY_PREFIX + randomBytes(KEY_BYTE_COUNT).toString('base64url');
  await replaceSignalKey({ plantRef, machineId, key, now });
  return key;
}
