import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';
import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { compileLiteRtModel } from './compileLiteRtModel.js';
import { LITERT_WASM_DIRECTORY, MODEL_PATHS } from './packageFiles.js';

/** LiteRT loads its Emscripten script as a web worker does, and expects a global factory from it. */
function importEmscriptenScript(scriptPath) {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname']);
  const createModule = runScript(createRequire(scriptPath), LITERT_WASM_DIRECTORY);
  // The runtime reports each accelerator that it registers on stderr. Failures still throw.
  globalThis.ModuleFactory = () => createModule({ printErr() {} });
}

async function startLiteRt() {
  globalThis.self ??= globalThis;
  globalThis.importScripts = importEmscriptenScript;
  // LiteRT prints a stack trace to warn that Node has no WebGPU, which the models do not use.
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(LITERT_WASM_DIRECTORY);
  } finally {
    console.warn = warn;
    delete globalThis.importScripts;
  }
}

async function compileModel(name) {
  await (getGlobalLiteRtPromise() ?? startLiteRt());
  return compileLiteRtModel(new Uint8Array(readFileSync(MODEL_PATHS[name])));
}

const modelPromises = {};

/** Loads one of the app's face models on LiteRT's WebAssembly build, once for each process. */
export function loadNodeModel(name) {
  modelPromises[name] ??= compileModel(name);
  return modelPromises[name];
}
