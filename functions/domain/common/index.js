export * from './collections.js';
export * from './durations.js';
export * from './fieldSchemas.js';
export * from './languages.js';
export * from './roles.js';
export * from './storedRecords.js';
