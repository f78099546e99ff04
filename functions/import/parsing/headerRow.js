import { IMPORT_FIELDS } from '@shiftmark/domain';
import { foldKeyword, isBlankCell } from './cellText.js';
import { getColumnLabels } from './columnLabels.js';

/** How many filled rows at the top of a table can be titles, notes or the header. */
export const HEADER_SEARCH_ROWS = 30;

// One known name is not enough, since a title such as "Machine" would pass for a header.
const MIN_RECOGNISED_COLUMNS = 2;

/** Returns the column index of each field of `kind`, or null where no header cell names it. */
export function suggestMapping(kind, headerCells) {
  const keywords = headerCells.map(foldKeyword);
  const findColumn = (fieldName) =>
    getColumnLabels(kind, fieldName)
      .map((label) => keywords.indexOf(foldKeyword(label)))
      .find((index) => index >= 0) ?? null;
  return Object.fromEntries(IMPORT_FIELDS[kind].map(({ name }) => [name, findColumn(name)]));
}

/**
 * Finds the header among a table's first rows: the one that names the most fields or, when the
 * names are unknown, the first that is about as wide as the table.
 */
function findHeader(kind, rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, headerIndex) => {
    const columns = Object.values(suggestMapping(kind, cells)).filter((index) => index !== null);
    return {
      headerIndex,
      recognisedCount: columns.length >= MIN_RECOGNISED_COLUMNS ? columns.length : 0,
      width: cells.filter((cell) => !isBlankCell(cell)).length,
    };
  });
  const maxRecognised = Math.max(...candidates.map(({ recognisedCount }) => recognisedCount));
  const maxWidth = Math.max(...candidates.map(({ width }) => width));
  return candidates.find(({ recognisedCount, width }) =>
    maxRecognised > 0 ? recognisedCount === maxRecognised : width > maxWidth / 2,
  );
}

/**
 * Returns the one of `tables` with the best header, with its `headerIndex`, or undefined when all
 * are empty. The tables are a workbook's sheets, or a text split at each possible delimiter.
 */
export function selectTable(kind, tables) {
  return tables
    .filter(({ rows }) => rows.length > 0)
    .map((table) => ({ ...table, ...findHeader(kind, table.rows) }))
    .sort(
      (first, second) =>
        second.recognisedCount - first.recognisedCount || second.width - first.width,
    )[0];
}
