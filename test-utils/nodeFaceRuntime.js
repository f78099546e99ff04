// LiteRT's WebAssembly loader does not run inside Jest's sandbox, so Node loads these modules.
// They then stay loaded for every test file of a worker.
const { createRequire } = process.getBuiltinModule('node:module');
const requireInNode = createRequire(__filename);

export const { loadNodeModel } = requireInNode('../dev/face/loadNodeModel.js');
export const { renderSampleFrame } = requireInNode('../dev/face/renderSampleFrame.js');
export const { embedSampleFace } = requireInNode('../dev/face/embedSampleFace.js');
export const { MODEL_PATHS } = requireInNode('../dev/face/packageFiles.js');
