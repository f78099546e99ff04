import { createSelector } from '@reduxjs/toolkit';
import {
  isNotVoided,
  QUANTITY_FIELDS,
  sumBy,
  sumEntryQuantities,
  UNDO_WINDOW_MS,
} from '@shiftmark/domain';
import { EMPTY_DRAFT_VALUES } from '../slices/entryDraftSlice.js';
import { selectMachine } from './cacheSelectors.js';
import { selectOpenSession, selectProjection } from './projectionSelectors.js';
import { selectConnection } from './syncSelectors.js';

export const selectIsOwnDraft = (state) =>
  state.entryDraft.operatorId === selectOpenSession(state)?.operator_id;

export const selectEntryDraft = (state) =>
  selectIsOwnDraft(state) ? state.entryDraft.values : EMPTY_DRAFT_VALUES;

export function selectHasEntryDraft(state) {
  const draft = selectEntryDraft(state);
  return draft.remarks !== '' || QUANTITY_FIELDS.some((field) => draft[field] !== 0);
}

const isOnActiveCard = (entry, session) =>
  entry.session_id === session?.id && entry.job_card_id === session.job_card_id;

/** The session's last valid entry on its card. */
export const selectLastValidEntry = createSelector(
  [selectProjection, selectOpenSession],
  ({ entries }, session) =>
    entries.findLast((entry) => isOnActiveCard(entry, session) && isNotVoided(entry)) ?? null,
);

/** The session's last entry on its card, voided or not. */
export const selectLastEntry = createSelector(
  [selectProjection, selectOpenSession],
  ({ entries }, session) => entries.findLast((entry) => isOnActiveCard(entry, session)) ?? null,
);

/** Only the last entry can be undone, so a second tap on Undo never reaches the one before. */
export function selectUndoableEntry(state, now) {
  const entry = selectLastEntry(state);
  const isUndoable = entry?.status === 'valid' && now - entry.recorded_at <= UNDO_WINDOW_MS;
  return isUndoable ? entry : null;
}

export const selectSessionQuantities = createSelector(
  [selectProjection, selectOpenSession],
  ({ entries }, session) =>
    sumEntryQuantities(entries.filter((entry) => entry.session_id === session?.id)),
);

/** The machine's part total less what the session has logged. It rises as parts go unlogged. */
export function selectPartBalance(state) {
  const quantities = selectSessionQuantities(state);
  const partTotal = selectMachine(state)?.signal?.part_total ?? 0;
  return partTotal - sumBy(QUANTITY_FIELDS, (field) => quantities[field]);
}

/** Parts that the machine counted in this session and nobody logged, or null when not known. */
export function selectUnloggedPartCount(state) {
  const { partBaseline } = state.kioskDevice;
  const session = selectOpenSession(state);
  const hasBaseline = session !== null && partBaseline?.sessionId === session.id;
  const hasLiveSignal = selectMachine(state)?.signal && selectConnection(state) === 'online';
  if (!hasBaseline || !hasLiveSignal) return null;
  return Math.max(0, selectPartBalance(state) - partBaseline.balance);
}
