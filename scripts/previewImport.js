import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { groupByKey, IMPORT_KINDS, IMPORT_OPTION_VALUES } from '@shiftmark/domain';
import { createInstance } from 'i18next';
import { ImportFileError } from '../functions/import/parsing/importErrors.js';
import { getWorkOrderKey, summarizeWorkOrder } from '../functions/import/parsing/jobCardRows.js';
import { parseImportFile } from '../functions/import/parsing/parseImportFile.js';
import { isImportable } from '../functions/import/parsing/parseRows.js';
import { describeImportProblem, getImportRowTitle } from '../utils/importMessages.js';
import { PrerequisiteError } from './lib/prerequisites.js';
import { runScript } from './lib/runScript.js';

const toFlag = (option) => option.replaceAll('_', '-');

const USAGE = [
  `Usage: npm run import:preview -- <${IMPORT_KINDS.join('|')}> <file>`,
  ...Object.entries(IMPORT_OPTION_VALUES).map(
    ([option, values]) => `  [--${toFlag(option)} ${values.join('|')}]`,
  ),
].join('\n');

const t = await createInstance().init({
  lng: 'en',
  defaultNS: 'import',
  interpolation: { escapeValue: false },
  resources: {
    en: Object.fromEntries(
      ['common', 'setup', 'import'].map((namespace) => [
        namespace,
        createRequire(import.meta.url)(`../localization/locales/en/${namespace}.json`),
      ]),
    ),
  },
});

function parseCommandLine() {
  const optionNames = Object.keys(IMPORT_OPTION_VALUES);
  const { values, positionals } = parseArgs({
    strict: false,
    options: Object.fromEntries(optionNames.map((option) => [toFlag(option), { type: 'string' }])),
  });
  const [kind, path] = positionals;
  const options = Object.entries(values).map(([flag, value]) => [flag.replaceAll('-', '_'), value]);
  const hasValidOptions = options.every(([name, value]) =>
    IMPORT_OPTION_VALUES[name]?.includes(value),
  );
  if (!IMPORT_KINDS.includes(kind) || positionals.length !== 2 || !hasValidOptions) {
    throw new PrerequisiteError(USAGE);
  }
  // npm runs a script in the repository root, and INIT_CWD is where the command was typed.
  return {
    kind,
    path: resolve(process.env.INIT_CWD ?? '', path),
    options: Object.fromEntries(options),
  };
}

async function parseFileAtPath({ kind, path, options }) {
  const bytes = await readFile(path).catch((error) => {
    throw new PrerequisiteError(`Cannot read "${path}" (${error.code}).`);
  });
  return parseImportFile({ kind, bytes, options }).catch((error) => {
    if (!(error instanceof ImportFileError)) throw error;
    throw new PrerequisiteError(t(error.details.key, error.details.params));
  });
}

function describeQuestion({ option, row_number: row, value, choices }) {
  return [
    `${t(`questions.${option}.title`)} ${t(`questions.${option}.message`, { row, value })}`,
    ...choices.map(({ answer, reading }) => `  --${toFlag(option)} ${answer}: ${reading}`),
  ].join('\n');
}

function describeMissingFields({ missing_fields: names, columns, header_row_number: row }) {
  const fields = names.map((name) => t(`fields.${name}`)).join(', ');
  const labels = columns.map(({ label }) => label).join(', ');
  return `No column for: ${fields}. The column names in row ${row} are: ${labels}.`;
}

function listRowLines(row) {
  if (isImportable(row)) return [JSON.stringify(row.values)];
  if (row.skipCause) {
    const title = getImportRowTitle(row.values) || `row ${row.rowNumber}`;
    return [`Skipped ${title}: ${t(`skipCauses.${row.skipCause}`)}`];
  }
  return row.problems.map(
    (problem) => `Error in row ${row.rowNumber}: ${describeImportProblem(t, problem)}`,
  );
}

function listWorkOrderLines(validRows) {
  return [...groupByKey(validRows, getWorkOrderKey).values()].map(
    (rows) => `Work order ${JSON.stringify(summarizeWorkOrder(rows))}`,
  );
}

runScript(async () => {
  const request = parseCommandLine();
  const { layout, question, rows } = await parseFileAtPath(request);
  if (question) throw new PrerequisiteError(describeQuestion(question));
  if (!rows) throw new PrerequisiteError(describeMissingFields(layout));

  const validRows = rows.filter(isImportable);
  const skippedCount = rows.filter((row) => row.skipCause).length;
  const errorCount = rows.length - validRows.length - skippedCount;
  const lines = [
    ...rows.flatMap(listRowLines),
    ...(request.kind === 'job-cards' ? listWorkOrderLines(validRows) : []),
    `${validRows.length} valid, ${skippedCount} skipped, ${errorCount} with errors`,
  ];
  // The process exits right after this, which would cut off output that a pipe has not yet taken.
  await new Promise((onWritten) => process.stdout.write(`${lines.join('\n')}\n`, onWritten));
  return errorCount > 0 ? 1 : 0;
});
