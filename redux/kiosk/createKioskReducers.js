import { persistReducer } from 'redux-persist';
import { createCacheStorage } from '../../services/kiosk/cacheStorage.js';
import { createOutboxStorage } from '../../services/outbox/outboxStorage.js';
import { retryRead } from '../../services/outbox/storageRows.js';
import { entryDraftReducer } from './slices/entryDraftSlice.js';
import { kioskCacheReducer } from './slices/kioskCacheSlice.js';
import { kioskConnectionReducer } from './slices/kioskConnectionSlice.js';
import { kioskDeviceReducer } from './slices/kioskDeviceSlice.js';
import { outboxReducer } from './slices/outboxSlice.js';

const CACHE_WRITE_INTERVAL_MS = 500;

// With its default timeout, redux-persist gives up on a slow read and writes over the stored state.
const NO_TIMEOUT = { timeout: 0 };

/** A row engine takes the state as objects, and serializes each row itself. */
function createRowConfig(key, engine) {
  return {
    ...NO_TIMEOUT,
    key,
    storage: engine,
    serialize: false,
    deserialize: false,
    writeFailHandler: engine.scheduleRewrite,
  };
}

export function createKioskReducers({ storage }) {
  const outboxConfig = createRowConfig('outbox', createOutboxStorage(storage));
  const cacheConfig = {
    ...createRowConfig('kioskCache', createCacheStorage(storage)),
    throttle: CACHE_WRITE_INTERVAL_MS,
  };
  const singleRowConfig = {
    ...NO_TIMEOUT,
    storage: {
      getItem: (key) => retryRead(() => storage.getItem(key)),
      setItem: (key, text) => storage.setItem(key, text),
    },
  };

  return {
    outbox: persistReducer(outboxConfig, outboxReducer),
    kioskCache: persistReducer(cacheConfig, kioskCacheReducer),
    kioskDevice: persistReducer({ ...singleRowConfig, key: 'kioskDevice' }, kioskDeviceReducer),
    entryDraft: persistReducer({ ...singleRowConfig, key: 'entryDraft' }, entryDraftReducer),
    kioskConnection: kioskConnectionReducer,
  };
}
