import { normalizeText } from './textSearch.js';

// Numbers are padded so that CNC-2 sorts before CNC-10. Intl.Collator does that too, but each of
// its comparisons is a native call on Hermes, which is too slow for thousands of rows.
const toSortKey = (text) =>
  normalizeText(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Returns a copy of `records` ordered by the text in `field`, ignoring case and accents. */
export function sortByText(records, field) {
  return records
    .map((record) => ({ record, key: toSortKey(record[field]) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ record }) => record);
}

/** As `sortByText`, with the records whose `active` is false after the others. */
export function sortActiveFirst(records, field) {
  const sortedRecords = sortByText(records, field);
  return [
    ...sortedRecords.filter((record) => record.active),
    ...sortedRecords.filter((record) => !record.active),
  ];
}
