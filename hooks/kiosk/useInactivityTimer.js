import { MINUTE_MS, SECOND_MS } from '@shiftmark/domain';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../common/useServices.js';

const INACTIVITY_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Returns `recordActivity`, and calls `onTimeout` once when INACTIVITY_TIMEOUT_MS passes after the
 * last call to it. It polls the clock, because timers stop while the app is in the background.
 */
export function useInactivityTimer(onTimeout) {
  const { clock } = useServices();
  const lastActivityAtRef = useRef(null);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const timer = setInterval(() => {
      if (lastActivityAtRef.current === null) return;
      // The absolute value keeps a clock that was set back from disabling the timeout.
      if (Math.abs(clock.now() - lastActivityAtRef.current) < INACTIVITY_TIMEOUT_MS) return;
      lastActivityAtRef.current = null;
      handleTimeout();
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return useCallback(() => {
    lastActivityAtRef.current = clock.now();
  }, [clock]);
}
