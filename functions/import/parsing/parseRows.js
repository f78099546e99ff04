import { getUniqueKey, groupByKey } from '@shiftmark/domain';
import { foldKeyword, getCellText, isBlankCell } from './cellText.js';
import { createImportMessage } from './importErrors.js';
import { completeJobCardRow, flagProductConflicts, getWorkOrderKey } from './jobCardRows.js';
import { isTotalLabel, isUnitLabel } from './keywords.js';
import { readCell } from './readCell.js';
import { getRowWidth } from './readTable.js';

export const isImportable = (row) => row.skipCause === null && row.problems.length === 0;

function findLayoutSkipCause({ cells }, header, columns, problems) {
  const repeatsHeader = columns.every(
    ({ index }) => getCellText(cells[index]) === getCellText(header.cells[index]),
  );
  if (repeatsHeader) return 'repeatedHeader';
  if (problems.length === 0) return null;
  if (isTotalLabel(cells.find((cell) => !isBlankCell(cell)))) return 'total';

  const isValue = (cell) => foldKeyword(cell) !== '' && !isUnitLabel(cell);
  return columns.some(({ index }) => isValue(cells[index])) ? null : 'noValues';
}

function parseRow(dataRow, { header, columns, notations }) {
  const { rowNumber, cells } = dataRow;
  const values = {};
  const problems = [];
  for (const column of columns) {
    const { value, problem } = readCell(column, cells[column.index], notations);
    if (problem) problems.push({ field: column.name, ...problem });
    if (value !== undefined) values[column.name] = value;
  }

  // A delimiter inside an unquoted value moves every later cell into the wrong column.
  if (getRowWidth(dataRow) > header.cells.length) {
    problems.unshift({ field: null, ...createImportMessage('problems.extraCells') });
  }
  const skipCause = findLayoutSkipCause(dataRow, header, columns, problems);
  return { rowNumber, values: skipCause ? {} : values, problems, skipCause };
}

function getRowKey(kind, row) {
  return kind === 'job-cards'
    ? getUniqueKey('jobCards', { ...row.values, work_order_id: getWorkOrderKey(row) })
    : getUniqueKey(kind, row.values);
}

function flagDuplicates(kind, rows) {
  for (const [first, ...repeats] of groupByKey(rows, (row) => getRowKey(kind, row)).values()) {
    const message = createImportMessage(`problems.duplicate.${kind}`, { row: first.rowNumber });
    for (const row of repeats) row.problems.push({ field: null, ...message });
  }
}

/**
 * Returns `{ rowNumber, values, problems, skipCause }` for each data row, with every check that
 * needs no database. `values` has no key for an empty cell.
 */
export function parseRows({ kind, table, mapping, columns, notations }) {
  const { header, dataRows } = table;
  const rows = dataRows.map((dataRow) => parseRow(dataRow, { header, columns, notations }));
  if (kind === 'job-cards') {
    for (const row of rows) completeJobCardRow(row, mapping);
    flagProductConflicts(rows.filter(isImportable));
  }
  flagDuplicates(kind, rows.filter(isImportable));
  return rows;
}
