import { MINUTE_MS } from '@shiftmark/domain';
import {
  buildMachineSummaries,
  sortByUrgency,
  toTileProps,
} from '../../../utils/floor/machineSummaries.js';

const NOW = Date.UTC(2027, 0, 11, 10);
const getTimeAgo = (minutes) => NOW - minutes * MINUTE_MS;
const createMachine = (code, fields) => ({ id: code, code, signal: null, ...fields });
const createHeartbeat = (code, seenAgo = 0) => ({
  machine_id: code,
  last_seen: getTimeAgo(seenAgo),
});
const createStop = (code, startedAgo, reasonId = null) => ({
  machine_id: code,
  start_at: getTimeAgo(startedAgo),
  reason_id: reasonId,
});

function buildTiles(records) {
  const summaries = buildMachineSummaries({
    openSessions: [],
    openDowntime: [],
    heartbeats: [],
    activeJobCards: [],
    operatorsById: {},
    reasonsById: { tool: { label: 'Tool change' } },
    observedAt: NOW,
    ...records,
  });
  return sortByUrgency(summaries).map((summary) => toTileProps(summary, NOW));
}

const listCodes = (records) => buildTiles(records).map(({ code }) => code);

test('sorts unexplained, down, idle, offline, then running', () => {
  const codes = listCodes({
    machines: ['running', 'offline', 'idle', 'down', 'unexplained'].map((code) =>
      createMachine(code),
    ),
    heartbeats: [createHeartbeat('running'), createHeartbeat('idle')],
    openSessions: [{ machine_id: 'running', job_card_id: 'card' }],
    openDowntime: [createStop('down', 60, 'tool'), createStop('unexplained', 1)],
  });
  expect(codes).toEqual(['unexplained', 'down', 'idle', 'offline', 'running']);
});

test('sorts the longest stop first', () => {
  const machines = [createMachine('A'), createMachine('B')];
  expect(listCodes({ machines, openDowntime: [createStop('A', 5), createStop('B', 50)] })).toEqual([
    'B',
    'A',
  ]);
});

test('sorts machines of one status by the numbers in their codes', () => {
  expect(listCodes({ machines: [createMachine('CNC-10'), createMachine('CNC-2')] })).toEqual([
    'CNC-2',
    'CNC-10',
  ]);
});

test("shows the operator's reason while a signal's stop is also open", () => {
  const [tile] = buildTiles({
    machines: [createMachine('A')],
    openDowntime: [createStop('A', 9), createStop('A', 4, 'tool')],
  });
  expect(tile).toMatchObject({ reasonLabel: 'Tool change', elapsedMinutes: 4 });
});

test('takes the latest heartbeat of a machine that was paired twice', () => {
  const [tile] = buildTiles({
    machines: [createMachine('A')],
    heartbeats: [createHeartbeat('A', 10), createHeartbeat('A', 900)],
  });
  expect(tile).toMatchObject({ status: 'offline', lastSeenAt: getTimeAgo(10) });
});

test('gives no duration while the stored status lags behind the derived one', () => {
  const machine = createMachine('A', { status: 'down', status_at: getTimeAgo(30) });
  const [tile] = buildTiles({ machines: [machine], heartbeats: [createHeartbeat('A')] });
  expect(tile).toMatchObject({ status: 'idle', elapsedMinutes: null });
});
