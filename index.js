import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from './App.jsx';
import { createStore } from './redux/createStore.js';
import { MissingSettingsScreen } from './screens/auth/MissingSettingsScreen.jsx';
import { createAuthStorage } from './services/api/createAuthStorage.js';
import { createFirebase } from './services/api/createFirebase.js';
import { listMissingSettings } from './services/api/firebaseSettings.js';
import { createCamera } from './services/device/createCamera.jsx';
import { createDeviceServices } from './services/device/createDeviceServices.js';
import { createNativeFaceEngine } from './services/device/createNativeFaceEngine.js';

function createRootElement() {
  const device = createDeviceServices();
  const config = Constants.expoConfig.extra.firebase;
  const missingSettings = listMissingSettings(config);
  if (missingSettings.length > 0) {
    return (
      <MissingSettingsScreen settingNames={missingSettings} deviceLocale={device.deviceLocale} />
    );
  }

  preventAutoHideAsync();
  const authPersistence = getReactNativePersistence(createAuthStorage(device.secureStorage));
  const services = {
    ...device,
    firebase: createFirebase({ config, authPersistence }),
    camera: createCamera(),
    faceEngine: createNativeFaceEngine(),
  };
  return <App services={services} {...createStore(services)} />;
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
