import {
  checkInOperator,
  startJobCard,
  submitEntryDraft,
  updateEntryDraft,
} from '../../redux/kiosk/index.js';

export function checkIn(kiosk, operatorId, options) {
  return kiosk.dispatch(checkInOperator({ operatorId, matchScore: 0.8, ...options }));
}

export async function startWork(kiosk, operatorId, jobCardId) {
  await checkIn(kiosk, operatorId);
  await kiosk.dispatch(startJobCard(jobCardId));
}

export function submitEntry(kiosk, values, options) {
  kiosk.dispatch(updateEntryDraft(values));
  return kiosk.dispatch(submitEntryDraft(options));
}
