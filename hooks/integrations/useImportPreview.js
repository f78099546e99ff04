import { IMPORT_TIMEOUT_SECONDS, SECOND_MS } from '@shiftmark/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { isConnectionError } from '../../utils/userMessages.js';
import { useServices } from '../common/useServices.js';
import { useCallable } from '../staff/useCallable.js';

export const IMPORT_CALL_OPTIONS = { timeoutMs: IMPORT_TIMEOUT_SECONDS * SECOND_MS, gcTime: 0 };

/**
 * Previews a file on the server, again after each change of its mapping or options. The last
 * preview of the file stays on screen while the next one loads.
 */
export function useImportPreview(kind) {
  const { network } = useServices();
  const [request, setRequest] = useState(null);
  const [preview, setPreview] = useState(null);
  const { mutate, isPending, error } = useCallable('previewImport', IMPORT_CALL_OPTIONS);

  function sendRequest(nextRequest) {
    setRequest(nextRequest);
    mutate(nextRequest, { onSuccess: setPreview });
  }

  function restartPreview(nextRequest) {
    setPreview(null);
    sendRequest(nextRequest);
  }

  const retryOnReconnect = useEffectEvent((isConnected) => {
    if (isConnected && isConnectionError(error)) sendRequest(request);
  });
  useEffect(() => network.subscribe((isConnected) => retryOnReconnect(isConnected)), [network]);

  return {
    request,
    preview,
    isLoading: isPending,
    error,
    loadFile: (fileBase64) =>
      restartPreview({ kind, file_base64: fileBase64, mapping: {}, options: {} }),
    setColumn(fieldName, columnIndex) {
      sendRequest({ ...request, mapping: { ...request.mapping, [fieldName]: columnIndex } });
    },
    setAnswer(option, answer) {
      sendRequest({ ...request, options: { ...request.options, [option]: answer } });
    },
    clearAnswer(option) {
      const { [option]: clearedAnswer, ...options } = request.options;
      sendRequest({ ...request, options });
    },
    reload: () => restartPreview(request),
  };
}
