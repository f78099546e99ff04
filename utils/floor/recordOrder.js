/** Returns a copy of `records` with the largest `timeField` first. */
export function sortNewestFirst(records, timeField) {
  return [...records].sort((first, second) => second[timeField] - first[timeField]);
}
