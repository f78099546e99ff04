import { getLastActivityAt, getSessionEndAt } from '@shiftmark/domain';
import {
  buildDowntime,
  buildEntry,
  buildSession,
  toTime,
} from '../../../test-utils/performanceRecords.js';

const openSession = buildSession('06:00', null);
const link = { session_id: openSession.id };
const lastActivityAt = toTime('10:00');
const closeSession = (closeReason) => ({
  ...openSession,
  check_out_at: toTime('06:00', 1),
  close_reason: closeReason,
});

test('an open session runs to now until it has been inactive for 13 hours', () => {
  const now = toTime('23:00') - 1;
  expect(getSessionEndAt({ session: openSession, lastActivityAt, now })).toBe(now);
});

test('after exactly 13 inactive hours an open session ends at its last activity', () => {
  const now = toTime('23:00');
  expect(getSessionEndAt({ session: openSession, lastActivityAt, now })).toBe(lastActivityAt);
});

test.each([
  ['operator', toTime('06:00', 1)],
  ['handover', lastActivityAt],
  ['supervisor', lastActivityAt],
])('a session that %s closed after 20 inactive hours ends at %i', (closeReason, expected) => {
  const session = closeSession(closeReason);
  expect(getSessionEndAt({ session, lastActivityAt, now: toTime('00:00', 5) })).toBe(expected);
});

test('the end of a downtime is activity', () => {
  const downtimeEvents = [buildDowntime('09:00', '09:40', link)];
  expect(getLastActivityAt({ session: openSession, downtimeEvents })).toBe(toTime('09:40'));
});

test('a downtime end that closing the session caused is not activity', () => {
  const session = closeSession('handover');
  const downtimeEvents = [buildDowntime('09:00', session.check_out_at, link)];
  expect(getLastActivityAt({ session, downtimeEvents })).toBe(toTime('09:00'));
});

test('voided entries and entries of other sessions are not activity', () => {
  const entries = [
    buildEntry('08:00', link),
    buildEntry('09:00', { ...link, status: 'voided' }),
    buildEntry('10:00', { session_id: 'another' }),
  ];
  expect(getLastActivityAt({ session: openSession, entries })).toBe(toTime('08:00'));
});
