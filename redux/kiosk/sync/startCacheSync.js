import { DAY_MS, HOUR_MS } from '@shiftmark/domain';
import { fetchQuery } from '../../../services/api/firestoreReads.js';
import {
  createHistoryQueries,
  createStandingQueries,
  MACHINES_QUERY,
} from '../../../services/api/queries/kioskSyncQueries.js';
import { subscribeToSources } from '../../../services/kiosk/subscribeToSources.js';
import { selectMachinesById, selectSources } from '../selectors/cacheSelectors.js';
import { selectOpenSession, selectPlantOpenSessions } from '../selectors/projectionSelectors.js';
import { selectKioskTime, selectProjectedOperations } from '../selectors/syncSelectors.js';
import { getCacheScope, sourcesReceived } from '../slices/kioskCacheSlice.js';
import { kioskRevoked } from '../slices/kioskDeviceSlice.js';
import { watchSelector } from './watchSelector.js';

// Moving the start of the history reads it all again, so it moves in steps.
const HISTORY_STEP_MS = 6 * HOUR_MS;

/** The history covers the last day, the open session and every operation in the projection. */
function selectHistoryStart(state, now) {
  const startAt = Math.min(
    now - DAY_MS,
    selectOpenSession(state)?.check_in_at ?? now,
    selectProjectedOperations(state).reduce((time, { occurred_at: at }) => Math.min(time, at), now),
  );
  return Math.floor(startAt / HISTORY_STEP_MS) * HISTORY_STEP_MS;
}

/** The card last worked on has its own listener, to tell what became of it once it is not open. */
function selectWatchedCardId(state) {
  return selectOpenSession(state)?.job_card_id ?? selectSources(state).watchedJobCard?.[0]?.id;
}

function selectHasUnknownMachine(state) {
  const machinesById = selectMachinesById(state);
  return selectPlantOpenSessions(state).some((session) => !machinesById[session.machine_id]);
}

/** Keeps the cache in step with the server. `onDisconnect` is called when a listener falls behind. */
export function startCacheSync({ store, services, pairing, onDisconnect }) {
  const scope = getCacheScope(pairing);
  const storeSources = (sources) => store.dispatch(sourcesReceived({ scope, sources }));
  let hasFetchedMachines = false;
  let isStopped = false;

  async function fetchMachines() {
    hasFetchedMachines = true;
    try {
      const machines = await fetchQuery(services.firebase, pairing.plant_id, MACHINES_QUERY);
      if (!isStopped) storeSources({ machines });
    } catch {
      hasFetchedMachines = false;
    }
  }

  function onSources({ kiosk, ...sources }) {
    if (kiosk && !kiosk[0]?.active) store.dispatch(kioskRevoked(pairing.kiosk_uid));
    storeSources(sources);
    const hasNewMachine = sources.openSessions && selectHasUnknownMachine(store.getState());
    if (!hasFetchedMachines || hasNewMachine) fetchMachines();
  }

  const subscription = subscribeToSources(services.firebase, pairing.plant_id, {
    onSources,
    onDisconnect,
  });

  function updateTargets() {
    const state = store.getState();
    const now = selectKioskTime(state, services.clock.now());
    const watchedCardId = selectWatchedCardId(state);
    subscription.setTargets({
      kiosk: `kiosks/${pairing.kiosk_uid}`,
      plant: '',
      machine: `machines/${pairing.machine_id}`,
      ...(watchedCardId && { watchedJobCard: `jobCards/${watchedCardId}` }),
      ...createStandingQueries(pairing),
      ...createHistoryQueries(pairing, selectHistoryStart(state, now)),
    });
  }

  updateTargets();
  const stopWatching = watchSelector(store, selectWatchedCardId, updateTargets);

  function stop() {
    isStopped = true;
    stopWatching();
    subscription.stop();
  }

  return { updateTargets, isCurrent: subscription.isCurrent, stop };
}
