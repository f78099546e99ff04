import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from '../common/index.js';
import { toUtcMidnight } from './calendarDates.js';

// tzOffset reads an offset out of any text that holds one, such as "Nowhere+05".
const ZONE_NAME_PATTERN = /^([A-Za-z_-]+(\/[A-Za-z_-]+){0,2}|Etc\/GMT[+-]\d{1,2})$/;
const MAX_CACHED_OFFSETS = 10_000;

// Intl calls are slow on Hermes, so the offset at each UTC midnight is read once.
const midnightOffsetCache = new Map();

/** Returns whether `timezone` is an IANA name that this runtime has rules for. */
export function isKnownTimezone(timezone) {
  return (
    typeof timezone === 'string' &&
    ZONE_NAME_PATTERN.test(timezone) &&
    Number.isFinite(tzOffset(timezone, new Date(0)))
  );
}

function readOffsetMs(timestamp, timezone) {
  // Given an undefined zone, Intl would answer with the device's own.
  const offsetMin = timezone ? tzOffset(timezone, new Date(timestamp)) : NaN;
  if (!Number.isFinite(offsetMin)) {
    throw new RangeError(`No UTC offset for timezone "${timezone}" at timestamp ${timestamp}.`);
  }
  return Math.round(offsetMin * MINUTE_MS);
}

function getMidnightOffsetMs(dayIndex, timezone) {
  const cacheKey = `${timezone} ${dayIndex}`;
  if (!midnightOffsetCache.has(cacheKey)) {
    if (midnightOffsetCache.size >= MAX_CACHED_OFFSETS) midnightOffsetCache.clear();
    midnightOffsetCache.set(cacheKey, readOffsetMs(dayIndex * DAY_MS, timezone));
  }
  return midnightOffsetCache.get(cacheKey);
}

/** Returns local time minus UTC. Throws a RangeError when the runtime lacks `timezone`. */
export function getUtcOffsetMs(timestamp, timezone) {
  const dayIndex = Math.floor(timestamp / DAY_MS);
  const offsetMs = getMidnightOffsetMs(dayIndex, timezone);
  const hasTransition = offsetMs !== getMidnightOffsetMs(dayIndex + 1, timezone);
  return hasTransition ? readOffsetMs(timestamp, timezone) : offsetMs;
}

/** Returns the local date and time as `YYYY-MM-DD HH:mm:ss`. */
export function toLocalDateTime(timestamp, timezone) {
  const wallClock = new Date(timestamp + getUtcOffsetMs(timestamp, timezone));
  return wallClock.toISOString().slice(0, 19).replace('T', ' ');
}

/** Returns the local date as `YYYY-MM-DD`. */
export function toLocalDate(timestamp, timezone) {
  return toLocalDateTime(timestamp, timezone).slice(0, 10);
}

/** Returns the local time as `HH:mm`. */
export function toLocalTime(timestamp, timezone) {
  return toLocalDateTime(timestamp, timezone).slice(11, 16);
}

/** Converts `HH:mm` to minutes after midnight. */
export function toMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/**
 * Returns the instant of a local `date` and `HH:mm` time. A time that daylight saving repeats gives
 * its first instant. A time that it skips moves forward by the length of the gap.
 */
export function toTimestamp(date, time, timezone) {
  const wallClock = toUtcMidnight(date) + toMinuteOfDay(time) * MINUTE_MS;
  const candidates = [wallClock - DAY_MS, wallClock + DAY_MS].map(
    (probe) => wallClock - getUtcOffsetMs(probe, timezone),
  );
  const isExact = (candidate) => candidate + getUtcOffsetMs(candidate, timezone) === wallClock;
  return candidates.find(isExact) ?? candidates[0];
}
