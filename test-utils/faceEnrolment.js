import { averageEmbeddings } from '@shiftmark/domain';
import { storeApprovalPin, storeFaceData } from '../functions/face/credentialChanges.js';
import { embedSampleFace } from './nodeFaceRuntime.js';

const TEST_RECORDER = { uid: 'test-supervisor', display_name: 'Dana Morris' };

/** Enrols an operator from three captures of a sample face, with the Admin SDK. */
export async function enrolSampleFace(plant, operatorId, faceName) {
  const embedding = averageEmbeddings(await embedSampleFace(faceName));
  const batch = plant.ref.firestore.batch();
  const faceData = { operatorId, embedding, recordedBy: TEST_RECORDER, now: Date.now() };
  storeFaceData(batch, plant.ref, faceData);
  await batch.commit();
}

export async function setTestApprovalPin(plant, uid, pin) {
  const batch = plant.ref.firestore.batch();
  storeApprovalPin(batch, plant.ref, { uid, pin });
  await batch.commit();
}
