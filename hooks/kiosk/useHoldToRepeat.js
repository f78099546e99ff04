import { useEffect, useEffectEvent, useState } from 'react';

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

/** Returns `Pressable` props that call `onStep` for a tap, and repeatedly during a hold. */
export function useHoldToRepeat(onStep) {
  const [isHeld, setIsHeld] = useState(false);
  const handleStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => handleStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: () => onStep(),
    onLongPress() {
      // A long press cancels `onPress`, and a slow tap in gloves must still count once.
      onStep();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
