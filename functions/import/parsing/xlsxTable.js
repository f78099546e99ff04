import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { isBlankCell } from './cellText.js';
import { selectTable } from './headerRow.js';
import { ImportFileError } from './importErrors.js';

const MAX_UNZIPPED_BYTES = 40 * 1024 * 1024;
const MAX_WORKBOOK_CELLS = 3_000_000;

const FILLED_CELL_ADDRESS = /[<:]c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
const ERROR_CELL_TYPE = /([<:]c [^<>]*?)\bt="e"/g;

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

function unzipWorkbook(bytes) {
  let unzippedSize = 0;
  return unzipSync(bytes, {
    filter({ originalSize }) {
      unzippedSize += originalSize;
      if (unzippedSize > MAX_UNZIPPED_BYTES) throw new ImportFileError('workbookTooLarge');
      return true;
    },
  });
}

/** The reader takes a cell such as #N/A for an empty one. As text, it becomes a row error. */
const convertErrorCellsToText = (sheetXml) => sheetXml.replace(ERROR_CELL_TYPE, '$1t="str"');

/** Checks the workbook's size, and returns it with its error cells as text. */
function prepareWorkbook(bytes) {
  const files = unzipWorkbook(bytes);
  let cellCount = 0;
  for (const name of Object.keys(files).filter((fileName) => fileName.includes('worksheets/'))) {
    const sheetXml = strFromU8(files[name]);
    cellCount += countSheetCells(sheetXml);
    files[name] = strToU8(convertErrorCellsToText(sheetXml));
  }
  if (cellCount > MAX_WORKBOOK_CELLS) throw new ImportFileError('workbookTooLarge');
  return Buffer.from(zipSync(files, { level: 0 }));
}

async function readSheets(bytes) {
  try {
    return await readExcelFile(prepareWorkbook(bytes));
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('unreadable');
  }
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
