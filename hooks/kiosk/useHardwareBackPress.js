import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBackPress` for Android's back button. It returns true to consume the press. */
export function useHardwareBackPress(onBackPress) {
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
