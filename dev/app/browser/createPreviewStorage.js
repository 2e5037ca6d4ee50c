import AsyncStorage from '@react-native-async-storage/async-storage';

const PREVIEW_KEY_PREFIX = 'preview.';

const toSecureKey = (key) => `${PREVIEW_KEY_PREFIX}secure.${key}`;

/** `storage.getItem` waits for `draftFilesLoaded`, so a rehydrated draft always finds its file. */
export function createPreviewStorage(draftFilesLoaded) {
  return {
    storage: {
      ...AsyncStorage,
      async getItem(key) {
        await draftFilesLoaded;
        return AsyncStorage.getItem(key);
      },
      async getAllKeys() {
        const keys = await AsyncStorage.getAllKeys();
        return keys.filter((key) => !key.startsWith(PREVIEW_KEY_PREFIX));
      },
    },
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(toSecureKey(key)),
      setItem: (key, value) => AsyncStorage.setItem(toSecureKey(key), value),
      removeItem: (key) => AsyncStorage.removeItem(toSecureKey(key)),
    },
  };
}
