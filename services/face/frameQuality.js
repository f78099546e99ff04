import { ALIGNED_FACE_SIZE } from './faceEmbedder.js';
import { CHANNEL_COUNT } from './imageSampling.js';

// The limits are loose on purpose: the embedder still matches most frames that are near them.
const MIN_FACE_FRACTION = 0.27;
const MIN_BRIGHTNESS = 0.12;
const MIN_SHARPNESS = 0.2;
const MAX_YAW = 2;

/** The part of an aligned face from the brows to the mouth, which holds no background. */
const FACE_REGION = { top: 40, bottom: 100, left: 30, right: 82 };
const GREEN_CHANNEL = 1;

/** Returns the mean green level of a sample of the image's pixels, from 0 to 1. */
function measureImageBrightness({ data }) {
  const step = CHANNEL_COUNT * 37;
  let sum = 0;
  for (let index = GREEN_CHANNEL; index < data.length; index += step) sum += data[index];
  return sum / Math.ceil(data.length / step) / 255;
}

/**
 * Measures the green channel of an aligned face. `brightness` is its highest level, from 0 to 1,
 * and `sharpness` is the energy of its Laplacian over its variance. Neither is the mean level,
 * which would follow skin tone more than light or focus.
 */
function measureFaceImage(alignedFace) {
  const stride = ALIGNED_FACE_SIZE * CHANNEL_COUNT;
  let count = 0;
  let peak = -1;
  let sum = 0;
  let squareSum = 0;
  let laplacianSquareSum = 0;
  for (let row = FACE_REGION.top; row < FACE_REGION.bottom; row += 2) {
    for (let column = FACE_REGION.left; column < FACE_REGION.right; column += 2) {
      const index = row * stride + column * CHANNEL_COUNT + GREEN_CHANNEL;
      const level = alignedFace[index];
      const laplacian =
        4 * level -
        alignedFace[index - 2 * CHANNEL_COUNT] -
        alignedFace[index + 2 * CHANNEL_COUNT] -
        alignedFace[index - 2 * stride] -
        alignedFace[index + 2 * stride];
      count++;
      if (level > peak) peak = level;
      sum += level;
      squareSum += level * level;
      laplacianSquareSum += laplacian * laplacian;
    }
  }
  return {
    brightness: (peak + 1) / 2,
    sharpness: laplacianSquareSum / (squareSum - (sum * sum) / count),
  };
}

/** Returns why the detector's result is unusable, or null. `face` is null when it found none. */
export function findDetectionHint(image, face) {
  if (!face) return measureImageBrightness(image) < MIN_BRIGHTNESS ? 'too_dark' : 'no_face';
  if (face.side / image.width < MIN_FACE_FRACTION) return 'too_small';
  return Math.abs(face.yaw) > MAX_YAW ? 'turned' : null;
}

/** Returns why an aligned face is unusable, or null. */
export function findFaceHint(alignedFace) {
  const { brightness, sharpness } = measureFaceImage(alignedFace);
  if (brightness < MIN_BRIGHTNESS) return 'too_dark';
  return sharpness < MIN_SHARPNESS ? 'blurred' : null;
}
