import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

// A snooze from the lock screen needs the token, which the default accessibility withholds.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// The iOS keychain survives an uninstall, and this file does not.
const getInstallMarker = (key) => new File(Paths.document, `${key}.marker`);

const removeItem = (key) => SecureStore.deleteItemAsync(key, OPTIONS);

/** @type {import('./types').SecureStorage} */
export const secureStorage = {
  async getItem(key) {
    if (!getInstallMarker(key).exists) {
      await removeItem(key);
      return null;
    }
    return SecureStore.getItemAsync(key, OPTIONS);
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    getInstallMarker(key).create({ overwrite: true });
  },
  removeItem,
};
