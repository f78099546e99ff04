import jpeg from 'jpeg-js';
import { FRAME_QUALITY, FRAME_SIZE, getCenterSquare } from '../../services/face/frameFormat.js';
import { CHANNEL_COUNT, warpToTensor } from '../../services/face/imageSampling.js';
import { createSquareTransform } from '../../services/face/transforms.js';

/** Returns the centre square of `image`, which is what the camera adapter crops. */
export function getCenterRegion({ width, height }) {
  const center = { x: (width - 1) / 2, y: (height - 1) / 2 };
  return { center, side: getCenterSquare({ width, height }).width, angle: 0 };
}

/** Crops the square `region` of `image` to an RGB image, with its levels multiplied by `gain`. */
export function cropImage(image, region, { size, gain = 1 }) {
  const tensor = warpToTensor(image, createSquareTransform(region, size), size);
  const data = new Uint8ClampedArray(tensor.map((level) => (level + 1) * 127.5 * gain));
  return { width: size, height: size, data };
}

/** Encodes the square `region` of `image` as the camera adapter would deliver it. */
export function renderFrame(image, region, { size = FRAME_SIZE, gain } = {}) {
  const { data } = cropImage(image, region, { size, gain });
  const rgba = new Uint8Array(size * size * 4);
  for (let pixel = 0; pixel < size * size; pixel++) {
    rgba.set(data.subarray(pixel * CHANNEL_COUNT, (pixel + 1) * CHANNEL_COUNT), pixel * 4);
  }
  return jpeg.encode({ width: size, height: size, data: rgba }, FRAME_QUALITY * 100).data;
}
