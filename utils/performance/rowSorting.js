import { sortByText } from '../textSorting.js';

/** Returns the first sort of `field`, in the direction that puts the worst row first. */
export function getInitialSort(field) {
  return { field, isDescending: field === 'unplanned_downtime_min' };
}

/** Sorts named report rows by `field`, then by name. Rows whose `field` is null are always last. */
export function sortReportRows(rows, { field, isDescending }) {
  const rowsByName = sortByText(rows, 'name');
  if (field === 'name') return isDescending ? rowsByName.reverse() : rowsByName;

  const sign = isDescending ? -1 : 1;
  return [
    ...rowsByName
      .filter((row) => row[field] !== null)
      .sort((first, second) => sign * (first[field] - second[field])),
    ...rowsByName.filter((row) => row[field] === null),
  ];
}
