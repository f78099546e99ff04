export * from './hourlyOutput.js';
export * from './timelinePeriods.js';
export * from './timelineSegments.js';
