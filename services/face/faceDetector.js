import { resizeToTensor } from './imageSampling.js';
import { computeCentroid } from './transforms.js';

// BlazeFace, short range. For each anchor it gives a logit, and a box with 6 keypoints.
const INPUT_SIZE = 128;
const VALUES_PER_ANCHOR = 16;
const MIN_LOGIT = 0;

function createAnchors(gridSize, anchorsPerCell) {
  const cellSize = INPUT_SIZE / gridSize;
  return Array.from({ length: gridSize * gridSize * anchorsPerCell }, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    return {
      x: ((cellIndex % gridSize) + 0.5) * cellSize,
      y: (Math.floor(cellIndex / gridSize) + 0.5) * cellSize,
    };
  });
}

const ANCHORS = [...createAnchors(16, 2), ...createAnchors(8, 6)];

const computeDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** `values` are a box (x, y, width, height), then x and y of: eyes, nose, mouth and ears. */
function decodeDetection(values, anchor, scale) {
  const [center, size, leftEye, rightEye, nose, , leftEar, rightEar] = Array.from(
    { length: VALUES_PER_ANCHOR / 2 },
    (_, index) => ({ x: values[2 * index], y: values[2 * index + 1] }),
  );
  const angle = Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x);
  const ears = computeCentroid([leftEar, rightEar]);
  const noseOffset = (nose.x - ears.x) * Math.cos(angle) + (nose.y - ears.y) * Math.sin(angle);
  return {
    x: (anchor.x + center.x) * scale,
    y: (anchor.y + center.y) * scale,
    side: size.x * scale,
    angle,
    yaw: noseOffset / computeDistance(leftEye, rightEye),
  };
}

function decodeDetections(regressions, logits, scale) {
  const detections = [];
  for (let index = 0; index < ANCHORS.length; index++) {
    if (logits[index] < MIN_LOGIT) continue;
    const values = regressions.subarray(index * VALUES_PER_ANCHOR);
    const score = 1 / (1 + Math.exp(-logits[index]));
    detections.push({ ...decodeDetection(values, ANCHORS[index], scale), score });
  }
  return detections;
}

/** Several anchors report each face. Their score-weighted mean is steadier than any one of them. */
function mergeDetections(detections) {
  const totalScore = detections.reduce((sum, { score }) => sum + score, 0);
  const computeMean = (name) =>
    detections.reduce((sum, detection) => sum + detection[name] * detection.score, 0) / totalScore;
  return {
    center: { x: computeMean('x'), y: computeMean('y') },
    side: computeMean('side'),
    angle: computeMean('angle'),
    yaw: computeMean('yaw'),
  };
}

/**
 * Returns the face nearest the centre as a square `{ center, side, angle }` with its `yaw`, or
 * null. `yaw` is the nose's sideways offset from midway between the ears, in eye distances.
 */
export async function detectCentralFace(model, image) {
  const [regressions, logits] = await model.run(resizeToTensor(image, INPUT_SIZE));
  const detections = decodeDetections(regressions, logits, image.width / INPUT_SIZE);
  if (detections.length === 0) return null;

  const imageCenter = { x: image.width / 2, y: image.height / 2 };
  const nearest = detections.reduce((best, detection) =>
    computeDistance(detection, imageCenter) < computeDistance(best, imageCenter) ? detection : best,
  );
  return mergeDetections(
    detections.filter((detection) => computeDistance(detection, nearest) < nearest.side / 3),
  );
}
