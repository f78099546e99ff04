export * from './calendarDates.js';
export * from './sessionTimeout.js';
export * from './shiftOccurrences.js';
export * from './timeZones.js';
