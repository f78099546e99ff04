import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { averageEmbeddings, indexById, matchOperator } from '@shiftmark/domain';
import jpeg from 'jpeg-js';
import { ENROLLED_SAMPLE_COUNT, SAMPLE_FACE_NAMES } from '../../../dev/face/sampleFaces.js';
import { createFaceEngine } from '../../../services/face/createFaceEngine.js';
import {
  embedSampleFace,
  loadNodeModel,
  MODEL_PATHS,
  renderSampleFrame,
} from '../../../test-utils/nodeFaceRuntime.js';

const faceEngine = createFaceEngine(loadNodeModel);
const analyzeSample = (parameters) => faceEngine.analyzeFrame(renderSampleFrame(parameters));

// Each sample face is one photo at several scales, angles and exposures. These tests therefore
// cover the pipeline's wiring. Its accuracy is measured by `npm run benchmark:face`.
describe('a fourth capture', () => {
  const enrolledNames = SAMPLE_FACE_NAMES.slice(0, ENROLLED_SAMPLE_COUNT);
  const operatorsById = indexById(enrolledNames.map((id) => ({ id, active: true })));
  const templates = [];

  beforeAll(async () => {
    for (const faceName of enrolledNames) {
      const embedding = averageEmbeddings(await embedSampleFace(faceName));
      templates.push({ operator_id: faceName, embedding });
    }
  });

  async function identify(faceName) {
    const { embedding } = await analyzeSample({ faceName, captureIndex: 3 });
    return matchOperator(embedding, { templates, operatorsById });
  }

  test.each(enrolledNames)('of enrolled %s matches them', async (faceName) => {
    expect((await identify(faceName)).operator.id).toBe(faceName);
  });

  test.each(SAMPLE_FACE_NAMES.slice(ENROLLED_SAMPLE_COUNT))(
    'of stranger %s matches nobody',
    async (faceName) => {
      expect(await identify(faceName)).toBeNull();
    },
  );
});

describe('hints', () => {
  test('an empty scene gets no_face', async () => {
    expect(await analyzeSample({ faceName: null })).toEqual({ embedding: null, hint: 'no_face' });
  });

  test.each(['too_small', 'too_dark', 'blurred', 'turned'])('a frame gets %s', async (defect) => {
    const analysis = await analyzeSample({ faceName: 'face1', defect });
    expect(analysis).toEqual({ embedding: null, hint: defect });
  });

  test('a black frame gets too_dark, not no_face', async () => {
    const frame = jpeg.encode({ width: 64, height: 64, data: new Uint8Array(64 * 64 * 4) }).data;
    expect((await faceEngine.analyzeFrame(frame)).hint).toBe('too_dark');
  });
});

describe('failures', () => {
  test('rejects bytes that are not a JPEG', async () => {
    await expect(faceEngine.analyzeFrame(new Uint8Array(10))).rejects.toThrow('SOI not found');
  });

  test('rejects a frame that is not square', async () => {
    const frame = jpeg.encode({ width: 16, height: 8, data: new Uint8Array(16 * 8 * 4) }).data;
    await expect(faceEngine.analyzeFrame(frame)).rejects.toThrow('16 x 8');
  });

  test('loads the models again after a failed load', async () => {
    const loadModel = jest.fn(loadNodeModel).mockRejectedValueOnce(new Error('Out of memory'));
    const engine = createFaceEngine(loadModel);
    await expect(engine.load()).rejects.toThrow('Out of memory');
    const { hint } = await engine.analyzeFrame(renderSampleFrame({ faceName: 'face1' }));
    expect(hint).toBeNull();
  });
});

// A different embedder file makes every stored template invalid. Change FACE_MODEL_ID with it.
test.each([
  ['detector', '3bc182eb9f33925d9e58b5c8d59308a760f4adea8f282370e428c51212c26633'],
  ['landmarker', '946543640bd17e5275f442646422a4816441bb00897439a69bc9ea5fcf1fe601'],
  ['embedder', 'd8ba40c0127fb8ca9917e8fddc79bbbda063657bc92a496d34da0bc8a760443b'],
])('the %s file is the one that was measured', (name, expectedDigest) => {
  const digest = createHash('sha256').update(readFileSync(MODEL_PATHS[name])).digest('hex');
  expect(digest).toBe(expectedDigest);
});
