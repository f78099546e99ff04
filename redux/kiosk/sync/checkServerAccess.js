import { calibrateClock } from '../../../services/kiosk/correctedClock.js';
import { sendHeartbeat } from '../../../services/kiosk/sendHeartbeat.js';
import { fetchKioskAccess, isKioskSignedIn } from '../../../services/outbox/kioskAccess.js';
import { repairEventTimes } from '../../../services/outbox/repairEventTimes.js';
import { isRefusalError } from '../../../services/outbox/sendItems.js';
import { runExclusively } from '../actions/runExclusively.js';
import { selectPendingItems, selectSyncStatus } from '../selectors/syncSelectors.js';
import { clockCalibrated } from '../slices/kioskDeviceSlice.js';
import { itemsChanged } from '../slices/outboxSlice.js';

function applyClockSample({ dispatch, getState }, sample, deviceTime) {
  const clock = calibrateClock(getState().kioskDevice.clock, sample, deviceTime);
  const changesById = repairEventTimes(selectPendingItems(getState()), clock);
  if (Object.keys(changesById).length > 0) dispatch(itemsChanged(changesById));
  dispatch(clockCalibrated(clock));
}

/**
 * Sends a heartbeat, and with its answer corrects the clock and the pending event times. Returns
 * 'active', 'revoked' or 'signedOut', and rejects when the server gave no such answer.
 */
export async function checkServerAccess({ store, services, pairing }) {
  if (!(await isKioskSignedIn(services.firebase, pairing))) return 'signedOut';
  try {
    const sample = await sendHeartbeat(services, pairing, selectSyncStatus(store.getState()));
    await runExclusively(store.getState, () =>
      applyClockSample(store, sample, services.clock.now()),
    );
    return 'active';
  } catch (error) {
    if (!isRefusalError(error)) throw error;
    const access = await fetchKioskAccess(services.firebase, pairing);
    if (access === 'active') throw error;
    return access;
  }
}
