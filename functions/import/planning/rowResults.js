/**
 * A plan is `{ results, writeStages, workOrderCounts }`. Each result describes one row for the
 * preview. A write is `{ collectionName, id, record }` to create or `{ collectionName, id, changes }`
 * to update, and a stage starts once the one before it is stored.
 */
export function createRowResult(row, outcome, details = {}) {
  return { row_number: row.rowNumber, outcome, values: row.values, ...details };
}

export function createSkipResult(row, skipCause) {
  return createRowResult(row, 'skip', { skip_cause: skipCause });
}

export function createErrorResult(row, problems) {
  return createRowResult(row, 'error', { problems });
}

export function createUpdateResult(row, changedFields) {
  return changedFields.length > 0
    ? createRowResult(row, 'update', { changed_fields: changedFields })
    : createRowResult(row, 'unchanged');
}

/** Returns the `fields` that differ from `record`. An undefined field leaves the record's value. */
export function selectChanges(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== undefined && value !== record[name]),
  );
}

export const hasChanges = (changes) => Object.keys(changes).length > 0;
