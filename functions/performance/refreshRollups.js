// A refresh recomputes windows from their source records, and never adds to a stored figure. It
// notes the database's time before it reads them, and the latest reading wins. Every write
// triggers a refresh that reads after it, so the result does not depend on order or repeats, and
// no transaction has to lock the records that kiosks are writing.
import {
  assignSpansToWindows,
  getWindowBounds,
  getWindowKey,
  groupByKey,
  mergeRollupUpdates,
  settleRollups,
  summarizeOutputByWindow,
  toMonth,
} from '@shiftmark/domain';
import { fetchMonthRollups, updateMonthRollups } from './rollupDocuments.js';
import { fetchClosedSpans, fetchEntries, fetchSettledUntil } from './sourceRecords.js';

async function fetchOutputUpdates(scope, { windows, readAt }) {
  const entries = await fetchEntries({ ...scope, ...getWindowBounds(windows) });
  const outputByWindow = summarizeOutputByWindow({ entries, windows });
  const updates = windows.map((reportWindow) => ({
    reportWindow,
    readAtField: 'output_read_at',
    fields: {
      output: outputByWindow.get(getWindowKey(reportWindow)) ?? [],
      output_read_at: readAt,
    },
  }));
  return (rollups) => mergeRollupUpdates(rollups, updates);
}

async function fetchTimeUpdates(scope, { windows, readAt }) {
  const [spans, settledUntil] = await Promise.all([
    fetchClosedSpans({ ...scope, ...getWindowBounds(windows) }),
    fetchSettledUntil(scope),
  ]);
  const spansByWindow = assignSpansToWindows({ spans, windows, calendar: scope.calendar });
  const updates = windows.map((reportWindow) => ({
    reportWindow,
    readAtField: 'time_read_at',
    fields: {
      time: null,
      spans: spansByWindow.get(getWindowKey(reportWindow)) ?? [],
      time_read_at: readAt,
    },
  }));
  return (rollups) => settleRollups(mergeRollupUpdates(rollups, updates), { settledUntil, readAt });
}

/** The two parts of a window rollup. `fetchUpdates` resolves to a function that applies them. */
export const ROLLUP_PARTS = {
  output: { readAtField: 'output_read_at', fetchUpdates: fetchOutputUpdates },
  time: { readAtField: 'time_read_at', fetchUpdates: fetchTimeUpdates },
};

export function groupWindowsByMonth(windows) {
  return groupByKey(windows, (reportWindow) => toMonth(reportWindow.shift_date));
}

function includesWrite({ rollups, windows, part, writtenAt }) {
  const currentKeys = new Set(
    rollups.filter((rollup) => rollup[part.readAtField] > writtenAt).map(getWindowKey),
  );
  return windows.every((reportWindow) => currentKeys.has(getWindowKey(reportWindow)));
}

/**
 * Recomputes `part` of consecutive `windows` in `scope`: `{ plantRef, machineId, calendar, now }`.
 * It skips a month that was read after `writtenAt`, so a burst of synced entries costs few scans.
 */
export async function refreshRollups(scope, { part, windows, writtenAt }) {
  for (const [month, monthWindows] of groupWindowsByMonth(windows)) {
    const target = { ...scope, month };
    const { rollups, readAt } = await fetchMonthRollups(target);
    if (includesWrite({ rollups, windows: monthWindows, part, writtenAt })) continue;
    const applyUpdates = await part.fetchUpdates(scope, { windows: monthWindows, readAt });
    await updateMonthRollups(target, applyUpdates);
  }
}
