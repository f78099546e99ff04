import { Platform } from 'react-native';

/**
 * Returns `{ camera, faceEngine }`: stand-ins in the browser, the real adapters on a phone.
 * Each side is required only where it runs, because it fails at import on the other.
 */
export function createDevFaceServices() {
  if (Platform.OS === 'web') {
    return require('../face/createBrowserFaceServices.jsx').createBrowserFaceServices();
  }
  const { createCamera } = require('../../services/device/createCamera.jsx');
  const { createNativeFaceEngine } = require('../../services/device/createNativeFaceEngine.js');
  return { camera: createCamera(), faceEngine: createNativeFaceEngine() };
}
