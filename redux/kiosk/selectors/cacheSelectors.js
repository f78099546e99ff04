import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  expandShiftVersions,
  indexById,
  isOperatorActive,
  resolveShiftOccurrence,
} from '@shiftmark/domain';
import { sortByText } from '../../../utils/textSorting.js';
import { getCacheScope } from '../slices/kioskCacheSlice.js';

const NO_SOURCES = {};
const NO_RECORDS = [];
const REQUIRED_SOURCES = [
  'plant',
  'machine',
  'shifts',
  'operators',
  'reasons',
  'openJobCards',
  'openSessions',
  'openDowntime',
];

export const selectPairing = (state) => state.identity.kioskPairing;

/** The cached records by source name. What was cached for another machine is not shown. */
export function selectSources(state) {
  const pairing = selectPairing(state);
  const isOwnCache = pairing && state.kioskCache.scope === getCacheScope(pairing);
  return isOwnCache ? state.kioskCache.sources : NO_SOURCES;
}

export const createSourceSelector = (name) => (state) => selectSources(state)[name] ?? NO_RECORDS;

export const selectPlant = (state) => selectSources(state).plant?.[0] ?? null;
export const selectMachine = (state) => selectSources(state).machine?.[0] ?? null;

export function selectIsCacheReady(state) {
  const sources = selectSources(state);
  const hasSources = REQUIRED_SOURCES.every((name) => name in sources);
  return hasSources && selectPlant(state) !== null && selectMachine(state) !== null;
}

export const selectMatchThreshold = (state) => selectPlant(state)?.match_threshold ?? null;

export const selectOperators = createSourceSelector('operators');
const selectShifts = createSourceSelector('shifts');
const selectReasons = createSourceSelector('reasons');

export const selectOperatorsById = createSelector(selectOperators, indexById);
const selectShiftsById = createSelector(selectShifts, indexById);
export const selectReasonsById = createSelector(selectReasons, indexById);

export const selectMachinesById = createSelector(
  [createSourceSelector('machines'), createSourceSelector('machine')],
  (machines, ownMachine) => indexById([...machines, ...ownMachine]),
);

export const selectActiveOperators = createSelector(selectOperators, (operators) =>
  sortByText(operators.filter(isOperatorActive), 'full_name'),
);

export const selectActiveReasons = createSelector(
  [selectReasons, (state, kind) => kind],
  (reasons, kind) =>
    sortByText(
      reasons.filter((reason) => reason.kind === kind && reason.active),
      'label',
    ),
);

export const selectRunIntervals = createSelector(
  [createSourceSelector('endedRunIntervals'), createSourceSelector('openRunIntervals')],
  (endedIntervals, openIntervals) => [...endedIntervals, ...openIntervals],
);

/** The `shifts` and `timezone` arguments of the domain's shift functions, or null until cached. */
export const selectShiftCalendar = createSelector([selectShifts, selectPlant], (shifts, plant) =>
  plant ? { shifts: expandShiftVersions(shifts), timezone: plant.timezone } : null,
);

const getNamedOccurrence = weakMapMemoize((shift, shiftDate, startAt, endAt) => ({
  shift_id: shift.id,
  shift_date: shiftDate,
  start_at: startAt,
  end_at: endAt,
  name: shift.name,
}));

/** The shift occurrence that holds `now`, with its name. It is one object while it lasts. */
export function selectCurrentShift(state, now) {
  const calendar = selectShiftCalendar(state);
  const occurrence = calendar && resolveShiftOccurrence({ ...calendar, timestamp: now });
  if (!occurrence) return null;
  const shift = selectShiftsById(state)[occurrence.shift_id];
  return getNamedOccurrence(shift, occurrence.shift_date, occurrence.start_at, occurrence.end_at);
}
