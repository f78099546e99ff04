import { HOUR_MS, MINUTE_MS } from '@shiftmark/domain';
import * as fc from 'fast-check';
import {
  buildDowntime,
  buildEntry,
  buildRunInterval,
  buildSession,
  EVENING,
  MORNING,
  NIGHT,
} from './performanceRecords.js';

export const PROPERTY_SEED = 20_270_110;
export const MACHINE_IDS = ['lathe', 'press'];

// These days hold a month's end, and Europe's change to summer time on 29 March.
export const PROPERTY_PERIOD = { fromDate: '2026-03-28', toDate: '2026-04-02' };
const FIRST_INSTANT = Date.parse('2026-03-28T12:00:00Z');
const STEP_MS = 10 * MINUTE_MS;
const LAST_STEP = (4 * 24 * HOUR_MS) / STEP_MS;

const SHIFT_PATTERNS = [
  [MORNING, EVENING, NIGHT],
  [
    { ...MORNING, break_start_time: '10:00' },
    { ...NIGHT, break_start_time: '01:45' },
  ],
  [
    { ...MORNING, valid_to: '2026-03-30' },
    { ...MORNING, start_time: '07:00', end_time: '13:40', valid_from: '2026-03-31' },
    { ...EVENING, weekdays: [1, 2, 3, 4, 5] },
  ],
];

const drawUniformly = (min, max) => fc.noBias(fc.integer({ min, max }));
const drawSometimes = (rareValue, usualValue) =>
  fc.constantFrom(usualValue, usualValue, usualValue, rareValue);

// Times lie on a grid, so that they often meet shift boundaries and each other, or just off it.
const instant = fc
  .tuple(drawUniformly(0, LAST_STEP), drawSometimes(1234, 0))
  .map(([step, offsetMs]) => FIRST_INSTANT + step * STEP_MS + offsetMs);
const duration = fc
  .oneof(drawUniformly(0, 6), drawUniformly(6, 54), drawUniformly(54, 200))
  .map((stepCount) => stepCount * STEP_MS);
const machineId = fc.constantFrom(...MACHINE_IDS);

const entryValues = fc.record({
  good: fc.nat(500),
  rejected: fc.nat(5),
  rework: fc.nat(5),
  scrap: fc.nat(5),
  reason_ids: fc.shuffledSubarray(['burrs', 'dents', 'cracks'], { minLength: 3 }),
  ideal_cycle_sec: fc.constantFrom(0.7, 18, 30),
  status: drawSometimes('voided', 'valid'),
});

const downtimeValues = fc.record({
  reason_id: fc.constantFrom('tool-change', 'cleaning', null),
  planned: fc.boolean(),
  source: fc.constantFrom('operator', 'signal'),
  status: drawSometimes('voided', 'valid'),
});

/** A session with its own entries and downtime. Each of those is `[share of the session, ...]`. */
const sessionPlan = fc.record({
  machineId,
  operatorId: fc.constantFrom('priya', 'omar', 'lena'),
  startAt: instant,
  durationMs: duration,
  closeReason: fc.constantFrom('operator', 'handover', 'supervisor', null),
  entries: fc.array(fc.tuple(drawUniformly(0, 10), entryValues), { maxLength: 3 }),
  downtime: fc.array(fc.tuple(drawUniformly(0, 10), duration, downtimeValues), { maxLength: 2 }),
});

function buildSessionRecords(plan, index) {
  const { startAt, durationMs, closeReason } = plan;
  const owner = { machine_id: plan.machineId, operator_id: plan.operatorId };
  const session = buildSession(startAt, closeReason && startAt + durationMs, {
    ...owner,
    id: `session-${index}`,
    close_reason: closeReason,
  });
  const link = { ...owner, session_id: session.id };
  const toInstant = (tenths) => startAt + (durationMs * tenths) / 10;
  return {
    session,
    entries: plan.entries.map(([tenths, values]) =>
      buildEntry(toInstant(tenths), { ...link, ...values }),
    ),
    downtimeEvents: plan.downtime.map(([tenths, stopMs, values]) =>
      buildDowntime(toInstant(tenths), toInstant(tenths) + stopMs, { ...link, ...values }),
    ),
  };
}

const unattendedDowntime = fc
  .tuple(machineId, instant, fc.option(duration), downtimeValues)
  .map(([id, startAt, durationMs, values]) =>
    buildDowntime(startAt, durationMs === null ? null : startAt + durationMs, {
      machine_id: id,
      ...values,
    }),
  );

const runInterval = fc.tuple(machineId, instant, duration).map(([id, startAt, durationMs]) => ({
  ...buildRunInterval(startAt, startAt + durationMs),
  machine_id: id,
}));

/** The arguments of `computePerformanceReport`, less `groupBy`, for a few disorderly days. */
export const reportInputArbitrary = fc
  .record({
    timezone: fc.constantFrom('Europe/Berlin', 'UTC', 'America/St_Johns', 'Asia/Kolkata'),
    shifts: fc.constantFrom(...SHIFT_PATTERNS),
    sessionPlans: fc.array(sessionPlan, { minLength: 2, maxLength: 7 }),
    unattendedStops: fc.array(unattendedDowntime, { maxLength: 2 }),
    runIntervals: fc.array(runInterval, { maxLength: 2 }),
    now: instant.map((timestamp) => timestamp + 24 * HOUR_MS),
  })
  .map(({ sessionPlans, unattendedStops, ...input }) => {
    const sessionRecords = sessionPlans.map(buildSessionRecords);
    return {
      ...input,
      ...PROPERTY_PERIOD,
      sessions: sessionRecords.map(({ session }) => session),
      entries: sessionRecords.flatMap(({ entries }) => entries),
      downtimeEvents: [
        ...sessionRecords.flatMap(({ downtimeEvents }) => downtimeEvents),
        ...unattendedStops,
      ],
    };
  });
