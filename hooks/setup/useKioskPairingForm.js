import { PAIRING_CODE_LIFETIME_MS, pairingRequestSchema } from '@shiftmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../common/useServices.js';
import { useSubmitForm } from '../common/useSubmitForm.js';
import { useCallable } from '../staff/useCallable.js';
import { usePairThisDevice } from '../staff/usePairThisDevice.js';
import { useAssignmentOptions } from './useAssignmentOptions.js';
import { useKiosks } from './useKiosks.js';

/**
 * Returns the pairing form, whose submit issues a code. `issuedCode.isUsed` turns true once the
 * machine has a kiosk other than the one it had when the code was issued.
 */
export function useKioskPairingForm() {
  const { t } = useTranslation('setup');
  const { clock } = useServices();
  const { kiosks } = useKiosks();
  const machineOptions = useAssignmentOptions().machines;
  const { mutateAsync: createPairingCode } = useCallable('createPairingCode');
  const pairThisDevice = usePairThisDevice();
  const [issued, setIssued] = useState(null);
  const [isDeviceDialogOpen, setIsDeviceDialogOpen] = useState(false);
  const findKiosk = (machineId) => kiosks.find((kiosk) => kiosk.machine_id === machineId) ?? null;

  const [initialValues] = useState({
    machine_id: machineOptions.length === 1 ? machineOptions[0].value : null,
    device_label: t('pairing.defaultLabel'),
  });
  const form = useSubmitForm({
    initialValues,
    schema: pairingRequestSchema,
    async submit(values) {
      // The countdown runs on the device clock, which may differ from the server's.
      const expiresAt = clock.now() + PAIRING_CODE_LIFETIME_MS;
      const { code } = await createPairingCode(values);
      setIssued({ code, expiresAt, previousKioskId: findKiosk(values.machine_id)?.id });
    },
  });

  async function openDeviceDialog() {
    const errors = await form.setTouched({ machine_id: true, device_label: true });
    pairThisDevice.reset();
    setIsDeviceDialogOpen(Object.keys(errors).length === 0);
  }

  const currentKiosk = findKiosk(form.values.machine_id);
  return {
    form,
    machineOptions,
    currentKiosk,
    issuedCode: issued && {
      ...issued,
      isUsed: currentKiosk !== null && currentKiosk.id !== issued.previousKioskId,
    },
    openDeviceDialog,
    deviceDialog: {
      visible: isDeviceDialogOpen,
      loading: pairThisDevice.isPending,
      error: pairThisDevice.error,
      onConfirm: () => pairThisDevice.mutate(form.values),
      onCancel: () => setIsDeviceDialogOpen(false),
    },
  };
}
