import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSignalEndpointUrl } from '../../services/api/signalEndpoint.js';
import { useServices } from '../common/useServices.js';
import { useToast } from '../common/useToast.js';
import { useCallable } from '../staff/useCallable.js';
import { usePlantData } from '../staff/usePlantData.js';

function createTestCommand({ endpointUrl, machineId, key, now }) {
  const body = { machineId, state: 'idle', partCount: 0, ts: now };
  return [
    `curl ${endpointUrl}`,
    `-H 'Authorization: Bearer ${key}'`,
    `-H 'Content-Type: application/json'`,
    `-d '${JSON.stringify(body)}'`,
  ].join(' \\\n  ');
}

/** The state and actions of a machine's signal key. A new key lives only in this hook's state. */
export function useSignalKey(machineId) {
  const { t } = useTranslation('signals');
  const { firebase, clipboard, clock } = useServices();
  const toast = useToast();
  const { machinesById } = usePlantData();
  const [newKey, setNewKey] = useState(null);
  const [pendingAction, setPendingAction] = useState(null);

  const mutationOptions = {
    gcTime: 0,
    onSuccess({ key = null }) {
      setNewKey(key);
      setPendingAction(null);
    },
  };
  const creation = useCallable('createSignalKey', mutationOptions);
  const revocation = useCallable('revokeSignalKey', mutationOptions);
  const mutation = pendingAction === 'revoke' ? revocation : creation;
  const endpointUrl = getSignalEndpointUrl(firebase);

  async function copyText(text) {
    await clipboard.copyText(text);
    toast.showSuccess({ title: t('copied') });
  }

  return {
    machine: machinesById[machineId],
    endpointUrl,
    newKey,
    /** 'replace' or 'revoke' while its confirmation is open. */
    pendingAction,
    isSaving: mutation.isPending,
    error: mutation.error,
    /** Runs `pendingAction`, or creates the first key when there is none. */
    submit: () => mutation.mutate({ machine_id: machineId }),
    setPendingAction(action) {
      mutation.reset();
      setPendingAction(action);
    },
    copyText,
    copyTestCommand: () =>
      copyText(createTestCommand({ endpointUrl, machineId, key: newKey, now: clock.now() })),
  };
}
