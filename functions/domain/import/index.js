export * from './importFields.js';
export * from './importOptions.js';
