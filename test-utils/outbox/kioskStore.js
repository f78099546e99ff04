import { randomUUID } from 'node:crypto';
import { createStore } from '../../redux/createStore.js';
import { getCacheScope, sourcesReceived } from '../../redux/kiosk/slices/kioskCacheSlice.js';
import { setKioskPairing } from '../../redux/slices/identitySlice.js';
import { createMemoryStorage } from '../memoryStorage.js';
import { RECORD_DEFAULTS } from '../recordDefaults.js';
import { createFaultyStorage } from './faultyStorage.js';

export const START_TIME = Date.UTC(2027, 0, 11, 8);

export const PAIRING = {
  kiosk_uid: 'kiosk',
  plant_id: 'plant',
  machine_id: 'lathe',
  paired_at: START_TIME,
};

export const createRecord = (collectionName, id, fields) => ({
  id,
  ...RECORD_DEFAULTS[collectionName],
  ...fields,
});

const createDefaultSources = () => ({
  plant: [{ id: 'plant', timezone: 'UTC', match_threshold: 0.6, credentials_version: 0 }],
  machine: [createRecord('machines', 'lathe')],
  shifts: [createRecord('shifts', 'morning')],
  operators: [createRecord('operators', 'priya'), createRecord('operators', 'omar')],
  reasons: [
    createRecord('reasons', 'toolChange'),
    createRecord('reasons', 'maintenance', { label: 'Maintenance', planned: true }),
    createRecord('reasons', 'tolerance', { kind: 'scrap', label: 'Out of tolerance' }),
  ],
  openJobCards: [
    createRecord('jobCards', 'turning', { machine_id: 'lathe', qty_planned: 100 }),
    createRecord('jobCards', 'facing', { machine_id: 'lathe', qty_planned: 99_999 }),
  ],
  openSessions: [],
  openDowntime: [],
});

/** Creates the app's store from `services.storage`, and resolves once it is rehydrated and paired. */
export async function launchStore(services, pairing) {
  const { store, persistor } = createStore(services);
  await new Promise((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  store.dispatch(setKioskPairing({ ...pairing }));
  return { store, persistor };
}

/** A kiosk's store with no network, a cached plant, and a clock that moves only when told to. */
export async function createOfflineKiosk({ sources } = {}) {
  const storage = createMemoryStorage();
  const clock = { time: START_TIME, now: () => clock.time };
  const storageFaults = { readFailureCount: 0, writeFailureCount: 0 };
  let run;

  async function launch(pairing = PAIRING) {
    run?.storage.kill();
    const runStorage = createFaultyStorage(storage, storageFaults);
    const services = { storage: runStorage, clock, createId: () => randomUUID() };
    run = { storage: runStorage, ...(await launchStore(services, pairing)) };
  }

  const kiosk = {
    clock,
    storage,
    storageFaults,
    dispatch: (action) => run.store.dispatch(action),
    select: (selector, ...selectorArguments) =>
      selector(run.store.getState(), ...selectorArguments),
    receive: (newSources) =>
      kiosk.dispatch(sourcesReceived({ scope: getCacheScope(PAIRING), sources: newSources })),
    flush: () => run.persistor.flush(),
    /** Starts again from what is on disk now. Call `flush` first to let pending writes finish. */
    restart: launch,
  };
  await launch();
  kiosk.receive({ ...createDefaultSources(), ...sources });
  await kiosk.flush();
  return kiosk;
}
