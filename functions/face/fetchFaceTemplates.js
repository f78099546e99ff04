import { FACE_MODEL_ID } from '@shiftmark/domain';
import { error as logError } from 'firebase-functions/logger';
import { fetchRecords } from '../lib/firestoreReads.js';
import { createTemplateCipher } from './templateCipher.js';

/**
 * Returns the plant's templates of the current model as `{ operator_id, template }`, in base64.
 * One that does not decrypt is logged and left out, so it blocks neither kiosks nor re-enrolment.
 */
export async function fetchFaceTemplates(plantRef, transaction) {
  const cipher = createTemplateCipher(plantRef.id);
  const query = plantRef.collection('faceTemplates').where('model_id', '==', FACE_MODEL_ID);
  const records = await fetchRecords(query, transaction);

  return records.flatMap((record) => {
    try {
      return { operator_id: record.id, template: cipher.decrypt(record.id, record) };
    } catch {
      logError('Face template failed to decrypt.', { plantId: plantRef.id, operatorId: record.id });
      return [];
    }
  });
}
