import { DAY_MS, encodeEmbedding, FACE_MODEL_ID, MINUTE_MS } from '@shiftmark/domain';
import { createCredentialStore } from '../../../services/face/createCredentialStore.js';
import { createMemorySecureStorage } from '../../../test-utils/memoryStorage.js';
import { createAxisEmbedding } from '../../../test-utils/syntheticEmbeddings.js';

const TEMPLATE = encodeEmbedding(createAxisEmbedding(0));

let secureStorage;
let server;
let stopStore;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 11) });
  secureStorage = createMemorySecureStorage();
  server = { isOnline: true, version: 1, operatorIds: ['priya'], approvers: [], downloadCount: 0 };
});

afterEach(() => {
  stopStore();
  jest.useRealTimers();
});

const source = {
  subscribe(listener) {
    server.listener = listener;
    listener.onVersion(server.isOnline ? server.version : null);
    return () => {};
  },
  async fetchCredentials() {
    if (!server.isOnline) throw new Error('Network request failed');
    server.downloadCount++;
    return {
      version: server.version,
      issued_at: Date.now(),
      model_id: FACE_MODEL_ID,
      templates: server.operatorIds.map((id) => ({ operator_id: id, template: TEMPLATE })),
      approvers: server.approvers,
    };
  },
};

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const skipDays = (dayCount) => jest.setSystemTime(Date.now() + dayCount * DAY_MS);

/** Starts a store on the same storage as the last one, as a restart of the app does. */
async function startStore({ kioskUid = 'kiosk', clock = Date } = {}) {
  stopStore?.();
  const store = createCredentialStore({ kioskUid, source, secureStorage, clock });
  stopStore = store.start();
  await advanceTime(0);
  return store;
}

function restartOffline(options) {
  server.isOnline = false;
  return startStore(options);
}

async function changeEnrolment(operatorIds) {
  Object.assign(server, { operatorIds, version: server.version + 1 });
  server.listener.onVersion(server.version);
  await advanceTime(0);
}

const getOperatorIds = (store) => store.getSnapshot().templates.map(({ operator_id: id }) => id);
const getStoredText = () => [...secureStorage.rows.values()].join('');

describe('starting', () => {
  test('downloads the credentials when there is no cache', async () => {
    expect(getOperatorIds(await startStore())).toEqual(['priya']);
  });

  test('is unavailable with no cache and no connection', async () => {
    expect((await restartOffline()).getSnapshot().status).toBe('unavailable');
  });

  test('is ready from the cache with no connection', async () => {
    await startStore();
    expect(getOperatorIds(await restartOffline())).toEqual(['priya']);
  });

  test('does not download a version that it has', async () => {
    await startStore();
    await startStore();
    await advanceTime(5 * MINUTE_MS);
    expect(server.downloadCount).toBe(1);
  });

  test('restores 1,000 operators', async () => {
    server.operatorIds = Array.from({ length: 1000 }, (_, index) => `operator-${index}`);
    await startStore();
    expect(getOperatorIds(await restartOffline())).toEqual(server.operatorIds);
  });

  test('restores names in any script', async () => {
    server.approvers = Array(200).fill({ uid: 'approver', display_name: 'عمر حدّاد 😀' });
    await startStore();
    expect((await restartOffline()).getSnapshot().approvers).toEqual(server.approvers);
  });

  test('downloads again when the cache is corrupt', async () => {
    await startStore();
    secureStorage.rows.set('credentials.a.0', '{"templ');
    expect(getOperatorIds(await startStore())).toEqual(['priya']);
  });

  test('reads the cache again after a failed read', async () => {
    await startStore();
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
    const store = await restartOffline();
    await advanceTime(MINUTE_MS);
    expect(getOperatorIds(store)).toEqual(['priya']);
  });

  test('erases the cache of an earlier pairing', async () => {
    await startStore();
    await restartOffline({ kioskUid: 'another-kiosk' });
    expect(getStoredText()).not.toContain('priya');
  });
});

describe('changes', () => {
  test('follows a new version', async () => {
    const store = await startStore();
    await changeEnrolment(['priya', 'omar']);
    expect(getOperatorIds(store)).toEqual(['priya', 'omar']);
  });

  test('leaves no copy of a deleted template', async () => {
    await startStore();
    await changeEnrolment(['omar']);
    expect(getStoredText()).not.toContain('priya');
  });

  test('retries a failed download within a minute', async () => {
    const store = await startStore();
    jest.spyOn(source, 'fetchCredentials').mockRejectedValueOnce(new Error('Timeout'));
    await changeEnrolment(['omar']);
    await advanceTime(MINUTE_MS);
    expect(getOperatorIds(store)).toEqual(['omar']);
  });

  test('keeps the previous cache when a write is interrupted', async () => {
    await startStore();
    const { setItem } = secureStorage;
    jest
      .spyOn(secureStorage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error('Killed'));
    await changeEnrolment(Array(50).fill('omar'));
    expect(getOperatorIds(await restartOffline())).toEqual(['priya']);
  });

  test('writes again after a failed write', async () => {
    jest.spyOn(secureStorage, 'setItem').mockRejectedValueOnce(new Error('Storage is full'));
    await startStore();
    await advanceTime(MINUTE_MS);
    expect(getOperatorIds(await restartOffline())).toEqual(['priya']);
  });
});

describe('revocation', () => {
  test('erases memory and storage', async () => {
    const store = await startStore();
    server.listener.onRevoked();
    await advanceTime(0);
    expect(store.getSnapshot()).toEqual({ status: 'revoked', templates: [], approvers: [] });
    expect(getStoredText()).not.toContain('priya');
  });

  test('discards a download that was in flight', async () => {
    await startStore();
    const change = changeEnrolment(['omar']);
    server.listener.onRevoked();
    await change;
    expect(getStoredText()).not.toContain('omar');
  });
});

describe('expiry', () => {
  test('keeps the cache after 29 days without contact', async () => {
    await startStore();
    skipDays(29);
    expect((await restartOffline()).getSnapshot().status).toBe('ready');
  });

  test('erases the cache at a start after 30 days without contact', async () => {
    await startStore();
    skipDays(30);
    expect((await restartOffline()).getSnapshot().status).toBe('expired');
    expect(getStoredText()).not.toContain('priya');
  });

  test('erases the cache of a running kiosk after 30 days without contact', async () => {
    await startStore();
    const store = await restartOffline();
    skipDays(30);
    await advanceTime(MINUTE_MS);
    expect(store.getSnapshot()).toMatchObject({ status: 'expired', templates: [] });
  });

  test('counts a connection without changes as contact', async () => {
    await startStore();
    skipDays(20);
    await advanceTime(MINUTE_MS);
    skipDays(20);
    expect((await restartOffline()).getSnapshot().status).toBe('ready');
  });

  test('downloads again on the first contact after expiry', async () => {
    await startStore();
    skipDays(30);
    const store = await restartOffline();
    server.isOnline = true;
    await advanceTime(MINUTE_MS);
    expect(getOperatorIds(store)).toEqual(['priya']);
  });

  test('keeps a cache that was written while the clock read the year 2000', async () => {
    await startStore({ clock: { now: () => Date.UTC(2000, 0, 1) } });
    expect((await restartOffline()).getSnapshot().status).toBe('ready');
  });
});
