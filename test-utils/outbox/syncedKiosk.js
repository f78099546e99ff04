import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { signInWithCustomToken } from 'firebase/auth';
import {
  requestSync,
  selectAllItems,
  selectIsCacheReady,
  selectSyncStatus,
} from '../../redux/kiosk/index.js';
import { startKioskSync } from '../../redux/kiosk/startKioskSync.js';
import { isUnsentItem } from '../../services/outbox/outboxItems.js';
import { addTestCleanup } from '../cleanups.js';
import { startLoopbackProxy } from '../loopbackProxy.js';
import { createMemoryStorage } from '../memoryStorage.js';
import { createKioskAccount } from '../testAccounts.js';
import { createTestFirebase, getEmulatorPorts } from '../testFirebase.js';
import { waitUntil } from '../waitUntil.js';
import { startCommitFaultProxy } from './commitFaultProxy.js';
import { createFaultyStorage } from './faultyStorage.js';
import { launchStore } from './kioskStore.js';

const SILENT_EVENT_SOURCE = { subscribe: () => () => {} };

async function startProxies() {
  const ports = getEmulatorPorts();
  const auth = await startLoopbackProxy(ports.auth);
  const firestore = await startLoopbackProxy(ports.firestore);
  const commits = await startCommitFaultProxy(firestore.port);
  [auth, firestore, commits].forEach((proxy) => addTestCleanup(proxy.close));
  return {
    auth,
    firestore,
    commits,
    ports: { ...ports, auth: auth.port, firestore: commits.port },
  };
}

/**
 * Starts everything of a kiosk below its screens against the emulators, behind proxies that can
 * fail. It resolves once the cache is filled. It runs in Jest and in plain Node.
 */
export async function startSyncedKiosk(plant, machineId = plant.machine.id) {
  const proxies = await startProxies();
  const firebase = await createTestFirebase({ ports: proxies.ports });
  const storage = createMemoryStorage();
  const storageFaults = { readFailureCount: 0, writeFailureCount: 0 };
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  let run = null;

  function kill() {
    run?.storage.kill();
    run?.stopSync();
  }

  async function restart() {
    kill();
    const services = {
      firebase,
      clock,
      storage: createFaultyStorage(storage, storageFaults),
      createId: () => randomUUID(),
      network: SILENT_EVENT_SOURCE,
      appState: SILENT_EVENT_SOURCE,
    };
    const { store, persistor } = await launchStore(services, kiosk.pairing);
    const stopSync = startKioskSync({ store, services });
    run = { store, persistor, stopSync, storage: services.storage };
  }

  async function signIn({ customToken, pairing }) {
    await signInWithCustomToken(firebase.auth, customToken);
    kiosk.pairing = pairing;
  }

  /** Takes a new identity, as after the pairing screen. */
  async function pair(account) {
    kill();
    await signIn(account);
    await restart();
  }

  function setOnline(isOnline) {
    proxies.auth.setConnected(isOnline);
    proxies.firestore.setConnected(isOnline);
    kiosk.dispatch(requestSync());
  }

  const waitFor = (selectIsDone, options) =>
    waitUntil(() => {
      const status = JSON.stringify(kiosk.select(selectSyncStatus));
      assert.ok(kiosk.select(selectIsDone), `${selectIsDone} is false. Sync status: ${status}`);
    }, options);

  const selectIsSent = (state) =>
    state.outbox.isLoaded && !selectAllItems(state).some(isUnsentItem);

  const kiosk = {
    firebase,
    clock,
    storage,
    storageFaults,
    setAuthReachable: proxies.auth.setConnected,
    failNextCommit: proxies.commits.failNextCommit,
    dispatch: (action) => run.store.dispatch(action),
    select: (selector, ...selectorArguments) =>
      selector(run.store.getState(), ...selectorArguments),
    subscribe: (listener) => run.store.subscribe(listener),
    flush: () => run.persistor.flush(),
    stopSync: () => run.stopSync(),
    waitUntilSent: (options) => waitFor(selectIsSent, options),
    kill,
    restart,
    signIn,
    pair,
    setOnline,
    waitFor,
  };
  addTestCleanup(kill);
  await pair(await createKioskAccount(plant, machineId));
  await waitFor(
    (state) => selectIsCacheReady(state) && selectSyncStatus(state).connection === 'online',
  );
  await kiosk.flush();
  return kiosk;
}
