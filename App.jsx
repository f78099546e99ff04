import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AppearanceProvider } from './components/common/AppearanceProvider.jsx';
import { CrashBoundary } from './components/common/CrashBoundary.jsx';
import { ToastHost } from './components/common/ToastHost.jsx';
import { useBackgroundSync } from './hooks/common/useBackgroundSync.js';
import { ServicesContext, useServices } from './hooks/common/useServices.js';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { selectIdentity } from './redux/slices/identitySlice.js';
import { selectPreferences } from './redux/slices/preferencesSlice.js';
import { createQueryClient } from './services/api/createQueryClient.js';

/** The splash screen is hidden from outside the crash boundary, or it would cover the crash notice. */
function AppScreens() {
  const { hideSplash } = useServices();
  const { restoreStatus } = useSelector(selectIdentity);
  const isRestoring = restoreStatus === 'pending';

  useEffect(() => {
    if (!isRestoring) hideSplash();
  }, [hideSplash, isRestoring]);

  if (isRestoring) return null;
  return (
    <CrashBoundary>
      <RootNavigator />
    </CrashBoundary>
  );
}

function AppContent() {
  const { deviceLocale } = useServices();
  const { appearance, language, languageOverride } = useSelector(selectPreferences);
  const { kioskPairing } = useSelector(selectIdentity);
  // Outside the crash boundary, so that the outbox keeps draining when a screen fails.
  useBackgroundSync();

  return (
    <AppearanceProvider
      appearance={appearance}
      language={languageOverride ?? language}
      isKiosk={kioskPairing !== null}
      deviceLocale={deviceLocale}
    >
      <AppScreens />
      <ToastHost />
    </AppearanceProvider>
  );
}

/** The app. An entry point builds `services`, and `store` and `persistor` with `createStore`. */
export function App({ services, store, persistor }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <QueryClientProvider client={queryClient}>
              <PersistGate persistor={persistor}>
                <AppContent />
              </PersistGate>
            </QueryClientProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
