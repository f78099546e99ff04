import { randomBytes } from 'node:crypto';
import { fetchRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';

const createEmailRefusal = (key) => createRefusal('already-exists', { key, field: 'email' });

async function createOrFetchAccount(auth, plantId, { email, password }) {
  try {
    return await auth.createUser({ email, password });
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error;
  }

  const account = await auth.getUserByEmail(email);
  const accountPlantId = account.customClaims?.plant_id;
  if (accountPlantId === plantId) return account;
  if (accountPlantId) throw createEmailRefusal('setup:refusals.emailInOtherPlant');

  // Whoever registered this address may not own it. A new password ends their sessions.
  await auth.revokeRefreshTokens(account.uid);
  return auth.updateUser(account.uid, { password });
}

/**
 * Gives `email` an account, its claims and its `staffUsers` document, and returns the uid. Without
 * `password` the user sets one through a reset link. Repeating the same request changes nothing.
 */
export async function createStaffUser(
  { auth, plantRef },
  { email, display_name, role, password = randomBytes(32).toString('base64url') },
) {
  const { uid } = await createOrFetchAccount(auth, plantRef.id, { email, password });
  const staffUserRef = plantRef.collection('staffUsers').doc(uid);

  const existing = await fetchRecord(staffUserRef);
  if (existing) {
    const isRepeat =
      existing.active && existing.role === role && existing.display_name === display_name;
    if (isRepeat) return uid;
    throw createEmailRefusal('setup:refusals.emailInThisPlant');
  }

  const claims = { role, plant_id: plantRef.id };
  await auth.setCustomUserClaims(uid, claims);
  await staffUserRef.set({
    ...claims,
    auth_subject: uid,
    display_name,
    email,
    active: true,
    deactivated_at: null,
    has_approval_pin: false,
  });
  return uid;
}
