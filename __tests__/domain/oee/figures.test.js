import { MINUTE_MS, splitPlannedTime } from '@shiftmark/domain';
import { computeMondayReport, getRowValues } from '../../../test-utils/mondayReport.js';
import {
  buildDowntime,
  buildEntry,
  buildSession,
  buildSignalDowntime,
  MORNING,
  toTime,
} from '../../../test-utils/performanceRecords.js';

function computeShiftTotal({ downMinutes = 0, breakMinutes = 30, ...entryFields }) {
  return computeMondayReport({
    shifts: [{ ...MORNING, planned_break_min: breakMinutes }],
    sessions: [buildSession('06:00', '14:00')],
    downtimeEvents: [buildDowntime('09:00', toTime('09:00') + downMinutes * MINUTE_MS)],
    entries: [buildEntry('13:00', entryFields)],
  }).total;
}

const listPercents = ({ availability, performance, quality, oee }) =>
  [availability, performance, quality, oee].map((ratio) => (ratio * 100).toFixed(1));

test.each([
  [30, ['90.0', '100.0', '97.6', '87.8']],
  [18, ['90.0', '60.7', '97.6', '53.3']],
])('45 min down, 800 good and 20 scrap at a %i s cycle', (cycleSec, expected) => {
  const total = computeShiftTotal({
    downMinutes: 45,
    good: 800,
    scrap: 20,
    ideal_cycle_sec: cycleSec,
  });
  expect(listPercents(total)).toEqual(expected);
});

test("reproduces Vorne's published example", () => {
  const total = computeShiftTotal({
    breakMinutes: 60,
    downMinutes: 47,
    good: 19_271 - 423,
    rejected: 423,
    ideal_cycle_sec: 1,
  });
  expect(listPercents(total)).toEqual(['88.8', '86.1', '97.8', '74.8']);
});

test('multiplies unrounded factors', () => {
  expect(computeShiftTotal({ downMinutes: 35, good: 700, scrap: 20 }).oee).toBeCloseTo(7 / 9, 12);
});

test('caps performance and says so when the cycle time is too slow', () => {
  expect(computeShiftTotal({ downMinutes: 45, good: 2430 })).toMatchObject({
    performance: 1,
    is_performance_capped: true,
  });
});

test('a lost batch has a quality of 0', () => {
  expect(computeShiftTotal({ scrap: 2 })).toMatchObject({ quality: 0, oee: 0 });
});

test('a shift without parts has no quality and no OEE', () => {
  expect(computeShiftTotal({})).toMatchObject({ performance: 0, quality: null, oee: null });
});

test('a period without records has no rows and no ratios', () => {
  expect(computeMondayReport()).toMatchObject({
    rows: [],
    total: { planned_min: 0, availability: null, performance: null, oee: null },
  });
});

test('rework lowers first-pass yield and leaves quality alone', () => {
  expect(computeShiftTotal({ good: 90, scrap: 10, rework: 20 })).toMatchObject({
    quality: 0.9,
    first_pass_yield: 0.75,
  });
});

test("ideal time uses each entry's own cycle time", () => {
  const entries = [
    buildEntry('08:00', { good: 60, ideal_cycle_sec: 10 }),
    buildEntry('09:00', { good: 60, ideal_cycle_sec: 40 }),
  ];
  expect(computeMondayReport({ entries }).total.ideal_min).toBe(50);
});

test('voided entries and voided downtime count nowhere', () => {
  const report = computeMondayReport({
    entries: [buildEntry('08:00', { good: 50, status: 'voided' })],
    downtimeEvents: [buildDowntime('09:00', '11:00', { status: 'voided' })],
  });
  expect(report.rows).toEqual([]);
});

test('the total divides sums and does not average ratios', () => {
  const entries = [
    buildEntry('08:00', { good: 900 }),
    buildEntry('08:00', { good: 50, scrap: 50, machine_id: 'press' }),
  ];
  expect(computeMondayReport({ entries, groupBy: 'machine' }).total.quality).toBe(0.95);
});

test('an entry belongs to the shift that holds recorded_at, whenever it was synced', () => {
  const entry = buildEntry('13:50', { good: 5, shift_id: 'evening', received_at: toTime('15:10') });
  expect(getRowValues(computeMondayReport({ entries: [entry] }), 'good')).toEqual({ morning: 5 });
});

test('planned time splits into productive time and three losses', () => {
  const total = computeShiftTotal({ downMinutes: 45, good: 800, scrap: 20, ideal_cycle_sec: 18 });
  expect(splitPlannedTime(total)).toEqual({
    productive: expect.closeTo(240),
    quality: expect.closeTo(6),
    speed: 159,
    downtime: 45,
  });
});

test('lists downtime by reason, longest first', () => {
  const report = computeMondayReport({
    sessions: [buildSession('06:00', '14:00')],
    downtimeEvents: [
      buildDowntime('07:00', '07:10'),
      buildDowntime('08:00', '08:10'),
      buildSignalDowntime('09:00', '09:25'),
    ],
  });
  expect(report.downtime_reasons).toEqual([
    { reason_id: null, planned: false, duration_min: 25 },
    { reason_id: 'tool-change', planned: false, duration_min: 20 },
  ]);
});

test('lists defects by kind and reason, largest first', () => {
  const entries = [
    buildEntry('08:00', { rejected: 2, scrap: 3, reason_ids: ['dents', 'cracks'] }),
    buildEntry('09:00', { scrap: 4, reason_ids: ['cracks'] }),
  ];
  expect(computeMondayReport({ entries }).defect_reasons).toEqual([
    { field: 'scrap', reason_id: 'cracks', count: 7 },
    { field: 'rejected', reason_id: 'dents', count: 2 },
  ]);
});

test("the daily figures date a night's entries by the shift's start", () => {
  const entries = [buildEntry(toTime('01:55', 1), { good: 5 })];
  expect(computeMondayReport({ entries, toDate: '2026-01-06' }).days).toMatchObject([
    { date: '2026-01-05', good: 5 },
  ]);
});

test('refuses an unknown grouping', () => {
  expect(() => computeMondayReport({ groupBy: 'product' })).toThrow('groupBy is "product"');
});
