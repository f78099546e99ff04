import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createKioskReducers } from './kiosk/createKioskReducers.js';
import { identityReducer } from './slices/identitySlice.js';
import { preferencesReducer } from './slices/preferencesSlice.js';

/** Creates the store. Thunks receive `services` as their third argument. */
export function createStore(services) {
  const preferencesConfig = {
    key: 'preferences',
    storage: services.storage,
    whitelist: ['appearance', 'language'],
    timeout: 0,
  };
  const store = configureStore({
    reducer: {
      identity: identityReducer,
      preferences: persistReducer(preferencesConfig, preferencesReducer),
      ...createKioskReducers(services),
    },
    // The development checks walk the whole state on each action: thousands of cards and operations.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }),
    devTools: false,
  });
  return { store, persistor: persistStore(store) };
}
