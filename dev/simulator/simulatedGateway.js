import { MINUTE_MS, sumEntryQuantities } from '@shiftmark/domain';
import { issueSignalKey } from '../../functions/signals/signalKeys.js';

const BACKLOG_INTERVAL_MS = 3 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = MINUTE_MS;

/** Gives a machine a key, and returns a function that posts its signals to `postSignal`. */
export async function createSimulatedGateway({ plantRef, machineId, functionsUrl }) {
  const key = await issueSignalKey({ plantRef, machineId, now: Date.now() });

  return async function postSignals(signals) {
    const response = await fetch(`${functionsUrl}/postSignal`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(signals.map((signal) => ({ machineId, ...signal }))),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    // An admin who replaces the key on the Machine signals screen takes the machine over.
    if (!response.ok && response.status !== 401) {
      throw new Error(`postSignal answered ${response.status} for ${machineId}: ${body}`);
    }
  };
}

/** Returns signals from `startAt` to `endAt` whose counter rises evenly to what `entries` logged. */
export function createSignalBacklog({ entries, startAt, endAt }) {
  const { good, rejected, scrap } = sumEntryQuantities(entries);
  const stepCount = Math.max(1, Math.ceil((endAt - startAt) / BACKLOG_INTERVAL_MS));
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    state: 'run',
    partCount: Math.round(((good + rejected + scrap) * step) / stepCount),
    ts: Math.round(startAt + ((endAt - startAt) * step) / stepCount),
  }));
}
