import {
  getLastActivityAt,
  getSessionEndAt,
  groupByKey,
  isNotVoided,
  sumBy,
  sumEntryQuantities,
} from '@shiftmark/domain';

/**
 * Totals one session without its voided records: `durationMs`, `stopDurations`, and `cards` of
 * `{ jobCardId, quantities }`. A session that timed out lasts until its last activity, as in reports.
 */
export function summarizeSession({ session, entries, downtimeEvents, now }) {
  const lastActivityAt = getLastActivityAt({ session, entries, downtimeEvents });
  const entriesByCard = groupByKey(entries.filter(isNotVoided), (entry) => entry.job_card_id);
  const sumStops = (isPlanned) =>
    sumBy(
      downtimeEvents.filter((event) => isNotVoided(event) && event.planned === isPlanned),
      (event) => (event.end_at ?? now) - event.start_at,
    );
  return {
    durationMs: getSessionEndAt({ session, lastActivityAt, now }) - session.check_in_at,
    stopDurations: { plannedMs: sumStops(true), unplannedMs: sumStops(false) },
    cards: [...entriesByCard].map(([jobCardId, cardEntries]) => ({
      jobCardId,
      quantities: sumEntryQuantities(cardEntries),
    })),
  };
}
