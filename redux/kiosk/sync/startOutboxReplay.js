import { getRetryDelay } from '../../../services/outbox/retryDelay.js';
import {
  selectIsClockInDoubt,
  selectIsKioskRevoked,
  selectSyncStatus,
} from '../selectors/syncSelectors.js';
import { connectionChanged, kioskSignedOut } from '../slices/kioskConnectionSlice.js';
import { kioskRevoked } from '../slices/kioskDeviceSlice.js';
import { checkServerAccess } from './checkServerAccess.js';
import { createItemSender } from './createItemSender.js';

// The server answered with these: another write got there first.
const CONTENTION_CODES = ['aborted', 'failed-precondition', 'already-exists'];

/**
 * The one loop that talks to the server. A heartbeat comes first at the start, after a failure and
 * after a clock jump, so no unchecked time is sent. `onHeartbeat({ isReconnect })` follows each one.
 */
export function startOutboxReplay({ store, services, pairing, onHeartbeat }) {
  const sender = createItemSender({ store, services, pairing, checkServer });
  let isHeartbeatDue = true;
  let reportedPendingCount = 0;
  let failureCount = 0;
  let retryTimer;
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;

  const getStatus = () => selectSyncStatus(store.getState());

  async function checkServer() {
    const { connection, pendingCount } = getStatus();
    const access = await checkServerAccess({ store, services, pairing });
    if (isStopped) return false;
    if (access === 'revoked') store.dispatch(kioskRevoked(pairing.kiosk_uid));
    if (access === 'signedOut') store.dispatch(kioskSignedOut());
    isHeartbeatDue = access !== 'active';
    if (access !== 'active') return false;

    reportedPendingCount = pendingCount;
    store.dispatch(connectionChanged('online'));
    onHeartbeat({ isReconnect: connection === 'offline' });
    return true;
  }

  async function replayItems() {
    while (!isStopped && !selectIsKioskRevoked(store.getState())) {
      const needsCheck = isHeartbeatDue || selectIsClockInDoubt(store.getState());
      if (needsCheck && !(await checkServer())) return;
      if (await sender.sendNext()) failureCount = 0;
      else if (reportedPendingCount > 0) isHeartbeatDue = true;
      else break;
    }
    failureCount = 0;
  }

  function handleFailure(error) {
    if (isStopped) return;
    failureCount += 1;
    retryTimer = setTimeout(sendNow, getRetryDelay(failureCount, Math.random()));
    if (CONTENTION_CODES.includes(error?.code)) return;
    isHeartbeatDue = true;
    store.dispatch(connectionChanged('offline'));
  }

  /** Skips any backoff. While a request is in flight, it takes effect when that has ended. */
  async function sendNow() {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      await replayItems().catch(handleFailure);
    }
    isRunning = false;
  }

  function checkNow() {
    isHeartbeatDue = true;
    sender.resumePostponed();
    sendNow();
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  store.dispatch(connectionChanged('connecting'));
  sendNow();
  return { sendNow, checkNow, stop };
}
