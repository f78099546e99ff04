import { randomUUID } from 'node:crypto';
import { getAdminSdk } from './adminSdk.js';

/** Creates a staff account with its claims and its `staffUsers` document. */
export async function createStaffAccount(plant, role, fields = {}) {
  const { auth } = getAdminSdk();
  const uid = randomUUID();
  const credentials = { email: `${uid}@plant.example`, password: randomUUID() };
  const claims = { role, plant_id: plant.id };
  await auth.createUser({ uid, ...credentials });
  await auth.setCustomUserClaims(uid, claims);
  await plant.addRecord('staffUsers', {
    id: uid,
    auth_subject: uid,
    ...claims,
    display_name: 'Dana Morris',
    email: credentials.email,
    active: true,
    has_approval_pin: false,
    ...fields,
  });
  return { uid, claims, ...credentials, customToken: await auth.createCustomToken(uid) };
}

/** Creates a kiosk identity for `machineId`, as `pairKiosk` leaves it. */
export async function createKioskAccount(plant, machineId, fields = {}) {
  const uid = randomUUID();
  const claims = { role: 'kiosk', plant_id: plant.id, machine_id: machineId };
  const pairedAt = Date.now();
  await plant.addRecord('kiosks', {
    id: uid,
    machine_id: machineId,
    device_label: 'Test tablet',
    paired_at: pairedAt,
    active: true,
    ...fields,
  });
  return {
    uid,
    claims,
    customToken: await getAdminSdk().auth.createCustomToken(uid, claims),
    pairing: { kiosk_uid: uid, plant_id: plant.id, machine_id: machineId, paired_at: pairedAt },
  };
}

/** Runs a callable's handler in this process as `account`, or signed out when it is null. */
export function runCallableAs(account, callable, data) {
  const auth = account ? { uid: account.uid, token: account.claims } : undefined;
  return callable.run({ auth, data, rawRequest: { ip: account?.uid ?? randomUUID() } });
}
