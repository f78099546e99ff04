import { DAY_MS, MINUTE_MS } from '../common/index.js';
import { toUtcMidnight } from './calendarDates.js';

// Some runtimes also accept a fixed offset such as "+01:00" as a zone, and others do not.
const ZONE_NAME_PATTERN = /^[A-Za-z][\w+/-]*$/;
const MAX_CACHED_OFFSETS = 10_000;

// Intl is slow on Hermes, so each zone's format is built once, and the offset at each UTC midnight
// is read once.
const wallClockFormats = new Map();
const midnightOffsetCache = new Map();

function getWallClockFormat(timezone) {
  if (!wallClockFormats.has(timezone)) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    wallClockFormats.set(timezone, format);
  }
  return wallClockFormats.get(timezone);
}

/** Returns whether `timezone` is an IANA name that this runtime has rules for. */
export function isKnownTimezone(timezone) {
  if (typeof timezone !== 'string' || !ZONE_NAME_PATTERN.test(timezone)) return false;
  try {
    getWallClockFormat(timezone);
    return true;
  } catch {
    return false;
  }
}

/** It uses numeric fields only: @date-fns/tz reads offsets in a way that needs polyfills on Hermes. */
function readOffsetMs(timestamp, timezone) {
  if (!isKnownTimezone(timezone) || !Number.isFinite(timestamp)) {
    throw new RangeError(`No UTC offset for timezone "${timezone}" at timestamp ${timestamp}.`);
  }
  const minuteStartAt = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  const parts = getWallClockFormat(timezone).formatToParts(minuteStartAt);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, Number(value)]),
  );
  // With `hour12: false`, some runtimes write the first hour of a day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartAt;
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
function getUtcOffsetMs(timestamp, timezone) {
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
