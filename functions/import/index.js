export { commitImport, previewImport } from './importCallables.js';
