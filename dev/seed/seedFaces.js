import { averageEmbeddings } from '@shiftmark/domain';
import { storeApprovalPin, storeFaceData } from '../../functions/face/credentialChanges.js';
import { embedSampleFace } from '../face/embedSampleFace.js';
import { ENROLLED_SAMPLE_COUNT, SAMPLE_FACE_NAMES } from '../face/sampleFaces.js';

const DEMO_RECORDER = { uid: 'demo-supervisor', display_name: 'Dana Morris' };

/** Enrols the first of `operators` with the sample faces, in order. */
export async function seedFaces({ plantRef, operators }) {
  const batch = plantRef.firestore.batch();
  for (const [index, operator] of operators.slice(0, ENROLLED_SAMPLE_COUNT).entries()) {
    storeFaceData(batch, plantRef, {
      operatorId: operator.id,
      embedding: averageEmbeddings(await embedSampleFace(SAMPLE_FACE_NAMES[index])),
      recordedBy: DEMO_RECORDER,
      now: Date.now(),
    });
  }
  await batch.commit();
}

export async function seedApprovalPin({ plantRef, uid, pin }) {
  const batch = plantRef.firestore.batch();
  storeApprovalPin(batch, plantRef, { uid, pin });
  await batch.commit();
}
