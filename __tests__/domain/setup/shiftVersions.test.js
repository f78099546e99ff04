import { planShiftEdit, planShiftEnd, planShiftStart, toTimestamp } from '@shiftmark/domain';
import { RECORD_DEFAULTS } from '../../../test-utils/recordDefaults.js';

const MORNING = { ...RECORD_DEFAULTS.shifts, id: 'morning', valid_from: '2027-01-01' };
const NIGHT = { ...MORNING, id: 'night', start_time: '22:00', end_time: '06:00' };
const LATER_MORNING = { ...MORNING, start_time: '07:00' };

const getClockAt = (time) => ({
  timezone: 'Europe/Berlin',
  now: toTimestamp('2027-01-12', time, 'Europe/Berlin'),
});

describe('planShiftEdit', () => {
  test('applies today when neither the old nor the new times have started', () => {
    const plan = planShiftEdit({ shift: MORNING, schedule: LATER_MORNING, ...getClockAt('05:00') });
    expect(plan.valid_from).toBe('2027-01-12');
  });

  test('leaves the occurrence in progress with the earlier version', () => {
    const plan = planShiftEdit({ shift: MORNING, schedule: LATER_MORNING, ...getClockAt('06:30') });
    expect(plan).toMatchObject({
      valid_from: '2027-01-13',
      previous_versions: [
        { start_time: '06:00', valid_from: '2027-01-01', valid_to: '2027-01-12' },
      ],
    });
  });

  test('never moves the start of an occurrence into the past', () => {
    const schedule = { ...MORNING, start_time: '04:00' };
    const plan = planShiftEdit({ shift: MORNING, schedule, ...getClockAt('05:00') });
    expect(plan.valid_from).toBe('2027-01-13');
  });

  test('applies tonight when last night’s occurrence is still running', () => {
    const schedule = { ...NIGHT, start_time: '23:00' };
    const plan = planShiftEdit({ shift: NIGHT, schedule, ...getClockAt('02:00') });
    expect(plan.valid_from).toBe('2027-01-12');
  });

  test('drops a version that was replaced before it applied', () => {
    const clock = getClockAt('10:00');
    const firstPlan = planShiftEdit({ shift: MORNING, schedule: LATER_MORNING, ...clock });
    const shift = { ...LATER_MORNING, ...firstPlan };
    const plan = planShiftEdit({ shift, schedule: { ...MORNING, start_time: '08:00' }, ...clock });
    expect(plan.previous_versions).toEqual(firstPlan.previous_versions);
  });
});

describe('planShiftStart', () => {
  test('includes an occurrence in progress that started yesterday', () => {
    const plan = planShiftStart({ schedule: NIGHT, plantShifts: [], ...getClockAt('02:00') });
    expect(plan.valid_from).toBe('2027-01-11');
  });

  test('leaves out an occurrence that has ended', () => {
    const plan = planShiftStart({ schedule: MORNING, plantShifts: [], ...getClockAt('15:00') });
    expect(plan.valid_from).toBe('2027-01-13');
  });

  test('leaves the time of an archived shift’s last occurrence with that shift', () => {
    const plantShifts = [{ ...LATER_MORNING, archived: true, valid_to: '2027-01-12' }];
    const plan = planShiftStart({ schedule: MORNING, plantShifts, ...getClockAt('10:00') });
    expect(plan.valid_from).toBe('2027-01-13');
  });

  test('keeps the gap in which a restored shift was archived', () => {
    const shift = { ...MORNING, archived: true, valid_to: '2027-01-05' };
    const clock = getClockAt('10:00');
    expect(
      planShiftStart({ shift, schedule: shift, plantShifts: [shift], ...clock }),
    ).toMatchObject({ valid_from: '2027-01-12', previous_versions: [{ valid_to: '2027-01-05' }] });
  });
});

describe('planShiftEnd', () => {
  test.each([
    ['05:00', '2027-01-11'],
    ['10:00', '2027-01-12'],
  ])('at %s makes %s the last date', (time, expected) => {
    expect(planShiftEnd({ shift: MORNING, ...getClockAt(time) }).valid_to).toBe(expected);
  });
});
