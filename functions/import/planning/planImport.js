import { IMPORT_OUTCOMES } from '@shiftmark/domain';
import { isImportable } from '../parsing/parseRows.js';
import { planJobCards } from './planJobCards.js';
import { planMasterData } from './planMasterData.js';
import { createErrorResult, createSkipResult } from './rowResults.js';

const describeExcludedRow = (row) =>
  row.skipCause ? createSkipResult(row, row.skipCause) : createErrorResult(row, row.problems);

/** Compares parsed `rows` with the plant's records. Returns `{ results, counts, writeStages }`. */
export async function planImport({ plantRef, kind, rows, now }) {
  const validRows = rows.filter(isImportable);
  const plan =
    kind === 'job-cards'
      ? await planJobCards({ plantRef, rows: validRows })
      : await planMasterData({ plantRef, collectionName: kind, rows: validRows, now });

  const excludedResults = rows.filter((row) => !isImportable(row)).map(describeExcludedRow);
  const results = [...plan.results, ...excludedResults];
  results.sort((first, second) => first.row_number - second.row_number);

  const countOutcome = (outcome) => results.filter((result) => result.outcome === outcome).length;
  const counts = {
    rows: Object.fromEntries(IMPORT_OUTCOMES.map((outcome) => [outcome, countOutcome(outcome)])),
    work_orders: plan.workOrderCounts,
  };
  return { results, counts, writeStages: plan.writeStages };
}
