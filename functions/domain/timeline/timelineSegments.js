import { isNotVoided } from '../common/index.js';

/** Returns the part of each record's span inside `range`. A null end is the end of `range`. */
function clipIntervals(records, range) {
  return records
    .map((record) => ({
      ...record,
      start_at: Math.max(record.start_at, range.start_at),
      end_at: Math.min(record.end_at ?? range.end_at, range.end_at),
    }))
    .filter((interval) => interval.start_at < interval.end_at);
}

/** Returns `{ state, start_at, end_at }` intervals. Where they overlap, the first one applies. */
function listStateIntervals({ range, sessions, downtimeEvents, runIntervals }) {
  const validEvents = downtimeEvents.filter(isNotVoided);
  const stops = clipIntervals(
    [
      ...validEvents.filter((event) => event.source !== 'signal'),
      ...validEvents.filter((event) => event.source === 'signal'),
    ],
    range,
  );
  const signalledRuns = clipIntervals(runIntervals, range);
  const attendedRuns = clipIntervals(
    sessions.map((session) => ({ start_at: session.check_in_at, end_at: session.check_out_at })),
    range,
  );
  const runs = signalledRuns.length > 0 ? signalledRuns : attendedRuns;

  return [
    ...stops.map((stop) => ({ ...stop, state: stop.planned ? 'planned' : 'down' })),
    ...runs.map((run) => ({ ...run, state: 'running' })),
    { ...range, state: 'idle' },
  ];
}

/**
 * Returns gapless `{ state, start_at, end_at }` segments from `startAt` to the earlier of `endAt`
 * and `now`. `state` is 'down' or 'planned' during downtime, where an operator's event overrides a
 * signal's. Otherwise it is 'running' during `runIntervals`, or during `sessions` if the machine
 * signalled no run in the range, and 'idle' for the rest.
 */
export function buildTimelineSegments({
  startAt,
  endAt,
  now,
  sessions,
  downtimeEvents,
  runIntervals = [],
}) {
  const range = { start_at: startAt, end_at: Math.min(endAt, now) };
  if (range.end_at <= range.start_at) return [];

  const intervals = listStateIntervals({ range, sessions, downtimeEvents, runIntervals });
  const boundaries = [
    ...new Set(intervals.flatMap((interval) => [interval.start_at, interval.end_at])),
  ].sort((first, second) => first - second);

  const segments = [];
  for (let index = 1; index < boundaries.length; index += 1) {
    const segmentStartAt = boundaries[index - 1];
    const { state } = intervals.find(
      (interval) => interval.start_at <= segmentStartAt && segmentStartAt < interval.end_at,
    );
    const previous = segments[segments.length - 1];
    if (previous?.state === state) previous.end_at = boundaries[index];
    else segments.push({ state, start_at: segmentStartAt, end_at: boundaries[index] });
  }
  return segments;
}
