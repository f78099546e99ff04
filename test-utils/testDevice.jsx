import { randomBytes, randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { View } from 'react-native';
import { createAuthStorage } from '../services/api/createAuthStorage.js';
import { addTestCleanup } from './cleanups.js';
import { createTestFaceServices } from './faceServices.js';
import { startLoopbackProxy } from './loopbackProxy.js';
import { createMemorySecureStorage, createMemoryStorage } from './memoryStorage.js';
import { createTestFirebase, getEmulatorPorts } from './testFirebase.js';

function createEventSource() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    set(timestamp) {
      offsetMs = timestamp - Date.now();
    },
  };
}

async function startEmulatorProxies() {
  const proxies = {};
  for (const [name, port] of Object.entries(getEmulatorPorts())) {
    proxies[name] = await startLoopbackProxy(port);
    addTestCleanup(proxies[name].close);
  }
  return proxies;
}

/**
 * Creates a device whose storage outlives a restart of the app, and whose own network can be cut.
 * `launch(account)` returns the services of one run of the app, signed in when `account` is given.
 */
export async function createTestDevice(serviceOverrides = {}) {
  const proxies = await startEmulatorProxies();
  const ports = {
    auth: proxies.auth.port,
    firestore: proxies.firestore.port,
    functions: proxies.functions.port,
  };
  const appName = randomUUID();
  const services = {
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    clock: createAdjustableClock(),
    createId: () => randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    network: createEventSource(),
    appState: createEventSource(),
    haptics: { tap: jest.fn(), success: jest.fn(), warning: jest.fn(), error: jest.fn() },
    display: { keepAwake: jest.fn(() => () => {}), lockLandscape: jest.fn(() => () => {}) },
    files: { pickFile: jest.fn(), shareFile: jest.fn() },
    clipboard: { copyText: jest.fn() },
    openSettings: jest.fn(),
    hideSplash: jest.fn(),
    DateTimePicker: View,
    deviceLocale: { languageCode: 'en', regionCode: 'GB' },
    appVersion: '1.0.0',
    ...createTestFaceServices(),
    ...serviceOverrides,
  };
  let firebase = null;

  async function launch(account) {
    if (firebase) await deleteApp(firebase.auth.app);
    const authPersistence = getReactNativePersistence(createAuthStorage(services.secureStorage));
    firebase = await createTestFirebase({ account, ports, appName, authPersistence });
    return { ...services, firebase };
  }

  function setOnline(isOnline) {
    Object.values(proxies).forEach((proxy) => proxy.setConnected(isOnline));
    services.network.emit(isOnline);
  }

  return { services, launch, setOnline };
}
