import { getCellExcerpt, isBlankCell } from './cellText.js';
import { getDateReadings } from './dateReadings.js';
import { getNumberReadings } from './numberReadings.js';

/** The field types whose text can mean two things, and the option that decides between them. */
const AMBIGUOUS_TYPES = {
  date: { option: 'date_order', getReadings: getDateReadings },
  integer: { option: 'decimal_separator', getReadings: getNumberReadings },
  decimal: { option: 'decimal_separator', getReadings: getNumberReadings },
};

const listValidReadings = (readings) =>
  Object.entries(readings).filter(([, value]) => value !== null);

/** "1.200" in a column of whole numbers can only be 1200, whereas "1.000" can be 1 or 1000. */
function listLikelyReadings(type, readings) {
  const valid = listValidReadings(readings);
  const whole = valid.filter(([, value]) => Number.isInteger(value));
  return type === 'integer' && whole.length > 0 ? whole : valid;
}

function listOptionCells(option, columns, dataRows) {
  return columns
    .filter(({ type }) => AMBIGUOUS_TYPES[type]?.option === option)
    .flatMap(({ type, index }) =>
      dataRows
        .filter(({ cells }) => !isBlankCell(cells[index]))
        .map(({ rowNumber, cells }) => ({
          type,
          rowNumber,
          cell: cells[index],
          readings: AMBIGUOUS_TYPES[type].getReadings(cells[index]),
        })),
    );
}

/** Returns the answer that every cell with only one valid reading agrees on, if there is one. */
function inferAnswer(optionCells) {
  const answers = new Set(
    optionCells
      .map(({ readings }) => listValidReadings(readings))
      .filter((valid) => valid.length === 1)
      .map(([[answer]]) => answer),
  );
  return answers.size === 1 ? [...answers][0] : undefined;
}

/** A cell is in doubt when the inferred answer makes it unlikely, or when it has two meanings. */
function isInDoubt({ type, readings }, inferredAnswer) {
  const likelyValues = new Set(listLikelyReadings(type, readings).map(([, value]) => value));
  if (!inferredAnswer) return likelyValues.size > 1;
  return likelyValues.size > 0 && !likelyValues.has(readings[inferredAnswer]);
}

function createQuestion(option, { rowNumber, cell, readings }) {
  const choices = listValidReadings(readings).map(([answer, reading]) => ({ answer, reading }));
  return { option, row_number: rowNumber, value: getCellExcerpt(cell), choices };
}

/**
 * Decides the file's date order and decimal separator from `options` or from its own cells.
 * Returns `{ notations }`, or `{ question }` for the first cell that stays ambiguous.
 */
export function resolveNotations({ columns, dataRows, options }) {
  const notations = {};
  for (const option of ['date_order', 'decimal_separator']) {
    const optionCells = options[option] ? [] : listOptionCells(option, columns, dataRows);
    notations[option] = options[option] ?? inferAnswer(optionCells);
    const doubtfulCell = optionCells.find((cell) => isInDoubt(cell, notations[option]));
    if (doubtfulCell) return { question: createQuestion(option, doubtfulCell) };
  }
  return { notations };
}

/** Returns the date or number in a filled cell, or null when it holds none. */
export function readAmbiguousCell(type, cell, notations) {
  const { option, getReadings } = AMBIGUOUS_TYPES[type];
  const readings = getReadings(cell);
  return readings[notations[option]] ?? listLikelyReadings(type, readings)[0]?.[1] ?? null;
}
