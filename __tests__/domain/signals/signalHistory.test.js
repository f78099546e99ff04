import {
  affectsDowntime,
  affectsRunIntervals,
  applySignalTimeout,
  countSignalParts,
  createSignalWindow,
  listCountChanges,
  MINUTE_MS,
  planSignalDowntime,
  rebuildRunIntervals,
  SIGNAL_CONTEXT_SIZE,
  SIGNAL_STATES,
  sortSignals,
  splitIntoChunks,
  sumBy,
} from '@shiftmark/domain';
import * as fc from 'fast-check';

const IDEAL_CYCLE_SEC = 30;

const createSignal = (state, minute) => ({ state, ts: minute * MINUTE_MS, part_count: 0 });
const createEvent = (startMinute, endMinute, fields) => ({
  id: `event-${startMinute}`,
  source: 'signal',
  status: 'valid',
  reason_id: null,
  planned: false,
  revisions: [],
  start_at: startMinute * MINUTE_MS,
  end_at: endMinute === null ? null : endMinute * MINUTE_MS,
  ...fields,
});

const toMinuteRanges = (records) =>
  records
    .map(({ start_at, end_at }) => [start_at / MINUTE_MS, end_at && end_at / MINUTE_MS])
    .sort(([first], [second]) => first - second);

function selectContext(signals, batch) {
  const [firstTs, lastTs] = [batch[0].ts, batch.at(-1).ts];
  return [
    ...signals.filter(({ ts }) => ts < firstTs).slice(-SIGNAL_CONTEXT_SIZE),
    ...signals.filter(({ ts }) => ts >= firstTs && ts <= lastTs),
    ...signals.filter(({ ts }) => ts > lastTs).slice(0, SIGNAL_CONTEXT_SIZE),
  ];
}

/** Applies each batch as the server does, to records kept in memory. */
function applyBatches(batches, initialEvents = []) {
  const history = { signals: [], intervals: [], events: initialEvents, parts: 0 };
  for (const batch of batches.map(sortSignals)) {
    const signalWindow = createSignalWindow(selectContext(history.signals, batch), batch);
    const isTouching = ({ start_at, end_at }) =>
      start_at <= signalWindow.endAt && (end_at ?? Infinity) >= signalWindow.startAt;

    if (affectsRunIntervals(signalWindow)) {
      history.intervals = [
        ...history.intervals.filter((interval) => !isTouching(interval)),
        ...rebuildRunIntervals(history.intervals.filter(isTouching), signalWindow),
      ];
    }
    if (affectsDowntime(signalWindow)) {
      const plan = planSignalDowntime(history.events.filter(isTouching), signalWindow);
      history.events = [
        ...history.events.map((event) => ({
          ...event,
          ...plan.retimed.find(({ id }) => id === event.id),
        })),
        ...plan.created.map((event, index) => ({ ...event, id: history.events.length + index })),
      ];
    }
    history.parts += sumBy(listCountChanges(signalWindow, IDEAL_CYCLE_SEC), ({ parts }) => parts);
    history.signals = sortSignals([...history.signals, ...signalWindow.added]);
  }
  return history;
}

const applyOneByOne = (signals, events) => applyBatches(splitIntoChunks(signals, 1), events);

describe('run intervals', () => {
  const getRunRanges = (signals) => toMinuteRanges(applyOneByOne(signals).intervals);

  test('last from a run signal to the next other state', () => {
    const signals = [createSignal('run', 1), createSignal('run', 2), createSignal('idle', 4)];
    expect(getRunRanges(signals)).toEqual([[1, 4]]);
  });

  test('end 3 minutes after the last signal before a silence', () => {
    expect(getRunRanges([createSignal('run', 1), createSignal('run', 30)])).toEqual([
      [1, 4],
      [30, null],
    ]);
  });

  test('join when a late signal fills the silence between them', () => {
    const signals = [createSignal('run', 1), createSignal('run', 6), createSignal('run', 3)];
    expect(getRunRanges(signals)).toEqual([[1, null]]);
  });

  test('of a silent machine are read as ended', () => {
    const interval = { start_at: 0, end_at: null };
    const ended = applySignalTimeout(interval, createSignal('run', 10), 60 * MINUTE_MS);
    expect(ended.end_at).toBe(13 * MINUTE_MS);
  });

  test('of a machine that signalled in the last 3 minutes are read as open', () => {
    const interval = { start_at: 0, end_at: null };
    expect(applySignalTimeout(interval, createSignal('run', 10), 12 * MINUTE_MS)).toBe(interval);
  });
});

describe('signal downtime', () => {
  test('stays one event while down repeats, also over a silence', () => {
    const signals = [createSignal('down', 1), createSignal('down', 20), createSignal('idle', 21)];
    expect(toMinuteRanges(applyOneByOne(signals).events)).toEqual([[1, 21]]);
  });

  test('is not opened while an operator has a downtime open', () => {
    const operatorEvent = createEvent(1, null, { source: 'operator' });
    const { events } = applyOneByOne([createSignal('down', 2)], [operatorEvent]);
    expect(events).toEqual([operatorEvent]);
  });

  test("does not close an operator's downtime", () => {
    const operatorEvent = createEvent(1, null, { source: 'operator' });
    const signals = [createSignal('down', 2), createSignal('run', 3)];
    expect(applyOneByOne(signals, [operatorEvent]).events).toEqual([operatorEvent]);
  });

  test("that leads into an operator's downtime ends there and takes its reason", () => {
    const operatorEvent = createEvent(5, null, { source: 'operator', reason_id: 'tool-change' });
    const { events } = applyOneByOne([createSignal('down', 2)], [operatorEvent]);
    expect(events[1]).toMatchObject({ end_at: 5 * MINUTE_MS, reason_id: 'tool-change' });
  });

  test('keeps its explanation on both sides when a late run signal splits it', () => {
    const signalWindow = createSignalWindow(
      [createSignal('down', 1), createSignal('down', 5)],
      [createSignal('run', 3)],
    );
    const plan = planSignalDowntime([createEvent(1, 9, { reason_id: 'jam' })], signalWindow);
    expect(plan).toMatchObject({
      retimed: [{ id: 'event-1', end_at: 3 * MINUTE_MS }],
      created: [{ start_at: 5 * MINUTE_MS, end_at: 9 * MINUTE_MS, reason_id: 'jam' }],
    });
  });

  test("keeps a supervisor's times when a late signal disagrees", () => {
    const retimedEvent = createEvent(1, 9, { revisions: [{ previous: { end_at: null } }] });
    const signalWindow = createSignalWindow([createSignal('down', 1)], [createSignal('run', 3)]);
    expect(planSignalDowntime([retimedEvent], signalWindow)).toEqual({ created: [], retimed: [] });
  });

  test('is not created again inside a voided event', () => {
    const voidedEvent = createEvent(1, 9, { status: 'voided' });
    expect(applyOneByOne([createSignal('down', 2)], [voidedEvent]).events).toEqual([voidedEvent]);
  });
});

describe('signals in any order and any batches', () => {
  const stepArbitrary = fc.record({
    state: fc.constantFrom(...SIGNAL_STATES),
    gapMinutes: fc.integer({ min: 1, max: 5 }),
    parts: fc.integer({ min: 0, max: 4 }),
  });

  function toSignals(steps) {
    let [minute, count] = [0, 100];
    return steps.map(({ state, gapMinutes, parts }) => {
      minute += gapMinutes;
      count += parts;
      return { ...createSignal(state, minute), part_count: count };
    });
  }

  const batchesArbitrary = fc
    .array(stepArbitrary, { minLength: 1, maxLength: 25 })
    .map(toSignals)
    .chain((signals) => fc.shuffledSubarray(signals, { minLength: signals.length }))
    .chain((signals) =>
      fc.integer({ min: 1, max: 6 }).map((size) => splitIntoChunks(signals, size)),
    );

  function assertSameAsInOrder(selectResult) {
    const property = fc.property(batchesArbitrary, (batches) => {
      const inOrder = applyOneByOne(sortSignals(batches.flat()));
      expect(selectResult(applyBatches(batches))).toEqual(selectResult(inOrder));
    });
    fc.assert(property, { numRuns: 1000 });
  }

  test('give the same run intervals as in order', () => {
    assertSameAsInOrder((history) => toMinuteRanges(history.intervals));
  });

  test('give the same downtime as in order', () => {
    assertSameAsInOrder((history) => toMinuteRanges(history.events));
  });

  test('give the part total of countSignalParts', () => {
    const property = fc.property(batchesArbitrary, (batches) => {
      const expected = countSignalParts({
        signals: batches.flat(),
        idealCycleSec: IDEAL_CYCLE_SEC,
      });
      expect(applyBatches(batches).parts).toBe(expected);
    });
    fc.assert(property, { numRuns: 1000 });
  });
});
