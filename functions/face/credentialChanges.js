import { randomBytes } from 'node:crypto';
import {
  APPROVAL_PIN_SALT_LENGTH,
  encodeEmbedding,
  FACE_MODEL_ID,
  hashApprovalPin,
} from '@shiftmark/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { createTemplateCipher } from './templateCipher.js';

// In each function, `writer` is a transaction or a write batch.

/** The fields of an operator who has no face data. */
export const UNENROLLED_FIELDS = { enrolled_at: null, face_consent: null };

/** Makes the plant's kiosks download their face templates and approvers again. */
export function incrementCredentialsVersion(writer, plantRef) {
  writer.update(plantRef, { credentials_version: FieldValue.increment(1) });
}

/** Stores an operator's template, encrypted, and the consent that `recordedBy` recorded. */
export function storeFaceData(writer, plantRef, { operatorId, embedding, recordedBy, now }) {
  const cipher = createTemplateCipher(plantRef.id);
  writer.set(plantRef.collection('faceTemplates').doc(operatorId), {
    model_id: FACE_MODEL_ID,
    ...cipher.encrypt(operatorId, encodeEmbedding(embedding)),
  });
  writer.update(plantRef.collection('operators').doc(operatorId), {
    enrolled_at: now,
    face_consent: {
      recorded_at: now,
      recorded_by: recordedBy.uid,
      recorded_by_name: recordedBy.display_name,
    },
  });
  incrementCredentialsVersion(writer, plantRef);
}

/** Deletes an operator's template. The caller deletes the operator or sets `UNENROLLED_FIELDS`. */
export function removeFaceData(writer, plantRef, operatorId) {
  writer.delete(plantRef.collection('faceTemplates').doc(operatorId));
  incrementCredentialsVersion(writer, plantRef);
}

export function storeApprovalPin(writer, plantRef, { uid, pin }) {
  const pinHash = hashApprovalPin(pin, randomBytes(APPROVAL_PIN_SALT_LENGTH));
  writer.set(plantRef.collection('approvalPins').doc(uid), { pin_hash: pinHash });
  writer.update(plantRef.collection('staffUsers').doc(uid), { has_approval_pin: true });
  incrementCredentialsVersion(writer, plantRef);
}
