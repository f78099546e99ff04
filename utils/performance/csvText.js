import Papa from 'papaparse';

// Without it Excel reads the file in the computer's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern misses a formula that has a line break or leading spaces.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/**
 * Writes rows as CSV that Excel opens by double-click. Where `usesDecimalComma`, Excel expects
 * semicolons between cells. Numbers get at most one decimal, rounded as on screen, and text that a
 * spreadsheet would run as a formula gets a leading apostrophe.
 */
export function toCsvText(rows, { usesDecimalComma }) {
  const tenthsFormat = new Intl.NumberFormat('en-US', {
    useGrouping: false,
    maximumFractionDigits: 1,
  });
  function formatCell(cell) {
    if (typeof cell !== 'number' || Number.isInteger(cell)) return cell;
    return tenthsFormat.format(cell).replace('.', usesDecimalComma ? ',' : '.');
  }

  const text = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    { delimiter: usesDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
