/** The table's sort fields. Each starts in the direction that puts the worst row first. */
export const SORT_FIELDS = {
  oee: { isDescending: false },
  availability: { isDescending: false },
  performance: { isDescending: false },
  quality: { isDescending: false },
  good: { isDescending: false },
  unplanned_downtime_min: { isDescending: true },
  name: { isDescending: false },
};

const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function compareNames(first, second) {
  return nameCollator.compare(first, second);
}

/** Sorts named report rows by `field`. Rows without a figure are last in both directions. */
export function sortReportRows(rows, { field, isDescending }) {
  const sign = isDescending ? -1 : 1;
  const compareField = (first, second) =>
    field === 'name' ? compareNames(first.name, second.name) : first[field] - second[field];

  return [...rows].sort(
    (first, second) =>
      Number(first[field] === null) - Number(second[field] === null) ||
      sign * compareField(first, second) ||
      compareNames(first.name, second.name),
  );
}
