import { QUANTITY_FIELDS } from '@shiftmark/domain';

// The fields that a history shows, in its order. The others follow from these.
const DISPLAYED_FIELDS = [
  ...QUANTITY_FIELDS,
  'reason_ids',
  'reason_id',
  'job_card_id',
  'recorded_at',
  'start_at',
  'end_at',
  'check_in_at',
  'check_out_at',
  'completed_at',
  'remarks',
];

/**
 * Returns the record's revisions, newest first, each with `changes` of `{ field, before, after }`.
 * A revision stores only the values that it replaced, so `after` comes from undoing the later ones.
 */
export function listRevisionChanges(record) {
  let laterValues = record;
  return [...(record.revisions ?? [])].reverse().map((revision) => {
    const changes = DISPLAYED_FIELDS.filter((field) => field in revision.previous).map((field) => ({
      field,
      before: revision.previous[field],
      after: laterValues[field],
    }));
    laterValues = { ...laterValues, ...revision.previous };
    return { ...revision, changes };
  });
}

/** Returns the first logged value of each quantity that differs from the entry's current one. */
export function getOriginalQuantities(entry) {
  const original = entry.revisions.reduceRight(
    (values, { previous }) => ({ ...values, ...previous }),
    entry,
  );
  const changedFields = QUANTITY_FIELDS.filter((field) => original[field] !== entry[field]);
  return Object.fromEntries(changedFields.map((field) => [field, original[field]]));
}

/** Whether a supervisor changed the record. Choosing a stop's reason is not an edit. */
export function isRecordEdited(record) {
  return record.revisions.some(({ action }) => action !== 'classify' && action !== 'explain');
}
