import {
  expandShiftVersions,
  findLatestOccurrence,
  isWithinBreak,
  MINUTE_MS,
  resolveShiftFields,
  resolveShiftOccurrence,
} from '@shiftmark/domain';
import { EVENING, MONDAY, MORNING, NIGHT, toTime } from '../../../test-utils/performanceRecords.js';

const resolveAt = (timestamp, shifts = [MORNING, EVENING, NIGHT], timezone = 'UTC') =>
  resolveShiftOccurrence({ shifts, timezone, timestamp });

test('Monday 01:55 belongs to the night shift that started on Sunday', () => {
  expect(resolveAt(toTime('01:55'))).toEqual({
    shift_id: 'night',
    shift_date: '2026-01-04',
    start_at: toTime('22:00', -1),
    end_at: toTime('06:00'),
  });
});

test('Monday 06:00:00 belongs to the morning shift', () => {
  expect(resolveAt(toTime('06:00'))).toMatchObject({ shift_id: 'morning', shift_date: MONDAY });
});

test.each([
  ['2026-03-28', 420],
  ['2026-10-24', 540],
])('the Berlin night shift of %s lasts %i minutes', (date, expectedMinutes) => {
  const occurrence = resolveAt(Date.parse(`${date}T23:00:00Z`), [NIGHT], 'Europe/Berlin');
  expect((occurrence.end_at - occurrence.start_at) / MINUTE_MS).toBe(expectedMinutes);
});

test('a time between shifts has no occurrence', () => {
  expect(resolveAt(toTime('14:00'), [MORNING])).toBeNull();
});

test('a record between shifts is dated by its local date', () => {
  const calendar = { shifts: [MORNING], timezone: 'Asia/Tokyo' };
  expect(resolveShiftFields({ ...calendar, timestamp: toTime('16:00') })).toEqual({
    shift_id: null,
    shift_date: '2026-01-06',
  });
});

test('weekdays name the days on which a shift starts', () => {
  const shifts = [{ ...NIGHT, weekdays: [7] }];
  expect(resolveAt(toTime('01:00'), shifts)).toMatchObject({ shift_date: '2026-01-04' });
  expect(resolveAt(toTime('23:00'), shifts)).toBeNull();
});

test('equal start and end times make a 24-hour shift', () => {
  const shifts = [{ ...MORNING, end_time: '06:00' }];
  expect(resolveAt(toTime('05:59', 1), shifts)).toMatchObject({ shift_date: MONDAY });
});

test('an edited shift keeps its earlier times on earlier dates', () => {
  const { id, ...earlierVersion } = { ...MORNING, valid_to: MONDAY };
  const shifts = expandShiftVersions([
    {
      ...MORNING,
      id,
      start_time: '07:00',
      valid_from: '2026-01-06',
      previous_versions: [earlierVersion],
    },
  ]);
  expect(resolveAt(toTime('08:00'), shifts).start_at).toBe(toTime('06:00'));
  expect(resolveAt(toTime('08:00', 1), shifts).start_at).toBe(toTime('07:00', 1));
});

test('an archived shift occurs until its last date', () => {
  const shifts = expandShiftVersions([{ ...MORNING, archived: true, valid_to: MONDAY }]);
  expect(resolveAt(toTime('08:00'), shifts)).toMatchObject({ shift_id: 'morning' });
  expect(resolveAt(toTime('08:00', 1), shifts)).toBeNull();
});

test('a shift that an edit moved into the previous one starts when that ends', () => {
  const shifts = [
    { ...NIGHT, valid_to: '2026-01-04' },
    { ...MORNING, start_time: '05:00', valid_from: MONDAY },
  ];
  expect(resolveAt(toTime('07:00'), shifts).start_at).toBe(toTime('06:00'));
});

describe('on a Sunday without shifts', () => {
  const sunday = {
    shifts: [{ ...MORNING, weekdays: [1, 2, 3, 4, 5] }],
    timezone: 'UTC',
    timestamp: toTime('12:00', -1),
  };

  test("the latest occurrence is Friday's", () => {
    expect(findLatestOccurrence(sunday).shift_date).toBe('2026-01-02');
  });
});

test.each([
  ['02:05', '02:30', true],
  ['02:05', '02:31', false],
  ['01:59', '02:10', false],
])('%s to %s within a night break from 02:00: %p', (start, end, expected) => {
  const calendar = { shifts: [{ ...NIGHT, break_start_time: '02:00' }], timezone: 'UTC' };
  expect(isWithinBreak({ ...calendar, startAt: toTime(start), endAt: toTime(end) })).toBe(expected);
});
