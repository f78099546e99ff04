import { ValidationError } from 'yup';
import { getCellExcerpt, getCellText } from './cellText.js';
import { createImportMessage } from './importErrors.js';
import { readBoolean, readLanguage } from './keywords.js';
import { readAmbiguousCell } from './notations.js';

const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|#+)$/;
/** What a spreadsheet leaves of a long number, such as 4.17E+11. The digits are lost. */
const ROUNDED_IDENTIFIER = /^\d([.,]\d+)?E\+\d+$/i;
const PLACEHOLDER = /^[-–—]$/;

const readIdentifier = (cell) =>
  ROUNDED_IDENTIFIER.test(getCellText(cell)) ? null : getCellText(cell);

/** Each reader returns null for a cell that it cannot read. */
const CELL_READERS = {
  text: getCellText,
  identifier: readIdentifier,
  boolean: readBoolean,
  language: readLanguage,
  date: (cell, notations) => readAmbiguousCell('date', cell, notations),
  integer: (cell, notations) => readAmbiguousCell('integer', cell, notations),
  decimal: (cell, notations) => readAmbiguousCell('decimal', cell, notations),
};

/** Returns the message of the first rule of the Yup `schema` that `value` breaks, or null. */
export function findSchemaProblem(schema, value) {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.errors[0];
  }
}

/** Reads the cell of `field`. Returns `{ value }`, `{ problem }`, or `{}` for an empty cell. */
export function readCell(field, cell, notations) {
  const text = getCellText(cell);
  if (text === '' || PLACEHOLDER.test(text)) {
    return field.isRequired ? { problem: createImportMessage('problems.empty') } : {};
  }

  const createResult = (message) => ({ problem: { ...message, value: getCellExcerpt(cell) } });
  if (SPREADSHEET_ERROR.test(text)) {
    return createResult(createImportMessage('problems.formulaError'));
  }

  const value = CELL_READERS[field.type](cell, notations);
  if (value === null) return createResult(createImportMessage(`problems.invalid.${field.type}`));

  const schemaProblem = field.schema && findSchemaProblem(field.schema, value);
  return schemaProblem ? createResult(schemaProblem) : { value };
}
