import { getPreviousPeriod, reportPeriodSchema, resolvePresetPeriod } from '@shiftmark/domain';
import { MONDAY, MORNING, NIGHT, toTime } from '../../../test-utils/performanceRecords.js';

const resolvePreset = (preset, now, shiftId) =>
  resolvePresetPeriod({ preset, shifts: [MORNING, NIGHT], timezone: 'UTC', shiftId, now });

test('a week is today and the six days before', () => {
  expect(resolvePreset('week', toTime('12:00'))).toEqual({
    fromDate: '2025-12-30',
    toDate: MONDAY,
  });
});

test('today stays on the date of a night shift after midnight', () => {
  expect(resolvePreset('today', toTime('02:00', 1))).toEqual({ fromDate: MONDAY, toDate: MONDAY });
});

test('between shifts, the shift period is the one that ended last', () => {
  expect(resolvePreset('shift', toTime('16:00'))).toMatchObject({
    toDate: MONDAY,
    shiftId: 'morning',
  });
});

test("with a shift filter, the shift period is that shift's latest occurrence", () => {
  expect(resolvePreset('shift', toTime('12:00'), 'night')).toMatchObject({
    toDate: '2026-01-04',
    shiftId: 'night',
  });
});

test('the previous period has the same length and ends the day before', () => {
  expect(getPreviousPeriod({ fromDate: '2026-03-01', toDate: '2026-03-07' })).toEqual({
    fromDate: '2026-02-22',
    toDate: '2026-02-28',
  });
});

test.each([
  ['2026-01-01', '2027-01-01', true],
  ['2026-01-01', '2027-01-02', false],
  ['2026-01-02', '2026-01-01', false],
  ['2026-02-30', '2026-03-05', false],
  ['9999-12-31', '9999-12-31', false],
])('the period %s to %s is valid: %p', (fromDate, toDate, expected) => {
  expect(reportPeriodSchema.isValidSync({ from_date: fromDate, to_date: toDate })).toBe(expected);
});
