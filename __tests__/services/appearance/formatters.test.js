import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@shiftmark/domain';
import { createI18n } from '../../../localization/createI18n.js';
import { resolveLocale } from '../../../localization/languages.js';
import { getFormatters } from '../../../utils/formatters.js';

const DEVICE_LOCALE = { languageCode: 'en', regionCode: 'GB' };

function createFormatters(language) {
  const i18n = createI18n(language, DEVICE_LOCALE);
  return getFormatters({
    i18n,
    ...resolveLocale(language, DEVICE_LOCALE),
    timezone: 'Asia/Kolkata',
  });
}

test('a time is shown in the plant’s time zone', () => {
  expect(createFormatters('en').formatTime(Date.parse('2027-01-10T18:35Z'))).toBe('00:05');
});

test('a calendar date does not move with the time zone', () => {
  expect(createFormatters('en').formatDate('2027-01-10', 'long')).toBe('10 January 2027');
});

test.each([
  [4 * MINUTE_MS + 12 * SECOND_MS, '04:12'],
  [HOUR_MS + 5 * MINUTE_MS, '1:05:00'],
])('a timer of %i ms reads %s', (durationMs, expected) => {
  expect(createFormatters('en').formatTimer(durationMs)).toBe(expected);
});

test('a duration has no space at which a line can break', () => {
  expect(createFormatters('en').formatDuration(HOUR_MS + 5 * MINUTE_MS)).toBe(
    '1\u00A0h\u00A05\u00A0min',
  );
});

test('a ratio without a divisor is a dash', () => {
  expect(createFormatters('en').formatPercent(null)).toBe('—');
});

test('Spanish uses a decimal comma', () => {
  expect(createFormatters('es').formatPercent(0.7778)).toMatch(/^77,8\s%$/);
});

test('Arabic uses the digits of the number pad', () => {
  expect(createFormatters('ar').formatNumber(412)).toBe('412');
});

test('a device in an unsupported language gets English', () => {
  expect(resolveLocale(null, { languageCode: 'de', regionCode: 'DE' }).language).toBe('en');
});
