import {
  findOverlappingShift,
  getShiftLengthMinutes,
  ISO_WEEKDAYS,
  listWeekdaySpans,
  shiftSchema,
} from '@shiftmark/domain';

const buildShift = (start_time, end_time, weekdays = ISO_WEEKDAYS) => ({
  name: 'Shift',
  start_time,
  end_time,
  planned_break_min: 30,
  weekdays,
});

const NIGHT = buildShift('22:00', '06:00');

test('measures a shift across midnight', () => {
  expect(getShiftLengthMinutes(NIGHT)).toBe(480);
});

test('accepts a fixed break after midnight', () => {
  expect(shiftSchema.isValidSync({ ...NIGHT, break_start_time: '02:00' })).toBe(true);
});

test.each([
  ['end_time', '22:00', 'sameTimes'],
  ['planned_break_min', 480, 'breakTooLong'],
  ['break_start_time', '12:00', 'breakOutsideShift'],
  ['break_start_time', '05:45', 'breakOutsideShift'],
  ['weekdays', [], 'noWeekday'],
])('refuses a night shift whose %s is %p', async (path, value, messageName) => {
  await expect(shiftSchema.validate({ ...NIGHT, [path]: value })).rejects.toMatchObject({
    path,
    errors: [{ key: `setup:validation.${messageName}` }],
  });
});

test.each([
  ['starts before it ends', buildShift('05:59', '14:00'), NIGHT],
  ['lies inside it', buildShift('23:00', '01:00'), NIGHT],
  ['contains it', buildShift('20:00', '08:00'), NIGHT],
  [
    'starts on Monday while its Sunday occurrence runs',
    buildShift('05:00', '13:00', [1]),
    buildShift('22:00', '06:00', [7]),
  ],
])('finds an overlap with a shift that %s', (description, shift, otherShift) => {
  expect(findOverlappingShift(shift, [otherShift])).toBe(otherShift);
});

test.each([
  ['starts when it ends', buildShift('06:00', '22:00'), NIGHT],
  ['runs on other days', buildShift('06:00', '18:00', [6]), buildShift('06:00', '14:00', [1])],
])('finds no overlap with a shift that %s', (description, shift, otherShift) => {
  expect(findOverlappingShift(shift, [otherShift])).toBeNull();
});

test('shows the end of Sunday’s night shift on Monday', () => {
  const sundayNight = buildShift('22:00', '06:00', [7]);
  expect(listWeekdaySpans([sundayNight], 1)).toEqual([
    { shift: sundayNight, startMinute: 0, endMinute: 360 },
  ]);
});
