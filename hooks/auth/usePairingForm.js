import { pairKioskSchema } from '@shiftmark/domain';
import { useDispatch } from 'react-redux';
import { pairDeviceAsKiosk } from '../../redux/slices/identitySlice.js';
import { useSubmitForm } from '../common/useSubmitForm.js';

/** Returns the pairing form, and `submitScannedCode`, which fills and submits it. */
export function usePairingForm() {
  const dispatch = useDispatch();
  const form = useSubmitForm({
    initialValues: { code: '' },
    schema: pairKioskSchema,
    submit: ({ code }) => dispatch(pairDeviceAsKiosk(code)),
  });

  async function submitScannedCode(code) {
    await form.setFieldValue('code', code);
    await form.submitForm();
  }

  return { form, submitScannedCode };
}
