import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { startKioskSync } from '../../redux/kiosk/startKioskSync.js';
import { restoreKioskPairing, selectIdentity } from '../../redux/slices/identitySlice.js';
import { reconnectListeners } from '../../services/api/firestoreReads.js';
import { useServices } from './useServices.js';

/** Refreshes a staff device's listeners and queries when its network returns. */
function startStaffSync({ services, queryClient }) {
  let wasConnected = true;
  return services.network.subscribe((isConnected) => {
    if (isConnected && !wasConnected) {
      reconnectListeners(services.firebase);
      queryClient.invalidateQueries();
    }
    wasConnected = isConnected;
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
