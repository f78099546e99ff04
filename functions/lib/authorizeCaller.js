import { getIdentityCollection } from '@shiftmark/domain';
import { fetchRecord } from './firestoreReads.js';
import { createRefusal } from './refusals.js';

/**
 * Returns the caller when the token's role is in `roles` and the caller's own document is active.
 * An ID token outlives a role change by up to an hour, so the document's role must agree with it.
 */
export async function authorizeCaller(firestore, auth, roles) {
  if (!auth) throw createRefusal('unauthenticated', { key: 'common:errors.signedOut' });

  const { role, plant_id: plantId, machine_id: machineId = null } = auth.token;
  const createDenial = () =>
    createRefusal('permission-denied', { key: 'common:errors.notAllowed' });
  if (!roles.includes(role) || !plantId) throw createDenial();

  const identity = await fetchRecord(
    firestore.doc(`plants/${plantId}/${getIdentityCollection(role)}/${auth.uid}`),
  );
  if (!identity?.active || (role !== 'kiosk' && identity.role !== role)) throw createDenial();

  return {
    uid: auth.uid,
    role,
    plant_id: plantId,
    machine_id: machineId,
    display_name: identity.display_name ?? identity.device_label,
  };
}
