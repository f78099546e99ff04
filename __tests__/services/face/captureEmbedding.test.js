import { MINUTE_MS } from '@shiftmark/domain';
import { captureEmbedding } from '../../../services/face/captureEmbedding.js';
import { createTestFaceServices } from '../../../test-utils/faceServices.js';
import { renderSampleFrame } from '../../../test-utils/nodeFaceRuntime.js';

const { faceEngine } = createTestFaceServices();
const goodFrame = renderSampleFrame({ faceName: 'face1' });

function startCapture(options) {
  const signal = new AbortController().signal;
  return captureEmbedding({ faceEngine, onHint() {}, signal, ...options });
}

afterEach(() => jest.useRealTimers());

test('carries on after one failed photo', async () => {
  const captureFrame = jest
    .fn()
    .mockRejectedValueOnce(new Error('Busy'))
    .mockResolvedValue(goodFrame);
  expect(await startCapture({ captureFrame })).toHaveProperty('embedding');
});

test('reports a camera that never answers as failed', async () => {
  jest.useFakeTimers();
  const capture = startCapture({ captureFrame: () => new Promise(() => {}) });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await capture).toEqual({ failure: 'camera_failed' });
});

test('reports a frame that cannot be analyzed as a model failure', async () => {
  const captureFrame = async () => new Uint8Array(10);
  expect(await startCapture({ captureFrame })).toEqual({ failure: 'model_failed' });
});

test('discards a photo that was taken while it was aborted', async () => {
  const controller = new AbortController();
  async function captureFrame() {
    controller.abort();
    return goodFrame;
  }
  expect(await startCapture({ captureFrame, signal: controller.signal })).toBeNull();
});
