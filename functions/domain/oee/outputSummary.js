import { groupByKey, isNotVoided, SECOND_MS, sumBy } from '../common/index.js';
import { DEFECT_FIELDS, getDefectReasonIds, sumEntryQuantities } from '../records/index.js';
import { findWindowAt, getWindowKey } from './reportWindows.js';

/** The total count of OEE. A reworked part is counted once it is logged as good or lost. */
export function getTotalCount({ good, rejected, scrap }) {
  return good + rejected + scrap;
}

function getIdealMs(entry) {
  return Math.round((entry.ideal_cycle_sec ?? 0) * SECOND_MS * getTotalCount(entry));
}

function sumDefectsByReason(entries) {
  const defects = entries.flatMap((entry) => {
    const reasonIds = getDefectReasonIds(entry);
    return DEFECT_FIELDS.filter((field) => entry[field] > 0).map((field) => ({
      field,
      reason_id: reasonIds[field],
      count: entry[field],
    }));
  });
  const groups = groupByKey(defects, (defect) => `${defect.field} ${defect.reason_id}`);
  return [...groups.values()].map((group) => ({
    ...group[0],
    count: sumBy(group, (defect) => defect.count),
  }));
}

/**
 * Summarizes one machine's `entries` in `windows`. Returns a Map from the key of each window that
 * has any to `{ operator_id, good, rejected, rework, scrap, ideal_ms, defects }` for each operator.
 */
export function summarizeOutputByWindow({ entries, windows }) {
  const entriesByWindow = groupByKey(entries.filter(isNotVoided), (entry) =>
    findWindowAt(windows, entry.recorded_at),
  );
  entriesByWindow.delete(undefined);

  const summarizeOperator = ([operatorId, operatorEntries]) => ({
    operator_id: operatorId,
    ...sumEntryQuantities(operatorEntries),
    ideal_ms: sumBy(operatorEntries, getIdealMs),
    defects: sumDefectsByReason(operatorEntries),
  });
  return new Map(
    [...entriesByWindow].map(([reportWindow, windowEntries]) => [
      getWindowKey(reportWindow),
      [...groupByKey(windowEntries, (entry) => entry.operator_id ?? null)].map(summarizeOperator),
    ]),
  );
}
