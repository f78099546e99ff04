export { computePerformanceReport } from './computePerformanceReport.js';
export * from './outputSummary.js';
export * from './reportBuilder.js';
export { splitPlannedTime } from './reportFigures.js';
export * from './reportPeriods.js';
export * from './reportWindows.js';
export * from './timeSpans.js';
export * from './windowRollups.js';
