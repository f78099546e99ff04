import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodeJpeg } from '../../services/face/decodeJpeg.js';
import { FACE_API_DIRECTORY } from './packageFiles.js';
import { cropImage, getCenterRegion, renderFrame } from './renderFrame.js';
import { SAMPLE_FACES, TURNED_FACE } from './sampleFaces.js';

/** Successive captures of one photo differ in distance, tilt and light. */
const VARIANTS = [
  { scale: 1, angle: 0, gain: 1 },
  { scale: 1.1, angle: 0.08, gain: 0.9 },
  { scale: 0.92, angle: -0.08, gain: 1.05 },
  { scale: 1.05, angle: -0.04, gain: 0.8 },
  { scale: 0.96, angle: 0.05, gain: 0.95 },
];

const EMPTY_SCENE = { width: 2, height: 2, data: new Uint8Array(12).fill(72) };
const DARK_GAIN = 0.1;
const DISTANT_SCALE = 2.8;
const BLURRED_SIZE = 20;

const decodedPhotos = new Map();

function readPhoto(fileName) {
  if (!decodedPhotos.has(fileName)) {
    const jpegBytes = readFileSync(join(FACE_API_DIRECTORY, 'demo', fileName));
    decodedPhotos.set(fileName, decodeJpeg(jpegBytes));
  }
  return decodedPhotos.get(fileName);
}

/**
 * Returns the JPEG frame of a sample face, or of an empty scene when `faceName` is null.
 * `defect` is null, 'too_dark', 'too_small', 'blurred' or 'turned'.
 */
export function renderSampleFrame({ faceName, defect = null, captureIndex = 0, size }) {
  if (!faceName) return renderFrame(EMPTY_SCENE, getCenterRegion(EMPTY_SCENE), { size });
  if (!SAMPLE_FACES[faceName]) throw new RangeError(`Unknown faceName "${faceName}".`);

  const { photo, x, y, side } = defect === 'turned' ? TURNED_FACE : SAMPLE_FACES[faceName];
  const { scale, angle, gain } = VARIANTS[captureIndex % VARIANTS.length];
  const image = readPhoto(photo);
  const region = {
    center: { x, y },
    side: side * (defect === 'too_small' ? DISTANT_SCALE : scale),
    angle,
  };

  if (defect === 'blurred') {
    const thumbnail = cropImage(image, region, { size: BLURRED_SIZE });
    return renderFrame(thumbnail, { ...getCenterRegion(thumbnail), side: BLURRED_SIZE }, { size });
  }
  return renderFrame(image, region, { size, gain: defect === 'too_dark' ? DARK_GAIN : gain });
}
