import { deriveJobCardStatus, OPEN_CARD_STATUSES, QUANTITY_FIELDS } from '@shiftmark/domain';

/** Returns `jobCard` with the projection's `changes`, if any. `isHeld`: an open session has it. */
export function projectJobCard(jobCard, changes, isHeld) {
  const status = deriveJobCardStatus(jobCard, { isHeld, wasStarted: changes?.wasStarted });
  if (!changes) return status === jobCard.status ? jobCard : { ...jobCard, status };

  const projectedCard = { ...jobCard, status };
  for (const field of QUANTITY_FIELDS) projectedCard[`qty_${field}`] += changes[field];
  if (changes.completedAt !== null && OPEN_CARD_STATUSES.includes(status)) {
    return { ...projectedCard, status: 'completed', completed_at: changes.completedAt };
  }
  return projectedCard;
}
