import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { filterJobCards, isJobCardOpen, sortJobCards } from '@shiftmark/domain';
import { projectJobCard } from '../../../services/kiosk/projectJobCard.js';
import { selectCurrentShift, selectPairing } from './cacheSelectors.js';
import { createLatestSelector } from './createLatestSelector.js';
import {
  selectOpenSession,
  selectPlantOpenSessions,
  selectProjection,
} from './projectionSelectors.js';

// An unchanged card keeps its identity, so its row does not render again.
const getProjectedCard = weakMapMemoize(projectJobCard);

const selectHeldCardIds = createSelector(
  selectPlantOpenSessions,
  (sessions) => new Set(sessions.map((session) => session.job_card_id)),
);

export function selectJobCard(state, jobCardId) {
  const { serverJobCards, jobCardChanges } = selectProjection(state);
  const jobCard = serverJobCards.get(jobCardId);
  if (!jobCard) return null;
  const isHeld = selectHeldCardIds(state).has(jobCardId);
  return getProjectedCard(jobCard, jobCardChanges.get(jobCardId), isHeld);
}

/** The open session's card, while it can take entries. */
export function selectActiveJobCard(state) {
  const jobCard = selectJobCard(state, selectOpenSession(state)?.job_card_id);
  return jobCard && isJobCardOpen(jobCard) ? jobCard : null;
}

const selectJobCards = createSelector(
  [selectProjection, selectHeldCardIds],
  ({ serverJobCards, jobCardChanges }, heldCardIds) =>
    [...serverJobCards.values()].map((card) =>
      getProjectedCard(card, jobCardChanges.get(card.id), heldCardIds.has(card.id)),
    ),
);

export const selectOpenJobCards = createSelector(selectJobCards, (cards) =>
  sortJobCards(cards.filter(isJobCardOpen)),
);

export const selectCompletedJobCards = createSelector(selectJobCards, (cards) =>
  cards.filter((card) => card.status === 'completed'),
);

export const selectJobCardLists = createLatestSelector(
  [
    selectOpenJobCards,
    (state) => selectOpenSession(state)?.operator_id,
    (state) => selectPairing(state)?.machine_id,
    (state, now) => selectCurrentShift(state, now)?.shift_id,
  ],
  (allOpen, operatorId, machineId, shiftId) => ({
    mine: filterJobCards(allOpen, { filters: ['mine'], operatorId }),
    machine: filterJobCards(allOpen, { filters: ['machine'], machineId, shiftId }),
    allOpen,
  }),
);
