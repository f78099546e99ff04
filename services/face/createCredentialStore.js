import { DAY_MS, decodeTemplates, FACE_MODEL_ID, HOUR_MS, SECOND_MS } from '@shiftmark/domain';
import pLimit from 'p-limit';
import {
  eraseCredentialCache,
  readCredentialCache,
  writeCredentialCache,
  writeLastContact,
} from './credentialCache.js';

const CREDENTIAL_LIFETIME_MS = 30 * DAY_MS;
const CHECK_INTERVAL_MS = 20 * SECOND_MS;
const CONTACT_WRITE_INTERVAL_MS = HOUR_MS;

const createEmptySnapshot = (status) => ({ status, templates: [], approvers: [] });

function createReadySnapshot({ model_id: modelId, templates, approvers }) {
  const usableTemplates = modelId === FACE_MODEL_ID ? templates : [];
  return { status: 'ready', templates: decodeTemplates(usableTemplates), approvers };
}

/**
 * Keeps a kiosk's face templates and approvers in memory and in the secure store, in step with
 * `source` (see `createCredentialSource`). A snapshot is `{ status, templates, approvers }`, and its
 * status is 'loading', 'ready', 'unavailable', 'expired' or 'revoked'.
 */
export function createCredentialStore({ kioskUid, source, secureStorage, clock }) {
  const listeners = new Set();
  const enqueueStorageTask = pLimit(1);
  let snapshot = createEmptySnapshot('loading');
  let credentials = null;
  let lastContactAt = null;
  /** The plant's credentials_version, or null while there is no connection. */
  let serverVersion = null;
  let cacheReadState = 'pending';
  let isCacheStale = false;
  let isDownloading = false;
  let isRunning = false;

  function publish(nextSnapshot) {
    snapshot = nextSnapshot;
    listeners.forEach((listener) => listener());
  }

  /** Makes the secure store agree with memory. After a failure, the next check tries again. */
  function saveCache() {
    isCacheStale = false;
    enqueueStorageTask(() =>
      credentials
        ? writeCredentialCache(secureStorage, { kioskUid, lastContactAt, credentials })
        : eraseCredentialCache(secureStorage),
    ).catch(() => {
      isCacheStale = true;
    });
  }

  function erase(status) {
    credentials = null;
    publish(createEmptySnapshot(status));
    saveCache();
  }

  const hasExpired = () =>
    lastContactAt !== null && clock.now() - lastContactAt >= CREDENTIAL_LIFETIME_MS;

  function recordContact() {
    if (clock.now() - lastContactAt < CONTACT_WRITE_INTERVAL_MS) return;
    lastContactAt = clock.now();
    enqueueStorageTask(() => writeLastContact(secureStorage, lastContactAt)).catch(() => {
      isCacheStale = true;
    });
  }

  async function download() {
    isDownloading = true;
    const downloaded = await source.fetchCredentials().catch(() => null);
    isDownloading = false;
    if (!isRunning || snapshot.status === 'revoked') return;
    if (!downloaded) {
      if (snapshot.status === 'loading') publish(createEmptySnapshot('unavailable'));
      return;
    }
    credentials = downloaded;
    // With the device clock alone, one that was reset to the past would expire these at once.
    lastContactAt = Math.max(clock.now(), downloaded.issued_at);
    publish(createReadySnapshot(downloaded));
    saveCache();
    refresh();
  }

  /** Applies the cache's rules now: contact, expiry, and a download when the version has moved. */
  function refresh() {
    if (!isRunning || cacheReadState === 'pending') return;
    if (cacheReadState === 'failed') restoreCache();
    if (isCacheStale) saveCache();
    if (snapshot.status === 'revoked') return;

    if (credentials && hasExpired()) erase('expired');
    if (credentials && serverVersion === credentials.version) recordContact();
    const isOutdated = !credentials || (serverVersion ?? 0) > credentials.version;
    if (isOutdated && !isDownloading) download();
  }

  /** Loads the cache when memory has no credentials. The keychain can be locked at the first try. */
  async function restoreCache() {
    const cache = await enqueueStorageTask(() => readCredentialCache(secureStorage)).catch(
      () => null,
    );
    cacheReadState = cache ? 'done' : 'failed';
    if (!cache || credentials || snapshot.status === 'revoked') return;
    if (cache.kioskUid !== kioskUid) return saveCache();

    lastContactAt = cache.lastContactAt;
    if (hasExpired()) return erase('expired');
    credentials = cache.credentials;
    if (credentials) publish(createReadySnapshot(credentials));
  }

  function start() {
    isRunning = true;
    restoreCache().then(refresh);
    const timer = setInterval(refresh, CHECK_INTERVAL_MS);
    const unsubscribe = source.subscribe({
      onVersion(version) {
        serverVersion = version;
        refresh();
      },
      onRevoked: () => erase('revoked'),
    });

    return function stop() {
      isRunning = false;
      clearInterval(timer);
      unsubscribe();
    };
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { start, refresh, subscribe, getSnapshot: () => snapshot };
}
