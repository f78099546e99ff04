import {
  DAY_MS,
  findTimelinePeriod,
  listTimelinePeriods,
  resolveShiftFields,
} from '@shiftmark/domain';
import * as fc from 'fast-check';
import { EVENING, MONDAY, MORNING, NIGHT, toTime } from '../../../test-utils/performanceRecords.js';

test('lists the gaps around a shift as periods without a shift', () => {
  const periods = listTimelinePeriods({ shifts: [MORNING], timezone: 'UTC', date: MONDAY });
  expect(periods).toMatchObject([
    { shift_id: null, start_at: toTime('00:00'), end_at: toTime('06:00') },
    { shift_id: 'morning', start_at: toTime('06:00'), end_at: toTime('14:00') },
    { shift_id: null, start_at: toTime('14:00'), end_at: toTime('00:00', 1) },
  ]);
});

test('keeps the early hours in the day on which the night shift started', () => {
  const { day } = findTimelinePeriod({
    shifts: [MORNING, EVENING, NIGHT],
    timezone: 'UTC',
    timestamp: toTime('01:55', 1),
  });
  expect(day).toEqual({ date: MONDAY, start_at: toTime('06:00'), end_at: toTime('06:00', 1) });
});

test("finds, for any time, a period that holds it and has a record's shift fields", () => {
  const shiftsArbitrary = fc.subarray([MORNING, EVENING, { ...NIGHT, weekdays: [1, 2, 3, 6] }]);
  const timestampArbitrary = fc.integer({
    min: toTime('00:00'),
    max: toTime('00:00') + 365 * DAY_MS,
  });
  fc.assert(
    fc.property(shiftsArbitrary, timestampArbitrary, (shifts, timestamp) => {
      const input = { shifts, timezone: 'Europe/Berlin', timestamp };
      const { period } = findTimelinePeriod(input);
      expect(period).toMatchObject(resolveShiftFields(input));
      expect(period.start_at <= timestamp && timestamp < period.end_at).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
