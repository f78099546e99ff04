import { buildHourlyOutput, buildTimelineSegments, toLocalTime } from '@shiftmark/domain';
import {
  buildDowntime,
  buildEntry,
  buildRunInterval,
  buildSession,
  buildSignalDowntime,
  toTime,
} from '../../../test-utils/performanceRecords.js';

const SHIFT = { startAt: toTime('06:00'), endAt: toTime('14:00') };

function describeTimeline({
  now = toTime('15:00'),
  sessions = [],
  downtimeEvents = [],
  runIntervals,
}) {
  return buildTimelineSegments({ ...SHIFT, now, sessions, downtimeEvents, runIntervals }).map(
    ({ state, start_at: startAt, end_at: endAt }) =>
      `${toLocalTime(startAt, 'UTC')}-${toLocalTime(endAt, 'UTC')} ${state}`,
  );
}

describe('buildTimelineSegments', () => {
  test('is running during a session and idle around it', () => {
    expect(describeTimeline({ sessions: [buildSession('07:00', '12:00')] })).toEqual([
      '06:00-07:00 idle',
      '07:00-12:00 running',
      '12:00-14:00 idle',
    ]);
  });

  test('clips records to the range', () => {
    expect(describeTimeline({ sessions: [buildSession('05:52', '14:06')] })).toEqual([
      '06:00-14:00 running',
    ]);
  });

  test('ends open records at now', () => {
    const timeline = describeTimeline({
      now: toTime('10:30'),
      sessions: [buildSession('06:00', null)],
      downtimeEvents: [buildDowntime('10:00', null)],
    });
    expect(timeline).toEqual(['06:00-10:00 running', '10:00-10:30 down']);
  });

  test('merges consecutive sessions', () => {
    const sessions = [buildSession('06:00', '10:00'), buildSession('10:00', '14:00')];
    expect(describeTimeline({ sessions })).toEqual(['06:00-14:00 running']);
  });

  test("lets an operator's planned stop override a signal's stop", () => {
    const downtimeEvents = [
      buildSignalDowntime('06:00', '07:00'),
      buildDowntime('06:30', '14:00', { planned: true }),
    ];
    expect(describeTimeline({ downtimeEvents })).toEqual([
      '06:00-06:30 down',
      '06:30-14:00 planned',
    ]);
  });

  test('ignores voided downtime', () => {
    const downtimeEvents = [buildDowntime('08:00', '09:00', { status: 'voided' })];
    expect(describeTimeline({ downtimeEvents })).toEqual(['06:00-14:00 idle']);
  });

  test('prefers run intervals to sessions', () => {
    const timeline = describeTimeline({
      sessions: [buildSession('06:00', '14:00')],
      runIntervals: [buildRunInterval('06:00', '09:00')],
    });
    expect(timeline).toEqual(['06:00-09:00 running', '09:00-14:00 idle']);
  });

  test('is empty before the range starts', () => {
    expect(describeTimeline({ now: toTime('05:00') })).toEqual([]);
  });
});

describe('buildHourlyOutput', () => {
  const listGood = (entries, range = SHIFT) =>
    buildHourlyOutput({ ...range, entries }).map(({ good }) => good);

  test('puts an entry on the hour into the hour that starts', () => {
    const entries = [
      buildEntry('06:59', { good: 10 }),
      buildEntry('07:00', { good: 20 }),
      buildEntry('07:30', { good: 5 }),
    ];
    expect(listGood(entries)).toEqual([10, 25, 0, 0, 0, 0, 0, 0]);
  });

  test('ignores voided entries', () => {
    expect(listGood([buildEntry('06:10', { good: 10, status: 'voided' })])[0]).toBe(0);
  });

  test('has 12 buckets for a whole day', () => {
    expect(listGood([], { startAt: toTime('00:00'), endAt: toTime('00:00', 1) })).toHaveLength(12);
  });
});
