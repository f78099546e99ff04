import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@shiftmark/domain';

const NO_VALUE = '—';
const NO_BREAK_SPACE = '\u00A0';
const padToTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats a running timer: `04:12`, or `1:05:00` from one hour. */
function formatTimer(durationMs) {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(seconds / 3600);
  const rest = `${padToTwoDigits(Math.floor(seconds / 60) % 60)}:${padToTwoDigits(seconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}

function createFormatters({ i18n, language, localeTag, timezone }) {
  const t = i18n.getFixedT(language, 'common');
  const createNumberFormat = (options) => new Intl.NumberFormat(localeTag, options);
  const createDateFormat = (timeZone, options) =>
    new Intl.DateTimeFormat(localeTag, { timeZone, ...options });

  const numberFormat = createNumberFormat({ maximumFractionDigits: 2 });
  const tenthsFormat = createNumberFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const timeFormat = createDateFormat(timezone, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const dayOptions = { weekday: 'short', day: 'numeric', month: 'short' };
  const dayFormat = createDateFormat(timezone, dayOptions);
  const dateFormats = {
    weekday: createDateFormat('UTC', { weekday: 'short' }),
    short: createDateFormat('UTC', { day: 'numeric', month: 'short' }),
    medium: createDateFormat('UTC', dayOptions),
    long: createDateFormat('UTC', { day: 'numeric', month: 'long', year: 'numeric' }),
  };

  /** The spaces in the result are non-breaking, so a line never ends between a number and its unit. */
  const translateDuration = (key, values) => t(key, values).replaceAll(' ', NO_BREAK_SPACE);
  const formatMinutes = (minutes) =>
    translateDuration('duration.minutes', { minutes: Math.round(minutes) });

  function formatDuration(durationMs) {
    const clampedMs = Math.max(0, durationMs);
    const hours = Math.floor(clampedMs / HOUR_MS);
    const minutes = Math.floor((clampedMs % HOUR_MS) / MINUTE_MS);
    if (hours === 0) return formatMinutes(minutes);
    return minutes === 0
      ? translateDuration('duration.hours', { hours })
      : translateDuration('duration.hoursMinutes', { hours, minutes });
  }

  return {
    formatNumber: (value) => (value === null ? NO_VALUE : numberFormat.format(value)),
    formatTenths: (value) => tenthsFormat.format(value),
    /** `ratio` is from 0 to 1, or null. */
    formatPercent: (ratio) =>
      ratio === null ? NO_VALUE : t('percent', { value: tenthsFormat.format(ratio * 100) }),
    formatMinutes,
    formatDuration,
    formatTimer,
    formatTime: (timestamp) => timeFormat.format(timestamp),
    formatDay: (timestamp) => dayFormat.format(timestamp),
    formatDateTime: (timestamp) => `${dayFormat.format(timestamp)} ${timeFormat.format(timestamp)}`,
    /** `date` is `YYYY-MM-DD`; `style` is 'weekday', 'short', 'medium' or 'long'. */
    formatDate: (date, style = 'medium') => dateFormats[style].format(Date.parse(date)),
  };
}

const formattersByKey = new Map();

/** Returns cached formatters, since constructing an `Intl` format takes milliseconds on Hermes. */
export function getFormatters(options) {
  const key = `${options.localeTag} ${options.timezone}`;
  if (!formattersByKey.has(key)) formattersByKey.set(key, createFormatters(options));
  return formattersByKey.get(key);
}
