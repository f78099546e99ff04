import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../common/useServices.js';
import { useHardwareBackPress } from './useHardwareBackPress.js';

/** Keeps the screen on, asks for landscape, and stops the back button from leaving the app. */
export function useKioskDevice() {
  const { display } = useServices();
  const navigation = useNavigation();
  useEffect(() => display.keepAwake(), [display]);
  useEffect(() => display.lockLandscape(), [display]);
  useHardwareBackPress(() => !navigation.canGoBack());
}
