import {
  IMPORT_OPTION_VALUES,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@shiftmark/domain';
import { decodeBuffer } from 'encoding-sniffer';
import { isBlankCell } from './cellText.js';
import { readCsvTable } from './csvTable.js';
import { ImportFileError } from './importErrors.js';
import { readXlsxTable } from './xlsxTable.js';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const REPLACEMENT_CHARACTER = '\ufffd';
const NON_ASCII_FIELD = /[^,;|"\t\r\n]{0,20}\P{ASCII}[^,;|"\t\r\n]{0,20}/gu;
const SAMPLE_FIELD_COUNT = 3;
const SAMPLE_LENGTH = 1024;
const MAX_CONTROL_SHARE = 0.03;

/** A byte order mark takes precedence over `encoding`. */
const decodeText = (bytes, encoding = 'utf-8') => decodeBuffer(bytes, { userEncoding: encoding });

function assertNotBinary(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const controlCount = sample.match(/[^\P{Cc}\t\r\n]/gu)?.length ?? 0;
  if (controlCount > SAMPLE_LENGTH * MAX_CONTROL_SHARE) throw new ImportFileError('unreadable');
}

function getNonAsciiSample(text) {
  const fields = new Set();
  for (const [field] of text.matchAll(NON_ASCII_FIELD)) {
    if (fields.add(field).size === SAMPLE_FIELD_COUNT) break;
  }
  return [...fields].join(', ');
}

/** Offers each character set that reads the file differently from the ones before it. */
function createEncodingQuestion(bytes, text) {
  const encodings = IMPORT_OPTION_VALUES.encoding;
  const texts = encodings.map((encoding) => decodeText(bytes, encoding));
  return {
    option: 'encoding',
    row_number: text.slice(0, text.indexOf(REPLACEMENT_CHARACTER)).split(/\r\n?|\n/).length,
    value: getNonAsciiSample(text),
    choices: encodings
      .map((encoding, index) => ({ answer: encoding, reading: getNonAsciiSample(texts[index]) }))
      .filter((choice, index) => texts.indexOf(texts[index]) === index),
  };
}

/** Returns the index after the last filled cell. */
export const getRowWidth = ({ cells }) => cells.findLastIndex((cell) => !isBlankCell(cell)) + 1;

function splitAtHeader({ sheetName, rows, headerIndex }) {
  const header = rows[headerIndex];
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length === 0) throw new ImportFileError('noRows');
  if (dataRows.length > MAX_IMPORT_ROWS) {
    throw new ImportFileError('tooManyRows', { max: MAX_IMPORT_ROWS });
  }
  const width = [header, ...dataRows].reduce((max, row) => Math.max(max, getRowWidth(row)), 0);
  if (width > MAX_IMPORT_COLUMNS) {
    throw new ImportFileError('tooManyColumns', { max: MAX_IMPORT_COLUMNS });
  }
  return { sheetName, header: { ...header, cells: header.cells.slice(0, width) }, dataRows };
}

/**
 * Reads a CSV or XLSX file. Returns `{ table: { sheetName, header, dataRows } }`, or `{ question }`
 * when the text is not Unicode and no `encoding` is given. Throws ImportFileError.
 */
export async function readTable({ kind, bytes, encoding }) {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new ImportFileError('tooLarge', { max: MAX_IMPORT_MEGABYTES });
  }
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new ImportFileError('legacyWorkbook');
  if (signature === ZIP_SIGNATURE) {
    return { table: splitAtHeader(await readXlsxTable(kind, bytes)) };
  }

  const text = decodeText(bytes, encoding);
  assertNotBinary(text);
  if (!encoding && text.includes(REPLACEMENT_CHARACTER)) {
    return { question: createEncodingQuestion(bytes, text) };
  }
  return { table: splitAtHeader(readCsvTable(kind, text)) };
}
