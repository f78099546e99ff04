import {
  averageEmbeddings,
  decodeEmbedding,
  decodeTemplates,
  faceEnrolmentSchema,
  findDuplicateOperatorId,
  isSamePerson,
  SUPERVISING_ROLES,
} from '@shiftmark/domain';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRecord, fetchRequiredRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';
import { storeFaceData } from './credentialChanges.js';
import { fetchFaceTemplates } from './fetchFaceTemplates.js';
import { TEMPLATE_SECRET_NAME } from './templateCipher.js';

async function assertFaceIsUnique(transaction, plantRef, { operatorId, embedding }) {
  // Every enrolment writes the plant document, so reading it serializes concurrent enrolments.
  await transaction.get(plantRef);
  const templates = decodeTemplates(await fetchFaceTemplates(plantRef, transaction));
  const otherTemplates = templates.filter((template) => template.operator_id !== operatorId);
  const duplicateId = findDuplicateOperatorId(embedding, otherTemplates);
  if (!duplicateId) return;

  const duplicate = await fetchRecord(
    plantRef.collection('operators').doc(duplicateId),
    transaction,
  );
  if (!duplicate) return;
  throw createRefusal('already-exists', {
    key: 'face:errors.duplicateFace',
    params: { name: duplicate.full_name, badge: duplicate.badge_no },
  });
}

/** Stores the template of three captures for an operator, in place of any earlier one. */
export const enrolFace = defineCallable(
  {
    roles: SUPERVISING_ROLES,
    schema: faceEnrolmentSchema,
    maxBytes: 2048,
    callsPerMinute: 30,
    options: { secrets: [TEMPLATE_SECRET_NAME] },
  },
  async ({ data, caller, plantRef, firestore, now }) => {
    const captures = data.embeddings.map(decodeEmbedding);
    if (!isSamePerson(captures)) {
      throw createRefusal('invalid-argument', { key: 'face:errors.differentPeople' });
    }
    const faceData = { operatorId: data.operator_id, embedding: averageEmbeddings(captures) };

    await firestore.runTransaction(async (transaction) => {
      const operatorRef = plantRef.collection('operators').doc(data.operator_id);
      const operator = await fetchRequiredRecord(operatorRef, transaction);
      if (operator.archived) {
        throw createRefusal('failed-precondition', { key: 'face:errors.operatorArchived' });
      }
      await assertFaceIsUnique(transaction, plantRef, faceData);
      storeFaceData(transaction, plantRef, { ...faceData, recordedBy: caller, now });
    });
    return { enrolled_at: now };
  },
);
