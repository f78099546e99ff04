import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FRAME_SIZE } from '../../services/face/frameFormat.js';
import { MODEL_ROUTE, SAMPLE_ROUTE, WASM_ROUTE } from './assetUrls.js';
import { LITERT_WASM_DIRECTORY, MODEL_PATHS } from './packageFiles.js';
import { renderSampleFrame } from './renderSampleFrame.js';

const MAX_SAMPLE_SIZE = 640;

const FILE_PATHS_BY_ROUTE = new Map([
  ...Object.entries(MODEL_PATHS).map(([name, path]) => [MODEL_ROUTE + name, path]),
  ...readdirSync(LITERT_WASM_DIRECTORY).map((name) => [
    WASM_ROUTE + name,
    join(LITERT_WASM_DIRECTORY, name),
  ]),
]);

function getContentType(filePath) {
  if (filePath.endsWith('.js')) return 'text/javascript';
  return filePath.endsWith('.wasm') ? 'application/wasm' : 'application/octet-stream';
}

/** Returns `{ contentType, body }` for the URL of a model, a LiteRT file or a sample, else null. */
export function readFaceAsset({ pathname, searchParams }) {
  if (pathname === SAMPLE_ROUTE) {
    const body = renderSampleFrame({
      faceName: searchParams.get('faceName'),
      defect: searchParams.get('defect'),
      captureIndex: Number(searchParams.get('captureIndex')),
      size: Math.min(Number(searchParams.get('size')) || FRAME_SIZE, MAX_SAMPLE_SIZE),
    });
    return { contentType: 'image/jpeg', body };
  }
  const filePath = FILE_PATHS_BY_ROUTE.get(pathname);
  return filePath ? { contentType: getContentType(filePath), body: readFileSync(filePath) } : null;
}
