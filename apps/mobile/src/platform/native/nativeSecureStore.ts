import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '@/platform/secureStore';

import { nativeFileStore } from './nativeFileStore';

// The token must be readable during background playback and must not move to another device.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS Keychain outlives an uninstall and the app's files do not. A value counts only with its
 * marker file, so a reinstalled app does not open as the device's previous user.
 */
function getMarkerPath(key: string): string {
  return `secure-store/${key}`;
}

export const nativeSecureStore: SecureStore = {
  async getItem(key) {
    const hasMarker = (await nativeFileStore.getSize(getMarkerPath(key))) !== null;
    return hasMarker ? ExpoSecureStore.getItemAsync(key, OPTIONS) : null;
  },

  async setItem(key, value) {
    await ExpoSecureStore.setItemAsync(key, value, OPTIONS);
    await nativeFileStore.write(getMarkerPath(key), key);
  },

  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
