import { findLatestOccurrence, MINUTE_MS, sumEntryQuantities } from '@shiftmark/domain';
import { ENROLLED_SAMPLE_COUNT } from '../face/sampleFaces.js';
import { createSeededRandom } from './seededRandom.js';
import { simulateShift } from './history/simulateShift.js';

const ENTRY_INTERVAL_MS = 25 * MINUTE_MS;

function simulateShiftSoFar({ occurrence, now, ...context }) {
  const elapsedShare = (now - occurrence.start_at) / (occurrence.end_at - occurrence.start_at);
  const entryCount = Math.floor((now - occurrence.start_at) / ENTRY_INTERVAL_MS);
  const records = simulateShift({
    ...context,
    occurrence: {
      ...occurrence,
      end_at: now,
      planned_break_min: occurrence.planned_break_min * elapsedShare,
    },
    profile: { speed: 0.9, stopProbability: entryCount > 0 ? 0.45 : 0, defectRate: 0.04 },
    entryCount,
  });
  // In a shift's first minutes the simulated check-in and check-out could cross.
  const times = entryCount > 0 ? {} : { check_in_at: occurrence.start_at, check_out_at: now };
  return { ...records, session: { ...records.session, ...times } };
}

/**
 * Returns `masterData` with the records of the shift in progress. The first machine's operator has
 * just checked out, the last machine is unused, and each of the others has an open session.
 */
export function addShiftInProgress(masterData, { timezone, now }) {
  const { machines, shifts, operators, reasons } = masterData;
  const occurrence = findLatestOccurrence({ shifts, timezone, timestamp: now });
  const shiftIndex = shifts.findIndex(({ id }) => id === occurrence.shift_id);
  // The operators with sample faces stay free to check in at the demo kiosk.
  const crew = operators.filter(
    (_, index) => index >= ENROLLED_SAMPLE_COUNT && index % shifts.length === shiftIndex,
  );
  const random = createSeededRandom(42);

  const results = [operators[0], ...crew].map((operator, index) => {
    const jobCard = masterData.jobCards[index];
    const result = simulateShiftSoFar({
      random,
      reasons,
      occurrence,
      now,
      operator,
      machine: machines[index],
      jobCardId: jobCard.id,
    });
    const isOpen = index > 0;
    const totals = sumEntryQuantities(result.entries);
    return {
      ...result,
      session: isOpen
        ? { ...result.session, check_out_at: null, close_reason: null }
        : result.session,
      machine: {
        ...machines[index],
        status: isOpen ? 'running' : 'idle',
        status_at: result.session.check_out_at,
      },
      jobCard: {
        ...jobCard,
        status: isOpen ? 'active' : 'paused',
        qty_good: totals.good,
        qty_rejected: totals.rejected,
        qty_rework: totals.rework,
        qty_scrap: totals.scrap,
      },
    };
  });

  return {
    ...masterData,
    machines: machines.map((machine, index) => results[index]?.machine ?? machine),
    jobCards: masterData.jobCards.map((jobCard, index) => results[index]?.jobCard ?? jobCard),
    checkSessions: results.map(({ session }) => session),
    productionEntries: results.flatMap(({ entries }) => entries),
    downtimeEvents: results.flatMap(({ downtimeEvents }) => downtimeEvents),
  };
}
