/**
 * A frame is the centre square of a photo, as a JPEG of this many pixels a side. Decoding is the
 * slowest JavaScript step, and at this size a face in the oval still has the embedder's resolution.
 */
export const FRAME_SIZE = 192;

/** The JPEG quality of a frame, from 0 to 1. */
export const FRAME_QUALITY = 0.85;

export function getCenterSquare({ width, height }) {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
}
