export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_COLUMNS = 250;
export const IMPORT_TIMEOUT_SECONDS = 300;

/** What an ambiguous file makes the import ask, with the answers that each question accepts. */
export const IMPORT_OPTION_VALUES = {
  encoding: ['windows-1252', 'windows-1250', 'windows-1251', 'windows-1256', 'macintosh'],
  date_order: ['day-first', 'month-first'],
  decimal_separator: ['point', 'comma'],
};

/** What an import does with a row. */
export const IMPORT_OUTCOMES = ['error', 'create', 'update', 'unchanged', 'skip'];
