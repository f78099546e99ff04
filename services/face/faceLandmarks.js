import { warpToTensor } from './imageSampling.js';
import { applyTransform, createSquareTransform } from './transforms.js';

// MTCNN O-Net. It was trained on boxes that are larger and higher than BlazeFace's.
const INPUT_SIZE = 48;
const BOX_SCALE = 1.15;
const BOX_UPWARD_SHIFT = 0.08;
const LANDMARK_COUNT = 5;

/** Returns, in image pixels: left eye, right eye, nose, left and right corner of the mouth. */
export async function locateLandmarks(model, image, { center, side, angle }) {
  const shift = side * BOX_UPWARD_SHIFT;
  const box = {
    center: { x: center.x + shift * Math.sin(angle), y: center.y - shift * Math.cos(angle) },
    side: side * BOX_SCALE,
    angle,
  };
  const transform = createSquareTransform(box, INPUT_SIZE);
  // The model takes its input with x and y transposed.
  const transposed = { ...transform, columnStep: transform.rowStep, rowStep: transform.columnStep };
  const [, , coordinates] = await model.run(warpToTensor(image, transposed, INPUT_SIZE));

  return Array.from({ length: LANDMARK_COUNT }, (_, index) =>
    applyTransform(transform, {
      x: coordinates[index] * INPUT_SIZE - 0.5,
      y: coordinates[index + LANDMARK_COUNT] * INPUT_SIZE - 0.5,
    }),
  );
}
