import { countSignalParts, MINUTE_MS, sumMachineParts } from '@shiftmark/domain';

const toReadings = (counts) =>
  counts.map((count, index) => ({ ts: index * MINUTE_MS, part_count: count }));

// At a 30 s cycle, a minute allows 10 × 2 + 10 = 30 parts.
const countMinuteReadings = (counts) =>
  countSignalParts({ signals: toReadings(counts), idealCycleSec: 30 });

describe('countSignalParts', () => {
  test.each([
    ['no readings', [], 0],
    ['the first reading as the baseline', [500], 0],
    ['a rising counter', [500, 502, 504], 4],
    ['a counter reset', [500, 504, 0, 3], 7],
    ['a reset to a value above 0', [500, 504, 2], 6],
    ['the largest plausible step', [500, 530], 30],
    ['a step one above the limit as an outlier', [500, 531], 0],
    ['a spike that returns to the accepted reading', [500, 99999, 504], 4],
    ['a jump that continues from the outlier', [500, 9000, 9002], 2],
    ['a reset to an implausible value as an outlier', [500, 400, 504], 4],
    ['two different outliers in a row', [500, 9000, 70000, 506], 6],
  ])('counts %s', (description, counts, expectedParts) => {
    expect(countMinuteReadings(counts)).toBe(expectedParts);
  });

  test('takes readings in any order', () => {
    const signals = toReadings([500, 504, 0, 3]).reverse();
    expect(countSignalParts({ signals, idealCycleSec: 30 })).toBe(7);
  });

  test('ignores a second reading with the same time', () => {
    const signals = [...toReadings([500, 504]), { ts: MINUTE_MS, part_count: 509 }];
    expect(countSignalParts({ signals, idealCycleSec: 30 })).toBe(4);
  });
});

test('sumMachineParts includes the first minute of a period and excludes its end', () => {
  const machineCounts = [{ start_at: 0, parts_by_minute: { 9: 1, 10: 2, 19: 4, 20: 8 } }];
  const period = { startAt: 10 * MINUTE_MS, endAt: 20 * MINUTE_MS };
  expect(sumMachineParts(machineCounts, period)).toBe(6);
});
