import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';
import { createDisplay } from './createDisplay.js';
import { createFiles } from './createFiles.js';
import { createHaptics } from './createHaptics.js';
import { createNetwork } from './createNetwork.js';
import { createSecureStorage } from './createSecureStorage.js';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** Returns the device's services, apart from the camera and the face engine. */
export function createDeviceServices() {
  const [{ languageCode, regionCode }] = getLocales();
  return {
    storage: AsyncStorage,
    secureStorage: createSecureStorage(),
    clock: { now: () => Date.now() },
    createId: () => randomUUID(),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    network: createNetwork(),
    appState: { subscribe: subscribeToAppState },
    haptics: createHaptics(),
    display: createDisplay(),
    files: createFiles(),
    clipboard: { copyText: (text) => setStringAsync(text) },
    openSettings: () => Linking.openSettings(),
    hideSplash: () => SplashScreen.hide(),
    DateTimePicker,
    deviceLocale: { languageCode, regionCode },
    appVersion: Constants.expoConfig.version,
  };
}
