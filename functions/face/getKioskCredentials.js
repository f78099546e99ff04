import { FACE_MODEL_ID, indexById, KIOSK_ROLES, SUPERVISING_ROLES } from '@shiftmark/domain';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRecords, fetchRequiredRecord } from '../lib/firestoreReads.js';
import { fetchFaceTemplates } from './fetchFaceTemplates.js';
import { TEMPLATE_SECRET_NAME } from './templateCipher.js';

async function fetchApprovers(plantRef) {
  const [staffUsers, pins] = await Promise.all([
    fetchRecords(plantRef.collection('staffUsers').where('has_approval_pin', '==', true)),
    fetchRecords(plantRef.collection('approvalPins')),
  ]);
  const pinsByUid = indexById(pins);
  return staffUsers
    .filter(({ id, active, role }) => active && SUPERVISING_ROLES.includes(role) && pinsByUid[id])
    .map(({ id, display_name }) => ({ uid: id, display_name, pin_hash: pinsByUid[id].pin_hash }))
    .sort((first, second) => first.display_name.localeCompare(second.display_name));
}

/** Gives an active kiosk its own plant's face templates, and its approvers with their PIN hashes. */
export const getKioskCredentials = defineCallable(
  {
    roles: KIOSK_ROLES,
    maxBytes: 256,
    callsPerMinute: 30,
    options: { secrets: [TEMPLATE_SECRET_NAME] },
  },
  async ({ plantRef, now }) => {
    // The version is read first. A change during the other reads then causes one more download.
    const plant = await fetchRequiredRecord(plantRef);
    const [templates, approvers] = await Promise.all([
      fetchFaceTemplates(plantRef),
      fetchApprovers(plantRef),
    ]);
    return {
      version: plant.credentials_version,
      issued_at: now,
      model_id: FACE_MODEL_ID,
      templates,
      approvers,
    };
  },
);
