import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { SIGN_IN_TIMEOUT_MS } from '../../constants/timeouts.js';
import { subscribeToStaffAccess } from '../../services/api/staffAccess.js';
import { useServices } from '../common/useServices.js';

/** The role gate: returns the states of `subscribeToStaffAccess`, 'slow' after the timeout, and `retry`. */
export function useStaffAccess() {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const [access, setAccess] = useState({ status: 'checking' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(
    () => subscribeToStaffAccess(firebase, { forceRefresh: retryCount > 0, onAccess: setAccess }),
    [firebase, retryCount],
  );

  useEffect(() => {
    // The next user of this device may belong to another plant.
    if (access.status === 'signedOut') queryClient.clear();
    if (access.status !== 'checking') return undefined;
    const timer = setTimeout(() => setAccess({ status: 'slow' }), SIGN_IN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [access.status, queryClient]);

  function retry() {
    setAccess({ status: 'checking' });
    setRetryCount((count) => count + 1);
  }

  return { ...access, retry };
}
