import { MAX_IMPORT_ROWS } from '@shiftmark/domain';
import Papa from 'papaparse';
import { isBlankCell } from './cellText.js';
import { HEADER_SEARCH_ROWS, selectTable } from './headerRow.js';
import { ImportFileError } from './importErrors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;

/** Papa Parse reads `a, "b, c"` as three fields, so spaces before an opening quote are removed. */
function removeSpacesBeforeQuotes(text, delimiter) {
  const quotedField = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedField, '$1$2');
}

/** Returns the first `maxRows` filled rows, numbered as a spreadsheet would show them. */
function splitRows(text, delimiter, maxRows) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first step, which `abort` cannot shorten.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (cells.every(isBlankCell)) return;
      rows.push({ rowNumber, cells, hasBrokenQuotes: errors.length > 0 });
      if (rows.length >= maxRows) parser.abort();
    },
  });
  return rows;
}

/**
 * Splits delimited text into `{ rows, headerIndex }`, stopping soon after the row limit. The
 * delimiter is the one that yields the best header, since title rows mislead a count of fields.
 */
export function readCsvTable(kind, fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const table = selectTable(
    kind,
    DELIMITERS.map((delimiter) => ({
      delimiter,
      rows: splitRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROWS),
    })),
  );
  if (!table) throw new ImportFileError('empty');

  const { delimiter, headerIndex } = table;
  const rows = splitRows(text, delimiter, HEADER_SEARCH_ROWS + MAX_IMPORT_ROWS + 1);
  const brokenRow = rows.find((row) => row.hasBrokenQuotes);
  if (brokenRow) throw new ImportFileError('brokenQuotes', { row: brokenRow.rowNumber });
  if (rows.length === 0) throw new ImportFileError('empty');
  return { sheetName: null, rows, headerIndex };
}
