import {
  addDaysToDate,
  isKnownTimezone,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from '@shiftmark/domain';
import * as fc from 'fast-check';

const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'America/Santiago',
];

test.each(['UTC', 'Europe/Berlin', 'America/Argentina/Buenos_Aires', 'Etc/GMT+5'])(
  'knows the zone %s',
  (timezone) => {
    expect(isKnownTimezone(timezone)).toBe(true);
  },
);

test.each(['Europe/Atlantis', 'Nowhere+05', '+01:00', 'constructor', '', undefined])(
  'does not know the zone %p',
  (timezone) => {
    expect(isKnownTimezone(timezone)).toBe(false);
  },
);

test.each(['Europe/Atlantis', undefined])('throws for the zone %p instead of guessing', (zone) => {
  expect(() => toLocalDate(0, zone)).toThrow(`No UTC offset for timezone "${zone}"`);
});

test('local dates and times agree with Intl', () => {
  const timestamps = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2029, 0) });
  const property = fc.property(fc.noBias(timestamps), fc.constantFrom(...ZONES), (time, zone) => {
    const expected = new Date(time).toLocaleString('sv-SE', { timeZone: zone }).slice(0, 16);
    expect(`${toLocalDate(time, zone)} ${toLocalTime(time, zone)}`).toBe(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('the offset changes at the instant of a daylight saving transition', () => {
  const transitionAt = Date.parse('2026-03-29T01:00:00Z');
  const times = [transitionAt - 1, transitionAt].map((time) => toLocalTime(time, 'Europe/Berlin'));
  expect(times).toEqual(['01:59', '03:00']);
});

test('a skipped local time moves forward by the gap', () => {
  const timestamp = toTimestamp('2026-03-29', '02:30', 'Europe/Berlin');
  expect(timestamp).toBe(Date.parse('2026-03-29T03:30:00+02:00'));
});

test('a repeated local time gives its first instant', () => {
  const timestamp = toTimestamp('2026-10-25', '02:30', 'Europe/Berlin');
  expect(timestamp).toBe(Date.parse('2026-10-25T02:30:00+02:00'));
});

test('adding days crosses a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});
