export * from './approvalPins.js';
export * from './embeddings.js';
export * from './enrolment.js';
export * from './matching.js';
