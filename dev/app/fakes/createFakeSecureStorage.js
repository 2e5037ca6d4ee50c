import { createFakeStorage } from './createFakeStorage';

// expo-secure-store rejects any other key.
const KEY_PATTERN = /^[\w.-]+$/;

export function createFakeSecureStorage() {
  const { getAllKeys, multiGet, multiRemove, ...storage } = createFakeStorage();

  return {
    ...storage,
    async setItem(key, value) {
      if (!KEY_PATTERN.test(key)) {
        throw new Error(`key=${key} does not match ${KEY_PATTERN}`);
      }
      await storage.setItem(key, value);
    },
  };
}
