export * from './masterDataRecords.js';
export * from './masterDataSchemas.js';
export * from './uniqueKeys.js';
export * from './usualReasons.js';
