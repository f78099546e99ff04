import { deriveJobCardStatus } from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { fetchCardSessions } from './openRecords.js';

/** Makes a job card active or paused according to the open sessions that have it. */
export function refreshCardStatus({ plantRef, jobCardId }) {
  const cardRef = plantRef.collection('jobCards').doc(jobCardId);
  return plantRef.firestore.runTransaction(async (transaction) => {
    const jobCard = await fetchRecord(cardRef, transaction);
    if (!jobCard) return;
    const sessions = await fetchCardSessions({ plantRef, jobCardId }, transaction);
    const status = deriveJobCardStatus(jobCard, { isHeld: sessions.length > 0 });
    if (status !== jobCard.status) transaction.update(cardRef, { status });
  });
}
