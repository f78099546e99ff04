import { sumBy } from '@shiftmark/domain';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { isBlankCell } from './cellText.js';
import { selectTable } from './headerRow.js';
import { ImportFileError } from './importErrors.js';

const MAX_UNZIPPED_BYTES = 40 * 1024 * 1024;
const MAX_WORKBOOK_CELLS = 3_000_000;

const FILLED_CELL_ADDRESS = /[<:]c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

const toColumnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader pads a sheet to a rectangle, so one stray cell far out would exhaust the memory. */
function countSheetCells(sheetXml) {
  let [columnCount, rowCount] = [0, 0];
  for (const [, letters, row] of sheetXml.matchAll(FILLED_CELL_ADDRESS)) {
    columnCount = Math.max(columnCount, toColumnNumber(letters));
    rowCount = Math.max(rowCount, Number(row));
  }
  return columnCount * rowCount;
}

function isWithinLimits(bytes) {
  let unzippedSize = 0;
  const sheetFiles = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unzippedSize += originalSize;
      return unzippedSize <= MAX_UNZIPPED_BYTES && name.includes('worksheets/');
    },
  });
  const cellCount = sumBy(Object.values(sheetFiles), (file) => countSheetCells(strFromU8(file)));
  return unzippedSize <= MAX_UNZIPPED_BYTES && cellCount <= MAX_WORKBOOK_CELLS;
}

async function readSheets(bytes) {
  try {
    if (isWithinLimits(bytes)) return await readExcelFile(bytes);
  } catch {
    throw new ImportFileError('unreadable');
  }
  throw new ImportFileError('workbookTooLarge');
}

/** Returns `{ sheetName, rows, headerIndex }` of the workbook's sheet with the best header. */
export async function readXlsxTable(kind, bytes) {
  const tables = (await readSheets(bytes)).map(({ sheet, data }) => ({
    sheetName: sheet,
    rows: data
      .map((cells, index) => ({ rowNumber: index + 1, cells }))
      .filter(({ cells }) => !cells.every(isBlankCell)),
  }));
  const table = selectTable(kind, tables);
  if (!table) throw new ImportFileError('empty');
  return table;
}
