import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createCredentialSource } from '../../services/api/createCredentialSource.js';
import { createCredentialStore } from '../../services/face/createCredentialStore.js';
import { useServices } from '../common/useServices.js';
import { CredentialStoreContext } from './useKioskCredentials.js';

/** Keeps the paired kiosk's credentials current while it is mounted, for `useKioskCredentials`. */
export function KioskCredentialsProvider({ children }) {
  const { firebase, secureStorage, clock, appState, faceEngine } = useServices();
  const pairing = useSelector((state) => state.identity.kioskPairing);

  const store = useMemo(() => {
    const source = createCredentialSource(firebase, pairing);
    return createCredentialStore({ kioskUid: pairing.kiosk_uid, source, secureStorage, clock });
  }, [firebase, pairing, secureStorage, clock]);

  useEffect(() => store.start(), [store]);
  useEffect(() => appState.subscribe(store.refresh), [appState, store]);

  useEffect(() => {
    // This only saves the first check-in the wait. The capture screen reports a failure.
    faceEngine.load().catch(() => {});
  }, [faceEngine]);

  return <CredentialStoreContext value={store}>{children}</CredentialStoreContext>;
}
