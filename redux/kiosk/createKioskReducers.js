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

// These engines take the state as objects, and serialize each row themselves.
const ROW_ENGINE = { ...NO_TIMEOUT, serialize: false, deserialize: false };

export function createKioskReducers({ storage }) {
  const outboxStorage = createOutboxStorage(storage);
  const outboxConfig = {
    ...ROW_ENGINE,
    key: 'outbox',
    storage: outboxStorage,
    whitelist: ['items'],
    writeFailHandler: outboxStorage.scheduleRewrite,
  };
  const cacheConfig = {
    ...ROW_ENGINE,
    key: 'kioskCache',
    storage: createCacheStorage(storage),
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
