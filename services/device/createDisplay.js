import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

// The system may decline these requests (no current activity, a resizable window). The screens
// work either way.
const ignoreRefusal = (promise) => promise.catch(() => {});

/** Each method returns the function that releases its request. */
export function createDisplay() {
  return {
    keepAwake() {
      const tag = randomUUID();
      ignoreRefusal(activateKeepAwakeAsync(tag));
      return () => {
        ignoreRefusal(deactivateKeepAwake(tag));
      };
    },
    lockLandscape() {
      ignoreRefusal(lockAsync(OrientationLock.LANDSCAPE));
      return () => {
        ignoreRefusal(unlockAsync());
      };
    },
  };
}
