import { stripVTControlCharacters } from 'node:util';

const MAX_QUOTED_LENGTH = 60;

/** Spreadsheets export `="00417"` to keep leading zeros. */
const TEXT_FORMULA = /^="(.*)"$/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\ufeff]/g;

/** Returns a cell as one line of trimmed text. A date cell becomes `YYYY-MM-DD`. */
export function getCellText(cell) {
  if (cell === '' || cell === null || cell === undefined) return '';
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return stripVTControlCharacters(String(cell))
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(TEXT_FORMULA, '$1');
}

/** Returns a cell's text, shortened to fit in a message. */
export function getCellExcerpt(cell) {
  const text = getCellText(cell);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** Reduces a column name or a keyword to lower-case letters and digits without accents. */
export function foldKeyword(cell) {
  return getCellText(cell)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a cell's text with full-width and Arabic-Indic digits and separators as ASCII. */
export function getAsciiNumberText(cell) {
  return getCellText(cell)
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/−/g, '-');
}

export function isBlankCell(cell) {
  return getCellText(cell) === '';
}
