// An image is `{ width, height, data }` with RGB bytes. A tensor is a square of RGB floats in
// -1..1. The loops run without a JIT on the device, so they make no calls and allocate nothing.

export const CHANNEL_COUNT = 3;

const NORMALIZED_BYTES = Float32Array.from({ length: 256 }, (_, byte) => (byte - 127.5) / 127.5);

/** Scales a square `image` to a tensor of `size` pixels a side, by nearest neighbour. */
export function resizeToTensor({ width, data }, size) {
  const tensor = new Float32Array(size * size * CHANNEL_COUNT);
  const normalizedBytes = NORMALIZED_BYTES;
  const offsets = Int32Array.from(
    { length: size },
    (_, index) => Math.floor(((index + 0.5) * width) / size) * CHANNEL_COUNT,
  );

  let target = 0;
  for (let row = 0; row < size; row++) {
    const rowOffset = offsets[row] * width;
    for (let column = 0; column < size; column++) {
      const source = rowOffset + offsets[column];
      tensor[target++] = normalizedBytes[data[source]];
      tensor[target++] = normalizedBytes[data[source + 1]];
      tensor[target++] = normalizedBytes[data[source + 2]];
    }
  }
  return tensor;
}

/**
 * Samples `image` bilinearly into a tensor of `size` pixels a side. Tensor pixel (column, row)
 * comes from `origin + column * columnStep + row * rowStep`. Beyond the image, its edge repeats.
 */
export function warpToTensor({ width, height, data }, { origin, columnStep, rowStep }, size) {
  const tensor = new Float32Array(size * size * CHANNEL_COUNT);
  const stride = width * CHANNEL_COUNT;
  const { x: stepX, y: stepY } = columnStep;
  // Just inside the last pixel, so that the right and lower neighbours exist.
  const maxX = width - 1.001;
  const maxY = height - 1.001;

  let target = 0;
  for (let row = 0; row < size; row++) {
    let x = origin.x + row * rowStep.x;
    let y = origin.y + row * rowStep.y;
    for (let column = 0; column < size; column++, x += stepX, y += stepY) {
      const clampedX = x < 0 ? 0 : x > maxX ? maxX : x;
      const clampedY = y < 0 ? 0 : y > maxY ? maxY : y;
      // Weights are in 1/256ths, which keeps the arithmetic in integers.
      const fixedX = (clampedX * 256) | 0;
      const fixedY = (clampedY * 256) | 0;
      const weightX = fixedX & 255;
      const weightY = fixedY & 255;
      const lowerRight = weightX * weightY;
      const upperRight = (weightX << 8) - lowerRight;
      const lowerLeft = (weightY << 8) - lowerRight;
      const upperLeft = 65536 - lowerRight - upperRight - lowerLeft;

      let upper = (fixedY >> 8) * stride + (fixedX >> 8) * 3;
      let lower = upper + stride;
      for (const end = target + 3; target < end; target++, upper++, lower++) {
        const weightedSum =
          data[upper] * upperLeft +
          data[upper + 3] * upperRight +
          data[lower] * lowerLeft +
          data[lower + 3] * lowerRight;
        tensor[target] = NORMALIZED_BYTES[(weightedSum + 32768) >> 16];
      }
    }
  }
  return tensor;
}

/** Returns a batch of two tensors: `tensor`, then its left-right mirror image. */
export function appendMirrorImage(tensor, size) {
  const batch = new Float32Array(tensor.length * 2);
  const stride = size * CHANNEL_COUNT;
  batch.set(tensor);

  let target = tensor.length;
  for (let rowStart = 0; rowStart < tensor.length; rowStart += stride) {
    for (let source = rowStart + stride - 3; source >= rowStart; source -= 3) {
      batch[target++] = tensor[source];
      batch[target++] = tensor[source + 1];
      batch[target++] = tensor[source + 2];
    }
  }
  return batch;
}
