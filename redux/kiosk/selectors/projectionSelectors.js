import { createSelector } from '@reduxjs/toolkit';
import { isNotVoided } from '@shiftmark/domain';
import { projectOperations } from '../../../services/kiosk/projection.js';
import { createServerView } from '../../../services/kiosk/serverView.js';
import { selectPairing, selectSources } from './cacheSelectors.js';
import { selectProjectedOperations } from './syncSelectors.js';

const selectServerView = createSelector(selectSources, createServerView);

/** The last server state with the kiosk's own operations applied. */
export const selectProjection = createSelector(
  [selectServerView, selectProjectedOperations, selectPairing],
  projectOperations,
);

const selectMachineId = (state) => selectPairing(state)?.machine_id;

/** The open sessions of the whole plant. */
export const selectPlantOpenSessions = createSelector(selectProjection, ({ sessions }) =>
  [...sessions.values()].filter((session) => session.check_out_at === null),
);

export const selectSessions = createSelector(
  [selectProjection, selectMachineId],
  ({ sessions }, machineId) =>
    [...sessions.values()].filter((session) => session.machine_id === machineId),
);

export const selectDowntimeEvents = createSelector(selectProjection, ({ downtimeEvents }) =>
  [...downtimeEvents.values()].filter(isNotVoided),
);

export const selectEntries = createSelector(selectProjection, ({ entries }) =>
  entries.filter(isNotVoided),
);

/** The latest one, since a session that the server is about to refuse can overlap the server's. */
export const selectOpenSession = createSelector(
  selectSessions,
  (sessions) => sessions.findLast((session) => session.check_out_at === null) ?? null,
);

/** The operator's stop comes before a signal's, which the server ends when both are open. */
export const selectOpenDowntime = createSelector(selectDowntimeEvents, (events) => {
  const openEvents = events.filter((event) => event.end_at === null);
  return openEvents.findLast((event) => event.source === 'operator') ?? openEvents[0] ?? null;
});

/** The remark typed for the open stop, which is saved when the stop ends. */
export function selectDowntimeRemarks(state) {
  const draft = state.kioskDevice.downtimeDraft;
  return draft && draft.downtimeId === selectOpenDowntime(state)?.id ? draft.remarks : '';
}
