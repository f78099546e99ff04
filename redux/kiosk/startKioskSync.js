import { MINUTE_MS } from '@shiftmark/domain';
import { reconnectListeners } from '../../services/api/firestoreReads.js';
import { closeTimedOutSession } from './actions/sessionActions.js';
import { selectPairing } from './selectors/cacheSelectors.js';
import { selectOpenSession } from './selectors/projectionSelectors.js';
import { selectAllItems, selectServerReviewItems } from './selectors/syncSelectors.js';
import {
  dropSubmittedDraft,
  recordClockReading,
  recordPartBaseline,
  reloadUnreadOutbox,
  retireListedReviewItems,
  retireSentItems,
} from './sync/maintenanceActions.js';
import { startCacheSync } from './sync/startCacheSync.js';
import { startOutboxReplay } from './sync/startOutboxReplay.js';
import { watchSelector } from './sync/watchSelector.js';

const HEARTBEAT_INTERVAL_MS = MINUTE_MS;

/** Runs the paired kiosk's listeners, replay and heartbeat. Returns the function that stops them. */
export function startKioskSync({ store, services }) {
  const { dispatch } = store;
  const pairing = selectPairing(store.getState());
  dispatch(recordClockReading());
  dispatch(dropSubmittedDraft());

  const onDisconnect = () => replay.checkNow();
  const cache = startCacheSync({ store, services, pairing, onDisconnect });
  const replay = startOutboxReplay({ store, services, pairing, onHeartbeat });

  function onHeartbeat({ isReconnect }) {
    cache.updateTargets();
    if (isReconnect) {
      // It rejects only once the Firebase app is deleted, when no listener is left to reconnect.
      reconnectListeners(services.firebase).catch(() => {});
    } else if (cache.isCurrent()) {
      dispatch(retireSentItems());
      dispatch(closeTimedOutSession());
    }
  }

  function checkNow() {
    dispatch(recordClockReading());
    dispatch(reloadUnreadOutbox());
    replay.checkNow();
  }

  function handleOutboxChange() {
    dispatch(dropSubmittedDraft());
    dispatch(retireListedReviewItems());
    replay.sendNow();
  }

  function handleSessionChange() {
    if (cache.isCurrent()) dispatch(recordPartBaseline());
  }

  const heartbeatTimer = setInterval(checkNow, HEARTBEAT_INTERVAL_MS);
  const cleanups = [
    () => clearInterval(heartbeatTimer),
    cache.stop,
    replay.stop,
    services.network.subscribe(checkNow),
    services.appState.subscribe((isActive) => isActive && checkNow()),
    watchSelector(store, (state) => state.kioskConnection.syncRequestCount, checkNow),
    watchSelector(store, selectAllItems, handleOutboxChange),
    watchSelector(store, selectServerReviewItems, handleOutboxChange),
    watchSelector(store, (state) => state.kioskCache, handleSessionChange),
    watchSelector(store, selectOpenSession, handleSessionChange),
  ];
  dispatch(reloadUnreadOutbox());
  return () => cleanups.forEach((cleanup) => cleanup());
}
