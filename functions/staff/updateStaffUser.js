import {
  addDeactivationTime,
  ADMIN_ROLES,
  documentId,
  staffProfileSchema,
} from '@shiftmark/domain';
import { getAuth } from 'firebase-admin/auth';
import { boolean, object } from 'yup';
import { incrementCredentialsVersion } from '../face/credentialChanges.js';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRecords, fetchRequiredRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';

const isActiveAdmin = (staffUser) => staffUser.active && staffUser.role === 'admin';

/** Applies `changes` to a staff user, unless that would leave the plant without an active admin. */
async function changeStaffUser({ data: { uid, ...changes }, plantRef, firestore, now }) {
  const staffUsersRef = plantRef.collection('staffUsers');

  const { role } = await firestore.runTransaction(async (transaction) => {
    const admins = await fetchRecords(staffUsersRef.where('role', '==', 'admin'), transaction);
    const staffUser = await fetchRequiredRecord(staffUsersRef.doc(uid), transaction);
    const changedUser = { ...staffUser, ...changes };

    const otherAdmins = admins.filter((admin) => admin.id !== uid);
    if (![changedUser, ...otherAdmins].some(isActiveAdmin)) {
      throw createRefusal('failed-precondition', { key: 'setup:refusals.lastAdmin' });
    }
    transaction.update(staffUsersRef.doc(uid), addDeactivationTime(staffUser, changes, now));
    incrementCredentialsVersion(transaction, plantRef);
    return changedUser;
  });

  // Access needs the claims and the document to agree, so a failure here grants nothing.
  await getAuth().setCustomUserClaims(uid, { role, plant_id: plantRef.id });
  return { uid };
}

export const updateStaffUser = defineCallable(
  { roles: ADMIN_ROLES, schema: staffProfileSchema.shape({ uid: documentId() }) },
  changeStaffUser,
);

export const setStaffUserActive = defineCallable(
  { roles: ADMIN_ROLES, schema: object({ uid: documentId(), active: boolean().required() }) },
  changeStaffUser,
);
