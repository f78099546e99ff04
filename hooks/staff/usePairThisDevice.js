import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { pairDeviceAsKiosk } from '../../redux/slices/identitySlice.js';
import { callFunction } from '../../services/api/callFunction.js';
import { useServices } from '../common/useServices.js';

/** Returns a mutation of `{ machine_id, device_label }` that signs the admin out and pairs this device. */
export function usePairThisDevice() {
  const { firebase } = useServices();
  const dispatch = useDispatch();
  return useMutation({
    async mutationFn(kioskFields) {
      const { code } = await callFunction(firebase, 'createPairingCode', kioskFields);
      await dispatch(pairDeviceAsKiosk(code));
    },
  });
}
