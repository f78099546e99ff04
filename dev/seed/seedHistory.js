import {
  addDaysToDate,
  expandShiftVersions,
  listShiftOccurrences,
  toLocalDate,
  USUAL_REASONS,
} from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../../functions/lib/firestoreReads.js';
import { generateHistory } from './history/generateHistory.js';
import { writeHistory } from './history/writeHistory.js';

const HISTORY_DAY_COUNT = 30;

// The generator draws early reasons most often, and the usual reasons start with the common stops.
const getReasonRank = ({ icon }) => USUAL_REASONS.findIndex((usual) => usual.icon === icon);

/** Writes 30 days of closed records for the plant's master data, up to the shift in progress. */
export async function seedHistory({ plantRef, now }) {
  const [{ timezone }, machines, shifts, operators, reasons] = await Promise.all([
    fetchRecord(plantRef),
    ...['machines', 'shifts', 'operators', 'reasons'].map((collectionName) =>
      fetchRecords(plantRef.collection(collectionName)),
    ),
  ]);
  const today = toLocalDate(now, timezone);
  const occurrences = listShiftOccurrences({
    shifts: expandShiftVersions(shifts),
    timezone,
    fromDate: addDaysToDate(today, -HISTORY_DAY_COUNT),
    toDate: today,
  });

  const history = generateHistory({
    machines: machines.filter((machine) => !machine.archived),
    operators: operators.filter((operator) => operator.active),
    reasons: reasons
      .filter((reason) => reason.active)
      .sort((first, second) => getReasonRank(first) - getReasonRank(second)),
    occurrences: occurrences.filter((occurrence) => occurrence.end_at <= now),
    entriesPerShift: 5,
    weekendStaffing: 0.5,
  });
  await writeHistory(plantRef, history);
}
