import jpeg from 'jpeg-js';

/** Returns `{ width, height, data }` with RGB bytes. These options need no `Buffer`. */
export function decodeJpeg(jpegBytes) {
  return jpeg.decode(jpegBytes, { useTArray: true, formatAsRGBA: false });
}
