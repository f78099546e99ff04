export * from './machineCounts.js';
export * from './partCounting.js';
export * from './runIntervals.js';
export * from './signalCursor.js';
export * from './signalDowntime.js';
export * from './signalSchema.js';
export * from './signalWindow.js';
