// A span is the time of a session, a downtime event or a run interval, with what OEE needs of it.
import { DAY_MS, groupByKey, isNotVoided, MINUTE_MS, sumBy } from '../common/index.js';
import { getLastActivityAt, getSessionEndAt } from '../time/index.js';
import { getWindowBounds, getWindowKey } from './reportWindows.js';

const SHORT_SEGMENT_MS = 30 * MINUTE_MS;

// A record that reaches this far past the windows has a long segment there, so the rest of it
// cannot change which segments are ignored.
const SPAN_MARGIN_MS = 2 * DAY_MS;

/** `entries` and `downtimeEvents` need only hold the last activity of sessions that can time out. */
export function toSessionSpans({ sessions, entries, downtimeEvents, now }) {
  const entriesBySession = groupByKey(entries, (entry) => entry.session_id);
  const downtimeBySession = groupByKey(downtimeEvents, (event) => event.session_id);
  return sessions.map((session) => {
    const lastActivityAt = getLastActivityAt({
      session,
      entries: entriesBySession.get(session.id),
      downtimeEvents: downtimeBySession.get(session.id),
    });
    return {
      kind: 'session',
      machine_id: session.machine_id,
      start_at: session.check_in_at,
      end_at: getSessionEndAt({ session, lastActivityAt, now }),
      operator_id: session.operator_id,
    };
  });
}

export function toDowntimeSpans(downtimeEvents, now) {
  return downtimeEvents.filter(isNotVoided).map((event) => ({
    kind: event.source === 'signal' ? 'signal_downtime' : 'operator_downtime',
    machine_id: event.machine_id,
    start_at: event.start_at,
    end_at: event.end_at ?? now,
    reason_id: event.reason_id ?? null,
    planned: Boolean(event.planned) && event.reason_id !== null,
  }));
}

export function toRunSpans(runIntervals, now) {
  return runIntervals.map((interval) => ({
    kind: 'run',
    machine_id: interval.machine_id,
    start_at: interval.start_at,
    end_at: interval.end_at ?? now,
  }));
}

function getOverlapMs(span, reportWindow) {
  return (
    Math.min(span.end_at, reportWindow.end_at) - Math.max(span.start_at, reportWindow.start_at)
  );
}

/** Cuts `span` at shift boundaries. Midnight is none, so a segment can hold several gap windows. */
function listSegments(span, spanWindows) {
  const windowGroups = [];
  spanWindows.forEach((reportWindow, index) => {
    const continuesGap =
      reportWindow.shift_id === null && spanWindows[index - 1]?.shift_id === null;
    if (continuesGap) windowGroups[windowGroups.length - 1].push(reportWindow);
    else windowGroups.push([reportWindow]);
  });
  return windowGroups.map((windows) => ({
    windows,
    durationMs: sumBy(windows, (reportWindow) => getOverlapMs(span, reportWindow)),
  }));
}

/** Lists the windows that `span` touches, each with whether the span makes its time planned. */
function listSpanWindows(span, spanWindows) {
  const segments = listSegments(span, spanWindows);
  const longestMs = Math.max(...segments.map((segment) => segment.durationMs));
  const longestSegment = segments.filter((segment) => segment.durationMs === longestMs).pop();
  return segments.flatMap((segment) => {
    const remains = segment.durationMs > SHORT_SEGMENT_MS || segment === longestSegment;
    const isCounted = remains && span.kind !== 'signal_downtime';
    return segment.windows.map((reportWindow) => ({ reportWindow, isCounted }));
  });
}

/**
 * Assigns one machine's `spans` to `windows`. Returns a Map from the key of each window that has
 * any to its spans, whose `is_counted` says whether they make that window's time planned.
 */
export function assignSpansToWindows({ spans, windows, calendar }) {
  const { startAt, endAt } = getWindowBounds(windows);
  const spansByWindow = new Map();

  for (const { machine_id: machineId, ...span } of spans) {
    if (span.end_at <= Math.max(span.start_at, startAt) || span.start_at >= endAt) continue;
    const spanWindows = calendar.listWindowsBetween(
      Math.max(span.start_at, startAt - SPAN_MARGIN_MS),
      Math.min(span.end_at, endAt + SPAN_MARGIN_MS),
    );
    for (const { reportWindow, isCounted } of listSpanWindows(span, spanWindows)) {
      if (reportWindow.end_at <= startAt || reportWindow.start_at >= endAt) continue;
      const key = getWindowKey(reportWindow);
      if (!spansByWindow.has(key)) spansByWindow.set(key, []);
      spansByWindow.get(key).push({ ...span, is_counted: isCounted });
    }
  }
  return spansByWindow;
}
