import { object, ValidationError } from 'yup';
import {
  createMessage,
  documentId,
  integerBetween,
  isNotVoided,
  MINUTE_MS,
  nullWhenEmpty,
  optionalText,
  SECOND_MS,
  sumBy,
} from '../common/index.js';

export const MAX_QUANTITY = 99_999;
export const MAX_REMARKS_LENGTH = 250;
export const UNDO_WINDOW_MS = MINUTE_MS;

export const DEFECT_FIELDS = ['rejected', 'rework', 'scrap'];
export const QUANTITY_FIELDS = ['good', ...DEFECT_FIELDS];
export const DEFECT_REASON_KINDS = { rejected: 'reject', rework: 'rework', scrap: 'scrap' };

const PLAUSIBLE_RATE_FACTOR = 3;
const MIN_PLAUSIBLE_WINDOW_MS = 60 * MINUTE_MS;
const PLAUSIBLE_EXTRA_PARTS = 10;

const createQuantitySchema = () => integerBetween(0, MAX_QUANTITY).default(0);

const createDefectReasonSchema = (field) =>
  nullWhenEmpty(documentId()).when(field, ([quantity], schema) =>
    quantity > 0 ? schema.required(createMessage(`records:validation.${field}Reason`)) : schema,
  );

/** What an operator or a supervisor types for an entry. */
export const entryValuesSchema = object({
  good: createQuantitySchema().test(
    'hasQuantity',
    createMessage('records:validation.noQuantity'),
    (_, { parent }) => QUANTITY_FIELDS.some((field) => parent[field] !== 0),
  ),
  rejected: createQuantitySchema(),
  rework: createQuantitySchema(),
  scrap: createQuantitySchema(),
  rejected_reason_id: createDefectReasonSchema('rejected'),
  rework_reason_id: createDefectReasonSchema('rework'),
  scrap_reason_id: createDefectReasonSchema('scrap'),
  remarks: optionalText(MAX_REMARKS_LENGTH),
});

/** Returns `{ field, key, params }` for the first invalid field of `values`, or null. */
export function findEntryProblem(values) {
  try {
    entryValuesSchema.validateSync(values, { abortEarly: false });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const [{ path, errors }] = error.inner;
    return { field: path, key: errors[0].key, params: errors[0].params };
  }
}

const getNonZeroDefectFields = (quantities) =>
  DEFECT_FIELDS.filter((field) => quantities[field] > 0);

/** Maps an entry's `reason_ids` to `{ rejected, rework, scrap }`, null where the quantity is 0. */
export function getDefectReasonIds(entry) {
  const reasonIds = { rejected: null, rework: null, scrap: null };
  getNonZeroDefectFields(entry).forEach((field, index) => {
    reasonIds[field] = entry.reason_ids?.[index] ?? null;
  });
  return reasonIds;
}

/** Converts the values of `entryValuesSchema` to an entry's stored fields. */
export function toEntryFields(values) {
  const { good = 0, rejected = 0, rework = 0, scrap = 0, remarks = '' } = values;
  const reasonIds = getNonZeroDefectFields(values).map((field) => values[`${field}_reason_id`]);
  return {
    good,
    rejected,
    rework,
    scrap,
    reason_ids: reasonIds.filter(Boolean),
    remarks: remarks.trim(),
  };
}

/** Converts a stored entry to the values of `entryValuesSchema`. */
export function toEntryValues(entry) {
  const { good, rejected, rework, scrap, remarks } = entry;
  const reasonIds = getDefectReasonIds(entry);
  return {
    good,
    rejected,
    rework,
    scrap,
    rejected_reason_id: reasonIds.rejected,
    rework_reason_id: reasonIds.rework,
    scrap_reason_id: reasonIds.scrap,
    remarks,
  };
}

/** Returns `{ good, rejected, rework, scrap }` over the entries that are not voided. */
export function sumEntryQuantities(entries) {
  const validEntries = entries.filter(isNotVoided);
  return Object.fromEntries(
    QUANTITY_FIELDS.map((field) => [field, sumBy(validEntries, (entry) => entry[field])]),
  );
}

/**
 * Whether the machine could have made the parts in `values` in `elapsedMs`. It is meant to catch a
 * typed extra digit. Operators also log parts made before they checked in, so the window is never
 * shorter than MIN_PLAUSIBLE_WINDOW_MS.
 */
export function isPlausibleQuantity({ values, idealCycleSec, elapsedMs }) {
  const partCount = sumBy(QUANTITY_FIELDS, (field) => values[field] ?? 0);
  const windowSec = Math.max(elapsedMs, MIN_PLAUSIBLE_WINDOW_MS) / SECOND_MS;
  return partCount <= (windowSec / idealCycleSec) * PLAUSIBLE_RATE_FACTOR + PLAUSIBLE_EXTRA_PARTS;
}
