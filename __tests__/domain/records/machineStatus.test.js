import { deriveMachineStatus, MINUTE_MS } from '@shiftmark/domain';

const now = Date.UTC(2027, 0, 10, 8);
const recent = now - 3 * MINUTE_MS + 1;
const stale = now - 3 * MINUTE_MS;
const openSession = { job_card_id: 'card' };

test.each([
  [
    'down',
    'an open downtime, however old the last contact',
    { openDowntime: {}, kioskSeenAt: stale },
  ],
  [
    'down',
    'an open downtime under a run signal',
    { openDowntime: {}, signal: { state: 'run', ts: now } },
  ],
  ['offline', 'no contact at all', {}],
  [
    'offline',
    '3 minutes of silence',
    { openSession, kioskSeenAt: stale, signal: { state: 'run', ts: stale } },
  ],
  ['running', 'a recent run signal alone', { signal: { state: 'run', ts: recent } }],
  [
    'idle',
    'a recent idle signal during a card',
    { openSession, kioskSeenAt: now, signal: { state: 'idle', ts: recent } },
  ],
  [
    'running',
    'a card and a stale signal',
    { openSession, kioskSeenAt: recent, signal: { state: 'idle', ts: stale } },
  ],
  ['idle', 'a session without a card', { openSession: { job_card_id: null }, kioskSeenAt: now }],
  ['idle', 'a kiosk without a session', { kioskSeenAt: now }],
])('a machine is %s with %s', (expected, _, state) => {
  expect(deriveMachineStatus({ ...state, now })).toBe(expected);
});
