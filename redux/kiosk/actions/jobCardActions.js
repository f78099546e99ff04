import { buildJobCardOperation, isJobCardOpen, OPERATION_TYPES } from '@shiftmark/domain';
import { selectActiveJobCard, selectJobCard } from '../selectors/jobCardSelectors.js';
import { createKioskAction, createRefusedResult, UNCHANGED } from './createKioskAction.js';

function planCardEvent({ session, build }, type, jobCardId) {
  return { operations: [build(buildJobCardOperation, { type, session, jobCardId })] };
}

/** Starting a card pauses the session's previous one. */
export const startJobCard = createKioskAction((jobCardId, context) => {
  if (!context.session) return createRefusedResult('noSession');
  const jobCard = selectJobCard(context.state, jobCardId);
  if (!jobCard || !isJobCardOpen(jobCard)) return createRefusedResult('cardClosed');
  if (context.session.job_card_id === jobCardId) return UNCHANGED;
  return planCardEvent(context, OPERATION_TYPES.jobCardStarted, jobCardId);
});

export const pauseJobCard = createKioskAction((_, context) => {
  const jobCardId = context.session?.job_card_id;
  return jobCardId ? planCardEvent(context, OPERATION_TYPES.jobCardPaused, jobCardId) : UNCHANGED;
});

export const finishJobCard = createKioskAction((_, context) => {
  const jobCard = selectActiveJobCard(context.state);
  return jobCard ? planCardEvent(context, OPERATION_TYPES.jobCardCompleted, jobCard.id) : UNCHANGED;
});
