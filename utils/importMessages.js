import { joinTextParts } from './textParts.js';

const TITLE_FIELDS = ['work_order_number', 'operation', 'full_name', 'code'];

/** Returns the text that identifies an import row, or '' when none of it could be read. */
export function getImportRowTitle(values) {
  return joinTextParts(TITLE_FIELDS.map((name) => values[name]));
}

/** Returns a row's problem as one line that names the field, the cell's value and the cause. */
export function describeImportProblem(t, { field, value, key, params }) {
  const cause = t(key, params);
  if (!field) return cause;
  const label = t(`import:fields.${field}`);
  return value
    ? t('import:problemWithValue', { field: label, value, cause })
    : t('import:problemWithField', { field: label, cause });
}
