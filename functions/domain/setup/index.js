export * from './masterDataRecords.js';
export * from './masterDataSchemas.js';
export * from './plantSchemas.js';
export * from './shiftRules.js';
export * from './shiftVersions.js';
export * from './staffSchemas.js';
export * from './uniqueKeys.js';
export * from './usualReasons.js';
