// This import comes first, because each function reads the global options when it is defined.
import './lib/globalOptions.js';
import { initializeApp } from 'firebase-admin/app';

initializeApp();

export * from './corrections/index.js';
export * from './face/index.js';
export * from './import/index.js';
export * from './pairing/index.js';
export * from './performance/index.js';
export * from './records/index.js';
export * from './setup/index.js';
export * from './signals/index.js';
export * from './staff/index.js';
