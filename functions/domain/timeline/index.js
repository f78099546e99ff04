export * from './hourlyOutput.js';
export * from './timelineSegments.js';
