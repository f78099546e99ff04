import { computeMondayReport, getRowValues } from '../../../test-utils/mondayReport.js';
import {
  buildDowntime,
  buildEntry,
  buildRunInterval,
  buildSession,
  buildSignalDowntime,
  EVENING,
  MORNING,
  NIGHT,
  toTime,
} from '../../../test-utils/performanceRecords.js';

const WHOLE_MORNING = [buildSession('06:00', '14:00')];
const PLANNED_STOP = { planned: true, reason_id: 'maintenance' };

const computePlannedByRow = (input) => getRowValues(computeMondayReport(input), 'planned_min');
const computeMorningTotal = (input) =>
  computeMondayReport({ sessions: WHOLE_MORNING, ...input }).total;

describe('which occurrences count', () => {
  test.each([
    ['05:52', '14:06', { morning: 450 }],
    ['06:00', '14:30', { morning: 450 }],
    ['06:00', '14:31', { morning: 450, evening: 450 }],
    ['09:00', '09:05', { morning: 450 }],
    ['13:40', '14:10', { morning: 450 }],
    ['13:50', '14:10', { evening: 450 }],
  ])('a session from %s to %s plans %j', (start, end, expected) => {
    const sessions = [buildSession(start, end)];
    expect(computePlannedByRow({ sessions, fromDate: '2026-01-04' })).toEqual(expected);
  });

  test('a run interval counts its occurrence', () => {
    const runIntervals = [buildRunInterval('15:00', '16:00')];
    expect(computePlannedByRow({ runIntervals })).toEqual({ evening: 450 });
  });

  test("an operator's downtime counts its occurrence", () => {
    const downtimeEvents = [buildDowntime('15:00', '16:00')];
    expect(computePlannedByRow({ downtimeEvents })).toEqual({ evening: 450 });
  });

  test('an unattended machine that only signals down is not a loss', () => {
    const downtimeEvents = [buildSignalDowntime('06:00', null)];
    expect(computePlannedByRow({ downtimeEvents })).toEqual({});
  });

  test('an entry in an ignored segment stays in its own shift', () => {
    const report = computeMondayReport({
      sessions: [buildSession('06:00', '14:06')],
      entries: [buildEntry('14:03', { good: 7 })],
    });
    expect(report.rows[0]).toMatchObject({ id: 'evening', good: 7, planned_min: 0 });
  });

  test('the report counts occurrences for each machine', () => {
    const sessions = [
      buildSession('06:00', '10:00'),
      buildSession('10:00', '18:00', { operator_id: 'omar' }),
      buildSession('06:00', '10:00', { machine_id: 'press' }),
    ];
    expect(computeMondayReport({ sessions }).total.occurrence_count).toBe(3);
  });

  test('a timed-out session ends at its last entry', () => {
    const session = buildSession('06:00', null);
    const entries = [buildEntry('13:00', { good: 1, session_id: session.id })];
    expect(computePlannedByRow({ sessions: [session], entries, toDate: '2026-01-11' })).toEqual({
      morning: 450,
    });
  });

  test('an open downtime runs on after its session has timed out', () => {
    const session = buildSession('06:00', null);
    const downtimeEvents = [buildDowntime('13:00', null, { session_id: session.id })];
    const report = computeMondayReport({ sessions: [session], downtimeEvents });
    expect(getRowValues(report, 'unplanned_downtime_min')).toEqual({
      morning: 60,
      evening: 480,
      night: 480,
    });
  });

  test('daylight saving shortens planned time', () => {
    const checkInAt = Date.parse('2026-03-28T22:00:00+01:00');
    const plannedByRow = computePlannedByRow({
      timezone: 'Europe/Berlin',
      shifts: [NIGHT],
      sessions: [buildSession(checkInAt, Date.parse('2026-03-29T06:00:00+02:00'))],
      fromDate: '2026-03-28',
      toDate: '2026-03-28',
      now: Date.parse('2026-04-01'),
    });
    expect(plannedByRow).toEqual({ night: 390 });
  });
});

describe('outside shifts', () => {
  test('session time is planned, with its downtime and no break', () => {
    const report = computeMondayReport({
      shifts: [MORNING],
      sessions: [buildSession('06:00', '16:00')],
      downtimeEvents: [buildSignalDowntime('15:30', '18:00')],
    });
    expect(report.rows[1]).toMatchObject({ id: null, planned_min: 120, run_min: 90 });
  });

  test('time is dated by its local date, and midnight cuts no segment', () => {
    const report = computeMondayReport({
      shifts: [EVENING],
      sessions: [buildSession('14:00', toTime('00:10', 1))],
      toDate: '2026-01-06',
      filters: { shift_id: null },
    });
    expect(report.days.map((day) => day.planned_min)).toEqual([120, 10]);
  });

  test('a run interval plans nothing', () => {
    const runIntervals = [buildRunInterval('15:00', '18:00')];
    expect(computePlannedByRow({ shifts: [MORNING], runIntervals })).toEqual({});
  });
});

describe('breaks', () => {
  const shifts = [{ ...MORNING, break_start_time: '10:00' }];
  const sessions = [buildSession('06:00', null)];

  test('a shift in progress counts up to now, with its break pro rata', () => {
    expect(computePlannedByRow({ sessions, now: toTime('10:00') })).toEqual({ morning: 225 });
  });

  test.each([
    ['09:00', 180],
    ['10:10', 240],
    ['11:00', 270],
  ])('at %s a fixed break from 10:00 leaves %i planned minutes', (time, expected) => {
    const plannedByRow = computePlannedByRow({ shifts, sessions, now: toTime(time) });
    expect(plannedByRow).toEqual({ morning: expected });
  });

  test('downtime inside a fixed break is not counted again', () => {
    const downtimeEvents = [buildSignalDowntime('09:50', '10:35')];
    expect(computeMorningTotal({ shifts, downtimeEvents }).unplanned_downtime_min).toBe(15);
  });
});

describe('downtime', () => {
  test('overlapping stops count once', () => {
    const downtimeEvents = [buildSignalDowntime('10:00', '10:30'), buildDowntime('10:10', '10:40')];
    expect(computeMorningTotal({ downtimeEvents })).toMatchObject({
      unplanned_downtime_min: 40,
      availability: expect.closeTo(0.911, 3),
    });
  });

  test("the operator's event decides whether an overlap is planned", () => {
    const downtimeEvents = [
      buildSignalDowntime('10:00', '10:30'),
      buildDowntime('10:10', '10:40', PLANNED_STOP),
    ];
    expect(computeMorningTotal({ downtimeEvents })).toMatchObject({
      unplanned_downtime_min: 10,
      planned_downtime_min: 30,
    });
  });

  test('planned downtime lowers planned time, not availability', () => {
    const downtimeEvents = [buildDowntime('10:00', '11:00', PLANNED_STOP)];
    expect(computeMorningTotal({ downtimeEvents })).toMatchObject({
      planned_min: 390,
      availability: 1,
    });
  });

  test('a stop is split at the shift boundary', () => {
    const report = computeMondayReport({
      sessions: [buildSession('06:00', '22:00')],
      downtimeEvents: [buildDowntime('13:50', '14:20')],
    });
    expect(getRowValues(report, 'unplanned_downtime_min')).toEqual({ morning: 10, evening: 20 });
  });

  test('an open stop runs to now', () => {
    const downtimeEvents = [buildDowntime('10:00', null)];
    const { total } = computeMondayReport({ downtimeEvents, now: toTime('11:05') });
    expect(total.unplanned_downtime_min).toBe(65);
  });

  test.each([
    [{}, { planned_min: 450, run_min: 0 }],
    [PLANNED_STOP, { planned_min: 0, run_min: 0 }],
  ])('a stop through the whole shift leaves no negative time: %j', (fields, expected) => {
    const downtimeEvents = [buildDowntime('06:00', '14:00', fields)];
    expect(computeMorningTotal({ downtimeEvents })).toMatchObject(expected);
  });
});

describe('by operator', () => {
  const sessions = [
    buildSession('06:00', '10:00'),
    buildSession('10:00', '12:00', { operator_id: 'omar' }),
  ];

  test('each has their session time less a pro rata break, and the rest has no operator', () => {
    expect(computePlannedByRow({ sessions, groupBy: 'operator' })).toEqual({
      priya: 225,
      omar: 112.5,
      null: 112.5,
    });
  });

  test('downtime belongs to whoever was checked in', () => {
    const downtimeEvents = [buildSignalDowntime('09:50', '12:30')];
    const report = computeMondayReport({ sessions, downtimeEvents, groupBy: 'operator' });
    expect(getRowValues(report, 'unplanned_downtime_min')).toEqual({
      priya: 10,
      omar: 120,
      null: 30,
    });
  });

  test("a session that was down throughout takes no run time from a colleague's", () => {
    const downtimeEvents = [buildDowntime('10:00', '12:00')];
    const report = computeMondayReport({ sessions, downtimeEvents, groupBy: 'operator' });
    expect(getRowValues(report, 'run_min')).toEqual({ priya: 225, omar: 0, null: 105 });
  });

  test('overlapping sessions count once, for the later check-in', () => {
    const overlapping = [...WHOLE_MORNING, buildSession('10:00', '14:00', { operator_id: 'omar' })];
    expect(computePlannedByRow({ sessions: overlapping, groupBy: 'operator' })).toEqual({
      priya: 225,
      omar: 225,
    });
  });
});
