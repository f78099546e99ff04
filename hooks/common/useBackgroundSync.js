import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { startKioskSync } from '../../redux/kiosk/startKioskSync.js';
import { restoreKioskPairing, selectIdentity } from '../../redux/slices/identitySlice.js';
import { reconnectListeners } from '../../services/api/firestoreReads.js';
import { useServices } from './useServices.js';

/**
 * Restarts a staff device's listeners when its network goes or returns, since the SDK is slow to
 * notice either. On the return, queries are fetched again too.
 */
function startStaffSync({ services, queryClient }) {
  let wasConnected = true;
  return services.network.subscribe((isConnected) => {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    reconnectListeners(services.firebase);
    if (isConnected) queryClient.invalidateQueries();
  });
}

/** Restores the kiosk pairing, then keeps the device in sync as a kiosk or as a staff device. */
export function useBackgroundSync() {
  const services = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const { kioskPairing } = useSelector(selectIdentity);

  useEffect(() => {
    store.dispatch(restoreKioskPairing());
  }, [store]);

  useEffect(
    () =>
      kioskPairing
        ? startKioskSync({ store, services })
        : startStaffSync({ services, queryClient }),
    [kioskPairing, queryClient, services, store],
  );
}
