import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { isBlankCell } from './cellText.js';
import { selectTable } from './headerRow.js';
import { ImportFileError } from './importErrors.js';

const MAX_UNZIPPED_BYTES = 40 * 1024 * 1024;

/** Reads the sizes in the archive's directory, without unpacking anything. */
function getUnzippedSize(bytes) {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

async function readSheets(bytes) {
  try {
    if (getUnzippedSize(bytes) <= MAX_UNZIPPED_BYTES) return await readExcelFile(bytes);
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
