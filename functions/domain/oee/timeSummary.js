import { compareText, groupByKey, MINUTE_MS, sumBy } from '../common/index.js';
import { getBreakInterval } from '../time/index.js';
import { absorbNegativeValues, apportionTotal } from './apportionment.js';

const sumDurations = (slices) => sumBy(slices, (slice) => slice.durationMs);

/** Of overlapping sessions, the later check-in has the machine. */
function compareSessions(first, second) {
  return second.start_at - first.start_at || compareText(first.operator_id, second.operator_id);
}

/** Of overlapping downtime, the operator's event decides, then the earlier one. */
function compareDowntime(first, second) {
  return (
    Number(first.kind === 'signal_downtime') - Number(second.kind === 'signal_downtime') ||
    first.start_at - second.start_at ||
    Number(first.planned) - Number(second.planned) ||
    compareText(first.reason_id ?? '', second.reason_id ?? '')
  );
}

/** Cuts a window's counted time into slices, in each of which operator and state are constant. */
function listCountedSlices(reportWindow, spans, now) {
  const isShift = reportWindow.shift_id !== null;
  if (isShift && !spans.some((span) => span.is_counted)) return [];

  const sessions = spans.filter((span) => span.kind === 'session').sort(compareSessions);
  const countedSessions = sessions.filter((span) => span.is_counted);
  const downtime = spans.filter((span) => span.kind.endsWith('_downtime')).sort(compareDowntime);
  const breaks = [getBreakInterval(reportWindow)].filter(Boolean);

  const startAt = reportWindow.start_at;
  const endAt = Math.min(reportWindow.end_at, now);
  const edges = [...sessions, ...downtime, ...breaks].flatMap((span) => [
    span.start_at,
    span.end_at,
  ]);
  const boundaries = [...new Set([startAt, endAt, ...edges])]
    .filter((timestamp) => startAt <= timestamp && timestamp <= endAt)
    .sort((first, second) => first - second);

  return boundaries.slice(0, -1).flatMap((timestamp, index) => {
    const holdsSlice = (span) => span.start_at <= timestamp && timestamp < span.end_at;
    if (!isShift && !countedSessions.some(holdsSlice)) return [];
    const isBreak = breaks.some(holdsSlice);
    return {
      durationMs: boundaries[index + 1] - timestamp,
      operatorId: sessions.find(holdsSlice)?.operator_id ?? null,
      isBreak,
      downtime: isBreak ? undefined : downtime.find(holdsSlice),
    };
  });
}

/** Returns the break time of each group of slices: its part of a fixed break, else pro rata. */
function listBreakTimes(reportWindow, sliceGroups) {
  if (reportWindow.break_start_at !== null) {
    return sliceGroups.map((slices) => sumDurations(slices.filter((slice) => slice.isBreak)));
  }
  const windowMs = reportWindow.end_at - reportWindow.start_at;
  const fullBreakMs = Math.min(reportWindow.planned_break_min * MINUTE_MS, windowMs);
  const breakMs = Math.round((fullBreakMs * sumDurations(sliceGroups.flat())) / windowMs);
  return apportionTotal(breakMs, sliceGroups.map(sumDurations));
}

function sumDowntimeByReason(slices) {
  const groups = groupByKey(
    slices.filter((slice) => slice.downtime),
    ({ downtime }) => `${downtime.reason_id} ${downtime.planned}`,
  );
  return [...groups.values()].map((group) => ({
    reason_id: group[0].downtime.reason_id,
    planned: group[0].downtime.planned,
    duration_ms: sumDurations(group),
  }));
}

/** Sums the planned or the unplanned items of a time summary's `downtime`. */
export function sumDowntimeMs(downtime, planned) {
  return sumBy(downtime, (item) => (item.planned === planned ? item.duration_ms : 0));
}

/**
 * Summarizes one machine's time in one window up to `now`, from the spans assigned to it. Returns
 * `{ operator_id, break_ms, planned_ms, run_ms, downtime }` for each operator, and null for none.
 * The list is empty when the window does not count.
 */
export function summarizeTime(reportWindow, spans, now) {
  const slicesByOperator = groupByKey(
    listCountedSlices(reportWindow, spans, now),
    (slice) => slice.operatorId,
  );
  // "No operator" is first, so that it absorbs what an operator's time would fall below 0.
  const operatorIds = [null, ...[...slicesByOperator.keys()].filter(Boolean).sort()];
  const sliceGroups = operatorIds.map((operatorId) => slicesByOperator.get(operatorId) ?? []);

  const breakTimes = listBreakTimes(reportWindow, sliceGroups);
  const downtimeLists = sliceGroups.map(sumDowntimeByReason);
  const plannedTimes = absorbNegativeValues(
    sliceGroups.map(
      (slices, index) =>
        sumDurations(slices) - breakTimes[index] - sumDowntimeMs(downtimeLists[index], true),
    ),
  );
  const runTimes = absorbNegativeValues(
    plannedTimes.map((plannedMs, index) => plannedMs - sumDowntimeMs(downtimeLists[index], false)),
  );

  return operatorIds
    .map((operatorId, index) => ({
      operator_id: operatorId,
      break_ms: breakTimes[index],
      planned_ms: plannedTimes[index],
      run_ms: runTimes[index],
      downtime: downtimeLists[index],
    }))
    .filter((summary) => slicesByOperator.has(summary.operator_id));
}
