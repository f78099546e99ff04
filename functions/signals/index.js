export { postSignal } from './postSignal.js';
export { createSignalKey, revokeSignalKey } from './signalKeyCallables.js';
