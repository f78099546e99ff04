import * as SecureStore from 'expo-secure-store';

// Readable while a kiosk syncs behind a locked screen, and never restored onto another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain or keystore. Keys match `[\w.-]+`, and values stay under 2,000 bytes. */
export function createSecureStorage() {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
