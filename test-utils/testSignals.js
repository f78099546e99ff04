import { randomUUID } from 'node:crypto';
import { hashSignalKey } from '../functions/signals/signalKeys.js';

export function getPostSignalUrl() {
  const host = process.env.FUNCTIONS_EMULATOR_HOST;
  return `http://${host}/${process.env.GCLOUD_PROJECT}/us-central1/postSignal`;
}

/** Gives a machine a key, as `createSignalKey` leaves it, and returns the key. */
export async function issueTestKey(plant, machineId) {
  const key = `smk_${randomUUID()}`;
  const owner = { plant_id: plant.id, machine_id: machineId, created_at: Date.now() };
  await plant.ref.firestore.doc(`signalKeys/${hashSignalKey(key)}`).set(owner);
  await plant.updateRecord('machines', machineId, { has_signal_key: true });
  return key;
}

/** Posts `body` to the emulated `postSignal`, as JSON unless it is a string. */
export async function postSignalBody(key, body) {
  const response = await fetch(getPostSignalUrl(), {
    method: 'POST',
    headers: key ? { Authorization: `Bearer ${key}` } : {},
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Posts `{ state, ts, partCount }` signals for a machine with a new key, and expects a 200. */
export async function postTestSignals(plant, machineId, signals) {
  const key = await issueTestKey(plant, machineId);
  const body = signals.map((signal) => ({ machineId, partCount: 0, ...signal }));
  const response = await postSignalBody(key, body);
  if (response.status !== 200) {
    throw new Error(`postSignal answered ${response.status}: ${response.body.error}`);
  }
}
