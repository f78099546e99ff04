import { sortReportRows } from '../../../utils/performance/rowSorting.js';
import { getAxisTicks, splitIntoRuns } from '../../../utils/performance/trendGeometry.js';

const ROWS = [
  { name: 'CNC-10', oee: 0.5 },
  { name: 'CNC-1', oee: null },
  { name: 'CNC-2', oee: 0.8 },
];
const listSortedNames = (sort) => sortReportRows(ROWS, sort).map(({ name }) => name);

test.each([false, true])(
  'a row without a figure is last when isDescending is %p',
  (isDescending) => {
    expect(listSortedNames({ field: 'oee', isDescending })[2]).toBe('CNC-1');
  },
);

test('names sort by the value of their numbers', () => {
  expect(listSortedNames({ field: 'name', isDescending: false })).toEqual([
    'CNC-1',
    'CNC-2',
    'CNC-10',
  ]);
});

test.each([
  [
    [0.72, 0.78],
    [60, 70, 80],
  ],
  [[0], [0, 10, 20]],
  [[1], [80, 90, 100]],
  [
    [0.05, 0.95],
    [0, 50, 100],
  ],
])('the axis of %j has the ticks %j', (ratios, expected) => {
  expect(getAxisTicks(ratios).map((tick) => Math.round(tick * 100))).toEqual(expected);
});

test('a day without a figure breaks the line', () => {
  expect(splitIntoRuns([null, 1, 2, null, null, 3])).toEqual([[1, 2], [3]]);
});
