import Papa from 'papaparse';
import { buildEntry } from '../../../test-utils/performanceRecords.js';
import { toCsvText } from '../../../utils/performance/csvText.js';
import { buildEntryTable } from '../../../utils/performance/exportTables.js';

const writeRow = (row, usesDecimalComma = false) => toCsvText([row], { usesDecimalComma });
const readFirstCell = (text) => Papa.parse(text, { delimiter: ',' }).data[0][0];

test.each(['=SUM(A1)', '+1', '-1', '@cmd', '\t=1', ' =1', '=1\nsecond line'])(
  'the text %j cannot run as a formula',
  (text) => {
    expect(readFirstCell(writeRow([text]))).toBe(`'${text}`);
  },
);

test('quotes, separators, line breaks and Arabic survive', () => {
  const text = 'a "b", c\nتوقف';
  expect(readFirstCell(writeRow([text]))).toBe(text);
});

test('starts with a byte order mark and ends lines with CRLF', () => {
  expect(writeRow(['a', null, 1200])).toBe('\uFEFFa,,1200\r\n');
});

test('uses semicolons where the decimal mark is a comma', () => {
  expect(writeRow([77.77, 1200], true)).toBe('\uFEFF77,8;1200\r\n');
});

test('rounds a half upwards, as the screen does', () => {
  expect(writeRow([0.35])).toBe('\uFEFF0.4\r\n');
});

test("an entry's time is the plant's", () => {
  const context = { t: (key) => key, names: { getGroupName: () => '' }, timezone: 'Asia/Kolkata' };
  const [, [time]] = buildEntryTable([buildEntry('20:00')], context);
  expect(time).toBe('2026-01-06 01:30:00');
});
