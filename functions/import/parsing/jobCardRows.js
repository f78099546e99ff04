import { groupByKey, jobCardSchema, normalizeKeyText } from '@shiftmark/domain';
import { createImportMessage } from './importErrors.js';
import { readFinalStatus } from './keywords.js';
import { findSchemaProblem } from './readCell.js';

/** The step of every card in a file without a step column. */
const DEFAULT_STEP = 1;

export const getWorkOrderKey = ({ values }) => normalizeKeyText(values.work_order_number);

/** ERPNext gives the minutes for the whole card, and 0 when they are not known. */
function addCycleFromTotalTime(row) {
  const { ideal_cycle_sec: cycleSec, total_time_min: minutes, qty_planned: quantity } = row.values;
  if (cycleSec || !minutes || !quantity) return;

  const derivedCycleSec = Number(((minutes * 60) / quantity).toPrecision(6));
  const problem = findSchemaProblem(jobCardSchema.fields.ideal_cycle_sec, derivedCycleSec);
  if (problem) row.problems.push({ field: 'total_time_min', value: String(minutes), ...problem });
  else row.values.ideal_cycle_sec = derivedCycleSec;
}

/** Adds to a parsed job card `row` what follows from its status, step and total time. */
export function completeJobCardRow(row, mapping) {
  row.skipCause ??= readFinalStatus(row.values.status);
  addCycleFromTotalTime(row);

  // The step identifies a card, so an empty cell in a step column must not fall back to a default.
  const hasStepProblem = row.problems.some(({ field }) => field === 'seq');
  if (mapping.seq === null) {
    row.values.seq = DEFAULT_STEP;
  } else if (row.values.seq === undefined && !hasStepProblem) {
    row.problems.push({ field: 'seq', ...createImportMessage('problems.empty') });
  }
}

/** Adds a problem to each of `rows` that names another product than its work order's first row. */
export function flagProductConflicts(rows) {
  const rowsWithProduct = rows.filter(({ values }) => values.product);
  for (const [first, ...others] of groupByKey(rowsWithProduct, getWorkOrderKey).values()) {
    const product = normalizeKeyText(first.values.product);
    for (const row of others.filter(({ values }) => normalizeKeyText(values.product) !== product)) {
      row.problems.push({
        field: 'product',
        value: row.values.product,
        ...createImportMessage('problems.otherProduct', { row: first.rowNumber }),
      });
    }
  }
}

/**
 * Returns what the `rows` of one work order say about it; a field that none gives is undefined.
 * The order is due when its last operation is.
 */
export function summarizeWorkOrder(rows) {
  const listValues = (name) => rows.map(({ values }) => values[name]).filter(Boolean);
  return {
    number: rows[0].values.work_order_number,
    product: listValues('product')[0],
    qty_ordered: listValues('qty_ordered')[0],
    due_date: listValues('due_date').sort().at(-1),
  };
}
