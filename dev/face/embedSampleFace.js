import { ENROLMENT_CAPTURE_COUNT } from '@shiftmark/domain';
import { createFaceEngine } from '../../services/face/createFaceEngine.js';
import { loadNodeModel } from './loadNodeModel.js';
import { renderSampleFrame } from './renderSampleFrame.js';

const faceEngine = createFaceEngine(loadNodeModel);

/** Runs the face pipeline in Node on as many captures of a sample face as an enrolment takes. */
export async function embedSampleFace(faceName) {
  const embeddings = [];
  for (let captureIndex = 0; captureIndex < ENROLMENT_CAPTURE_COUNT; captureIndex++) {
    const frame = renderSampleFrame({ faceName, captureIndex });
    const { embedding, hint } = await faceEngine.analyzeFrame(frame);
    if (hint) throw new Error(`Capture ${captureIndex} of "${faceName}" got the hint "${hint}".`);
    embeddings.push(embedding);
  }
  return embeddings;
}
