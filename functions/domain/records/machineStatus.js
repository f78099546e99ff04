import { MINUTE_MS } from '../common/index.js';

export const MACHINE_STATUSES = ['running', 'idle', 'down', 'offline'];
export const OFFLINE_AFTER_MS = 3 * MINUTE_MS;

export const STATUS_BY_SIGNAL_STATE = { run: 'running', idle: 'idle', down: 'down' };

/** `signal` is the machine's latest signal. Every argument but `now` may be null. */
export function deriveMachineStatus({ signal, openSession, openDowntime, kioskSeenAt, now }) {
  const isRecent = (timestamp) => Boolean(timestamp) && now - timestamp < OFFLINE_AFTER_MS;

  if (openDowntime) return 'down';
  if (isRecent(signal?.ts)) return STATUS_BY_SIGNAL_STATE[signal.state];
  if (!isRecent(kioskSeenAt)) return 'offline';
  return openSession?.job_card_id ? 'running' : 'idle';
}
