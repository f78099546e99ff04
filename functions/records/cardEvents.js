import { deriveJobCardStatus, OPEN_CARD_STATUSES, OPERATION_TYPES } from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { fetchCardSessions } from './openRecords.js';

function getNextCardId(session, event) {
  if (event.type === OPERATION_TYPES.jobCardStarted) return event.job_card_id;
  return session.job_card_id === event.job_card_id ? null : session.job_card_id;
}

async function planCardChanges(transaction, { plantRef, event, jobCardId, isHeldBySession }) {
  const jobCard = await fetchRecord(plantRef.collection('jobCards').doc(jobCardId), transaction);
  if (!OPEN_CARD_STATUSES.includes(jobCard?.status)) return null;

  const isEventCard = jobCardId === event.job_card_id;
  if (isEventCard && event.type === OPERATION_TYPES.jobCardCompleted) {
    return { status: 'completed', completed_at: event.occurred_at };
  }
  const sessions = await fetchCardSessions({ plantRef, jobCardId }, transaction);
  const status = deriveJobCardStatus(jobCard, {
    isHeld: isHeldBySession || sessions.some(({ id }) => id !== event.session_id),
    wasStarted: isEventCard && event.type === OPERATION_TYPES.jobCardStarted,
  });
  return status === jobCard.status ? null : { status };
}

/** Applies a `job_card_…` event to its session, its card and the card that the session had. */
export async function applyCardEvent(transaction, { plantRef, event }) {
  const sessionRef = plantRef.collection('checkSessions').doc(event.session_id);
  const session = await fetchRecord(sessionRef, transaction);
  if (!session) return;
  const nextCardId = getNextCardId(session, event);

  const jobCardIds = [...new Set([event.job_card_id, session.job_card_id])].filter(Boolean);
  const cardChanges = await Promise.all(
    jobCardIds.map((jobCardId) => {
      const isHeldBySession = session.check_out_at === null && jobCardId === nextCardId;
      return planCardChanges(transaction, { plantRef, event, jobCardId, isHeldBySession });
    }),
  );

  cardChanges.forEach((changes, index) => {
    const cardRef = plantRef.collection('jobCards').doc(jobCardIds[index]);
    if (changes) transaction.update(cardRef, changes);
  });
  if (nextCardId !== session.job_card_id) {
    transaction.update(sessionRef, { job_card_id: nextCardId });
  }
}
