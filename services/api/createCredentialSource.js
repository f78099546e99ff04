import { callFunction } from './callFunction.js';
import { subscribeToDocument } from './firestoreReads.js';

/** The server's side of a kiosk's credentials: their content, their version, and revocation. */
export function createCredentialSource(firebase, { plant_id: plantId, kiosk_uid: kioskUid }) {
  /** `onVersion` gets the plant's credentials_version, or null while the server is unreachable. */
  function subscribe({ onVersion, onRevoked }) {
    const handleError = () => onVersion(null);
    const unsubscribes = [
      subscribeToDocument(firebase, plantId, '', {
        onRecord: (plant, { fromCache }) =>
          onVersion(plant && !fromCache ? plant.credentials_version : null),
        onError: handleError,
      }),
      subscribeToDocument(firebase, plantId, `kiosks/${kioskUid}`, {
        onRecord(kiosk, { fromCache }) {
          if (!fromCache && !kiosk?.active) onRevoked();
        },
        onError: handleError,
      }),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  return { subscribe, fetchCredentials: () => callFunction(firebase, 'getKioskCredentials') };
}
