import {
  findRefusalCause,
  getNextBatch,
  isValidOperation,
  MAX_BATCH_SIZE,
  parseReviewOperation,
  planDamagedRowWrites,
  planOperationWrites,
  planReviewWrites,
} from '@shiftmark/domain';
import { createOperationBuilders, getTestTime } from '../../../test-utils/operationSender.js';

const reason = { id: 'reason', planned: false };
const build = createOperationBuilders({
  machine: { id: 'lathe', ideal_cycle_sec: 30 },
  operator: { id: 'priya' },
  jobCard: { id: 'card', ideal_cycle_sec: null },
  reasons: { toolChange: reason, breakdown: reason },
});
const session = { id: 'session', operator_id: 'priya' };
const targets = { session, entry: { id: 'entry' }, downtime: { id: 'stop' } };
const context = {
  documents: {},
  ownerUid: 'kiosk',
  machineId: 'lathe',
  receivedAt: 0,
  now: Date.now(),
};

test.each(Object.keys(build))(
  'the %s builder gives an operation that is valid after storage',
  (name) => {
    expect(isValidOperation(JSON.parse(JSON.stringify(build[name](targets))))).toBe(true);
  },
);

test("an entry copies its card's cycle time in preference to the machine's", () => {
  const { payload } = build.entry({ session, jobCard: { id: 'card', ideal_cycle_sec: 12 } });
  expect(payload.ideal_cycle_sec).toBe(12);
});

test('a check-out that a clock correction put before the check-in is stored at the check-in', () => {
  const record = { owner_uid: 'kiosk', check_in_at: getTestTime(5), check_out_at: null };
  const documents = { 'checkSessions/session': record };
  const [write] = planOperationWrites(build.checkOut({ session, minute: 4 }), {
    ...context,
    documents,
  });
  expect(write.fields.check_out_at).toBe(getTestTime(5));
});

describe('getNextBatch', () => {
  const buildEntries = (count, getFields = () => ({})) =>
    Array.from({ length: count }, (_, index) => build.entry({ session, ...getFields(index) }));

  test('sends any other operation alone', () => {
    expect(getNextBatch([build.checkIn(), ...buildEntries(2)])).toHaveLength(1);
  });

  test('stops at the first operation that is not an entry', () => {
    const operations = [...buildEntries(2), build.checkOut({ session }), ...buildEntries(1)];
    expect(getNextBatch(operations)).toEqual(operations.slice(0, 2));
  });

  test('takes at most MAX_BATCH_SIZE entries', () => {
    expect(getNextBatch(buildEntries(100))).toHaveLength(MAX_BATCH_SIZE);
  });

  test('limits the distinct documents that the rules must read', () => {
    expect(
      getNextBatch(buildEntries(20, (index) => ({ jobCard: { id: `card${index}` } }))),
    ).toHaveLength(7);
  });
});

describe('findRefusalCause', () => {
  const storedDocuments = {
    'checkSessions/session': { machine_id: 'lathe', operator_id: 'priya' },
    'jobCards/card': { status: 'active' },
    'productionEntries/entry': { machine_id: 'lathe', recorded_at: getTestTime(1) },
  };

  test.each([
    [null, build.entry(targets), {}],
    ['invalid_data', build.entry({ session, values: { good: -5 } }), {}],
    ['impossible_time', build.entry({ session, now: Date.UTC(2000, 0, 1) }), {}],
    ['session_missing', build.entry(targets), { 'checkSessions/session': null }],
    ['card_missing', build.entry(targets), { 'jobCards/card': null }],
    [
      'card_closed',
      build.entry(targets),
      { 'jobCards/card': { status: 'completed', completed_at: getTestTime(0) } },
    ],
    ['record_missing', build.endDowntime(targets), {}],
    ['undo_expired', build.undo({ ...targets, minute: 10 }), {}],
    ['machine_occupied', build.checkIn(), { 'machineLocks/lathe': { open_session_id: 'other' } }],
    [
      'downtime_open',
      build.startDowntime(targets),
      { 'machineLocks/lathe': { open_downtime_id: 'other' } },
    ],
  ])('finds %p', (expected, operation, changedDocuments) => {
    const documents = { ...storedDocuments, ...changedDocuments };
    expect(findRefusalCause(operation, { ...context, documents })).toBe(expected);
  });
});

describe('parseReviewOperation', () => {
  test('returns the operation that was put on the list', () => {
    const operation = build.entry(targets);
    const [{ fields }] = planReviewWrites(operation, { ...context, cause: 'refused' });
    expect(parseReviewOperation(fields)).toEqual(operation);
  });

  test('returns null for a damaged row', () => {
    const [{ fields }] = planDamagedRowWrites({ id: 'row', rawText: '{"type":' }, context);
    expect(parseReviewOperation(fields)).toBeNull();
  });

  test.each(['{"type":', 'null', '{"type":"unknown"}'])('returns null for the text %s', (text) => {
    expect(parseReviewOperation({ source: 'kiosk', operation_json: text })).toBeNull();
  });
});
