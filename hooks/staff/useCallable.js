import { useMutation } from '@tanstack/react-query';
import { callFunction } from '../../services/api/callFunction.js';
import { useServices } from '../common/useServices.js';

/** Returns a TanStack mutation that calls the function `name`. Offline, it fails and never queues. */
export function useCallable(name, { timeoutMs, ...mutationOptions } = {}) {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (data) => callFunction(firebase, name, data, { timeoutMs }),
    ...mutationOptions,
  });
}
