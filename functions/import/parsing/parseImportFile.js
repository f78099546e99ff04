import { IMPORT_FIELDS } from '@shiftmark/domain';
import { getCellExcerpt, isBlankCell } from './cellText.js';
import { suggestMapping } from './headerRow.js';
import { resolveNotations } from './notations.js';
import { parseRows } from './parseRows.js';
import { readTable } from './readTable.js';

/** For each field: the user's choice, else a recognised column with values, else an empty one. */
function chooseMapping(kind, columns, mappingChanges) {
  const withValues = suggestMapping(
    kind,
    columns.map(({ label, sample }) => sample && label),
  );
  const mapping = suggestMapping(
    kind,
    columns.map(({ label }) => label),
  );
  for (const name of Object.keys(mapping)) {
    const chosenIndex = mappingChanges[name];
    if (chosenIndex === undefined) mapping[name] = withValues[name] ?? mapping[name];
    else mapping[name] = columns[chosenIndex] ? chosenIndex : null;
  }
  return mapping;
}

function describeLayout(kind, { sheetName, header, dataRows }, mappingChanges) {
  const columns = header.cells.map((label, index) => ({
    label: getCellExcerpt(label),
    sample: getCellExcerpt(dataRows.find(({ cells }) => !isBlankCell(cells[index]))?.cells[index]),
  }));
  const mapping = chooseMapping(kind, columns, mappingChanges);
  return {
    sheet_name: sheetName,
    header_row_number: header.rowNumber,
    row_count: dataRows.length,
    columns,
    mapping,
    missing_fields: IMPORT_FIELDS[kind]
      .filter(({ name, isRequired }) => isRequired && mapping[name] === null)
      .map(({ name }) => name),
  };
}

/**
 * Parses an import file without a database. `mapping` overrides the column index of some fields,
 * and `options` answers earlier questions. Returns `{ layout, question, rows }`, where `rows` is
 * null until no question is open and each required field has a column. Throws ImportFileError.
 */
export async function parseImportFile({ kind, bytes, mapping: mappingChanges = {}, options = {} }) {
  const { table, question: encodingQuestion } = await readTable({
    kind,
    bytes,
    encoding: options.encoding,
  });
  if (encodingQuestion) return { layout: null, question: encodingQuestion, rows: null };

  const layout = describeLayout(kind, table, mappingChanges);
  if (layout.missing_fields.length > 0) return { layout, question: null, rows: null };

  const { mapping } = layout;
  const columns = IMPORT_FIELDS[kind]
    .filter(({ name }) => mapping[name] !== null)
    .map((field) => ({ ...field, index: mapping[field.name] }));
  const { notations, question } = resolveNotations({ columns, dataRows: table.dataRows, options });
  if (question) return { layout, question, rows: null };

  return { layout, question: null, rows: parseRows({ kind, table, mapping, columns, notations }) };
}
