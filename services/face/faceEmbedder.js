import { averageEmbeddings, EMBEDDING_LENGTH } from '@shiftmark/domain';
import { appendMirrorImage, warpToTensor } from './imageSampling.js';
import { fitSimilarityTransform } from './transforms.js';

export const ALIGNED_FACE_SIZE = 112;

/** The positions of the five landmarks in the crops that MobileFaceNet was trained on. */
const REFERENCE_LANDMARKS = [
  { x: 38.29, y: 51.7 },
  { x: 73.53, y: 51.5 },
  { x: 56.03, y: 71.74 },
  { x: 41.55, y: 92.37 },
  { x: 70.73, y: 92.2 },
];

/** Returns the face as a tensor, upright and with its landmarks at the reference positions. */
export function alignFace(image, landmarks) {
  const transform = fitSimilarityTransform(REFERENCE_LANDMARKS, landmarks);
  return warpToTensor(image, transform, ALIGNED_FACE_SIZE);
}

/** Returns the unit embedding of an aligned face: the mean over it and its mirror image. */
export async function embedFace(model, alignedFace) {
  const [batch] = await model.run(appendMirrorImage(alignedFace, ALIGNED_FACE_SIZE));
  return averageEmbeddings([batch.subarray(0, EMBEDDING_LENGTH), batch.subarray(EMBEDDING_LENGTH)]);
}
