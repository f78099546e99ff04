import { createSlice } from '@reduxjs/toolkit';
import { callFunction } from '../../services/api/callFunction.js';
import { signInKiosk, signOutUser } from '../../services/api/authentication.js';
import { eraseCredentialCache } from '../../services/face/credentialCache.js';
import {
  readKioskPairing,
  removeKioskPairing,
  writeKioskPairing,
} from '../../services/kioskPairingStorage.js';

const identitySlice = createSlice({
  name: 'identity',
  // `kioskPairing` is `{ kiosk_uid, plant_id, machine_id, paired_at }` on a paired device.
  initialState: { restoreStatus: 'pending', kioskPairing: null },
  reducers: {
    setKioskPairing(state, { payload }) {
      state.restoreStatus = 'restored';
      state.kioskPairing = payload;
    },
    markRestoreFailed(state) {
      state.restoreStatus = 'failed';
    },
  },
});

export const identityReducer = identitySlice.reducer;
export const { setKioskPairing } = identitySlice.actions;
export const selectIdentity = (state) => state.identity;

/** Reads the stored pairing. A failed read is reported, and never taken for "not paired". */
export const restoreKioskPairing = () => async (dispatch, _getState, services) => {
  try {
    const pairing = await readKioskPairing(services.storage);
    // The iOS keychain survives a reinstall, and may still hold an earlier pairing's templates.
    if (!pairing) await eraseCredentialCache(services.secureStorage);
    dispatch(setKioskPairing(pairing));
  } catch {
    dispatch(identitySlice.actions.markRestoreFailed());
  }
};

/** Exchanges a pairing code for a kiosk identity, which replaces any signed-in staff user. */
export const pairDeviceAsKiosk = (code) => async (dispatch, _getState, services) => {
  const { token, pairing } = await callFunction(services.firebase, 'pairKiosk', { code });
  await signInKiosk(services.firebase, token);
  await writeKioskPairing(services.storage, pairing);
  dispatch(setKioskPairing(pairing));
};

/** Returns a kiosk to the sign-in screen, where it can be paired again. Its outbox stays on the device. */
export const forgetKioskPairing = () => async (dispatch, _getState, services) => {
  await removeKioskPairing(services.storage);
  await signOutUser(services.firebase);
  dispatch(setKioskPairing(null));
  await eraseCredentialCache(services.secureStorage);
};
