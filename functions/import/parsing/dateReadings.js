import { addDaysToDate } from '@shiftmark/domain';
import { format, isExists, isValid, parse } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { getAsciiNumberText } from './cellText.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

const TIME_SUFFIX = /(T|,? )\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$|^(\d{4})(\d{2})(\d{2})$/;
// With hyphens the year must have four digits, since 27-01-18 could also be year first.
const YEAR_LAST = /^(\d{1,2})(?:[/.] ?(\d{1,2})[/.] ?(\d{2}|\d{4})|-(\d{1,2})-(\d{4}))$/;
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;
const SERIAL_EPOCH_DATE = '1899-12-30';

const MONTH_NAME_LOCALES = [enUS, es, ar, de, fr];
const MONTH_NAME_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy', 'd MMMM yy', 'EEEE MMMM d yyyy'];
const REFERENCE_DATE = new Date(MIN_YEAR + 50, 0, 1);

const isAcceptedYear = (year) => year >= MIN_YEAR && year <= MAX_YEAR;

function toIsoDate(yearText, month, day) {
  const year = Number(yearText) + (yearText.length === 2 ? MIN_YEAR : 0);
  const isAccepted = isAcceptedYear(year) && isExists(year, month - 1, Number(day));
  return isAccepted ? format(new Date(year, month - 1, day), 'yyyy-MM-dd') : null;
}

function parseMonthNameDate(text) {
  const words = text.replace(/(?<=\d)(st|nd|rd|th)\b| de |[-/.,]/gi, ' ').replace(/ +/g, ' ');
  for (const locale of MONTH_NAME_LOCALES) {
    for (const pattern of MONTH_NAME_FORMATS) {
      const date = parse(words.trim(), pattern, REFERENCE_DATE, { locale });
      if (isValid(date) && isAcceptedYear(date.getFullYear())) return format(date, 'yyyy-MM-dd');
    }
  }
  return null;
}

const getCapturedGroups = (text, pattern) => text.match(pattern)?.slice(1).filter(Boolean);

function parseUnambiguousDate(text) {
  const yearFirst = getCapturedGroups(text, YEAR_FIRST);
  if (yearFirst) return toIsoDate(...yearFirst);

  const serial = getCapturedGroups(text, SERIAL_NUMBER);
  if (serial) return parseUnambiguousDate(addDaysToDate(SERIAL_EPOCH_DATE, Number(serial[0])));

  return /\p{L}{3}/u.test(text) ? parseMonthNameDate(text) : null;
}

/**
 * Returns what a filled cell means in each date order, as `YYYY-MM-DD`, or null where it is no
 * date. A time of day is dropped, so the date is the one that the file shows.
 */
export function getDateReadings(cell) {
  const text = getAsciiNumberText(cell).replace(TIME_SUFFIX, '');
  const yearLast = getCapturedGroups(text, YEAR_LAST);
  if (yearLast) {
    const [first, second, year] = yearLast;
    return {
      'day-first': toIsoDate(year, second, first),
      'month-first': toIsoDate(year, first, second),
    };
  }
  const date = parseUnambiguousDate(text);
  return { 'day-first': date, 'month-first': date };
}
