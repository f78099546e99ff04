import { createSampleCamera } from '../dev/face/createSampleCamera.jsx';
import { createFaceEngine } from '../services/face/createFaceEngine.js';
import { loadNodeModel, renderSampleFrame } from './nodeFaceRuntime.js';

/** Returns a camera that shows sample faces, and the app's face pipeline on the real models. */
export function createTestFaceServices() {
  return {
    camera: createSampleCamera({ loadFrame: renderSampleFrame }),
    faceEngine: createFaceEngine(loadNodeModel),
  };
}
