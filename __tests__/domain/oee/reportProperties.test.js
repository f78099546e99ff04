import { execFileSync } from 'node:child_process';
import {
  computePerformanceReport,
  GROUPING_FIELDS,
  QUANTITY_FIELDS,
  splitPlannedTime,
  sumBy,
} from '@shiftmark/domain';
import * as fc from 'fast-check';
import { PROPERTY_SEED, reportInputArbitrary } from '../../../test-utils/performanceArbitraries.js';

const OPTIONS = { seed: PROPERTY_SEED, numRuns: 150 };
const GROUPINGS = Object.keys(GROUPING_FIELDS);
const SUMMED_FIELDS = [
  ...QUANTITY_FIELDS,
  'planned_min',
  'run_min',
  'unplanned_downtime_min',
  'planned_downtime_min',
];

function assertForAllReports(check) {
  const property = fc.property(
    reportInputArbitrary,
    fc.constantFrom(...GROUPINGS),
    (input, groupBy) =>
      check(computePerformanceReport({ ...input, groupBy }), { ...input, groupBy }),
  );
  fc.assert(property, OPTIONS);
}

function expectToAddUp(parts, total) {
  for (const field of SUMMED_FIELDS) {
    expect(sumBy(parts, (part) => part[field])).toBeCloseTo(total[field], 8);
  }
}

test('all three groupings have the same total', () => {
  assertForAllReports(({ total }, input) => {
    for (const groupBy of GROUPINGS) {
      expect(computePerformanceReport({ ...input, groupBy }).total).toEqual(total);
    }
  });
});

test('the rows add up to the total', () => {
  assertForAllReports(({ rows, total }) => expectToAddUp(rows, total));
});

test('the reports of single days add up to the total', () => {
  assertForAllReports(({ days, total }, input) => {
    const dayTotals = days.map(
      ({ date }) => computePerformanceReport({ ...input, fromDate: date, toDate: date }).total,
    );
    expectToAddUp(dayTotals, total);
  });
});

test("filtering by a row gives that row's figures", () => {
  assertForAllReports(({ rows }, input) => {
    for (const { id, ...figures } of rows) {
      const filters = { [GROUPING_FIELDS[input.groupBy]]: id };
      expect(computePerformanceReport({ ...input, filters }).total).toEqual(figures);
    }
  });
});

test('no part of planned time is negative', () => {
  assertForAllReports(({ rows }) => {
    for (const row of rows) {
      const minutes = [row.planned_min, row.run_min, ...Object.values(splitPlannedTime(row))];
      expect(Math.min(...minutes)).toBeGreaterThanOrEqual(0);
    }
  });
});

test('the order of the records does not matter', () => {
  const shuffleAll = (records) => fc.shuffledSubarray(records, { minLength: records.length });
  const inputPairs = reportInputArbitrary.chain((input) =>
    fc.tuple(
      fc.constant({ ...input, groupBy: 'operator' }),
      fc.record({
        sessions: shuffleAll(input.sessions),
        entries: shuffleAll(input.entries),
        downtimeEvents: shuffleAll(input.downtimeEvents),
        runIntervals: shuffleAll(input.runIntervals),
      }),
    ),
  );
  const property = fc.property(inputPairs, ([input, shuffledRecords]) => {
    const expected = computePerformanceReport(input);
    expect(computePerformanceReport({ ...input, ...shuffledRecords })).toEqual(expected);
  });
  fc.assert(property, OPTIONS);
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  'a plain Node process in %s computes the same reports',
  (processTimezone) => {
    const inputs = fc
      .sample(reportInputArbitrary, { ...OPTIONS, numRuns: 50 })
      .map((input) => ({ ...input, groupBy: 'shift' }));
    const program = `
      import { json } from 'node:stream/consumers';
      import { computePerformanceReport } from '@shiftmark/domain';
      console.log(JSON.stringify((await json(process.stdin)).map(computePerformanceReport)));`;

    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', program], {
      input: JSON.stringify(inputs),
      env: { ...process.env, TZ: processTimezone },
    });
    expect(JSON.parse(output)).toEqual(inputs.map(computePerformanceReport));
  },
);
