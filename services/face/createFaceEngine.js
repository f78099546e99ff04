import pLimit from 'p-limit';
import { decodeJpeg } from './decodeJpeg.js';
import { detectCentralFace } from './faceDetector.js';
import { alignFace, embedFace } from './faceEmbedder.js';
import { locateLandmarks } from './faceLandmarks.js';
import { findDetectionHint, findFaceHint } from './frameQuality.js';

async function analyzeImage(models, image) {
  if (image.width !== image.height) {
    throw new RangeError(`A frame must be square, but is ${image.width} x ${image.height}.`);
  }
  const face = await detectCentralFace(models.detector, image);
  const detectionHint = findDetectionHint(image, face);
  if (detectionHint) return { embedding: null, hint: detectionHint };

  const landmarks = await locateLandmarks(models.landmarker, image, face);
  const alignedFace = alignFace(image, landmarks);
  const faceHint = findFaceHint(alignedFace);
  if (faceHint) return { embedding: null, hint: faceHint };

  return { embedding: await embedFace(models.embedder, alignedFace), hint: null };
}

/**
 * Creates the face pipeline on an inference runtime. `loadModel(name)` resolves to
 * `{ run(Float32Array) }`, whose result is the model's outputs as Float32Arrays.
 */
export function createFaceEngine(loadModel) {
  // A TFLite interpreter is not reentrant.
  const enqueue = pLimit(1);
  let models = null;

  async function loadModels() {
    models ??= {
      detector: await loadModel('detector'),
      landmarker: await loadModel('landmarker'),
      embedder: await loadModel('embedder'),
    };
    return models;
  }

  return {
    /** Loads the models ahead of the first frame. After a failure, the next call tries again. */
    load: () => enqueue(loadModels),

    /** Resolves to `{ embedding, hint }`, of which one is null. The frame is not kept. */
    analyzeFrame: (jpegBytes) =>
      enqueue(async () => analyzeImage(await loadModels(), decodeJpeg(jpegBytes))),
  };
}
