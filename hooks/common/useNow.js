import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** Returns the device time in epoch milliseconds, and renders again each `intervalMs`. */
export function useNow(intervalMs) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
