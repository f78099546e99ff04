import { getAsciiNumberText } from './cellText.js';

// A number has digit groups or an exponent, never both, so 1.200E+03 can only be 1200.
const NOTATIONS = {
  point: {
    pattern: /^[+-]?([1-9]\d{0,2}([, ']\d{3})+(\.\d*)?|\d*(\.\d*)?(e[+-]?\d+)?)$/i,
    groups: /[, ']/g,
  },
  comma: {
    pattern: /^[+-]?([1-9]\d{0,2}([. ']\d{3})+(,\d*)?|\d*(,\d*)?(e[+-]?\d+)?)$/i,
    groups: /[. ']/g,
  },
};

function parseNumber(text, { pattern, groups }) {
  if (!pattern.test(text)) return null;
  const value = Number(text.replace(groups, '').replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Returns what a filled cell means with each decimal separator, or null where it is no number. */
export function getNumberReadings(cell) {
  if (typeof cell === 'number') return { point: cell, comma: cell };
  const text = getAsciiNumberText(cell);
  return { point: parseNumber(text, NOTATIONS.point), comma: parseNumber(text, NOTATIONS.comma) };
}
