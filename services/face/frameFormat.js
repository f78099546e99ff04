/**
 * A frame is the square around the oval in a photo, as a JPEG of this many pixels a side. Decoding is the
 * slowest JavaScript step, and at this size a face in the oval still has the embedder's resolution.
 */
export const FRAME_SIZE = 192;

/** The JPEG quality of a frame, from 0 to 1. */
export const FRAME_QUALITY = 0.85;

/** The share of the photo's shorter side that a frame covers. The oval lies within it. */
const FRAME_COVERAGE = 0.8;

/** Returns the rectangle of a photo that becomes its frame. */
export function getCenterSquare({ width, height }) {
  const side = Math.round(Math.min(width, height) * FRAME_COVERAGE);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
}
