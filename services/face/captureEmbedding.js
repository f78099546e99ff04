import pTimeout from 'p-timeout';
import { sleep } from '../../utils/sleep.js';

/** The wait before each frame. It lets exposure settle, and lets the person read a hint. */
const FRAME_INTERVAL_MS = 350;
const MAX_CONSECUTIVE_CAMERA_ERRORS = 3;
export const CAMERA_TIMEOUT_MS = 10_000;

/** Resolves to the frame, or to null when the camera fails or does not answer in time. */
function tryCaptureFrame(captureFrame) {
  return pTimeout(captureFrame(), { milliseconds: CAMERA_TIMEOUT_MS }).catch(() => null);
}

/**
 * Analyzes frames until one passes the quality checks, and calls `onHint` for each that does not.
 * Resolves to `{ embedding }`, to `{ failure: 'camera_failed' | 'model_failed' }`, or to null
 * once `signal` is aborted.
 */
export async function captureEmbedding({ captureFrame, faceEngine, onHint, signal }) {
  let cameraErrorCount = 0;
  while (cameraErrorCount < MAX_CONSECUTIVE_CAMERA_ERRORS) {
    await sleep(FRAME_INTERVAL_MS);
    if (signal.aborted) return null;

    const frame = await tryCaptureFrame(captureFrame);
    if (signal.aborted) return null;
    cameraErrorCount = frame ? 0 : cameraErrorCount + 1;
    if (!frame) continue;

    const analysis = await faceEngine.analyzeFrame(frame).catch(() => null);
    if (signal.aborted) return null;
    if (!analysis) return { failure: 'model_failed' };
    if (analysis.embedding) return { embedding: analysis.embedding };
    onHint(analysis.hint);
  }
  return { failure: 'camera_failed' };
}
