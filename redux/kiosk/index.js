export {
  chooseDowntimeReason,
  endDowntime,
  explainDowntime,
  updateDowntimeRemarks,
} from './actions/downtimeActions.js';
export {
  repeatLastEntry,
  submitEntryDraft,
  toDraftEntryValues,
  undoLastEntry,
  updateEntryDraft,
} from './actions/entryActions.js';
export { finishJobCard, pauseJobCard, startJobCard } from './actions/jobCardActions.js';
export { callSupervisor, checkInOperator, checkOutOperator } from './actions/sessionActions.js';
export * from './selectors/cacheSelectors.js';
export * from './selectors/entrySelectors.js';
export * from './selectors/jobCardSelectors.js';
export * from './selectors/projectionSelectors.js';
export * from './selectors/sessionSelectors.js';
export * from './selectors/syncSelectors.js';
export { requestSync } from './slices/kioskConnectionSlice.js';
