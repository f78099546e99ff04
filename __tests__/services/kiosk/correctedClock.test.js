import { HOUR_MS, MINUTE_MS } from '@shiftmark/domain';
import {
  advanceClock,
  calibrateClock,
  getClockStatus,
} from '../../../services/kiosk/correctedClock.js';
import { repairEventTimes } from '../../../services/outbox/repairEventTimes.js';

const NOW = Date.UTC(2027, 0, 11, 8);
const YEAR_2000 = Date.UTC(2000, 0, 1);
const CLOCK = { offset_ms: 0, last_time: NOW, is_estimated: false };

describe('advanceClock', () => {
  test('adds the measured offset', () => {
    expect(advanceClock({ ...CLOCK, offset_ms: HOUR_MS }, NOW).last_time).toBe(NOW + HOUR_MS);
  });

  test.each([YEAR_2000, Date.UTC(2037, 0, 1)])(
    'continues from the last time seen after a jump to %d',
    (deviceTime) => {
      const clock = advanceClock(advanceClock(CLOCK, deviceTime), deviceTime + MINUTE_MS);
      expect(clock).toMatchObject({ last_time: NOW + MINUTE_MS, is_estimated: true });
    },
  );

  test('trusts the device again once its clock is corrected', () => {
    const clock = advanceClock(advanceClock(CLOCK, YEAR_2000), NOW + HOUR_MS);
    expect(clock).toEqual({ ...CLOCK, last_time: NOW + HOUR_MS });
  });
});

describe('calibrateClock', () => {
  test("corrects a wrong device clock to the server's", () => {
    const sample = { sentAt: YEAR_2000, serverTime: NOW + 100, receivedAt: YEAR_2000 + 200 };
    const clock = calibrateClock(CLOCK, sample, sample.receivedAt);
    expect([clock.last_time, getClockStatus(clock)]).toEqual([NOW + 200, 'corrected']);
  });

  test('rejects a sample from before a jump of the device clock', () => {
    const sample = { sentAt: NOW, serverTime: NOW, receivedAt: NOW };
    expect(() => calibrateClock(CLOCK, sample, NOW + HOUR_MS)).toThrow('is invalid');
  });

  test('does not take a slow request for a wrong clock', () => {
    const sample = { sentAt: NOW, serverTime: NOW + 7900, receivedAt: NOW + 8000 };
    expect(calibrateClock(CLOCK, sample, sample.receivedAt).offset_ms).toBe(0);
  });
});

describe('repairEventTimes', () => {
  const createItem = (id, occurredAt, fields) => ({
    id,
    operation: { occurred_at: occurredAt },
    clock_offset_ms: 0,
    is_time_estimated: false,
    ...fields,
  });

  test('moves an estimated time on by the time that the tablet was off', () => {
    const item = createItem('a', NOW - 3 * HOUR_MS, { is_time_estimated: true });
    const changes = repairEventTimes([item], { ...CLOCK, offset_ms: 2 * HOUR_MS });
    expect(changes.a.operation.occurred_at).toBe(NOW - HOUR_MS);
  });

  test('keeps an estimate from before a second reset', () => {
    const items = [
      createItem('a', NOW - 5 * HOUR_MS, { is_time_estimated: true, clock_offset_ms: -HOUR_MS }),
      createItem('b', NOW - 3 * HOUR_MS, { is_time_estimated: true }),
    ];
    expect(Object.keys(repairEventTimes(items, { ...CLOCK, offset_ms: HOUR_MS }))).toEqual(['b']);
  });

  test('moves a future time back, and leaves a time from before the jump', () => {
    const items = [createItem('a', NOW - HOUR_MS), createItem('b', NOW + 3 * HOUR_MS)];
    const changes = repairEventTimes(items, { ...CLOCK, offset_ms: -3 * HOUR_MS });
    expect(changes).toEqual({ b: expect.objectContaining({ operation: { occurred_at: NOW } }) });
  });

  test('sends a future time that the offset does not explain to review', () => {
    expect(repairEventTimes([createItem('a', NOW + 3 * HOUR_MS)], CLOCK)).toEqual({
      a: { status: 'refused', review_cause: 'impossible_time' },
    });
  });
});
