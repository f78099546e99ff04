import { DAY_MS, MINUTE_MS, SECOND_MS } from '@shiftmark/domain';

// A step back of this size is an ordinary adjustment, not a reset.
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** A kiosk is taken to be used, and to reach the server, at least this often. */
export const MAX_CLOCK_GAP_MS = 365 * DAY_MS;

const WRONG_CLOCK_OFFSET_MS = 5 * MINUTE_MS;
const MAX_SAMPLE_AGE_MS = MINUTE_MS;

/**
 * Kiosk time is the device's time plus `offset_ms`. `last_time` is the latest kiosk time seen,
 * and `is_estimated` says that the offset was guessed from it and not measured.
 */
export const INITIAL_CLOCK = { offset_ms: 0, last_time: null, is_estimated: false };

function isPlausibleNextTime(lastTime, time) {
  return time >= lastTime - CLOCK_TOLERANCE_MS && time <= lastTime + MAX_CLOCK_GAP_MS;
}

/**
 * Returns `clock` moved on to `deviceTime`; its `last_time` is the current kiosk time. When the
 * device's clock has jumped to an impossible time, kiosk time continues from the last one seen.
 */
export function advanceClock(clock, deviceTime) {
  const correctedTime = deviceTime + clock.offset_ms;
  if (clock.last_time === null || isPlausibleNextTime(clock.last_time, correctedTime)) {
    return { ...clock, last_time: correctedTime };
  }
  const isDeviceTimePlausible = isPlausibleNextTime(clock.last_time, deviceTime);
  if (isDeviceTimePlausible) return { offset_ms: 0, last_time: deviceTime, is_estimated: false };
  return { ...clock, offset_ms: clock.last_time - deviceTime, is_estimated: true };
}

/**
 * Returns the clock after a request that left at device time `sentAt`, was stamped `serverTime`
 * and returned at `receivedAt`. An offset within the measurement's error stays, so time never jitters.
 * Throws when the device's clock has jumped between `sentAt` and `deviceTime`.
 */
export function calibrateClock(clock, { sentAt, serverTime, receivedAt }, deviceTime) {
  if (receivedAt < sentAt || deviceTime < receivedAt || deviceTime - sentAt > MAX_SAMPLE_AGE_MS) {
    throw new Error(
      `The clock sample from sentAt ${sentAt} is invalid at deviceTime ${deviceTime}.`,
    );
  }
  const measuredOffset = Math.round(serverTime - (sentAt + receivedAt) / 2);
  const errorMs = (receivedAt - sentAt) / 2 + SECOND_MS;
  const isUnchanged = Math.abs(measuredOffset - clock.offset_ms) <= errorMs;
  const offset = isUnchanged ? clock.offset_ms : measuredOffset;
  return { offset_ms: offset, last_time: deviceTime + offset, is_estimated: false };
}

export function getClockStatus(clock) {
  if (clock.is_estimated) return 'estimated';
  return Math.abs(clock.offset_ms) > WRONG_CLOCK_OFFSET_MS ? 'corrected' : 'ok';
}
